import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useClient } from '../../../shared/services';
import { useHistory, type Direction, type Place } from '../../history';

export interface Paging {
  direction: Direction;
  hasMore: boolean;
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

  function load(): void {
    if (hasMore && !isPending) mutate();
  }

  return { direction, hasMore, hasFailed: isError, load };
}
