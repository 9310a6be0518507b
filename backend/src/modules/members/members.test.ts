import { randomUUID } from 'node:crypto';
import { CLOSE_CODES, type Invite } from '@porchlight/contract';
import {
  bodyOf,
  outcomeOf,
  serverForEachTest,
  type TestMember,
} from '../../../../dev/testing/server';
import { deleteAccount, makeHost, trySignIn } from '../../../../dev/testing/server/hosting';

const server = serverForEachTest();
const INVITE = { expiresInDays: 1, maxUses: 1 };
let maya: TestMember;

beforeEach(async () => {
  maya = await server.join('maya');
});

const remove = ({ id }: { id: string }, by = server.host) => by.delete(`/members/${id}`);
const setRole = ({ id }: { id: string }, role: string, by = server.host) =>
  by.patch(`/members/${id}`, { role });

describe('a display name', () => {
  test('changes for everyone', async () => {
    const socket = await server.host.connect();

    await maya.patch('/account', { displayName: ' Maya R. ' }).expect(200);

    expect((await socket.next('member')).member).toEqual({ ...maya.user, displayName: 'Maya R.' });
  });

  test.each([' ', 'x'.repeat(41)])('cannot be "%s"', async (displayName) => {
    expect(await outcomeOf(maya.patch('/account', { displayName }))).toBe(
      '422 invalid displayName',
    );
  });

  test('is all that a member can change about themselves', async () => {
    const { body } = await maya.patch('/account', { displayName: 'Maya', role: 'host' });

    expect(body).toEqual(maya.user);
  });
});

describe('roles', () => {
  test('a new host can invite at once, and their phone is told', async () => {
    const socket = await maya.connect();

    await makeHost(server, maya);

    expect((await socket.next('member')).member.role).toBe('host');
    await maya.post('/invites', INVITE).expect(201);
  });

  test('a host who is made a member can no longer invite', async () => {
    await makeHost(server, maya);

    await setRole(server.host, 'member', maya).expect(200);

    await server.host.post('/invites', INVITE).expect(403);
  });

  test('a member can neither change a role nor remove anyone', async () => {
    expect(await outcomeOf(setRole(maya, 'host', maya))).toBe('403 forbidden');
    expect(await outcomeOf(remove(server.host, maya))).toBe('403 forbidden');
  });

  test('an unknown role or member is refused', async () => {
    expect(await outcomeOf(setRole(maya, 'owner'))).toBe('422 invalid role');
    expect(await outcomeOf(setRole({ id: randomUUID() }, 'host'))).toBe('404 not_found');
    expect(await outcomeOf(remove({ id: 'maya' }))).toBe('404 not_found');
  });

  test('a removed member cannot be made a host', async () => {
    await remove(maya);

    expect(await outcomeOf(setRole(maya, 'host'))).toBe('409 conflict');
  });
});

describe.each([
  ['step down', (host: TestMember) => setRole(host, 'member', host)],
  ['remove themselves', (host: TestMember) => remove(host, host)],
  ['delete their account', (host: TestMember) => deleteAccount(host)],
])('hosts who %s', (_way, leave) => {
  test('the last is refused', async () => {
    expect(await outcomeOf(leave(server.host))).toBe('409 last_host');
  });

  test('of the last two at once, one is refused while others remain', async () => {
    await server.join('theo');
    await makeHost(server, maya);

    const outcomes = await Promise.all([server.host, maya].map((host) => outcomeOf(leave(host))));

    expect(outcomes.sort()).toEqual([expect.stringMatching(/^20/), '409 last_host']);
  });
});

test('of two hosts who remove each other at once, one stays', async () => {
  await makeHost(server, maya);

  const outcomes = await Promise.all([remove(maya), remove(server.host, maya)].map(outcomeOf));

  expect(outcomes.sort()).toEqual(['204', '403 removed']);
});

describe('a removed member', () => {
  test('loses every socket', async () => {
    const sockets = [await maya.connect(), await (await server.signIn(maya)).connect()];

    await remove(maya).expect(204);

    for (const socket of sockets) expect(await socket.closed).toBe(CLOSE_CODES.removed);
  });

  test('is told so by a request, a refresh and a sign-in, also after a restart', async () => {
    await remove(maya);
    await server.restart();

    const { refreshToken } = maya.session;
    const refresh = server.stranger.post('/sessions/refresh', { refreshToken });
    for (const request of [maya.get('/members'), refresh, trySignIn(server, 'maya')]) {
      expect(await outcomeOf(request)).toBe('403 removed');
    }
  });

  test('is shown as removed to the others, once however often it is asked', async () => {
    const socket = await server.host.connect();

    await remove(maya).expect(204);
    await remove(maya).expect(204);

    expect(await socket.received('member')).toMatchObject([{ member: { removed: true } }]);
  });

  test('keeps their messages and their username', async () => {
    const message = await maya.send(server.general.id, 'Still here');

    await remove(maya);

    expect((await server.host.page(server.general.id)).messages).toContainEqual(message);
    await expect(server.join('maya')).rejects.toThrow('taken');
  });

  test('leaves no open invite, and ends nobody else’s', async () => {
    await makeHost(server, maya);
    const hers = await bodyOf<Invite>(maya.post('/invites', INVITE));
    const his = await server.invite();

    await remove(maya);

    await server.stranger.get(`/invites/${hers.code}`).expect(410);
    await server.stranger.get(`/invites/${his.code}`).expect(200);
  });

  test('leaves a DM of two read-only, with their place in it remembered', async () => {
    const dm = await server.host.openDm(maya);
    const socket = await server.host.connect();

    await remove(maya);

    const { conversation } = await socket.next('conversation');
    expect(conversation).toMatchObject({ memberIds: [server.host.id], formerMemberIds: [maya.id] });
    await expect(server.host.send(dm.id, 'Hello?')).rejects.toThrow('read_only');
  });

  test('leaves a larger DM going', async () => {
    const theo = await server.join('theo');
    const dm = await server.host.openDm(maya, theo);

    await remove(maya);

    const message = await server.host.send(dm.id, 'Just us');
    expect((await theo.page(dm.id)).messages).toEqual([message]);
  });
});
