import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useNotifications } from '../services/Notifications';

/** For a conversation's screen: while it is on top, that conversation notifies nobody here. */
export function useReportOnScreen(conversationId: string): void {
  const { attention } = useNotifications();
  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused ? attention.enter(conversationId) : undefined),
    [attention, conversationId, isFocused],
  );
}
