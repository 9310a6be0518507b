import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useSelf } from '../../members';

export function NoBuddies(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isHost = useSelf()?.role === 'host';
  return (
    <EmptyState icon="people-outline" title={t('dms.alone.title')} body={t('dms.alone.body')}>
      {isHost && (
        <Button
          label={t('dms.alone.invite')}
          size="medium"
          onPress={() => navigation.navigate('HostAdmin', { segment: 'invites' })}
        />
      )}
    </EmptyState>
  );
}
