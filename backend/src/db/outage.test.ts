import { randomUUID } from 'node:crypto';
import { CLOSE_CODES, SECOND } from '@porchlight/contract';
import { createLogger } from 'winston';
import { databaseUrl } from '../../../dev/database';
import {
  DatabaseProxy,
  outcomeOf,
  serverForEachTest,
  TEST_PASSWORD,
  until,
} from '../../../dev/testing/server';
import { DatabaseLock } from './DatabaseLock';

const variables: Record<string, string> = {};
const server = serverForEachTest({ variables });
const directUrl = databaseUrl(server.databaseName);
const proxy = new DatabaseProxy(directUrl);

beforeAll(async () => {
  variables.DATABASE_URL = await proxy.listen();
});
afterAll(() => proxy.close());

const id = randomUUID();
const send = () =>
  server.host.post(`/conversations/${server.general.id}/messages`, { id, body: 'Hello' });
const hasLogged = (text: string) => server.logLines.some((line) => line.includes(text));

async function comeBack() {
  await until(() => hasLogged('PostgreSQL has gone away'));
  proxy.mend();
  server.clock.advance(SECOND);
  await until(() => hasLogged('PostgreSQL is back') || hasLogged('Another Porchlight server'));
}

describe('while PostgreSQL is away', () => {
  afterEach(() => proxy.mend());

  test('health, reads and writes answer 503', async () => {
    proxy.cut();

    const requests = [
      server.stranger.get('/health'),
      server.host.get('/conversations'),
      send(),
      server.host.delete(`/messages/${id}`),
    ];

    expect(await Promise.all(requests.map(outcomeOf))).toEqual(Array(4).fill('503 unavailable'));
  });

  test('a token that cannot be checked is not refused, so nobody is signed out', async () => {
    const phone = await server.signIn(server.host);
    proxy.cut();

    expect(await outcomeOf(phone.get('/members'))).toBe('503 unavailable');
    expect(await outcomeOf(phone.post('/sessions/refresh', phone.session))).toBe('503 unavailable');
    await expect(phone.connect()).rejects.toThrow('Closed');
    expect(await phone.sockets[0]!.closed).toBe(CLOSE_CODES.unavailable);
  });
});

test('once PostgreSQL is back, a send that failed goes through to the same socket', async () => {
  const socket = await server.host.connect();
  proxy.cut();
  await send().expect(503);

  await comeBack();

  await send().expect(201);
  expect(await socket.received('message.created')).toMatchObject([{ message: { id } }]);
});

test('the server does not take its own dead connection for another server', async () => {
  proxy.cutUnnoticedByDatabase();

  await comeBack();

  expect(hasLogged('PostgreSQL is back')).toBe(true);
});

test('the server gives way to one that took the database meanwhile', async () => {
  const logger = createLogger({ silent: true });
  const rival = new DatabaseLock({
    databaseUrl: directUrl,
    clock: server.clock,
    logger,
    onLost: jest.fn(),
  });
  proxy.cut();
  await rival.take();

  await comeBack().finally(() => rival.release());

  expect(hasLogged('Another Porchlight server')).toBe(true);
});

describe('a send that was stored just as the connection broke', () => {
  async function sendInDoubt() {
    proxy.loseAnswerTo(id);
    await send().expect(503);
  }

  test('is not stored again by its retry', async () => {
    await sendInDoubt();

    expect(await outcomeOf(send())).toBe('200');
  });

  test('reaches the phones by catching up, even if nobody writes again', async () => {
    const socket = await server.host.connect();
    const cursor = await server.host.cursor();
    await sendInDoubt();

    server.clock.advance(SECOND);

    await socket.next('catch-up');
    expect((await server.host.changes(cursor)).messages).toMatchObject([{ id }]);
  });
});

test("catching up does not pass over a DM's first message before it is announced", async () => {
  const maya = await server.join('maya');
  const dm = await maya.openDm(server.host);
  const before = await server.host.cursor();
  proxy.loseAnswerTo('commit');
  await maya.post(`/conversations/${dm.id}/messages`, { id, body: 'Psst' }).expect(503);

  const { cursor } = await server.host.changes(before);
  await maya.send(dm.id, 'Psst', { id });

  expect((await server.host.changes(cursor)).messages).toMatchObject([{ id }]);
});

test('an account that was stored just as the connection broke can sign in', async () => {
  const socket = await server.host.connect();
  const login = { username: 'maya', password: TEST_PASSWORD };
  const form = { ...login, displayName: 'Maya', inviteCode: (await server.invite()).code };
  proxy.loseAnswerTo('commit');
  await server.stranger.post('/accounts', form).expect(503);

  server.clock.advance(SECOND);
  await socket.next('catch-up');

  expect(await outcomeOf(server.stranger.post('/sessions', login))).toBe('201');
});
