// `npx tsx dev/releases/record.ts` records the folder of the version in package.json.
import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runTool } from '../../backend/src/backup/postgresTools';
import { HostError } from '../../backend/src/errors';
import { exitWith } from '../../backend/src/exitWith';
import { launchBrowser } from '../../e2e/harness/browser';
import { Phone } from '../../e2e/harness/Phone';
import { version } from '../../package.json';
import { obtainPreview } from '../preview/server/builtPreview';
import { bodyOf, startTestServer, type TestServer } from '../testing/server';
import { fillPhone } from './fillPhone';
import { fillServer } from './fillServer';
import { pathsOf, RELEASES, type Recording } from './fixtures';
import { readPhoneData, TALL_PHONE } from './phoneData';

/** Comments, psql's own commands, and settings, which differ between versions of PostgreSQL. */
const NOT_PORTABLE = /^(--.*|\\.*|SET .*|)\n/gm;
const LISTS = ['/members', '/conversations', '/media', '/invites', '/notification-prefs'];

const paths = pathsOf(version);

async function collectAnswers({ host }: TestServer): Promise<Recording['answers']> {
  const pages = (await host.conversations()).map(({ id }) => `/conversations/${id}/messages`);
  const answers: Recording['answers'] = {};
  for (const path of [...LISTS, ...pages, '/search?q=cafe']) {
    answers[path] = await bodyOf(host.get(path));
  }
  return answers;
}

async function saveServer({ config }: TestServer): Promise<void> {
  await cp(join(config.dataDirectory, 'files'), paths.files, { recursive: true });
  const words = ['--inserts', '--no-owner', '--no-acl', `--file=${paths.database}`];
  await runTool('pg_dump', words, config);
  const dump = await readFile(paths.database, 'utf8');
  await writeFile(paths.database, dump.replace(NOT_PORTABLE, ''));
}

async function record(server: TestServer, phone: Phone, previewUrl: string): Promise<void> {
  const group = await fillServer(server);
  await fillPhone(phone, server, group);
  const recording: Recording = {
    recordedAt: new Date().toISOString(),
    address: new URL(server.url).host,
    resetCode: group.resetCode,
    phone: await readPhoneData(phone, previewUrl),
    answers: await collectAnswers(server),
  };
  await phone.close();
  await server.halt();
  await saveServer(server);
  await writeFile(paths.recording, `${JSON.stringify(recording, null, 2)}\n`);
}

async function run(): Promise<void> {
  if (RELEASES.includes(version)) {
    throw new HostError(`${version} is already recorded: raise the version in package.json first.`);
  }
  const preview = await obtainPreview();
  const browser = await launchBrowser();
  const server = await startTestServer({ allowedOrigins: [preview.url] });
  try {
    await record(server, await Phone.create(browser, preview.url, TALL_PHONE), preview.url);
    console.log(`Recorded dev/releases/${version}.`);
  } finally {
    await browser.close();
    await server.stop();
    await preview.stop();
  }
}

run().catch(exitWith);
