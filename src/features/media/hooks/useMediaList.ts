import type { MediaItem } from '@porchlight/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useOutbox, type Entry } from '../../outbox';
import { useMedia } from '../services/Media';
import { matches, type MediaFilter } from '../services/mediaList';

export interface MediaList {
  /** Until the server has answered, these are the matching ones among those that the phone has. */
  items: MediaItem[];
  isLoaded: boolean;
  hasMore: boolean;
  error: Error | null;
  retry: () => void;
}

function idsBeingDeleted({ entries }: { entries: Entry[] }): string[] {
  return entries
    .filter(({ kind, failure }) => kind === 'delete' && !failure)
    .map(({ messageId }) => messageId);
}

export function useMediaList({ type, conversationId }: MediaFilter): MediaList {
  const { gallery } = useMedia();
  const { data, error, refetch } = useQuery(gallery.query({ type, conversationId }));
  const everything = useQuery({ ...gallery.query({}), enabled: false }).data;
  const hiddenIds = useStore(useOutbox().store, useShallow(idsBeingDeleted));

  const known = data ?? everything;
  const items = useMemo(
    () =>
      (known?.items ?? []).filter(
        (item) => matches(item, { type, conversationId }) && !hiddenIds.includes(item.messageId),
      ),
    [known, type, conversationId, hiddenIds],
  );
  // A phone that has everything knows what any filter will find.
  const isLoaded = data !== undefined || everything?.nextCursor === null;
  const hasMore = data !== undefined && data.nextCursor !== null;
  return { items, isLoaded, hasMore, error, retry: () => void refetch() };
}
