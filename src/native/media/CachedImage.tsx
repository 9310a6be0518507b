import { unlink } from '@dr.pogodin/react-native-fs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import FastImage, { type Source as FastImageSource } from 'react-native-fast-image';
import type { CachedImageProps, ImageCache, Source } from '../../shared/device/pictures';
import { fullPathFromUri, uriOf } from './paths';

function toFastImageSource(source: Source): FastImageSource {
  if ('path' in source) return { uri: uriOf(source.path) };
  // Without a key of its own, each new token would make it a new picture.
  return { uri: source.url, headers: source.headers, cacheKey: source.url };
}

export function CachedImage({ source, onError }: CachedImageProps): ReactElement {
  return (
    <FastImage
      source={toFastImageSource(source)}
      resizeMode="cover"
      onError={() => onError()}
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    />
  );
}

export const imageCache: ImageCache = {
  // The library has no call that drops one picture, so this deletes the picture's cached file.
  remove: async (url) => {
    const cached = await FastImage.getCachePath({ uri: url, cacheKey: url, cache: 'cacheOnly' });
    if (cached.ok) await unlink(fullPathFromUri(cached.path));
  },
  clear: async () => {
    await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
  },
};
