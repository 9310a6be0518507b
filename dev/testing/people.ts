import { randomUUID } from 'node:crypto';
import type { Presence, PresenceList, StatusRequest } from '@porchlight/contract';
import type { Test } from 'supertest';
import { bodyOf, type TestMember, type TestSocket } from './server';

export async function beat(socket: TestSocket): Promise<void> {
  socket.send({ type: 'heartbeat' });
  // A ping that arrives with the heartbeat is answered before the heartbeat is handled.
  await socket.roundTrip();
  await socket.roundTrip();
}

/** The member opens the app: it connects, and sends one heartbeat. */
export async function showUp(member: TestMember): Promise<TestSocket> {
  const socket = await member.connect();
  await beat(socket);
  return socket;
}

export function setStatus(member: TestMember, status: Partial<StatusRequest>): Promise<Presence> {
  return bodyOf(member.put('/status', { mode: 'auto', text: '', emoji: null, ...status }));
}

export async function presenceOf(
  member: TestMember,
  viewer = member,
): Promise<Presence | undefined> {
  const { presences } = await bodyOf<PresenceList>(viewer.get('/presence'));
  return presences.find(({ userId }) => userId === member.id);
}

export function knock(from: TestMember, to: { id: string }, id: string = randomUUID()): Test {
  return from.post('/knocks', { id, toId: to.id });
}
