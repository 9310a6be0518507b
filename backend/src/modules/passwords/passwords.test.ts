import { CLOSE_CODES, DAY, MINUTE, SECOND, type SignedIn } from '@porchlight/contract';
import {
  bodyOf,
  outcomeOf,
  serverForEachTest,
  TEST_PASSWORD,
  TestMember,
} from '../../../../dev/testing/server';
import { deleteAccount, runHostCommand, trySignIn } from '../../../../dev/testing/server/hosting';

const server = serverForEachTest();
const NEW_PASSWORD = 'a brand new one';
let maya: TestMember;

beforeEach(async () => {
  maya = await server.join('maya');
});

const change = (currentPassword = TEST_PASSWORD, newPassword = NEW_PASSWORD, by = maya) =>
  by.put('/account/password', { currentPassword, newPassword });
const check = (code: string) => server.stranger.get(`/password-resets/${code}`);
const reset = (code: string, password = NEW_PASSWORD) =>
  server.stranger.post(`/password-resets/${code}`, { password });
const issueCode = async () =>
  (await runHostCommand(server, 'reset-link', 'maya')).split('/reset/')[1]!;

describe('changing a password', () => {
  test('lets the new one in, and not the old one', async () => {
    await change().expect(204);

    expect(await outcomeOf(trySignIn(server, 'maya', NEW_PASSWORD))).toBe('201');
    expect(await outcomeOf(trySignIn(server, 'maya'))).toBe('401 wrong_credentials');
  });

  test('ends the member’s other sessions, and no more', async () => {
    const otherPhone = await server.signIn(maya);
    const socket = await otherPhone.connect();

    await change();

    expect(await socket.closed).toBe(CLOSE_CODES.unauthorized);
    await otherPhone.get('/members').expect(401);
    await maya.get('/members').expect(200);
    await server.host.get('/members').expect(200);
  });

  test('refuses a wrong current password on its field', async () => {
    expect(await outcomeOf(change('a wrong guess'))).toBe('403 wrong_password currentPassword');
  });

  test('refuses a short new password on its field', async () => {
    expect(await outcomeOf(change(TEST_PASSWORD, 'short'))).toBe('422 invalid newPassword');
  });

  test('ends a reset link', async () => {
    const code = await issueCode();

    await change();

    expect(await outcomeOf(check(code))).toBe('410 link_gone');
  });
});

describe('after ten wrong passwords', () => {
  beforeEach(async () => {
    for (let guess = 0; guess < 10; guess += 1) await change('a wrong guess').expect(403);
  });

  test('that phone waits 15 minutes', async () => {
    expect(await outcomeOf(change())).toBe('429 too_often');
    server.clock.advance(15 * MINUTE);
    expect(await outcomeOf(change())).toBe('204');
  });

  test('that phone cannot delete the account either', async () => {
    expect(await outcomeOf(deleteAccount(maya))).toBe('429 too_often');
  });

  test('the member’s other phone can still change it', async () => {
    const otherPhone = await server.signIn(maya);

    expect(await outcomeOf(change(TEST_PASSWORD, NEW_PASSWORD, otherPhone))).toBe('204');
  });
});

describe('a reset link', () => {
  test('sets the password and signs in', async () => {
    const phone = new TestMember(await bodyOf<SignedIn>(reset(await issueCode())));

    expect(phone.user).toEqual(maya.user);
    await phone.get('/members').expect(200);
    await trySignIn(server, 'maya', NEW_PASSWORD).expect(201);
  });

  test('ends the earlier sessions when it is used, and not before', async () => {
    const code = await issueCode();
    expect(await outcomeOf(maya.get('/members'))).toBe('200');

    await reset(code);

    expect(await outcomeOf(maya.get('/members'))).toBe('401 unauthorized');
  });

  test('works once, also when it is used twice at once', async () => {
    const code = await issueCode();

    const outcomes = await Promise.all([reset(code), reset(code)].map(outcomeOf));

    expect(outcomes.sort()).toEqual(['201', '410 link_gone']);
  });

  test('is not spent by a check, its page or a refused password', async () => {
    const code = await issueCode();
    await check(code).expect(200, { username: 'maya' });
    await server.stranger.get(`/reset/${code}`).expect(200);
    await reset(code, 'short').expect(422);

    expect(await outcomeOf(reset(code))).toBe('201');
  });

  test('lasts 24 hours', async () => {
    const code = await issueCode();

    server.clock.advance(DAY - SECOND);
    expect(await outcomeOf(check(code))).toBe('200');
    server.clock.advance(SECOND);
    expect(await outcomeOf(reset(code))).toBe('410 link_gone');
  });

  test.each([
    ['a newer link', issueCode],
    ['the member’s removal', () => server.host.delete(`/members/${maya.id}`)],
  ])('is ended by %s', async (_cause, end) => {
    const code = await issueCode();

    await end();

    expect(await outcomeOf(reset(code))).toBe('410 link_gone');
  });

  test('cannot be read from the database', async () => {
    const code = await issueCode();

    expect(JSON.stringify(await server.query('select * from reset_links'))).not.toContain(code);
  });

  test('has a page that opens the app', async () => {
    const code = await issueCode();

    const { text } = await server.stranger.get(`/reset/${code}`);

    expect(text).toMatch(new RegExp(`href="porchlight:[^"]+reset[^"]+${code}"`));
  });

  test('has the same page with punctuation stuck to its end', async () => {
    const code = await issueCode();

    const { text } = await server.stranger.get(`/reset/${code}).`);

    expect(text).toContain(`${code}"`);
  });

  test('has a page that says when it no longer works', async () => {
    const { text } = await server.stranger.get('/reset/0123').expect(410);

    expect(text).toContain('This reset link no longer works');
  });
});
