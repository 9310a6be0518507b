import type { Message } from '@porchlight/contract';
import { waitFor } from '@testing-library/react-native';
import { refuse } from '../../../../dev/standIns/server/refuse';
import { FAKE_CURSOR } from '../../../../dev/standIns/server/ScriptedSocket';
import { heldAnswer } from '../../../../dev/testing/app/heldAnswer';
import { savedText } from '../../../../dev/testing/app/inspect';
import { startPhone } from '../../../../dev/testing/app/TestPhone';
import { watchWaits } from '../../../../dev/testing/app/waits';
import {
  aDm,
  aMessage,
  aReplyTo,
  changed,
  deleted,
  maya,
  sam,
  theo,
} from '../../../../dev/testing/fixtures';

const PAGE = '/conversations/:id/messages';
const known = aMessage('known');
const missed = aMessage('missed');

function changes(messages: Message[], cursor = 'end', hasMore = false) {
  return { messages, cursor, hasMore };
}

function pageOf(...messages: Message[]) {
  return { messages, hasOlder: false, hasNewer: false };
}

async function startLoaded(messages = [known]) {
  const phone = await startPhone({ messages });
  await phone.untilLoaded();
  return phone;
}

test('a phone that returns reads every page of changes from its saved cursor', async () => {
  const phone = await startLoaded();
  await phone.goOffline();
  await phone.restart();
  const pages: Record<string, object> = {
    [FAKE_CURSOR]: changes([missed], 'halfway', true),
    halfway: changes([changed(known, { body: 'edited' })]),
    end: changes([]),
  };
  phone.server.answer('get', '/changes', ({ query }) => pages[query.since as string]);

  await phone.goOnline();

  expect(phone.cachedTexts()).toEqual(['edited', 'missed']);
  expect(phone.services.client.cache.cursor).toBe('end');
});

test('a frame cannot move the cursor past changes that are still on their way', async () => {
  const phone = await startLoaded();
  const { cache, socket } = phone.services.client;
  const answer = heldAnswer();
  phone.server.answer('get', '/changes', answer.respond);
  const heard = new Promise((resolve) => socket.on('message.created', resolve));

  const message = aMessage('live');
  phone.server.socket.play(
    { type: 'catch-up' },
    { type: 'message.created', cursor: 'live', message },
  );
  await heard;
  expect(cache.cursor).toBe(FAKE_CURSOR);

  answer.release(changes([missed]));
  await phone.untilCaughtUp();
  expect(phone.cachedTexts()).toEqual(['known', 'missed', 'live']);
  expect(cache.cursor).toBe('live');
});

test('catching up that fails is tried again, with growing waits', async () => {
  const phone = await startLoaded();
  const waits = watchWaits(phone);
  phone.server.answerWithPage('get', '/changes', 502);
  phone.server.socket.play({ type: 'catch-up' });

  await waits.expectAndPass(2, 4);
  await waits.expectBegun(8);
  phone.server.answer('get', '/changes', () => changes([missed]));
  await phone.advance(8000);

  await waitFor(() => expect(phone.cachedTexts()).toEqual(['known', 'missed']));
});

test('after a restore the phone fetches afresh, and takes versions that it had passed', async () => {
  const phone = await startLoaded();
  const editAfterRestore = changed(known, { body: 'edited since' });
  phone.services.history.receive([changed(known, { body: 'lost edit' }), aMessage('lost')]);
  await phone.goOffline();
  phone.server.answer('get', '/changes', () => refuse('cursor_gone'));

  await phone.goOnline();
  await waitFor(() => expect(phone.cachedTexts()).toEqual(['known']));

  phone.server.announce(editAfterRestore, 'message.edited');
  await waitFor(() => expect(phone.cachedTexts()).toEqual(['edited since']));
});

test('after a very long absence the phone fetches afresh and reads no more changes', async () => {
  const phone = await startLoaded();
  await phone.goOffline();
  phone.server.answer('get', '/changes', () => changes([], 'further', true));
  phone.server.answer('get', PAGE, () => pageOf(missed));

  await phone.goOnline();

  await waitFor(() => expect(phone.cachedTexts()).toEqual(['missed']));
  expect(phone.server.bodiesSent('get', '/changes')).toHaveLength(10);
});

test("an erased account's text leaves the phone's storage, quotes too", async () => {
  const secret = aMessage('the key is under the mat');
  const phone = await startLoaded([secret, aReplyTo(secret, 'thanks', { senderId: theo.id })]);
  phone.device.goToBackground();
  await waitFor(async () => expect(await savedText(phone.device)).toContain(secret.body));
  phone.server.answer('get', '/changes', () => changes([{ ...deleted(secret), senderId: null }]));

  phone.server.socket.play({ type: 'catch-up' });

  await waitFor(async () => expect(await savedText(phone.device)).not.toContain(secret.body));
  expect(await savedText(phone.device)).toContain('thanks');
});

test('a new DM is loaded unopened, so that it can be read offline', async () => {
  const dm = aDm([sam, maya]);
  const phone = await startLoaded([aMessage('psst', { conversationId: dm.id })]);

  phone.server.socket.play({ type: 'conversation', conversation: dm });

  await waitFor(() => expect(phone.cachedTexts(dm.id)).toEqual(['psst']));
});
