import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../basics/Text';

/** Any larger, and a narrow phone would cut a group's name as short as "Elm Street". */
const TITLE_GROWTH = 1.2;

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The large title at the top of a tab. */
export function TabHeader({ title, leading, trailing }: TabHeaderProps): ReactElement {
  return (
    <View className="min-h-16 flex-row items-center gap-2.5 px-5 py-2">
      {leading}
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={TITLE_GROWTH}
        className="flex-1 text-left"
      >
        {title}
      </Text>
      {trailing ? <View className="max-w-[58%]">{trailing}</View> : null}
    </View>
  );
}
