import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';

export function NewDmButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="add"
      label={t('dms.title')}
      variant="action"
      onPress={() => navigation.navigate('NewDm')}
    />
  );
}
