import { waitFor } from '@testing-library/react-native';
import { heldAnswer } from '../../../../dev/testing/app/heldAnswer';
import { startPhone, type TestPhone } from '../../../../dev/testing/app/TestPhone';
import { aMessage, deleted } from '../../../../dev/testing/fixtures';
import { Searcher, TYPING_PAUSE } from './Searcher';

const older = aMessage('pizza 1');
const newer = aMessage('pizza 2');
let phone: TestPhone;
let searcher: Searcher;

beforeEach(async () => {
  phone = await startPhone();
  searcher = new Searcher(phone.services.client, phone.services.history);
  searcher.follow();
});

const queries = () =>
  phone.server.requests.filter(({ path }) => path === '/search').map(({ query }) => query);

async function ask(q: string) {
  searcher.search({ q });
  await phone.advance(TYPING_PAUSE);
  await waitFor(() => expect(queries()).toContainEqual({ q }));
}

async function shown() {
  await waitFor(() => expect(searcher.store.getState().isLoading).toBe(false));
  return searcher.store.getState().results?.messages;
}

it('asks once for a burst of typing', async () => {
  searcher.search({ q: 'piz' });
  await phone.advance(TYPING_PAUSE - 1);

  await ask('pizza');

  expect(queries()).toEqual([{ q: 'pizza' }]);
});

it('never lets a slow answer replace a newer one', async () => {
  const slow = heldAnswer();
  const get = jest.spyOn(phone.services.client.api, 'get');
  phone.server.answer('get', '/search', slow.respond);
  await ask('pizza');
  phone.server.answer('get', '/search', () => ({ messages: [newer], hasMore: false }));
  await ask('pizza 2');
  await shown();

  slow.release({ messages: [newer, older], hasMore: false });
  await Promise.allSettled(get.mock.results.map(({ value }) => value));

  expect(searcher.store.getState()).toMatchObject({
    results: { messages: [newer] },
    failure: null,
  });
});

it('leaves out a message that was deleted while the answer was on its way', async () => {
  const slow = heldAnswer();
  phone.server.answer('get', '/search', slow.respond);
  await ask('pizza');

  phone.services.history.receive([deleted(newer)]);
  slow.release({ messages: [newer, older], hasMore: false });

  expect(await shown()).toEqual([older]);
});

describe('with a second page', () => {
  beforeEach(async () => {
    phone.server.answer('get', '/search', ({ query }) =>
      query.before ? { messages: [older], hasMore: false } : { messages: [newer], hasMore: true },
    );
    await ask('pizza');
    await shown();
  });

  it('loads it once, however often it is asked to', async () => {
    await Promise.all([searcher.loadMore(), searcher.loadMore()]);

    expect(await shown()).toEqual([newer, older]);
  });

  it('asks for none past the end', async () => {
    await searcher.loadMore();

    await searcher.loadMore();

    expect(queries()).toEqual([{ q: 'pizza' }, { q: 'pizza', before: newer.id }]);
  });

  it('keeps both when the phone reconnects', async () => {
    await searcher.loadMore();

    await phone.goOffline();
    await phone.goOnline();
    await phone.advance(TYPING_PAUSE);

    expect(await shown()).toEqual([newer, older]);
  });

  it('starts from the first again when the phone fetches everything afresh', async () => {
    await searcher.loadMore();

    phone.services.history.reset();
    await phone.advance(TYPING_PAUSE);

    expect(await shown()).toEqual([newer]);
  });

  it('keeps the first if it fails', async () => {
    phone.server.answerWithPage('get', '/search', 502);

    await searcher.loadMore();

    expect(await shown()).toEqual([newer]);
    expect(searcher.store.getState().failure).not.toBeNull();
  });
});
