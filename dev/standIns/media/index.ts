import { createElement, useImperativeHandle, useState, type ReactElement } from 'react';
import type { MediaParts } from '../../../src/shared/device/media';
import type { CachedImageProps, VideoProps } from '../../../src/shared/device/pictures';
import type { AppProcess } from '../appProcess';
import { MemoryFiles } from './MemoryFiles';
import { MemoryPickers } from './MemoryPickers';
import { MemoryPlayer, MemoryRecorder } from './memorySound';

export interface MemoryMediaParts extends MediaParts {
  files: MemoryFiles;
  pickers: MemoryPickers;
  recorder: MemoryRecorder;
  player: MemoryPlayer;
  /** The files that left the app, oldest first. */
  exported: { to: 'share sheet' | 'photos' | 'files'; path: string }[];
  /** The addresses dropped from the image cache, with "all" for each time that it was cleared. */
  droppedImages: string[];
}

/** It loads nothing. A test finds it by the id "picture", and may fire "error" on it. */
function CachedImage(props: CachedImageProps): ReactElement {
  return createElement('CachedImage', { ...props, testID: 'picture' });
}

/** A test finds it by the id "video", reads `isPaused` and `soughtTo`, and fires its events. */
function Video({ ref, ...props }: VideoProps): ReactElement {
  const [soughtTo, seek] = useState<number>();
  useImperativeHandle(ref, () => ({ seek }), []);
  return createElement('Video', { ...props, soughtTo, testID: 'video' });
}

function note<Entry>(log: Entry[], entry: Entry): Promise<void> {
  log.push(entry);
  return Promise.resolve();
}

export function createMemoryMediaParts(
  contents: Map<string, Buffer>,
  process: AppProcess,
): MemoryMediaParts {
  const files = new MemoryFiles(contents, process);
  const exported: MemoryMediaParts['exported'] = [];
  const droppedImages: string[] = [];
  return {
    files,
    pickers: new MemoryPickers(),
    recorder: new MemoryRecorder(files),
    player: new MemoryPlayer(),
    sharing: {
      share: ({ path }) => note(exported, { to: 'share sheet', path }),
      saveToPhotos: ({ path }) => note(exported, { to: 'photos', path }),
      saveToFiles: ({ path }) => note(exported, { to: 'files', path }).then(() => true),
    },
    imageCache: {
      remove: (url) => note(droppedImages, url),
      clear: () => note(droppedImages, 'all'),
    },
    CachedImage,
    Video,
    exported,
    droppedImages,
  };
}
