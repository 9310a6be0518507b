import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSheets } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useNotifications } from '../services/Notifications';

/** Opens a tapped notification's conversation at its newest message. */
export function useOpenTapped(): void {
  const navigation = useAppNavigation();
  const sheets = useSheets();
  const { tapped } = useNotifications();
  const { conversationId } = useStore(tapped);

  useEffect(() => {
    if (conversationId === null) return;
    tapped.setState({ conversationId: null });
    void sheets
      .close()
      .then(() => navigation.navigate('Conversation', { conversationId, messageId: null }));
  }, [conversationId, navigation, sheets, tapped]);
}
