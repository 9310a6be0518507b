import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, Text } from '../../../../shared/components';
import { useIsOffline } from '../../../../shared/services';
import { colors } from '../../../../shared/theme/tokens';
import type { Paging } from '../../hooks/usePaging';

/** One end of the list. It keeps its height in every state, so the messages beside it stay put. */
export function PagingNote(paging: Paging): ReactElement {
  return (
    <View pointerEvents="box-none" className="min-h-14 items-center px-5">
      {paging.hasMore && (
        <View className="flex-row items-center gap-3 rounded-card bg-field px-3 py-1.5">
          <Progress {...paging} />
        </View>
      )}
    </View>
  );
}

function Progress({ direction, hasFailed, load }: Paging): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline && !hasFailed) {
    const label = t(`messages.paging.loading.${direction}`);
    return <ActivityIndicator aria-label={label} color={colors.hint} />;
  }
  return (
    <>
      <Text variant="caption" tone="secondary" className="shrink text-center">
        {t(`messages.paging.${isOffline ? 'offline' : 'failed'}.${direction}`)}
      </Text>
      {!isOffline && (
        <Button variant="quiet" size="small" label={t('common.tryAgain')} onPress={() => load()} />
      )}
    </>
  );
}
