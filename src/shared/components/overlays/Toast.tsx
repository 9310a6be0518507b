import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../basics/Icon';
import { PINNED_TEXT_GROWTH, Text } from '../basics/Text';
import type { ToastMessage } from './Toasts';

/** Touches pass through it, so it never stands between a member and a button. */
export function Toast({ text, kind }: ToastMessage): ReactElement {
  return (
    <View
      pointerEvents="none"
      className="min-h-11 max-w-full flex-row items-center gap-2 self-center rounded-sheet border border-field-outline bg-quiet px-4 py-2.5"
    >
      {kind === 'error' && <Icon name="alert-circle" size={20} tone="danger" />}
      <Text
        role="alert"
        variant="small"
        weight="medium"
        maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
        className="shrink"
      >
        {text}
      </Text>
    </View>
  );
}
