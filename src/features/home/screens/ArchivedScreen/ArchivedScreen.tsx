import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenHeader } from '../../../../shared/components';
import { ConversationList } from '../../components/ConversationList';
import { useConversationLists } from '../../hooks/useConversationLists';

export function ArchivedScreen(): ReactElement {
  const { t } = useTranslation();
  const { archived } = useConversationLists();
  return (
    <Screen>
      <ScreenHeader title={t('home.archived.title')} subtitle={t('home.archived.subtitle')} />
      <ConversationList
        conversations={archived}
        empty={
          <EmptyState
            icon="archive-outline"
            title={t('home.archived.emptyTitle')}
            body={t('home.archived.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
