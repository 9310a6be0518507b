import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, ScreenHeader, TabHeader, useTabBarClearance } from '../../../../shared/components';
import type { ScreenProps } from '../../../../shared/navigation/routes';
import { SearchPanel } from './SearchPanel';

// NativeWind's classes don't reach keyboard-controller's animated views.
const FILL = { flex: 1 };

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const clearance = useTabBarClearance();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-clearance} style={FILL}>
      <Screen edges={['top']}>
        <TabHeader title={t('search.title')} />
        <SearchPanel />
      </Screen>
    </KeyboardAvoidingView>
  );
}

/** Search pushed over a conversation, so that Back returns there and the tab keeps its own search. */
export function ConversationSearchScreen({
  route,
}: ScreenProps<'ConversationSearch'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={FILL}>
      <Screen>
        <ScreenHeader title={t('search.title')} />
        <SearchPanel conversationId={route.params.conversationId} />
      </Screen>
    </KeyboardAvoidingView>
  );
}
