import { heldAnswer } from '../../../../dev/testing/app/heldAnswer';
import { startPhone } from '../../../../dev/testing/app/TestPhone';
import { aMessage, aReplyTo, changed, deleted, general } from '../../../../dev/testing/fixtures';

const PAGE = '/conversations/:id/messages';
const old = aMessage('old');
const reply = aReplyTo(old, 'new');
const newest = { conversationId: general.id };
const aroundOld = { ...newest, aroundId: old.id };
const oldPage = { messages: [old], hasOlder: false, hasNewer: true };

/** The phone holds only the reply. The next page that it asks for is held on its way. */
async function startWithOlderHistory() {
  const phone = await startPhone({
    prepare: (server) =>
      server.answer('get', PAGE, () => ({ messages: [reply], hasOlder: true, hasNewer: false })),
  });
  await phone.untilLoaded();
  const page = heldAnswer();
  phone.server.answer('get', PAGE, page.respond);
  const { client, history } = phone.services;
  const jump = () => client.cache.queries.query(history.query(aroundOld));
  return { phone, history, page, jump };
}

test('a change that overtakes an older page is not lost', async () => {
  const { phone, history, page } = await startWithOlderHistory();
  const loading = history.loadMore(newest, 'older');

  history.receive([changed(old, { body: 'edited' })]);
  page.release(oldPage);
  await loading;

  expect(phone.cachedTexts()).toEqual(['edited', 'new']);
});

test('a change that overtakes a jump is not lost', async () => {
  const { history, page, jump } = await startWithOlderHistory();
  const jumping = jump();

  history.receive([deleted(old)]);
  page.release(oldPage);

  expect((await jumping).messages).toMatchObject([{ deleted: true }]);
});

test('a page is dropped if the timeline that it would join is gone', async () => {
  const { phone, history, page } = await startWithOlderHistory();
  const loading = history.loadMore(newest, 'older');

  history.reset();
  page.release(oldPage);
  await loading;

  expect(phone.cachedTexts()).toBeUndefined();
});

test('a late copy of a message that is not loaded cannot put its old quote back', async () => {
  const { history } = await startWithOlderHistory();

  history.receive([deleted(old)]);
  history.receive([old]);

  expect(history.timelineAt(newest)?.messages).toMatchObject([{ replyTo: { body: '' } }]);
});

test('leaving a conversation lets go of its jumps and keeps its newest messages', async () => {
  const { phone, history, page, jump } = await startWithOlderHistory();
  page.release(oldPage);
  await jump();

  history.release(general.id);

  expect(history.timelineAt(aroundOld)).toBeUndefined();
  expect(phone.cachedTexts()).toEqual(['new']);
});

test('with no network the app opens to the newest 200 messages', async () => {
  const texts = Array.from({ length: 230 }, (_, index) => `message ${index}`);
  const phone = await startPhone({ messages: texts.map((text) => aMessage(text)) });
  await phone.untilLoaded();
  await phone.goOffline();

  await phone.restart();

  expect(phone.cachedTexts()).toEqual(texts.slice(-200));
  expect(phone.services.history.timelineAt(newest)?.hasOlder).toBe(true);
});
