import { randomUUID } from 'node:crypto';
import {
  NO_STATUS,
  toTime,
  type Knock,
  type KnockFrame,
  type Presence,
  type User,
} from '@porchlight/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import type { Scene, TestPhone } from './TestPhone';

/** Years from the test phone's clock, so that every test of a knock has a wrong clock. */
const SERVER_TIME = Date.parse('2020-06-01T12:00:00Z');

export function aKnock(from: User, to: User): Knock {
  return {
    id: randomUUID(),
    fromId: from.id,
    toId: to.id,
    sentAt: toTime(SERVER_TIME),
    reply: 'none',
    hadToWait: false,
  };
}

export function knockFrame(knock: Knock, age = 0): KnockFrame {
  return { type: 'knock', knock, now: toTime(SERVER_TIME + age) };
}

export function aPresence({ id }: User, fields: Partial<Presence> = {}): Presence {
  return {
    userId: id,
    state: 'around',
    inVoice: false,
    inVoiceRoomId: null,
    lastSeenAt: toTime(SERVER_TIME),
    status: NO_STATUS,
    ...fields,
  };
}

export async function pressTab(name: string): Promise<void> {
  const tab = await screen.findByRole('tab', { name });
  await act(() => Promise.resolve(void fireEvent.press(tab)));
}

/** The whole app, on the Buddies tab. */
export async function renderBuddies(
  presences: Presence[] = [],
  scene: Scene = {},
): Promise<TestPhone> {
  const phone = await renderApp({
    prepare: (server) => server.answer('get', '/presence', () => ({ presences })),
    ...scene,
  });
  await pressTab('Buddies');
  return phone;
}
