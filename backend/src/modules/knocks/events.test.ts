import { randomUUID } from 'node:crypto';
import { createFakeRelay } from '../../../../dev/standIns/fakeRelay';
import { knock, setStatus, showUp } from '../../../../dev/testing/people';
import { serverForEachTest, type TestMember } from '../../../../dev/testing/server';
import { createConsoleLogger } from '../../config/logger';
import { openDatabase } from '../../db/database';
import { listen } from '../../listen';
import { createServices, type Services } from '../../services';

const server = serverForEachTest();
let maya: TestMember;
let services: Services;
let stopListening: () => Promise<void>;

// A started server keeps its events to itself, so its parts are put together here in its place.
beforeEach(async () => {
  maya = await server.join('maya');
  await showUp(maya);
  await server.halt();
  const { clock, config } = server;
  const database = openDatabase(config.databaseUrl);
  services = await createServices({
    clock,
    config,
    database,
    logger: createConsoleLogger(),
    relay: createFakeRelay(),
  });
  stopListening = await listen(services);
});

afterEach(async () => {
  await stopListening();
  await services.database.$client.end();
});

test('other modules hear once of a knock, and once of its answer', async () => {
  const heard: string[] = [];
  services.events.on('knockSent', ({ reply }) => void heard.push(`sent: ${reply}`));
  services.events.on('knockAnswered', ({ reply }) => void heard.push(`answered: ${reply}`));
  const id = randomUUID();
  const socket = await maya.connect();
  await knock(server.host, maya, id).expect(201);
  await knock(server.host, maya, id).expect(200);
  await socket.next('knock');

  for (const reply of ['here', 'not_now'] as const) {
    socket.send({ type: 'knock.reply', id, reply });
    await socket.next('knock');
  }

  expect(heard).toEqual(['sent: none', 'answered: here']);
});

test('a member who leaves takes their knocks, status and last sighting along', async () => {
  const traces = () =>
    server.query(
      'select from knocks union all select from statuses union all select from sightings',
    );
  await setStatus(maya, { text: 'Packing' });
  await knock(server.host, maya).expect(201);
  await knock(maya, server.host).expect(201);
  expect(await traces()).toHaveLength(4);

  await services.events.emit('memberLeft', { userId: maya.id });

  expect(await traces()).toEqual([]);
});
