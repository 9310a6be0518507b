import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../theme/tokens';
import { InlineNotice } from './InlineNotice';

interface NextPageNoteProps {
  cause: string | null;
  onRetry: () => void;
}

/** The foot of a list that has more: a spinner, or why the next page has not come. */
export function NextPageNote({ cause, onRetry }: NextPageNoteProps): ReactElement {
  const { t } = useTranslation();
  const retry = { label: t('common.tryAgain'), onPress: onRetry };
  return (
    <View className="px-5 py-3">
      {cause ? (
        <InlineNotice kind="error" message={cause} action={retry} />
      ) : (
        <ActivityIndicator aria-label={t('common.loadingMore')} color={colors.hint} />
      )}
    </View>
  );
}
