import { MINUTE } from '@porchlight/contract';
import { beat, presenceOf, setStatus, showUp } from '../../../../dev/testing/people';
import {
  outcomeOf,
  serverForEachTest,
  until,
  type TestMember,
  type TestSocket,
} from '../../../../dev/testing/server';
import { SAVE_DELAY } from './Sightings';

const server = serverForEachTest();
let maya: TestMember;
let watcher: TestSocket;

beforeEach(async () => {
  maya = await server.join('maya');
  watcher = await server.host.connect();
});

const statesTold = async () =>
  (await watcher.received('presence')).map(({ presence }) => presence.state);

describe('presence', () => {
  test('an open socket alone leaves a member offline', async () => {
    await maya.connect();

    expect(await presenceOf(maya)).toMatchObject({ state: 'offline', lastSeenAt: null });
  });

  test('the first heartbeat is told to everyone, and those that follow to nobody', async () => {
    const socket = await showUp(maya);

    for (let minute = 0; minute < 20; minute += 1) {
      await server.advance(MINUTE);
      await beat(socket);
    }

    expect(await statesTold()).toEqual(['around']);
  });

  test.each([
    ['still around just short of 5 minutes', 5 * MINUTE - 1, ['around']],
    ['away after 5 minutes', 5 * MINUTE, ['around', 'away']],
    ['offline after 15 minutes', 15 * MINUTE, ['around', 'away', 'offline']],
  ])('a phone that vanishes is %s', async (_state, silence, told) => {
    (await showUp(maya)).raw.terminate();

    await server.advance(silence);

    expect(await statesTold()).toEqual(told);
  });

  test('of two phones, the most present one counts', async () => {
    const tablet = await showUp(await server.signIn(maya));
    await server.advance(4 * MINUTE);
    await showUp(maya);

    await tablet.close();
    await server.advance(4 * MINUTE);

    expect(await statesTold()).toEqual(['around']);
  });

  test('a restart keeps who is around, and when that ends', async () => {
    await showUp(maya);

    await server.restart();
    watcher = await server.host.connect();

    expect(await presenceOf(maya)).toMatchObject({ state: 'around' });
    await server.advance(5 * MINUTE);
    expect(await statesTold()).toEqual(['away']);
  });

  test('the time that the server was down counts as silence', async () => {
    await showUp(maya);

    await server.halt();
    server.clock.advance(15 * MINUTE);
    await server.resume();

    expect(await presenceOf(maya)).toMatchObject({ state: 'offline' });
  });

  test('a heartbeat is saved without waiting for a clean stop', async () => {
    const saved = () => server.query('select user_id from sightings');
    await showUp(maya);

    await server.advance(SAVE_DELAY);

    await until(async () => (await saved()).length > 0);
    expect(await saved()).toEqual([{ user_id: maya.id }]);
  });
});

describe('a status', () => {
  test('reaches everyone as one tidy line', async () => {
    await setStatus(maya, { text: ' In\nLisbon ', emoji: '✈' });

    const { presence } = await watcher.next('presence');
    expect(presence).toMatchObject({ userId: maya.id, status: { text: 'In Lisbon', emoji: '✈️' } });
  });

  test('set to away holds through heartbeats, until it is set back', async () => {
    const socket = await showUp(maya);

    await setStatus(maya, { mode: 'away' });
    await beat(socket);
    await setStatus(maya, { mode: 'auto' });

    expect(await statesTold()).toEqual(['around', 'away', 'around']);
  });

  test('outlasts a restart', async () => {
    const { status } = await setStatus(maya, { mode: 'away', text: 'Exams', emoji: '📚' });

    await server.restart();

    expect(await presenceOf(maya, server.host)).toMatchObject({ status });
  });

  test.each([
    ['80 characters', { text: '🍞'.repeat(80) }, '200'],
    ['81 characters', { text: 'a'.repeat(81) }, '422 invalid text'],
    ['a NUL', { text: 'a\0b' }, '422 invalid text'],
    ['two emoji', { emoji: '🍞🍞' }, '422 invalid emoji'],
    ['a letter for an emoji', { emoji: 'a' }, '422 invalid emoji'],
    ['an unknown mode', { mode: 'invisible' }, '422 invalid mode'],
  ])('with %s gets the right answer', async (_name, fields, outcome) => {
    const request = maya.put('/status', { mode: 'auto', text: '', emoji: null, ...fields });

    expect(await outcomeOf(request)).toBe(outcome);
  });
});
