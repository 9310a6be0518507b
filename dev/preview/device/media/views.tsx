import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type {
  CachedImageProps,
  ImageCache,
  Source,
  VideoProps,
} from '../../../../src/shared/device/pictures';
import { BlobStore } from './BlobStore';
import { readFile } from './files';

const FILL: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%' };

const fetched = new BlobStore('images');

export const imageCache: ImageCache = {
  remove: (url) => fetched.remove(url),
  clear: () => fetched.remove(''),
};

async function load(source: Source): Promise<Blob> {
  if ('path' in source) return readFile(source.path);
  const cached = await fetched.read(source.url);
  if (cached) return cached;
  const response = await fetch(source.url, { headers: source.headers, cache: 'no-store' });
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  const blob = await response.blob();
  await fetched.write(source.url, blob);
  return blob;
}

/** An element cannot send a token, so its file is fetched for it. */
function useBlobUrl(source: Source, onError: () => void): string | undefined {
  const [url, setUrl] = useState<string>();
  const reportError = useRef(onError);
  const sourceText = JSON.stringify(source);

  useEffect(() => {
    let isWanted = true;
    load(JSON.parse(sourceText) as Source).then(
      (blob) => isWanted && setUrl(URL.createObjectURL(blob)),
      () => isWanted && reportError.current(),
    );
    return () => {
      isWanted = false;
    };
  }, [sourceText]);
  useEffect(() => () => URL.revokeObjectURL(url ?? ''), [url]);
  return url;
}

export function CachedImage({ source, onError }: CachedImageProps): ReactElement {
  const url = useBlobUrl(source, onError);
  return (
    <img alt="" src={url} hidden={!url} onError={onError} style={{ ...FILL, objectFit: 'cover' }} />
  );
}

export function Video({ ref, source, isPaused, ...listener }: VideoProps): ReactElement {
  const url = useBlobUrl(source, listener.onError);
  const video = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({
    seek: (seconds) => {
      if (video.current) video.current.currentTime = seconds;
    },
  }));
  useEffect(() => {
    if (isPaused) video.current?.pause();
    // It rejects if it is paused before it has begun.
    else if (url) video.current?.play().catch(() => undefined);
  }, [isPaused, url]);

  return (
    <video
      ref={video}
      src={url}
      onLoadedData={listener.onLoad}
      onTimeUpdate={({ currentTarget }) => listener.onProgress(currentTarget.currentTime)}
      onEnded={listener.onEnd}
      onError={listener.onError}
      style={FILL}
    />
  );
}
