import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  ErrorState,
  SkeletonRows,
  useTabBarClearance,
} from '../../../../shared/components';
import { describeError } from '../../../../shared/services';
import { useConversations } from '../../../conversations';
import { useMembers } from '../../../members';
import { LiveCallCards } from '../../../voice';
import { ConversationList } from '../../components/ConversationList';
import { useConversationLists } from '../../hooks/useConversationLists';
import { ArchivedRow } from './ArchivedRow';

export function OpenConversations(): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useTabBarClearance();
  const { open, archived } = useConversationLists();
  // The rows need the members too, for their names.
  const missing = [useConversations(), useMembers()].filter(({ data }) => data === undefined);
  const failed = missing.find(({ isError }) => isError);

  function retry(): void {
    for (const query of missing) void query.refetch();
  }

  if (failed) {
    return (
      <View className="flex-1" style={{ paddingBottom }}>
        <ErrorState cause={describeError(failed.error, t)} onRetry={retry} />
      </View>
    );
  }
  if (missing.length > 0) return <SkeletonRows />;
  return (
    <ConversationList
      conversations={open}
      header={<LiveCallCards />}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title={t('home.empty.title')}
          body={t('home.empty.body')}
        />
      }
      footer={archived.length > 0 ? <ArchivedRow /> : undefined}
    />
  );
}
