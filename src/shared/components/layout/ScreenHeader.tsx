import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';

const LEADING_ICONS = { back: 'chevron-back', close: 'close', minimize: 'chevron-down' } as const;
/** Any larger, and a narrow phone would cut a title such as "Delete my account". */
const TITLE_GROWTH = 1.35;

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  leading?: keyof typeof LEADING_ICONS;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = 'back',
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center px-1">
      <IconButton
        icon={LEADING_ICONS[leading]}
        label={t(`common.${leading}`)}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1 pr-2">
        {title ? (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={TITLE_GROWTH}
            className="text-left"
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            tone="hint"
            numberOfLines={1}
            maxFontSizeMultiplier={TITLE_GROWTH}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
