import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Sheet } from './Sheets';
import { useDragToDismiss } from './useDragToDismiss';

const LIST_SHARE_OF_SCREEN = 0.75;

interface SheetPanelProps {
  sheet: Sheet;
  onDismiss: () => void;
}

export function SheetPanel({ sheet, onDismiss }: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const drag = useDragToDismiss(onDismiss);
  const { content, hasOwnList, isClosing } = sheet;
  const height = hasOwnList ? frame.height * LIST_SHARE_OF_SCREEN : undefined;

  return (
    // A closing sheet takes no touches, so a double tap cannot act twice.
    <View
      pointerEvents={isClosing ? 'none' : 'auto'}
      className="flex-1"
      style={{ paddingTop: insets.top }}
    >
      <Pressable
        role="button"
        aria-label={t('common.dismiss')}
        onPress={onDismiss}
        className="min-h-11 grow"
      />
      <Animated.View style={[{ height, flexShrink: 1 }, drag.style]}>
        <View
          className={clsx('shrink rounded-t-sheet bg-field', hasOwnList && 'grow')}
          style={{
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
        >
          <View className="items-center pb-3.5 pt-2.5" {...drag.handlers}>
            <View className="h-1 w-10 rounded-full bg-field-outline" />
          </View>
          {hasOwnList ? (
            <View className="flex-1">{content}</View>
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="px-5 pb-3"
            >
              {content}
            </ScrollView>
          )}
        </View>
      </Animated.View>
    </View>
  );
}
