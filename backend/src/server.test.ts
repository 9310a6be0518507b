import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { SECOND } from '@porchlight/contract';
import { createLogger } from 'winston';
import { databaseUrl, scratchDatabaseName } from '../../dev/database';
import { outcomeOf, serverForEachTest, stallWriter } from '../../dev/testing/server';
import type { Config } from './config/config';
import { startServer } from './server';

const server = serverForEachTest();

function startAnother(changes: Partial<Config> = {}) {
  const config = { ...server.config, ...changes };
  const logger = createLogger({ silent: true });
  return startServer({ config, logger, clock: server.clock, onFatal: jest.fn() });
}

test('the server describes itself to anyone', async () => {
  expect((await server.stranger.get('/server')).body).toEqual({
    id: server.host.session.serverId,
    baseUrl: server.url,
    name: 'Elm Street',
    version: expect.stringMatching(/^\d+\.\d+\.\d+$/),
    realtimeUrl: `ws://127.0.0.1:${server.config.port}/realtime`,
    callDomain: '127.0.0.1',
  });
});

test('a browser at the bare address is told how to come in', async () => {
  expect((await server.stranger.get('/')).text).toContain('ask a friend here for an invite');
});

test('answers are kept out of HTTP caches', async () => {
  await server.host.get('/conversations').expect('Cache-Control', 'no-store');
});

test('a restart keeps the server, its members and their conversations', async () => {
  await (await server.join('maya')).send(server.general.id, 'Hello');
  const paths = ['/server', '/members', '/conversations'];
  const readAll = () =>
    Promise.all(paths.map(async (path) => (await server.host.get(path).expect(200)).body));
  const before = await readAll();

  await server.restart();

  expect(await readAll()).toEqual(before);
});

test('a second server on the database refuses to start, and the first goes on', async () => {
  await expect(startAnother()).rejects.toThrow('Another Porchlight server is already using');

  expect(await outcomeOf(server.stranger.get('/health'))).toBe('200');
});

test('a database that does not exist is named as the cause', async () => {
  const starting = startAnother({ databaseUrl: databaseUrl(scratchDatabaseName()) });

  await expect(starting).rejects.toThrow(/^Cannot open .* DATABASE_URL: .*porchlight_test/);
});

test('a database from a newer Porchlight is refused', async () => {
  const table = 'drizzle.__drizzle_migrations';
  await server.halt();
  await server.query(`insert into ${table} (hash, created_at) values ('newer', 9e12)`);

  const starting = server
    .resume()
    .finally(() => server.query(`delete from ${table} where hash = 'newer'`));

  await expect(starting).rejects.toThrow('from a newer Porchlight');
});

test('a taken port is named as the cause', async () => {
  const { port } = server.config;
  await server.halt();
  const squatter = createServer().listen(port, '127.0.0.1');
  await once(squatter, 'listening');

  const starting = server.resume().finally(() => squatter.close());

  await expect(starting).rejects.toThrow(`Port ${port} is taken`);
});

test('writes under way when the server stops are stored and answered', async () => {
  const stall = await stallWriter(server, () => server.host.send(server.general.id, 'Committing'));
  const queued = server.host.send(server.general.id, 'Queued');
  await stall.sendsQueued(1);

  const stopped = server.halt();
  const answers = [await stall.release(), await queued];
  await stopped;

  await server.resume();
  expect((await server.host.page(server.general.id, { limit: 2 })).messages).toEqual(answers);
});

test('a request that never ends holds up a stop for only five seconds', async () => {
  const caller = connect(server.config.port, '127.0.0.1');
  const headers = [
    'Host: localhost',
    'Content-Type: application/json',
    'Content-Length: 9',
    'Expect: 100-continue',
  ];
  caller.write(['POST /sessions HTTP/1.1', ...headers, '', ''].join('\r\n'));
  await once(caller, 'data');

  const stopped = server.halt();
  server.clock.advance(5 * SECOND);

  await expect(stopped).resolves.toBeUndefined();
});
