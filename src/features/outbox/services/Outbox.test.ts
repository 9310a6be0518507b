import { DAY } from '@porchlight/contract';
import { waitFor } from '@testing-library/react-native';
import { FaultyDisk } from '../../../../dev/standIns/FaultyDisk';
import { refuse } from '../../../../dev/standIns/server/refuse';
import { savedText } from '../../../../dev/testing/app/inspect';
import { startPhone } from '../../../../dev/testing/app/TestPhone';
import { watchWaits } from '../../../../dev/testing/app/waits';
import { aMessage, aReplyTo, changed, deleted, sam } from '../../../../dev/testing/fixtures';
import { editOf, reactionTo, sendOf } from '../../../../dev/testing/writes';

const SEND = '/conversations/:id/messages';
const hello = aMessage('hello', { senderId: sam.id });
const again = aMessage('again', { senderId: sam.id });

test('sends made offline survive a kill, and go out once each, in order', async () => {
  const phone = await startPhone();
  phone.server.answer('post', SEND, ({ body }) => (body.id === hello.id ? hello : again));
  await phone.goOffline();
  await phone.services.outbox.add(sendOf(hello));
  await phone.restart();
  await phone.services.outbox.add(sendOf(again));

  await phone.goOnline();

  await phone.untilSent();
  expect(phone.server.bodiesSent('post', '/messages')).toMatchObject([
    { id: hello.id },
    { id: again.id },
  ]);
});

test('more than ten entries come back from storage in their order', async () => {
  const phone = await startPhone();
  const messages = Array.from({ length: 12 }, () => aMessage('hi'));
  for (const message of messages) await phone.services.outbox.add(sendOf(message));

  await phone.restart();

  expect(phone.entries.map((entry) => entry.messageId)).toEqual(messages.map(({ id }) => id));
});

test('three taps on Send make one request', async () => {
  const phone = await startPhone();
  phone.server.answer('post', SEND, () => hello);

  await Promise.all([1, 2, 3].map(() => phone.services.outbox.add(sendOf(hello))));

  await phone.untilSent();
  expect(phone.server.bodiesSent('post', '/messages')).toHaveLength(1);
});

test('a send that a full phone cannot save is refused, and never shows as pending', async () => {
  const phone = await startPhone();
  new FaultyDisk(phone.device).isFull = true;

  await expect(phone.services.outbox.add(sendOf(hello))).rejects.toThrow('full');

  expect(phone.entries).toEqual([]);
});

test('a send made just as the session ends is refused, so that the composer keeps it', async () => {
  const phone = await startPhone();
  const { outbox } = phone.services;

  await phone.runtime.close();

  await expect(outbox.add(sendOf(hello))).rejects.toThrow('closed');
});

test('a lasting refusal fails at once with its reason and text, and the rest go on', async () => {
  const phone = await startPhone();
  phone.server.answer('post', SEND, ({ body }) =>
    body.id === hello.id ? refuse('read_only', 'This room is archived.') : again,
  );

  await phone.services.outbox.add(sendOf(hello));
  await phone.services.outbox.add(sendOf(again));

  const failure = { cause: 'refused', reason: 'This room is archived.' };
  await waitFor(() => expect(phone.entries).toMatchObject([{ body: 'hello', failure }]));
});

test("a proxy's 413 page fails the send as too large", async () => {
  const phone = await startPhone();
  phone.server.answerWithPage('post', SEND, 413);

  await phone.services.outbox.add(sendOf(hello));

  await waitFor(() => expect(phone.entries).toMatchObject([{ failure: { cause: 'tooLarge' } }]));
});

test('discarding a failed send deletes it on the server too, in case it landed', async () => {
  const phone = await startPhone();
  phone.server.answer('post', SEND, () => refuse('read_only'));
  phone.server.answer('delete', '/messages/:id', () => refuse('not_found'));
  await phone.services.outbox.add(sendOf(hello));
  await waitFor(() => expect(phone.entries[0]!.failure).not.toBeNull());

  await phone.services.outbox.discard(phone.entries[0]!);

  await phone.untilSent();
  expect(phone.server.bodiesSent('delete', hello.id)).toHaveLength(1);
});

test('a refused reaction is dropped, and says why', async () => {
  const phone = await startPhone();
  const onDropped = jest.fn();
  phone.services.outbox.dropped.add(onDropped);
  phone.server.answer('put', '/messages/:id/reactions/:emoji', () =>
    refuse('too_many_reactions', 'No room.'),
  );

  await phone.services.outbox.add(reactionTo(hello, '👍'));

  await phone.untilSent();
  expect(onDropped).toHaveBeenCalledWith({
    kind: 'react',
    failure: { cause: 'refused', reason: 'No room.' },
  });
});

test('a reply to a message that the server lacks goes without its quote', async () => {
  const phone = await startPhone();
  const reply = aReplyTo(hello, 'me too', { senderId: sam.id });
  phone.server.answer('post', SEND, ({ body }) =>
    body.replyToId ? refuse('invalid', 'No such message.', { field: 'replyToId' }) : reply,
  );

  await phone.services.outbox.add(sendOf(reply));

  await phone.untilSent();
  expect(phone.server.bodiesSent('post', '/messages').at(-1)).not.toHaveProperty('replyToId');
});

test('deleted text leaves the quote in a reply that is still queued', async () => {
  const phone = await startPhone();
  const secret = aMessage('the key is under the mat');
  await phone.services.outbox.add(sendOf(aReplyTo(secret, 'thanks')));
  expect(await savedText(phone.device)).toContain(secret.body);

  phone.server.announce(deleted(secret), 'message.deleted');

  await waitFor(async () => expect(await savedText(phone.device)).not.toContain(secret.body));
});

describe('an edit goes out once its failed send turns out to have landed', () => {
  async function startWithEditBehindFailedSend() {
    const phone = await startPhone();
    const waits = watchWaits(phone);
    phone.server.answer('patch', '/messages/:id', ({ body }) => changed(hello, body));
    await phone.services.outbox.add(sendOf(hello));
    await waits.expectBegun(2);
    phone.device.clock.shift(DAY);
    await phone.advance(2000);
    await phone.services.outbox.add(editOf(hello, 'hello!'));
    expect(phone.entries).toMatchObject([{ failure: { cause: 'expired' } }, { kind: 'edit' }]);
    return phone;
  }

  test('as a frame shows', async () => {
    const phone = await startWithEditBehindFailedSend();

    phone.server.announce(hello);

    await phone.untilSent();
    expect(phone.server.bodiesSent('patch', hello.id)).toEqual([{ body: 'hello!' }]);
  });

  test('as a page shows that was fetched afresh', async () => {
    const phone = await startWithEditBehindFailedSend();
    const page = { messages: [hello], hasOlder: false, hasNewer: false };
    phone.server.answer('get', '/conversations/:id/messages', () => page);
    phone.server.answer('get', '/changes', () => refuse('cursor_gone'));

    phone.server.socket.play({ type: 'catch-up' });

    await phone.untilSent();
    expect(phone.server.bodiesSent('patch', hello.id)).toEqual([{ body: 'hello!' }]);
  });
});
