import { MINUTE } from '@porchlight/contract';
import { knock, presenceOf, setStatus, showUp } from '../../../../dev/testing/people';
import {
  outcomeOf,
  serverForEachTest,
  TEST_PASSWORD,
  type TestMember,
} from '../../../../dev/testing/server';

const server = serverForEachTest();
let maya: TestMember;

beforeEach(async () => {
  maya = await server.join('maya');
  await showUp(maya);
});

const traces = () =>
  server.query('select from knocks union all select from statuses union all select from sightings');

describe.each([
  ['is removed', () => server.host.delete(`/members/${maya.id}`).expect(204)],
  ['deletes their account', () => maya.delete('/account', { password: TEST_PASSWORD }).expect(204)],
])('a member who %s', (_way, leave) => {
  test('takes their knocks, status and last sighting along', async () => {
    await setStatus(maya, { text: 'Packing' });
    await knock(server.host, maya).expect(201);
    await knock(maya, server.host).expect(201);
    await server.restart();
    expect(await traces()).toHaveLength(4);

    await leave();

    expect(await traces()).toEqual([]);
  });

  test('does not have their last heartbeat saved afterwards', async () => {
    await leave();

    await server.restart();

    expect(await traces()).toEqual([]);
  });

  test('is no longer listed', async () => {
    await leave();

    expect(await presenceOf(maya, server.host)).toBeUndefined();
  });

  test('is not announced as away later', async () => {
    const watcher = await server.host.connect();
    await leave();

    await server.advance(5 * MINUTE);

    expect(await watcher.received('presence')).toEqual([]);
  });

  test('cannot be knocked on', async () => {
    await leave();

    expect(await outcomeOf(knock(server.host, maya))).toBe('422 invalid toId');
  });
});
