import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { MEGABYTE, SECOND } from '@porchlight/contract';
import { download, filesOnDisk, share } from '../../../dev/testing/files';
import { serverForEachTest } from '../../../dev/testing/server';
import { shellForEachTest } from '../../../dev/testing/server/backups';
import { placeOf } from '../modules/attachments/store/FileStore';
import { ArchiveWriter } from './ArchiveWriter';
import { runTool } from './postgresTools';

const server = serverForEachTest();
const shell = shellForEachTest(server);

async function shareNote(text: string) {
  const note = { data: Buffer.from(text), name: 'note.txt' };
  const { id, attachments } = await share(server.host, server.general.id, [note]);
  return { messageId: id, key: attachments[0]!.storageKey };
}

function beforeFirstFileIsCopied(act: () => unknown) {
  const addFile = jest.spyOn(ArchiveWriter.prototype, 'addFile');
  addFile.mockImplementationOnce(async function (this: ArchiveWriter, name, path) {
    await act();
    return this.addFile(name, path);
  });
}

async function restoreOnNewMachine() {
  await shell.moveToNewMachine();
  await shell.run('restore');
  await server.resume();
}

test('a backup is one file', async () => {
  await shell.run('backup');

  expect(readdirSync(shell.folder)).toEqual(['elm street.tar']);
});

test('only its owner can read a backup', async () => {
  await shell.run('backup');

  expect(statSync(shell.file).mode & 0o777).toBe(0o600);
});

test('a file sent during a backup is left out together with its message', async () => {
  const early = await shareNote('Early');
  beforeFirstFileIsCopied(() => shareNote('Late'));

  await shell.run('backup');

  await restoreOnNewMachine();
  expect((await server.host.page(server.general.id)).messages.at(-1)?.id).toBe(early.messageId);
  expect(filesOnDisk(server)).toEqual([early.key]);
});

test('a file deleted during a backup leaves no message without its file', async () => {
  const early = await shareNote('Early');
  beforeFirstFileIsCopied(async () => {
    await server.host.delete(`/messages/${early.messageId}`).expect(200);
    await shareNote('Late');
  });

  await shell.run('backup');

  await restoreOnNewMachine();
  const { items } = (await server.host.get('/media')).body;
  expect(items).toHaveLength(1);
  expect(String(await download(server.host, items[0].storageKey))).toBe('Late');
});

test('a file that the disk has lost is reported, and the rest is saved', async () => {
  const lost = await shareNote('Lost');
  await shareNote('Kept');
  rmSync(join(server.config.dataDirectory, placeOf(lost.key)));

  expect(await shell.run('backup')).toMatch(/its files \(1\).*\nSome files \(1\) are not in it/);
});

test('long work says how far it is', async () => {
  await shareNote('Slow');
  const print = jest.spyOn(process.stdout, 'write').mockReturnValue(true);
  beforeFirstFileIsCopied(() => server.clock.advance(2 * SECOND));

  await shell.run('backup');

  expect(print).toHaveBeenCalledWith('Copying file 1 of 1…\n');
});

test('a file that is already there is kept', async () => {
  writeFileSync(shell.file, 'Last week');

  await expect(shell.run('backup')).rejects.toThrow('is already there');
  expect(readFileSync(shell.file, 'utf8')).toBe('Last week');
});

test('a file that takes the name meanwhile is kept', async () => {
  beforeFirstFileIsCopied(() => writeFileSync(shell.file, 'Another'));

  await expect(shell.run('backup')).rejects.toThrow('is already there');
  expect(readFileSync(shell.file, 'utf8')).toBe('Another');
});

test('a folder that does not exist is named', async () => {
  await expect(shell.run('backup', join(shell.folder, 'usb/a.tar'))).rejects.toThrow(
    /no folder .*usb/,
  );
});

test('Ctrl-C leaves nothing behind', async () => {
  await shareNote('Half');
  beforeFirstFileIsCopied(() => process.emit('SIGINT'));

  await expect(shell.run('backup')).rejects.toThrow('Stopped, and nothing was changed.');
  expect(readdirSync(shell.folder)).toEqual([]);
});

test('a backup that would fill the disk is refused', async () => {
  const disk = await fs.statfs(shell.folder);
  jest.spyOn(fs, 'statfs').mockResolvedValue({ ...disk, bavail: 1, bsize: MEGABYTE });

  await expect(shell.run('backup')).rejects.toThrow(/needs about .* has 1\.0 MB free/);
});

test('a disk that fills up meanwhile leaves nothing behind', async () => {
  const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  beforeFirstFileIsCopied(() => Promise.reject(full));

  await expect(shell.run('backup')).rejects.toThrow(/^The disk refused.*no space left/);
  expect(readdirSync(shell.folder)).toEqual([]);
});

test('a missing pg_dump is named', async () => {
  process.env.PATH = shell.folder;

  await expect(shell.run('backup')).rejects.toThrow('pg_dump is missing');
});

test('a pg_dump older than the database is named', async () => {
  shell.replaceProgram('pg_dump', 'echo aborting because of server version mismatch >&2; exit 1');

  await expect(shell.run('backup')).rejects.toThrow('pg_dump is too old');
});

test('the password and TLS setting reach a program outside its command line', async () => {
  shell.replaceProgram('pg_dump', 'echo "[$*] $PGPASSWORD $PGSSLMODE" >&2; exit 1');
  const databaseUrl = 'postgres://sam:p%40ss@localhost/elm?sslmode=verify-full';

  const run = runTool('pg_dump', ['--schema-only'], { databaseUrl });

  await expect(run).rejects.toThrow('[--schema-only] p@ss verify-full');
});
