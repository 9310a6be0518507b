import type { MediaParts } from '../../shared/device/media';
import { CachedImage, imageCache } from './CachedImage';
import { files } from './files';
import { pickers } from './pickers';
import { createPlayer } from './player';
import { createRecorder } from './recorder';
import { sharing } from './sharing';
import { Video } from './Video';

export function createMediaParts(): MediaParts {
  return {
    files,
    pickers,
    recorder: createRecorder(),
    player: createPlayer(),
    sharing,
    imageCache,
    CachedImage,
    Video,
  };
}
