import { DAY, formatInviteCode, INVITE_GONE_MESSAGE, toTime } from '@porchlight/contract';
import { outcomeOf, serverForEachTest, TEST_PASSWORD } from '../../../../dev/testing/server';

const server = serverForEachTest();

const check = (code: string) => server.stranger.get(`/invites/${encodeURIComponent(code)}`);
const signUp = (inviteCode: string, username: string) =>
  server.stranger.post('/accounts', {
    inviteCode,
    username,
    displayName: 'Friend',
    password: TEST_PASSWORD,
  });

test('a host makes an invite with a link and a code that is hard to misread', async () => {
  const { status, body } = await server.host.post('/invites', { expiresInDays: 3, maxUses: 5 });

  expect(status).toBe(201);
  expect(body).toEqual({
    code: expect.stringMatching(/^[2-9A-HJKMNP-Z]{12}$/),
    link: `${server.url}/join/${body.code}`,
    createdBy: server.host.id,
    expiresAt: toTime(server.clock.now() + 3 * DAY),
    maxUses: 5,
    uses: 0,
    revoked: false,
  });
});

test.each([
  ['expiresInDays', 0],
  ['expiresInDays', 31],
  ['maxUses', 51],
  ['maxUses', 1.5],
])('%s cannot be %d', async (field, value) => {
  const request = server.host.post('/invites', { expiresInDays: 30, maxUses: 50, [field]: value });

  expect(await outcomeOf(request)).toBe(`422 invalid ${field}`);
});

test('checking an invite describes its server', async () => {
  const { code } = await server.invite();

  expect((await check(code)).body).toEqual({ server: server.host.signedIn.server });
});

test('a code works in lower case, with dashes and spaces', async () => {
  const typed = ` ${formatInviteCode((await server.invite()).code).toLowerCase()} `;

  expect(await outcomeOf(check(typed))).toBe('200');
  expect(await outcomeOf(signUp(typed, 'maya'))).toBe('201');
});

test('an unknown invite says that it no longer works', async () => {
  const { status, body } = await check('AAAABBBBCCCC');

  expect(status).toBe(410);
  expect(body).toEqual({ error: { code: 'invite_gone', message: INVITE_GONE_MESSAGE } });
});

test('an invite works until the moment it expires', async () => {
  const { code } = await server.invite({ expiresInDays: 1 });

  server.clock.shift(DAY - 1);
  expect(await outcomeOf(check(code))).toBe('200');
  server.clock.shift(1);
  expect(await outcomeOf(signUp(code, 'maya'))).toBe('410 invite_gone');
});

test('an invite ends with its last use', async () => {
  const { code } = await server.invite({ maxUses: 2 });

  await signUp(code, 'maya').expect(201);
  await signUp(code, 'theo').expect(201);

  expect(await outcomeOf(check(code))).toBe('410 invite_gone');
});

test('a check, the page and a refused form spend nothing', async () => {
  const { code } = await server.invite({ maxUses: 1 });

  await check(code).expect(200);
  await server.stranger.get(`/join/${code}`).expect(200);
  await signUp(code, 'sam_k').expect(409);
  await signUp(code, '!').expect(422);

  expect(await outcomeOf(signUp(code, 'maya'))).toBe('201');
});

test('of the people racing for the last use, one gets an account', async () => {
  const { code } = await server.invite({ maxUses: 1 });
  const names = ['maya', 'theo', 'june', 'omar', 'ines'];

  const outcomes = await Promise.all(names.map((name) => outcomeOf(signUp(code, name))));

  expect(outcomes.sort()).toEqual(['201', ...Array(4).fill('410 invite_gone')]);
  expect(await server.query('select from users')).toHaveLength(2);
});
