import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { formatInviteCode } from '@porchlight/contract';
import { download, drawPhoto, filesOnDisk, requestUpload, share } from '../../../dev/testing/files';
import { outcomeOf, serverForEachTest } from '../../../dev/testing/server';
import { shellForEachTest } from '../../../dev/testing/server/backups';
import { textsFound } from '../../../dev/testing/server/search';
import { DUMP } from './layout';

// A refused restore leaves no tables, and the server's own clean-up needs them.
afterEach(() => server.restart());
const server = serverForEachTest();
const shell = shellForEachTest(server);
let photoKey: string;

beforeEach(async () => {
  const message = await share(server.host, server.general.id, [await drawPhoto()], 'Café 湖 🍕');
  photoKey = message.attachments[0]!.storageKey;
});

async function backUpAndMove() {
  await shell.run('backup');
  await shell.moveToNewMachine();
}

const leftovers = async () => [
  ...filesOnDisk(server),
  ...(await server.query('select relname from pg_stat_user_tables')),
];

test('a phone that was signed in finds everything again on the new machine', async () => {
  await requestUpload(server.host, await drawPhoto(), '/account/avatar').expect(200);
  const look = async () => ({
    page: await server.host.page(server.general.id),
    found: await textsFound(server.host, { q: 'cafe 湖' }),
    photo: (await download(server.host, photoKey)).toString('base64'),
    files: filesOnDisk(server).sort(),
  });
  const before = await look();
  await backUpAndMove();

  await shell.run('restore');

  await server.resume();
  expect(await look()).toEqual(before);
});

test('a phone that was up to date is told to fetch afresh', async () => {
  const since = await server.host.cursor();
  await backUpAndMove();

  await shell.run('restore');

  await server.resume();
  expect(await outcomeOf(server.host.get('/changes').query({ since }))).toBe('410 cursor_gone');
});

test('it names the members and open invites that it brought back', async () => {
  await server.join('maya');
  const theo = await server.join('theo');
  await server.host.delete(`/members/${theo.id}`).expect(204);
  const code = formatInviteCode((await server.invite({ maxUses: 5 })).code);
  await backUpAndMove();

  expect(await shell.run('restore')).toContain(
    `Members:\n  @maya (member)\n  @sam_k (host)\n\nOpen invites:\n  ${code} (used 0 of 5)\n\n`,
  );
});

test('files that are still on the disk stay there', async () => {
  await shell.run('backup');
  await share(server.host, server.general.id, [await drawPhoto()]);
  const files = filesOnDisk(server).sort();
  await server.halt();
  await server.dropTables();

  await shell.run('restore');

  expect(filesOnDisk(server).sort()).toEqual(files);
});

test('a server that is still running is named', async () => {
  await shell.run('backup');

  await expect(shell.run('restore')).rejects.toThrow('The server is still running');
});

test('a database that is not empty is refused', async () => {
  await shell.run('backup');
  await server.halt();

  await expect(shell.run('restore')).rejects.toThrow('is not empty');
});

test('a backup from a newer Porchlight is refused', async () => {
  await server.query(
    "insert into drizzle.__drizzle_migrations (hash, created_at) values ('next', 1)",
  );
  await backUpAndMove();

  await expect(shell.run('restore')).rejects.toThrow('from a newer Porchlight');
});

test.each([
  ['an empty file', ''],
  ['another kind of file', 'Dear diary. '.repeat(200)],
])('%s is no backup', async (_kind, content) => {
  writeFileSync(shell.file, content);

  await expect(shell.run('restore')).rejects.toThrow('is not a Porchlight backup');
});

test('a file that does not exist is named', async () => {
  await expect(shell.run('restore')).rejects.toThrow(`There is no file ${shell.file}.`);
});

test.each([
  ['between two entries', 0],
  ['inside an entry', 2000],
])('a backup cut short %s changes nothing', async (_place, extraBytes) => {
  await backUpAndMove();
  truncateSync(shell.file, readFileSync(shell.file).indexOf(DUMP) + extraBytes);

  await expect(shell.run('restore')).rejects.toThrow('is damaged or cut short');
  expect(await leftovers()).toEqual([]);
});

test('a failure at the very end of loading leaves no table and no file', async () => {
  await backUpAndMove();
  shell.replaceProgram('psql', 'PATH=${PATH#*:} exec psql "$@" --command="select 1 / 0"');

  await expect(shell.run('restore')).rejects.toThrow('division by zero');
  expect(await leftovers()).toEqual([]);
});

test('a Ctrl-C that ends psql just after its commit leaves the restore whole', async () => {
  await backUpAndMove();
  shell.replaceProgram('psql', 'PATH=${PATH#*:} psql "$@"; kill -INT $$');

  await expect(shell.run('restore')).resolves.toContain('Restored the backup');
  expect(filesOnDisk(server)).toContain(photoKey);
});
