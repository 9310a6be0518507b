import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, Text } from '../../../../shared/components';
import { useIsOffline } from '../../../../shared/services';
import { colors } from '../../../../shared/theme/tokens';
import type { Paging } from '../../hooks/usePaging';

/** An end of the list that has more beyond it: a spinner, or why the next page has not come. */
export function PagingNote({ direction, hasFailed, load }: Paging): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (!hasFailed) {
    const label = t(`messages.paging.loading.${direction}`);
    return (
      <View className="my-2 self-center rounded-full bg-field p-1.5">
        <ActivityIndicator aria-label={label} color={colors.hint} />
      </View>
    );
  }
  return (
    <View className="items-center gap-1 px-5 py-2">
      <Text variant="caption" tone="secondary" className="text-center">
        {t(`messages.paging.${isOffline ? 'offline' : 'failed'}.${direction}`)}
      </Text>
      {!isOffline && (
        <Button variant="quiet" size="small" label={t('common.tryAgain')} onPress={() => load()} />
      )}
    </View>
  );
}
