import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components';

export function NoBuddies(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="people-outline" title={t('dms.alone.title')} body={t('dms.alone.body')} />
  );
}
