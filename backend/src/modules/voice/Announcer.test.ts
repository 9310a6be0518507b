import type { CallRole } from '@porchlight/contract';
import { createLogger } from 'winston';
import { createManualClock } from '../../../../dev/standIns/manualClock';
import { Events } from '../../events';
import { Hub } from '../../realtime/Hub';
import { Announcer } from './Announcer';
import { Seats, type Seat } from './Seats';

function createCalls() {
  const events = new Events(createLogger({ silent: true }));
  const [onStarted, onMemberChanged] = [jest.fn(), jest.fn()];
  events.on('callStarted', onStarted);
  events.on('memberCallChanged', onMemberChanged);
  const seats = new Seats();
  const conversationDirectory = { audienceOf: () => () => true };
  const needs = { clock: createManualClock(), conversationDirectory, events, hub: new Hub(events) };
  const announcer = new Announcer(needs, seats);

  function join(userId: string, conversationId: string, role: CallRole, resuming = false) {
    const request = { userId, conversationId, role, resuming, sessionId: '', connectionId: '' };
    const state = { muted: false, speaking: false, relayId: '', cancelExpiry: null };
    const seat = { ...request, ...state, hasConnected: true };
    seats.put(seat);
    announcer.announce(conversationId);
    return seat;
  }

  function leave(seat: Seat) {
    seats.delete(seat);
    announcer.announce(seat.conversationId);
  }

  return { announcer, onStarted, onMemberChanged, join, leave };
}

test('only the first to join starts a call', () => {
  const { join, onStarted } = createCalls();

  join('maya', 'general', 'voice');
  join('theo', 'general', 'voice');

  expect(onStarted.mock.calls).toEqual([[{ conversationId: 'general', userId: 'maya' }]]);
});

test('resuming after a restart starts no call', () => {
  const { join, onStarted } = createCalls();

  join('maya', 'general', 'voice', true);

  expect(onStarted).not.toHaveBeenCalled();
});

test('other modules hear of each member who joins or leaves, and of nobody else', () => {
  const { join, leave, onMemberChanged } = createCalls();

  join('maya', 'general', 'voice');
  leave(join('theo', 'general', 'voice'));

  expect(onMemberChanged.mock.calls.flat()).toEqual([
    { userId: 'maya', conversationId: 'general' },
    { userId: 'theo', conversationId: 'general' },
    { userId: 'theo', conversationId: null },
  ]);
});

test('a member is where they talk, and otherwise where they share', () => {
  const { announcer, join, leave } = createCalls();
  const voice = join('maya', 'general', 'voice');

  join('maya', 'trips', 'share');
  expect(announcer.conversationOf('maya')).toBe('general');

  leave(voice);
  expect(announcer.conversationOf('maya')).toBe('trips');
});
