import {
  databaseUrl,
  dropDatabase,
  ensureDatabase,
  scratchDatabaseName,
} from '../../../dev/database';
import { serverForEachTest } from '../../../dev/testing/server';
import { runHostCommand, variablesOf } from '../../../dev/testing/server/hosting';
import { runCommand } from './runCommand';

const server = serverForEachTest();

function resetLinkOn(databaseName: string) {
  const variables = { ...variablesOf(server), DATABASE_URL: databaseUrl(databaseName) };
  return runCommand(['reset-link', 'sam_k'], variables, server.clock);
}

test.each(['sam_k', ' @Sam_K '])('reset-link "%s" prints a link to the server', async (name) => {
  expect(await runHostCommand(server, 'reset-link', name)).toContain(`${server.url}/reset/`);
});

test('reset-link says when nobody has that username', async () => {
  await expect(runHostCommand(server, 'reset-link', 'maya')).rejects.toThrow('Nobody here has');
});

test('reset-link makes no link for a removed member', async () => {
  await server.host.delete(`/members/${(await server.join('maya')).id}`);

  await expect(runHostCommand(server, 'reset-link', 'maya')).rejects.toThrow('@maya was removed');
});

test.each(['', 'reset sam_k', 'reset-link', 'reset-link sam k'])(
  '"%s" is refused with the usage',
  async (line) => {
    await expect(runHostCommand(server, ...line.split(' '))).rejects.toThrow('reset-link USERNAME');
  },
);

test('--help needs no variables', async () => {
  expect(await runCommand(['--help'], {}, server.clock)).toContain('reset-link USERNAME');
});

test('a database that cannot be opened is named as the cause', async () => {
  await expect(resetLinkOn(scratchDatabaseName())).rejects.toThrow(/Cannot open .* does not exist/);
});

test('a database that no server has set up is named as the cause', async () => {
  const name = scratchDatabaseName();
  await ensureDatabase(name);

  await expect(resetLinkOn(name).finally(() => dropDatabase(name))).rejects.toThrow('not set up');
});
