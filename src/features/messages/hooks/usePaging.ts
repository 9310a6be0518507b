import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useClient } from '../../../shared/services';
import { useHistory, type Direction, type Place } from '../../history';

export interface Paging {
  direction: Direction;
  hasFailed: boolean;
  load: () => void;
}

/** Loads the next page at one end of the list. One that failed is tried again on reconnecting. */
export function usePaging(place: Place, direction: Direction, hasMore: boolean): Paging {
  const { socket } = useClient();
  const history = useHistory();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => history.loadMore(place, direction),
  });

  useEffect(
    () => (isError ? socket.on('ready', () => mutate()) : undefined),
    [isError, mutate, socket],
  );

  // The list draws every cell again when this changes.
  const load = useCallback(() => {
    if (hasMore && !isPending) mutate();
  }, [hasMore, isPending, mutate]);

  return { direction, hasFailed: isError, load };
}
