import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useSheets } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useOpenDm } from '../../dms';

export function MessageButton({ buddyId }: { buddyId: string }): ReactElement {
  const { t } = useTranslation();
  const sheets = useSheets();
  const navigation = useAppNavigation();
  const { open, canOpen, isOpening } = useOpenDm([buddyId], (conversationId) => {
    void sheets.close().then(() => navigation.navigate('Conversation', { conversationId }));
  });
  return (
    <Button
      label={t('buddies.profile.message')}
      icon="chatbubble"
      disabled={!canOpen}
      loading={isOpening}
      onPress={open}
    />
  );
}
