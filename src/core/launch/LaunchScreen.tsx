import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Logo } from '../../shared/components';

/** The same picture as the phones' own launch screens, so that the handover does not show. */
export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('common.loading')}
      className="flex-1 items-center justify-center bg-page"
    >
      <Logo size={96} />
    </View>
  );
}
