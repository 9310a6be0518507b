import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/app/forms';
import { expectNotifications, push } from '../../../../dev/testing/app/notifications';
import { aKnock, knockFrame } from '../../../../dev/testing/app/people';
import { renderApp, renderScreens } from '../../../../dev/testing/app/renderApp';
import { startPhone, type TestPhone } from '../../../../dev/testing/app/TestPhone';
import { general, maya, sam } from '../../../../dev/testing/fixtures';
import { notificationIdOf } from './notificationOf';

const MENTION_ID = notificationIdOf({ kind: 'mention', topicId: general.id });

const findGeneral = () => screen.findByRole('heading', { name: 'General' });

async function openGeneral() {
  await pressButton(/^General/);
  await findGeneral();
}

async function expectLooks(phone: TestPhone, ...conversationIds: (string | null)[]) {
  const looks = () => phone.server.socket.received.filter(({ type }) => type === 'looking');
  const expected = conversationIds.map((conversationId) => ({ conversationId }));
  await waitFor(() => expect(looks()).toMatchObject(expected));
}

test('tapping a notification opens its conversation', async () => {
  const phone = await renderApp();

  await act(() => phone.device.notifier.press(MENTION_ID));

  expect(await findGeneral()).toBeOnTheScreen();
});

test('a tap that starts the app opens the conversation too', async () => {
  const phone = await startPhone();

  await Promise.all([phone.restart(), phone.device.notifier.press(MENTION_ID)]);
  renderScreens(phone);

  expect(await findGeneral()).toBeOnTheScreen();
});

test("a knock's button answers it from a closed app, with no screen", async () => {
  const phone = await startPhone();
  const knock = aKnock(maya, sam);
  const notificationId = notificationIdOf({ kind: 'knock', topicId: knock.id });

  const done = Promise.all([phone.restart(), phone.device.notifier.press(notificationId, 'here')]);

  const reply = { type: 'knock.reply', id: knock.id, reply: 'here' };
  await waitFor(() => expect(phone.server.socket.received).toContainEqual(reply));
  phone.server.socket.play(knockFrame({ ...knock, reply: 'here' }));
  await done;
});

test('opening a conversation clears its notifications of every kind', async () => {
  const phone = await renderApp();
  await push(phone, 'mention');
  await push(phone, 'voiceStarted');
  await expectNotifications(phone, ['Mentioned you', 'Started voice']);

  await openGeneral();

  await expectNotifications(phone, []);
});

test('the conversation on screen notifies only once the app is in the background', async () => {
  const phone = await renderApp();
  await openGeneral();

  await push(phone, 'mention');
  await act(() => Promise.resolve(phone.device.goToBackground()));
  await push(phone, 'room');

  await expectNotifications(phone, ['Posted in a room']);
});

test('the server hears when a conversation comes on screen and leaves it', async () => {
  const phone = await renderApp();
  await openGeneral();

  await pressButton('Back');

  await expectLooks(phone, general.id, null);
});

test('the server hears again what is on screen after a drop', async () => {
  const phone = await renderApp();
  await openGeneral();
  await expectLooks(phone, general.id);

  await phone.goOffline();
  await phone.goOnline();

  await expectLooks(phone, general.id, general.id);
});
