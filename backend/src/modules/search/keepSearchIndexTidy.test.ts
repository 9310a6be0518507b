import { createLogger } from 'winston';
import { serverForEachTest } from '../../../../dev/testing/server';
import { openDatabase } from '../../db/database';
import { Events } from '../../events';
import { CHANGES_BETWEEN_MERGES, keepSearchIndexTidy } from './keepSearchIndexTidy';

const server = serverForEachTest();

async function pagesLeftToMergeAfter(changes: number) {
  const message = await server.host.send(server.general.id, 'pizza');
  const database = openDatabase(server.config.databaseUrl);
  const events = new Events(createLogger({ silent: true }));
  keepSearchIndexTidy({ database, events });
  for (let count = 0; count < changes; count++) {
    await events.emit('messageChanged', { type: 'message.created', message });
  }
  await database.$client.end();
  const [row] = await server.query("select gin_clean_pending_list('messages_by_pieces') as pages");
  return Number(row!.pages);
}

// Vacuuming merges the list too.
beforeEach(() => server.query('alter table messages set (autovacuum_enabled = false)'));

test('new index entries gather until enough messages have changed', async () => {
  expect(await pagesLeftToMergeAfter(CHANGES_BETWEEN_MERGES - 1)).toBe(1);
});

test('they are merged once enough messages have changed', async () => {
  expect(await pagesLeftToMergeAfter(CHANGES_BETWEEN_MERGES)).toBe(0);
});
