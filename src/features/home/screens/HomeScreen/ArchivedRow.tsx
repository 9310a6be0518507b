import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../../shared/components';
import { useAppNavigation } from '../../../../shared/navigation/routes';

export const ArchivedRow = memo(function ArchivedRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable
      className="flex-row items-center gap-3 px-5 py-3"
      onPress={() => navigation.navigate('Archived')}
    >
      <View className="w-12 items-center">
        <Icon name="archive-outline" size={20} tone="hint" />
      </View>
      <Text variant="small" tone="hint" className="flex-1">
        {t('home.archived.title')}
      </Text>
      <Icon name="chevron-forward" size={16} tone="hint" />
    </Touchable>
  );
});
