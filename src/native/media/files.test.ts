import { downloadFile, sizes } from '../../../dev/testing/nativeFileSystem';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../dev/testing/nativeFileSystem'),
);

const remote = { url: 'https://chat.example/a', headers: {} };
const path = 'downloads/a/lake.jpg';

function downloadEndingIn(ending: () => Promise<object>) {
  downloadFile.mockImplementation(({ toFile }) => {
    sizes.set(toFile, 10);
    return { promise: ending() };
  });
  return files.download(remote, path);
}

it('puts a finished download in the cache folder', async () => {
  await downloadEndingIn(async () => ({ statusCode: 200 }));

  expect([...sizes.keys()]).toEqual(['/caches/downloads/a/lake.jpg']);
});

it('hands on an HTTP error', async () => {
  const answer = await downloadEndingIn(async () => ({ statusCode: 401, body: '{}' }));

  expect(answer).toEqual({ status: 401, text: '{}' });
});

it('keeps no file of an HTTP error', async () => {
  await downloadEndingIn(async () => ({ statusCode: 401, body: '{}' }));

  expect(sizes.size).toBe(0);
});

it('keeps no part of a download that was cut off', async () => {
  await expect(downloadEndingIn(() => Promise.reject(new Error('Reset')))).rejects.toThrow('Reset');

  expect(sizes.size).toBe(0);
});

it('fails a cut-off download that iOS offers to resume, and never finishes', async () => {
  downloadFile.mockImplementation(({ resumable }) => {
    resumable();
    return { promise: new Promise(() => undefined) };
  });

  await expect(files.download(remote, path)).rejects.toThrow('The download was cut off.');
});
