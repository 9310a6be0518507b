import type { Files } from './files';
import type { Pickers } from './pickers';
import type { CachedImage, ImageCache, Video } from './pictures';
import type { Sharing } from './sharing';
import type { Player, Recorder } from './sound';

/** The parts of a device that make, move and show files. They share one set of folders. */
export interface MediaParts {
  files: Files;
  pickers: Pickers;
  recorder: Recorder;
  player: Player;
  sharing: Sharing;
  imageCache: ImageCache;
  CachedImage: CachedImage;
  Video: Video;
}
