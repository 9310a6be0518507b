import { moveFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import type { LocalFile } from '../../shared/device/files';
import { fullPathFromUri, fullPathOf, uriOf } from './paths';

const POSTER_EDGE = 1280;

/** In the video's own shape, because before 8.1 Android stretches a poster to fill them. */
function boundsFor({ width, height }: LocalFile): { maxWidth: number; maxHeight: number } {
  if (!width || !height) return { maxWidth: POSTER_EDGE, maxHeight: POSTER_EDGE };
  const longest = Math.max(width, height);
  return {
    maxWidth: Math.ceil((POSTER_EDGE * width) / longest),
    maxHeight: Math.ceil((POSTER_EDGE * height) / longest),
  };
}

/** The poster also gives the video's shape, which iOS's picker reports without its rotation. */
export async function withPoster(video: LocalFile): Promise<LocalFile> {
  const { path, width, height } = await createThumbnail({
    // iOS reads this as a path, and Android takes anything but a file's URI for a stream.
    url: Platform.OS === 'ios' ? fullPathOf(video.path) : uriOf(video.path),
    ...boundsFor(video),
  });
  const posterPath = `outgoing/${video.id}-poster.jpg`;
  await moveFile(fullPathFromUri(path), fullPathOf(posterPath));
  return { ...video, posterPath, width, height };
}
