import type { NotificationChoices } from '@porchlight/contract';
import { useStore } from 'zustand';
import { useNotifications } from '../services/Notifications';

/** The server's copy, with the changes on their way laid over it. Null until there is one. */
export function useChoices(): NotificationChoices | null {
  const { confirmed, changes } = useStore(useNotifications().preferences.store);
  if (!confirmed) return null;
  return changes.reduce<NotificationChoices>(
    (choices, change) => ({ ...choices, ...change }),
    confirmed,
  );
}
