import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components';
import { describeFailure } from '../services/failures';
import { useOutbox } from '../services/Outbox';

export function useDroppedWriteToasts(): void {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const toast = useToast();
  useEffect(
    () => outbox.dropped.add(({ kind, failure }) => toast.error(describeFailure(kind, failure, t))),
    [outbox, t, toast],
  );
}
