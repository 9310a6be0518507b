import type { Conversation } from '@porchlight/contract';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useTabBarClearance } from '../../../shared/components';
import { useNow } from '../../../shared/hooks/useNow';
import { ConversationRow } from './ConversationRow';

interface ConversationListProps {
  conversations: Conversation[];
  empty: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

export function ConversationList({
  conversations,
  empty,
  header,
  footer,
}: ConversationListProps): ReactElement {
  const now = useNow();
  const paddingBottom = useTabBarClearance();
  const list = useRef<FlatList<Conversation>>(null);
  useScrollToTop(list);
  return (
    <FlatList
      ref={list}
      data={conversations}
      renderItem={({ item }) => <ConversationRow conversation={item} now={now} />}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    />
  );
}
