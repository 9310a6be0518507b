import type { ComponentType, Ref } from 'react';
import type { Remote } from './files';

export type Source = Remote | { path: string };

export interface CachedImageProps {
  /** When it changes, the last picture stays until the new one has loaded. */
  source: Source;
  onError: () => void;
}

/** Covers its parent. A picture is fetched once for each address, whatever the headers. */
export type CachedImage = ComponentType<CachedImageProps>;

export interface ImageCache {
  remove: (url: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface VideoHandle {
  seek: (seconds: number) => void;
}

export interface VideoProps {
  ref: Ref<VideoHandle>;
  source: Remote;
  isPaused: boolean;
  onLoad: () => void;
  onProgress: (seconds: number) => void;
  onEnd: () => void;
  onError: () => void;
}

/** Fills its parent, and draws no controls. */
export type Video = ComponentType<VideoProps>;
