import { randomUUID } from 'node:crypto';
import type {
  CallCloseReason,
  CallList,
  CallRole,
  CallToken,
  VoiceSession,
} from '@porchlight/contract';
import { bodyOf, type TestMember, type TestSocket } from '../server';

export interface TestCallOptions {
  role?: CallRole;
  muted?: boolean;
  resuming?: boolean;
  /** In place of a new one. */
  token?: string;
}

export async function callTokenFor(member: TestMember, conversationId: string): Promise<string> {
  const request = member.post(`/conversations/${conversationId}/call-token`);
  return (await bodyOf<CallToken>(request)).token;
}

export async function callsSeenBy(member: TestMember): Promise<VoiceSession[]> {
  return (await bodyOf<CallList>(member.get('/calls'))).calls;
}

/** One connection's signalling, on a socket of its own, for a server that has the fake relay. */
export class TestCall {
  readonly connectionId = randomUUID();

  constructor(readonly socket: TestSocket) {}

  /** The fake relay's name for this connection. */
  async relayId(): Promise<string> {
    const offers = await this.socket.received('call.offer');
    const offer = offers.find(({ connectionId }) => connectionId === this.connectionId);
    if (!offer) throw new Error(`The call was refused: ${await this.closeReason()}.`);
    return offer.sdp;
  }

  /** Null while the server has not closed it. */
  async closeReason(): Promise<CallCloseReason | null> {
    const frames = await this.socket.received('call.closed');
    return frames.find(({ connectionId }) => connectionId === this.connectionId)?.reason ?? null;
  }

  async answer(): Promise<void> {
    const sdp = await this.relayId();
    this.socket.send({ type: 'call.answer', connectionId: this.connectionId, sdp });
    await this.socket.roundTrip();
  }

  async sendState(muted: boolean, socket = this.socket): Promise<void> {
    socket.send({ type: 'call.state', connectionId: this.connectionId, muted });
    await socket.roundTrip();
  }

  async leave(socket = this.socket): Promise<void> {
    socket.send({ type: 'call.leave', connectionId: this.connectionId });
    await socket.roundTrip();
  }
}

/** Asks to connect, and leaves the offer or the refusal unanswered. */
export async function dial(
  member: TestMember,
  conversationId: string,
  { role = 'voice', muted = false, resuming = false, ...given }: TestCallOptions = {},
): Promise<TestCall> {
  const token = given.token ?? (await callTokenFor(member, conversationId));
  const call = new TestCall(await member.connect());
  const { connectionId, socket } = call;
  socket.send({ type: 'call.connect', connectionId, token, role, muted, resuming });
  await socket.roundTrip();
  return call;
}

/** Resolves once the member is a participant. */
export async function joinCall(
  member: TestMember,
  conversationId: string,
  options?: TestCallOptions,
): Promise<TestCall> {
  const call = await dial(member, conversationId, options);
  await call.answer();
  return call;
}
