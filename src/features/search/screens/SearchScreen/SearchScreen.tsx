import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader, TabHeader } from '../../../../shared/components';
import type { ScreenProps } from '../../../../shared/navigation/routes';
import { SearchPanel } from './SearchPanel';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen edges={['top']}>
      <TabHeader title={t('search.title')} />
      <SearchPanel />
    </Screen>
  );
}

/** Search pushed over a conversation, so that Back returns there and the tab keeps its own search. */
export function ConversationSearchScreen({
  route,
}: ScreenProps<'ConversationSearch'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('search.title')} />
      <SearchPanel conversationId={route.params.conversationId} />
    </Screen>
  );
}
