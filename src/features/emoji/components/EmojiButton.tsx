import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text, Touchable } from '../../../shared/components';

interface EmojiButtonProps {
  emoji: string;
  /** What a screen reader says. */
  label: string;
  selected?: boolean;
  onPress: () => void;
}

export function EmojiButton({ emoji, label, selected, onPress }: EmojiButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-selected={selected}
      onPress={() => onPress()}
      className={clsx(
        'size-11 items-center justify-center rounded-full border',
        selected ? 'border-action bg-bubble-own' : 'border-transparent bg-quiet',
      )}
    >
      <Text variant="heading" weight="regular" allowFontScaling={false}>
        {emoji}
      </Text>
    </Touchable>
  );
}
