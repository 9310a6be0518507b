import {
  downloadFile,
  exists,
  moveFile,
  readdir,
  unlink,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import { SECOND } from '@porchlight/contract';
import type { Files, Remote, Upload } from '../../shared/device/files';
import type { Answer } from '../../shared/services';
import { fullPathOf, makeFoldersFor, uriOf } from './paths';
import { postForm } from './postForm';

const LONGEST_SILENCE = 30 * SECOND;

async function remove(path: string): Promise<void> {
  if (await exists(fullPathOf(path))) await unlink(fullPathOf(path));
}

async function listOutgoing(): Promise<string[]> {
  const folder = fullPathOf('outgoing');
  return (await exists(folder)) ? (await readdir(folder)).map((name) => `outgoing/${name}`) : [];
}

/** React Native percent-encodes a part's name, so the real one goes in a field. */
function formOf({ fields, file }: Upload): FormData {
  const form = new FormData();
  const appendFile = (name: string, path: string): void =>
    form.append(name, { uri: uriOf(path), name, type: 'application/octet-stream' });
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  if (file.posterPath) appendFile('poster', file.posterPath);
  appendFile('file', file.path);
  return form;
}

/** It resolves on an HTTP error too. */
function fetchInto(path: string, { url, headers }: Remote): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: fullPathOf(path),
      headers,
      cacheable: false,
      connectionTimeout: LONGEST_SILENCE,
      readTimeout: LONGEST_SILENCE,
      // When iOS could resume a cut-off download, it calls this and leaves the promise pending.
      resumable: () => reject(new Error('The download was cut off.')),
    }).promise.then(resolve, reject);
  });
}

async function download(from: Remote, path: string): Promise<Answer> {
  const unfinished = `${path}.part`;
  await makeFoldersFor(path);
  try {
    const { statusCode, body } = await fetchInto(unfinished, from);
    if (statusCode === 200) await moveFile(fullPathOf(unfinished), fullPathOf(path));
    return { status: statusCode, text: body ?? '' };
  } finally {
    await remove(unfinished);
  }
}

export const files: Files = {
  listOutgoing,
  exists: (path) => exists(fullPathOf(path)),
  remove,
  upload: (to, upload) => postForm(to, formOf(upload), upload),
  download,
};
