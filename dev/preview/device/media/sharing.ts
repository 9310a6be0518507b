import type { SharedFile, Sharing } from '../../../../src/shared/device/sharing';
import { readFile } from './files';

async function download({ path }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(await readFile(path));
  Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click();
}

/** A desk has no share sheet and no photo library, so each of these is a download. */
export const sharing: Sharing = {
  share: download,
  saveToPhotos: download,
  saveToFiles: (file) => download(file).then(() => true),
};
