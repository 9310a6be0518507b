import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as createId } from 'uuid';
import { useStore } from 'zustand';
import { useDevice } from '../../../shared/device/Device';
import type { KnownKnock } from '../services/knockBook';
import { useKnocks } from '../services/Knocks';

interface Knocking {
  knock: () => void;
  isSending: boolean;
  error: Error | null;
  latest: KnownKnock | undefined;
}

export function useKnock(buddyId: string): Knocking {
  const knocks = useKnocks();
  const { haptics } = useDevice();
  const latest = useStore(knocks.store, (book) =>
    book.knocks.filter(({ toId }) => toId === buddyId).at(-1),
  );
  // A try that failed may have landed, so the next one takes the same id.
  const unconfirmedId = useRef<string | null>(null);
  const sending = useMutation({
    mutationFn: (id: string) => knocks.send(id, buddyId),
    onSuccess: () => {
      unconfirmedId.current = null;
    },
  });

  function knock(): void {
    haptics.light();
    unconfirmedId.current ??= createId();
    sending.mutate(unconfirmedId.current);
  }

  return { knock, isSending: sending.isPending, error: sending.error, latest };
}
