import { postForm } from '../../../../src/native/media/postForm';
import { NO_DETAILS, type Files, type LocalFile } from '../../../../src/shared/device/files';
import { BlobStore } from './BlobStore';

const disk = new BlobStore('files');

export async function readFile(path: string): Promise<Blob> {
  const blob = await disk.read(path);
  if (!blob) throw new Error(`There is no file at ${path}.`);
  return blob;
}

export async function keepBlob(
  blob: Blob,
  description: Pick<LocalFile, 'type' | 'fileName'> & Partial<LocalFile>,
): Promise<LocalFile> {
  const id = crypto.randomUUID();
  const path = `outgoing/${id}`;
  await disk.write(path, blob);
  return { ...NO_DETAILS, ...description, id, path, mime: blob.type, bytes: blob.size };
}

export const files: Files = {
  listOutgoing: () => disk.keys('outgoing/'),
  exists: async (path) => (await disk.keys(path)).includes(path),
  remove: (path) => disk.remove(path),

  upload: async (to, upload) => {
    const { path, posterPath } = upload.file;
    const form = new FormData();
    for (const [name, value] of Object.entries(upload.fields)) form.append(name, value);
    if (posterPath) form.append('poster', await readFile(posterPath));
    form.append('file', await readFile(path));
    upload.signal.throwIfAborted();
    return postForm(to, form, upload);
  },

  download: async ({ url, headers }, path) => {
    const response = await fetch(url, { headers, cache: 'no-store' });
    if (response.status !== 200) return { status: response.status, text: await response.text() };
    await disk.write(path, await response.blob());
    return { status: 200, text: '' };
  },
};
