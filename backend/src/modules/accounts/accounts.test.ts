import { HOUR, toTime } from '@porchlight/contract';
import { outcomeOf, serverForEachTest, TEST_PASSWORD } from '../../../../dev/testing/server';

const server = serverForEachTest();
let inviteCode: string;

beforeEach(async () => {
  inviteCode = (await server.invite({ maxUses: 5 })).code;
});

function signUp(fields: object = {}) {
  const form = { inviteCode, username: 'maya', displayName: 'Maya', password: TEST_PASSWORD };
  return server.stranger.post('/accounts', { ...form, ...fields });
}

const signIn = (username: string, password: string) =>
  server.stranger.post('/sessions', { username, password });

test('a new account comes with its server and a session', async () => {
  const { status, body } = await signUp();

  expect(status).toBe(201);
  expect(body).toEqual({
    server: (await server.stranger.get('/server')).body,
    session: {
      serverId: body.server.id,
      userId: body.user.id,
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      expiresAt: toTime(server.clock.now() + HOUR),
    },
    user: {
      id: expect.any(String),
      username: 'maya',
      displayName: 'Maya',
      avatarUrl: null,
      role: 'member',
      createdAt: toTime(server.clock.now()),
      removed: false,
    },
  });
});

test('a newcomer cannot ask to be a host', async () => {
  expect((await signUp({ role: 'host' })).body.user.role).toBe('member');
});

test('a username is taken whatever its case and spaces', async () => {
  expect(await outcomeOf(signUp({ username: ' Sam_K ' }))).toBe('409 taken username');
});

test('of two people racing for a username, one gets it', async () => {
  const outcomes = await Promise.all([outcomeOf(signUp()), outcomeOf(signUp())]);

  expect(outcomes.sort()).toEqual(['201', '409 taken username']);
});

test.each([
  ['username', 'maya!'],
  ['displayName', '\u200B'],
  ['displayName', 'Ma\0ya'],
  ['password', 'too short'],
  ['inviteCode', 7],
])('the %s %j is refused on its field', async (field, value) => {
  expect(await outcomeOf(signUp({ [field]: value }))).toBe(`422 invalid ${field}`);
});

test('the member list gains the newcomer', async () => {
  const { user } = (await signUp()).body;

  expect((await server.host.get('/members')).body).toEqual({ members: [server.host.user, user] });
});

test('friends hear of the newcomer, and then General says that they joined', async () => {
  const socket = await server.host.connect();

  const { user } = (await signUp()).body;

  expect(await socket.received('member', 'message.created')).toMatchObject([
    { member: user },
    { message: { conversationId: server.general.id, kind: 'system', body: 'Maya joined' } },
  ]);
});

test('signing in ignores the case of a username and the spaces around it', async () => {
  const { status, body } = await signIn(' SAM_k ', TEST_PASSWORD);

  expect([status, body.user]).toEqual([201, server.host.user]);
});

test('a wrong password and an unknown username get the same answer', async () => {
  const wrongPassword = await signIn('sam_k', 'not the password');
  const unknownName = await signIn('nobody', 'not the password');

  expect([wrongPassword.status, unknownName.status]).toEqual([401, 401]);
  expect(unknownName.body).toEqual(wrongPassword.body);
});

test('the spaces around a password are part of it', async () => {
  await signUp({ password: ' open sesame ' });

  expect(await outcomeOf(signIn('maya', 'open sesame'))).toBe('401 wrong_credentials');
  expect(await outcomeOf(signIn('maya', ' open sesame '))).toBe('201');
});

test('a password works however a keyboard spells its accents', async () => {
  await signUp({ password: 'caf\u00E9 au lait' });

  expect(await outcomeOf(signIn('maya', 'cafe\u0301 au lait'))).toBe('201');
});

test('a password is stored as an argon2id hash', async () => {
  expect(await server.query('select password_hash from users')).toEqual([
    { password_hash: expect.stringMatching(/^\$argon2id\$/) },
  ]);
});
