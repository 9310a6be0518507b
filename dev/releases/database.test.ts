import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../../package.json';
import { startTestServer, type TestServer } from '../testing/server';
import { pathsOf, releaseClock, RELEASES, upgradeFrom, type Recording } from './fixtures';

test('this version has been recorded', () => {
  expect(RELEASES).toContain(version);
});

describe.each(RELEASES)('on the database of release %s', (release) => {
  let server: TestServer;
  let recording: Recording;

  beforeAll(async () => {
    server = await startTestServer({ clock: releaseClock });
    recording = await upgradeFrom(release, server);
  });
  afterAll(() => server.stop());

  test('members, invites, choices, messages, media and search are as they were', async () => {
    const answers: Recording['answers'] = {};
    for (const path of Object.keys(recording.answers)) {
      answers[path] = (await server.host.get(path)).body;
    }

    expect(answers).toMatchObject(recording.answers);
  });

  test('every file is served byte for byte', async () => {
    const entries = readdirSync(pathsOf(release).files, { recursive: true, withFileTypes: true });
    const files = entries.filter((entry) => entry.isFile());
    const members = JSON.stringify(recording.answers['/members']);

    expect(files).not.toEqual([]);
    for (const { name, parentPath } of files) {
      const route = members.includes(name) ? 'avatars' : 'attachments';
      const { body } = await server.host.get(`/${route}/${name}`).responseType('blob');
      expect(body).toEqual(readFileSync(join(parentPath, name)));
    }
  });

  test('a status is still set', async () => {
    expect((await server.host.get('/presence')).text).toContain('Baking');
  });

  test('a reset link still opens', async () => {
    const { body } = await server.stranger.get(`/password-resets/${recording.resetCode}`);

    expect(body).toMatchObject({ username: 'maya' });
  });
});
