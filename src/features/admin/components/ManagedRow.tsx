import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon, ListRow, SheetTitle, Text, useSheets } from '../../../shared/components';
import { useIsOffline } from '../../../shared/services';
import { colors } from '../../../shared/theme/tokens';

interface ManagedRowProps {
  title: string;
  subtitle?: string;
  leading: ReactElement;
  isBusy: boolean;
  /** The `SheetAction`s that a press offers. */
  children: ReactNode;
}

export function ManagedRow({ isBusy, children, ...row }: ManagedRowProps): ReactElement {
  const { t } = useTranslation();
  const sheets = useSheets();
  const isOffline = useIsOffline();

  function showActions(): void {
    sheets.open(
      <View className="gap-1">
        <SheetTitle>{row.title}</SheetTitle>
        {row.subtitle ? (
          <Text variant="small" tone="hint">
            {row.subtitle}
          </Text>
        ) : null}
        {children}
      </View>,
    );
  }

  if (isOffline) return <ListRow {...row} />;
  const name = [row.title, row.subtitle].filter(Boolean).join(', ');
  const more = <Icon name="ellipsis-horizontal" tone="hint" />;
  return (
    <ListRow
      {...row}
      aria-label={t('admin.actionsFor', { name })}
      disabled={isBusy}
      trailing={isBusy ? <ActivityIndicator color={colors.hint} /> : more}
      onPress={showActions}
    />
  );
}
