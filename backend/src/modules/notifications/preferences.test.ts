import { changePrefs, prefsOf } from '../../../../dev/testing/pushes';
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
});

const storedTokens = () => server.query('select token from push_tokens');

test('DMs, mentions, knocks and voice are on at first, and rooms and polls are off', async () => {
  expect(await prefsOf(maya)).toEqual({
    userId: maya.id,
    allOff: false,
    dm: true,
    mention: true,
    room: false,
    knock: true,
    voiceStarted: true,
    pollClosed: false,
    pushToken: null,
  });
});

test('two phones that each flip a switch at once both get their way', async () => {
  const tablet = await server.signIn(maya);

  await Promise.all([changePrefs(maya, { room: true }), changePrefs(tablet, { dm: false })]);

  expect(await prefsOf(maya)).toMatchObject({ room: true, dm: false, knock: true });
});

test("a change reaches the member's other phones, and nobody else", async () => {
  const [tablet, host] = await Promise.all([maya.connect(), server.host.connect()]);

  await changePrefs(maya, { allOff: true });

  expect((await tablet.next('notification.choices')).choices.allOff).toBe(true);
  expect(await host.received('notification.choices')).toEqual([]);
});

test('choices and tokens survive a restart', async () => {
  const prefs = await changePrefs(maya, { knock: false, pushToken: 'phone' });

  await server.restart();

  expect(await prefsOf(maya)).toEqual(prefs);
});

test('a push token belongs to one session, and ends with it', async () => {
  const tablet = await server.signIn(maya);
  await changePrefs(maya, { pushToken: 'phone' });
  await changePrefs(tablet, { pushToken: 'tablet' });

  await tablet.delete('/sessions/current').expect(204);

  expect((await prefsOf(maya)).pushToken).toBe('phone');
  expect(await storedTokens()).toEqual([{ token: 'phone' }]);
});

test("a removed member's tokens end at once", async () => {
  await changePrefs(maya, { pushToken: 'phone' });

  await server.host.delete(`/members/${maya.id}`).expect(204);

  expect(await storedTokens()).toEqual([]);
});

test('deleting an account erases its choices and tokens', async () => {
  await changePrefs(maya, { room: true, pushToken: 'phone' });

  await maya.delete('/account', { password: TEST_PASSWORD }).expect(204);

  expect(await storedTokens()).toEqual([]);
  expect(await server.query('select * from notification_choices')).toEqual([]);
});

test.each([
  ['dm', 'yes'],
  ['allOff', null],
  ['pushToken', ''],
  ['pushToken', 'a\u0000b'],
  ['pushToken', 'a'.repeat(513)],
])('an invalid %s is refused (case %#)', async (field, value) => {
  const request = maya.patch('/notification-prefs', { [field]: value });

  expect(await outcomeOf(request)).toBe(`422 invalid ${field}`);
});
