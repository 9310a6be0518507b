import { useEffect, useState } from 'react';
import { useClient, type Client } from '../services/client';

interface LoadAttempt {
  /** For the view's `key`, so that each attempt starts afresh. */
  number: number;
  /** It stays the same through an attempt, so that a renewal restarts no video. */
  accessToken: string;
  hasFailed: boolean;
  fail: () => void;
  retry: () => void;
}

type State = Pick<LoadAttempt, 'number' | 'accessToken' | 'hasFailed'>;

function begin(number: number, { tokens }: Client): State {
  return { number, accessToken: tokens.accessToken, hasFailed: false };
}

/** Any request renews an expired token. A screenful of pictures that fail together shares one. */
function checkToken({ api, cache }: Client): void {
  const queryFn = (): Promise<unknown> => api.get('/media', { limit: 1 }).then(() => null);
  cache.queries.query({ queryKey: ['token-check'], queryFn, staleTime: 0 }).catch(() => undefined);
}

/**
 * For a native view that fetches a file by itself, and cannot say why it failed. It gets another
 * attempt once there is a new token or a new connection.
 */
export function useLoadAttempt(): LoadAttempt {
  const client = useClient();
  const [attempt, setAttempt] = useState(() => begin(1, client));

  useEffect(() => {
    if (!attempt.hasFailed) return undefined;
    const retry = (): void => setAttempt(begin(attempt.number + 1, client));
    if (attempt.accessToken !== client.tokens.accessToken) return retry();

    const subscriptions = [client.tokens.store.subscribe(retry), client.socket.on('ready', retry)];
    checkToken(client);
    return () => subscriptions.forEach((cancel) => cancel());
  }, [attempt, client]);

  return {
    ...attempt,
    fail: () => setAttempt((current) => ({ ...current, hasFailed: true })),
    retry: () => setAttempt(begin(attempt.number + 1, client)),
  };
}
