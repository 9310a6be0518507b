import { DAY, SECOND } from '@porchlight/contract';
import { waitFor } from '@testing-library/react-native';
import { refuse } from '../../../../dev/standIns/server/refuse';
import { startPhone, type TestPhone } from '../../../../dev/testing/app/TestPhone';
import { watchWaits } from '../../../../dev/testing/app/waits';
import { aMessage, aRoom, sam } from '../../../../dev/testing/fixtures';
import { deleteOf, sendOf } from '../../../../dev/testing/writes';

const SEND = '/conversations/:id/messages';
const hello = aMessage('hello', { senderId: sam.id });

/** Sends get 503 until the test answers them. With no socket, every wait is the outbox's own. */
async function startWithoutSocket() {
  const phone = await startPhone();
  phone.services.client.socket.stop();
  const tries = () => phone.server.bodiesSent('post', '/messages');
  return { phone, outbox: phone.services.outbox, waits: watchWaits(phone), tries };
}

test('a send is tried again after 2, 4, 8, 16, 32 and then every 60 seconds', async () => {
  const { outbox, waits, tries } = await startWithoutSocket();

  await outbox.add(sendOf(hello));

  await waits.expectAndPass(2, 4, 8, 16, 32, 60);
  await waits.expectBegun(60);
  expect(tries()).toMatchObject(Array(7).fill({ id: hello.id }));
});

test('a 429 is waited out for as long as the server asks', async () => {
  const { phone, outbox, waits, tries } = await startWithoutSocket();
  phone.server.answer('post', SEND, () =>
    tries().length === 1 ? refuse('too_often', 'Slow down.', { retryAfterSeconds: 45 }) : hello,
  );

  await outbox.add(sendOf(hello));

  await waits.expectAndPass(45);
  await phone.untilSent();
  expect(tries()).toHaveLength(2);
});

test.each([200, 403, 404, 502])(
  'a web page with status %i leaves a send pending',
  async (status) => {
    const { phone, outbox, waits } = await startWithoutSocket();
    phone.server.answerWithPage('post', SEND, status);

    await outbox.add(sendOf(hello));

    await waits.expectBegun(2);
    expect(phone.entries).toMatchObject([{ failure: null }]);
  },
);

test.each([
  ['the app', (phone: TestPhone) => phone.device.comeToForeground()],
  ['the connection', (phone: TestPhone) => phone.services.client.socket.start()],
])('no timer has to fire when %s returns', async (_what, bringBack) => {
  const { phone, outbox, waits } = await startWithoutSocket();
  await outbox.add(sendOf(hello));
  await waits.expectBegun(2);
  phone.server.answer('post', SEND, () => hello);

  bringBack(phone);

  await waitFor(() => expect(phone.entries).toEqual([]));
});

test('a stuck send holds up its own conversation and no other', async () => {
  const { phone, outbox, waits, tries } = await startWithoutSocket();
  const elsewhere = aMessage('hi', { conversationId: aRoom('Games').id });
  await outbox.add(sendOf(hello));
  await waits.expectBegun(2);
  phone.server.answer('post', SEND, () => elsewhere);

  await outbox.add(sendOf(aMessage('behind')));
  await outbox.add(sendOf(elsewhere));

  await waitFor(() => expect(phone.entries).toMatchObject([{ body: 'hello' }, { body: 'behind' }]));
  expect(tries()).toMatchObject([{ body: 'hello' }, { body: 'hi' }]);
});

async function deleteSendThatGets(status: number) {
  const { phone, outbox, waits } = await startWithoutSocket();
  phone.server.answerWithPage('post', SEND, status);
  phone.server.answer('delete', '/messages/:id', () => refuse('not_found'));
  await outbox.add(sendOf(hello));
  await waits.expectBegun(2);
  await outbox.add(deleteOf(hello));
  await phone.advance(2 * SECOND);
  return { phone, waits };
}

test('deleting a send that a firewall keeps turning away frees its conversation', async () => {
  const { phone } = await deleteSendThatGets(403);

  await waitFor(() => expect(phone.entries).toEqual([]));
});

test('a delete stays behind a send that the server may still be working on', async () => {
  const { phone, waits } = await deleteSendThatGets(504);

  await waits.expectBegun(4);
  expect(phone.entries).toMatchObject([{ kind: 'send' }, { kind: 'delete' }]);
});

async function startWithExpiredSend() {
  const { phone, outbox, waits, tries } = await startWithoutSocket();
  await outbox.add(sendOf(hello));
  phone.device.clock.shift(DAY - 3 * SECOND);
  await waits.expectAndPass(2, 4);
  await waitFor(() => expect(phone.entries).toMatchObject([{ failure: { cause: 'expired' } }]));
  return { phone, outbox, tries };
}

test('a send is still tried in the last second of its 24 hours, and then fails', async () => {
  const { tries } = await startWithExpiredSend();

  expect(tries()).toHaveLength(2);
});

test('Retry sends what failed after 24 hours', async () => {
  const { phone, outbox, tries } = await startWithExpiredSend();
  phone.server.answer('post', SEND, () => hello);

  await outbox.retry(phone.entries[0]!);

  await phone.untilSent();
  expect(tries()).toHaveLength(3);
});

test('a send that is a day old when the app opens is not sent unasked', async () => {
  const { phone, outbox, waits, tries } = await startWithoutSocket();
  await outbox.add(sendOf(hello));
  await waits.expectBegun(2);
  phone.device.clock.shift(DAY);

  await phone.restart();

  await waitFor(() => expect(phone.entries).toMatchObject([{ failure: { cause: 'expired' } }]));
  expect(tries()).toHaveLength(1);
});

test('the waits grow too when the phone cannot record that a write is done', async () => {
  const { phone, outbox, waits } = await startWithoutSocket();
  phone.server.answer('post', SEND, () => hello);
  jest.spyOn(phone.device.storage, 'remove').mockRejectedValue(new Error('The disk is full.'));

  await outbox.add(sendOf(hello));

  await waits.expectAndPass(2, 4, 8);
});
