import { KNOCK_LIFETIME } from '@porchlight/contract';
import { waitFor } from '@testing-library/react-native';
import { expectNotifications, push } from '../../../../dev/testing/app/notifications';
import { aKnock, knockFrame } from '../../../../dev/testing/app/people';
import { startPhone } from '../../../../dev/testing/app/TestPhone';
import { aDm, aMessage, general, maya, sam } from '../../../../dev/testing/fixtures';

const dm = aDm([sam, maya]);
const earlier = aMessage('Hello');
const lastMessage = aMessage('@sam_k?');
const unread = { ...general, lastMessage, lastMessageAt: lastMessage.createdAt };
const read = { ...unread, lastReadAt: lastMessage.createdAt };

async function phoneWithMentionAndDm() {
  const phone = await startPhone({ conversations: [unread, dm], messages: [earlier, lastMessage] });
  await phone.untilLoaded();
  await push(phone, 'mention');
  await push(phone, 'dm', dm.id);
  await expectNotifications(phone, ['Mentioned you', 'Sent you a direct message']);
  return phone;
}

async function phoneWithKnock() {
  const phone = await startPhone();
  const knock = aKnock(maya, sam);
  phone.device.goToBackground();
  phone.server.socket.play(knockFrame(knock));
  await waitFor(() => expect(phone.services.knocks.store.getState().knocks).toHaveLength(1));
  await push(phone, 'knock', knock.id);
  await expectNotifications(phone, ['Knocked. Are you around?']);
  return { phone, knock };
}

test('several pushes of one kind in a conversation make one notification', async () => {
  const phone = await startPhone();

  await push(phone, 'room');
  await push(phone, 'room');

  expect(phone.device.notifier.shown).toMatchObject([{ title: 'Maya', body: 'Posted in a room' }]);
});

test('reading a conversation on another phone clears its notifications', async () => {
  const phone = await phoneWithMentionAndDm();

  phone.server.socket.play({ type: 'conversation', conversation: read });

  await expectNotifications(phone, ['Sent you a direct message']);
});

test('what was read while this phone was offline is cleared when it is back', async () => {
  const phone = await phoneWithMentionAndDm();
  await phone.goOffline();
  phone.server.answer('get', '/conversations', () => ({ conversations: [read, dm] }));

  await phone.goOnline();

  await expectNotifications(phone, ['Sent you a direct message']);
});

test('opening a conversation on another phone clears its notifications', async () => {
  const phone = await phoneWithMentionAndDm();

  phone.server.socket.play({ type: 'conversation.opened', conversationId: dm.id });

  await expectNotifications(phone, ['Mentioned you']);
});

test('reading only part of a conversation leaves its notifications', async () => {
  const phone = await phoneWithMentionAndDm();

  phone.server.socket.play(
    { type: 'conversation', conversation: { ...unread, lastReadAt: earlier.createdAt } },
    // Once this has cleared the DM's, the frame before it has been handled too.
    { type: 'conversation.opened', conversationId: dm.id },
  );

  await expectNotifications(phone, ['Mentioned you']);
});

test('a knock in the foreground is left to its banner', async () => {
  const phone = await startPhone();

  await push(phone, 'knock', aKnock(maya, sam).id);

  expect(phone.device.notifier.shown).toEqual([]);
});

test("a knock's notification has both replies", async () => {
  const { phone } = await phoneWithKnock();

  const buttons = [{ title: "I'm here" }, { title: 'Not now' }];
  expect(phone.device.notifier.shown).toMatchObject([{ title: 'Maya', buttons }]);
});

test("a knock's notification goes when another phone answers it", async () => {
  const { phone, knock } = await phoneWithKnock();

  phone.server.socket.play(knockFrame({ ...knock, reply: 'here' }));

  await expectNotifications(phone, []);
});

test("a knock's notification goes when it expires", async () => {
  const { phone } = await phoneWithKnock();

  await phone.advance(KNOCK_LIFETIME);

  await expectNotifications(phone, []);
});

test('signing out clears every notification and stops pushes', async () => {
  const phone = await phoneWithMentionAndDm();

  await phone.runtime.auth.signOut();

  expect(phone.device.notifier.shown).toEqual([]);
  expect(phone.device.pushGateway.isRegistered).toBe(false);
});
