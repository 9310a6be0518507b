import type { NotificationPrefs } from '@porchlight/contract';
import { knock } from '../dev/testing/people';
import { until } from '../dev/testing/server';
import { expectNoBadges, expectShown, stageForEachJourney } from './harness';
import type { Phone } from './harness/Phone';
import { createAccount } from './steps/joining';
import { openConversation } from './steps/navigation';
import {
  expectNotifications,
  openNotifications,
  pressNotification,
  setForeground,
  setNotificationSystem,
  switchNamed,
} from './steps/notifications';

const stage = stageForEachJourney();

/** A new phone of Sam's, once the server has its push token. */
async function phoneOfSam() {
  const countTokens = async () => (await stage.server.query('select from push_tokens')).length;
  const before = await countTokens();
  const phone = await stage.phoneOf(stage.server.host);
  await until(async () => (await countTokens()) > before);
  return phone;
}

async function flip(phone: Phone, name: string) {
  const answer = phone.page.waitForResponse((response) => response.request().method() === 'PATCH');
  await switchNamed(phone, name).tap();
  return (await (await answer).json()) as NotificationPrefs;
}

test('acceptance check 12: with every kind on but knocks, a knock appears in the app alone', async () => {
  const { host, general } = stage.server;
  const maya = await stage.server.join('maya');
  const sam = await phoneOfSam();
  await openNotifications(sam);
  await flip(sam, 'Room messages');
  await flip(sam, 'Poll closed');
  expect(await flip(sam, 'Knocks')).toMatchObject({ room: true, pollClosed: true, knock: false });
  await setForeground(sam, false);

  await knock(maya, host).expect(201);
  await maya.send(general.id, 'Anyone home?');
  await maya.send((await maya.openDm(host)).id, 'I knocked');

  // Pushes keep their order, so one for the knock would have come before these.
  await expectNotifications(sam, ['Maya: Posted in a room', 'Maya: Sent you a direct message']);
  await setForeground(sam, true);
  await expectShown(sam.text('Maya knocked'));
  await expectShown(sam.button("I'm here"));
});

test('a knock is answered from its notification', async () => {
  const maya = await stage.server.join('maya');
  const sam = await phoneOfSam();
  await setForeground(sam, false);
  await knock(maya, stage.server.host).expect(201);
  await expectNotifications(sam, ['Maya: Knocked. Are you around?']);

  await pressNotification(sam, 'Not now');

  expect((await maya.get('/knocks')).body).toMatchObject({ knocks: [{ reply: 'not_now' }] });
});

test('a DM missed in a tunnel notifies afterwards, and a tap opens it', async () => {
  const maya = await stage.server.join('maya');
  const sam = await phoneOfSam();
  await sam.setAirplaneMode(true);
  await maya.send((await maya.openDm(stage.server.host)).id, 'Soup is on');

  await sam.setAirplaneMode(false);
  await expectNotifications(sam, ['Maya: Sent you a direct message']);
  await expectNoBadges(sam);
  await pressNotification(sam);

  await expectShown(sam.page.getByRole('heading', { name: 'Maya' }));
});

test('reading on one phone clears the notification on the other', async () => {
  const maya = await stage.server.join('maya');
  const phone = await phoneOfSam();
  const tablet = await phoneOfSam();
  await maya.send(stage.server.general.id, 'Ladder, @sam_k?');
  await expectNotifications(phone, ['Maya: Mentioned you']);

  await openConversation(tablet, 'General');

  await expectNotifications(phone, []);
});

test('a newcomer on Android is offered Stay connected, once', async () => {
  const lena = await stage.newPhone();
  await setNotificationSystem(lena, { permission: 'unasked', canStayConnected: true });
  await lena.openLink((await stage.server.invite()).link);
  await createAccount(lena, 'lena', 'Lena');

  await lena.button('Stay connected').tap();
  await lena.page.waitForFunction(() => window.notifier.permission === 'allowed');
  await lena.launch();

  await openNotifications(lena);
  await expectShown(switchNamed(lena, 'Stay connected', true));
});
