import { moveFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { MEDIA_LIMITS } from '@porchlight/contract';
import { v4 as createId } from 'uuid';
import { NO_DETAILS, type LocalFile } from '../../shared/device/files';
import type { PickedFile } from '../../shared/device/pickers';
import { extensionOf, fullPathFromUri, fullPathOf, makeFoldersFor } from './paths';
import { withPoster } from './withPoster';

type Description = Pick<LocalFile, 'type' | 'fileName' | 'mime'> & Partial<LocalFile>;

async function moveToOutgoing(temporary: string, description: Description): Promise<PickedFile> {
  const { size: bytes, isFile } = await stat(temporary);
  // iOS offers some folders as documents, such as a GarageBand song. Its upload would never end.
  if (!isFile()) return { fileName: description.fileName, refusal: 'unreadable' };
  if (bytes > MEDIA_LIMITS.fileBytes) {
    await unlink(temporary);
    return { fileName: description.fileName, refusal: 'tooLarge' };
  }

  const id = createId();
  // iOS tells a video's format from its extension.
  const path = `outgoing/${id}${extensionOf(temporary)}`;
  await makeFoldersFor(path);
  await moveFile(temporary, fullPathOf(path));
  const file = { ...NO_DETAILS, ...description, id, path, bytes };
  // A video that this phone cannot decode can still be sent.
  return file.type === 'video' ? withPoster(file).catch(() => file) : file;
}

/** Takes a picker's copy out of its temporary folder, which the system may clear at any time. */
export async function keepFile(uri: string, description: Description): Promise<PickedFile> {
  try {
    return await moveToOutgoing(fullPathFromUri(uri), description);
  } catch {
    return { fileName: description.fileName, refusal: 'unreadable' };
  }
}
