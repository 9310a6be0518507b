import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLoadAttempt } from '../../hooks/useLoadAttempt';
import { remoteOf, useClient } from '../../services';

/** A route on the server, such as `/avatars/<key>`, or a file on the phone. */
type PictureAddress = { route: string } | { path: string };

interface PictureProps {
  address: PictureAddress;
  /** Shown in the middle while the picture cannot be loaded. */
  fallback?: ReactNode;
}

/**
 * Covers its parent with a picture, fetched as the member and kept for offline. Where a list
 * reuses it for another picture, give it a `key`.
 */
export function Picture({ address, fallback }: PictureProps): ReactElement {
  const client = useClient();
  const { CachedImage } = client.device;
  const { number, accessToken, hasFailed, fail } = useLoadAttempt();
  const source = 'route' in address ? remoteOf(client, address.route, accessToken) : address;
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <CachedImage key={number} source={source} onError={fail} />
      {hasFailed && fallback}
    </View>
  );
}
