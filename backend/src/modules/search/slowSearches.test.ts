import { Client } from 'pg';
import { outcomeOf, serverForEachTest, until } from '../../../../dev/testing/server';
import { textsFound } from '../../../../dev/testing/server/search';
import { SearchService } from './search.service';

const MORE_THAN_THE_POOL = 20;

const server = serverForEachTest();
let page: jest.SpiedFunction<SearchService['page']>;
let blocker: Client;

const searchForPizza = () => server.host.get('/search?q=pizza');
const untilArrived = (count: number) => until(() => page.mock.calls.length === count);

// A search reads the votes of what it finds, so this holds it up. Sending text does not.
beforeEach(async () => {
  page = jest.spyOn(SearchService.prototype, 'page');
  await server.host.send(server.general.id, 'pizza');
  blocker = new Client(server.config.databaseUrl);
  await blocker.connect();
  await blocker.query('begin; lock table votes');
});

afterEach(() => page.mockRestore());

test('a crowd of slow searches leaves chat a connection', async () => {
  const searches = Array.from({ length: MORE_THAN_THE_POOL }, () => outcomeOf(searchForPizza()));
  await untilArrived(MORE_THAN_THE_POOL);

  const sent = await server.host.send(server.general.id, 'Hello').finally(() => blocker.end());

  expect(sent.body).toBe('Hello');
  await Promise.all(searches);
});

test('a search that takes too long is refused, and the next one has its turn', async () => {
  const { status, body } = await searchForPizza();
  await blocker.end();

  expect([status, body.error.message]).toEqual([503, expect.stringContaining('took too long')]);
  expect(await textsFound(server.host, { q: 'pizza' })).toEqual(['pizza']);
});

test('a search whose phone hangs up before its turn is not run', async () => {
  const first = outcomeOf(searchForPizza());
  await untilArrived(1);
  const second = searchForPizza();
  second.end(() => undefined);
  await untilArrived(2);

  second.abort();
  await until(page.mock.calls[1]![2]);
  await blocker.end();
  await first;

  expect(await page.mock.results[1]!.value).toEqual({ messages: [], hasMore: false });
});
