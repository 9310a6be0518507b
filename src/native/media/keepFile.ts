import { moveFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { MEDIA_LIMITS } from '@porchlight/contract';
import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { v4 as createId } from 'uuid';
import { NO_DETAILS, type LocalFile } from '../../shared/device/files';
import type { PickedFile } from '../../shared/device/pickers';
import { fullPathFromUri, fullPathOf, makeFoldersFor, uriOf } from './paths';

const POSTER_EDGE = 1280;

type Description = Pick<LocalFile, 'type' | 'fileName' | 'mime'> & Partial<LocalFile>;

/** The poster also gives the video's shape, which the picker reports without its rotation. */
async function withPoster(video: LocalFile): Promise<LocalFile> {
  const { path, width, height } = await createThumbnail({
    // iOS reads this as a path, and Android takes anything but a file's URI for a stream.
    url: Platform.OS === 'ios' ? fullPathOf(video.path) : uriOf(video.path),
    maxWidth: POSTER_EDGE,
    maxHeight: POSTER_EDGE,
  });
  const posterPath = `outgoing/${video.id}-poster.jpg`;
  await moveFile(fullPathFromUri(path), fullPathOf(posterPath));
  return { ...video, posterPath, width, height };
}

async function moveToOutgoing(temporary: string, description: Description): Promise<PickedFile> {
  const { size: bytes } = await stat(temporary);
  if (bytes > MEDIA_LIMITS.fileBytes) {
    await unlink(temporary);
    return { fileName: description.fileName, refusal: 'tooLarge' };
  }

  const id = createId();
  // iOS tells a video's format from its extension.
  const path = `outgoing/${id}${/\.\w{1,10}$/.exec(temporary)?.[0] ?? ''}`;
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
