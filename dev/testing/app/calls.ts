import type {
  CallCloseReason,
  CallRole,
  ServerFrame,
  User,
  VoiceSession,
} from '@porchlight/contract';
import { act, waitFor } from '@testing-library/react-native';
import type { MediaTrack } from '../../../src/shared/device/calls';
import type { FakePeer } from '../../standIns/FakePeer';
import { general } from '../fixtures';
import { pressButton } from './forms';
import type { TestPhone } from './TestPhone';

export interface TestConnection {
  connectionId: string;
  peer: FakePeer<MediaTrack>;
  /** The server ends it. */
  close: (reason: CallCloseReason) => Promise<void>;
}

export function aSession(people: User[], fields: Partial<VoiceSession> = {}): VoiceSession {
  return {
    conversationId: general.id,
    participantIds: people.map(({ id }) => id),
    mutedIds: [],
    sharerId: null,
    startedAt: '2027-01-07T09:00:00.000Z',
    ...fields,
  };
}

/** Sends a frame, and resolves once the app has it. */
export async function deliver(phone: TestPhone, frame: ServerFrame): Promise<void> {
  await act(async () => {
    const arrived = new Promise((resolve) => phone.services.client.socket.on(frame.type, resolve));
    phone.server.socket.play(frame);
    await arrived;
  });
}

export function announceCall(
  phone: TestPhone,
  people: User[],
  fields?: Partial<VoiceSession>,
): Promise<void> {
  return deliver(phone, { type: 'voice.session', session: aSession(people, fields) });
}

export function announceSpeakers(phone: TestPhone, people: User[]): Promise<void> {
  const speakingIds = people.map(({ id }) => id);
  return deliver(phone, { type: 'voice.speaking', conversationId: general.id, speakingIds });
}

export function giveCallTokens({ server }: TestPhone): void {
  server.answer('post', '/conversations/:id/call-token', () => ({ token: 'token' }));
}

/** The ids of the connections that the app has asked for, oldest first. */
function connectionsAskedFor({ server }: TestPhone, role: CallRole): string[] {
  return server.socket.received.flatMap((frame) =>
    frame.type === 'call.connect' && frame.role === role ? [frame.connectionId] : [],
  );
}

function unansweredConnection(phone: TestPhone, role: CallRole): string {
  const connectionId = connectionsAskedFor(phone, role).at(-1);
  const isAnswered = phone.server.socket.received.some(
    (frame) => frame.type === 'call.answer' && frame.connectionId === connectionId,
  );
  if (!connectionId || isAnswered) throw new Error(`The app asked for no new ${role} connection.`);
  return connectionId;
}

/** Plays the relay for the app's next connection. */
export async function acceptConnection(
  phone: TestPhone,
  role: CallRole = 'voice',
): Promise<TestConnection> {
  const connectionId = await waitFor(() => unansweredConnection(phone, role), { interval: 5 });
  await deliver(phone, { type: 'call.offer', connectionId, sdp: 'offer' });
  await expectSentFrame(phone, { type: 'call.answer', connectionId });
  const peer = phone.device.calls.peers.at(-1);
  if (!peer) throw new Error('The app made no connection.');
  await act(() => Promise.resolve(peer.become('connected')));
  return {
    connectionId,
    peer,
    close: (reason) => deliver(phone, { type: 'call.closed', connectionId, reason }),
  };
}

export async function expectSentFrame({ server }: TestPhone, fields: object): Promise<void> {
  const frame: unknown = expect.objectContaining(fields);
  await waitFor(() => expect(server.socket.received).toContainEqual(frame), { interval: 5 });
}

/** Puts the phone in General's call without touching a screen. */
export async function joinCall(phone: TestPhone): Promise<TestConnection> {
  giveCallTokens(phone);
  await act(() => Promise.resolve(phone.services.voice.join(general.id, 'General')));
  return acceptConnection(phone);
}

/** From Home to Voice Room, where these friends are. */
export async function enterVoiceRoom(phone: TestPhone, friends: User[]): Promise<TestConnection> {
  giveCallTokens(phone);
  await announceCall(phone, friends);
  await pressButton('Join voice in General');
  return acceptConnection(phone);
}
