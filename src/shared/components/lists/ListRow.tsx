import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable, type TouchableProps } from '../basics/Touchable';

/** Any larger, and a narrow phone would break a title such as "Notifications" inside the word. */
export const ROW_TITLE_GROWTH = 1.75;

interface RowContent {
  title: string;
  subtitle?: string;
  /** Quiet text at the end, which drops under the title when both don't fit. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  danger?: boolean;
}

type ListRowProps = RowContent &
  Pick<
    TouchableProps,
    'onPress' | 'disabled' | 'role' | 'aria-label' | 'aria-checked' | 'className'
  >;

/** It has no side padding: a `ListGroup` or the list around it gives that. */
export function ListRow({
  onPress,
  disabled,
  role = 'button',
  'aria-label': label,
  'aria-checked': isChecked,
  className,
  ...content
}: ListRowProps): ReactElement {
  const row = <Row {...content} isDimmed={Boolean(disabled)} />;
  if (!onPress) {
    // A screen reader takes it as one, unless that would hide a control at its end.
    return (
      <View accessible={!content.trailing} className={className}>
        {row}
      </View>
    );
  }

  const spoken = [content.title, content.subtitle, content.value].filter(Boolean).join(', ');
  return (
    <Touchable
      role={role}
      aria-label={label ?? spoken}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      className={className}
    >
      {row}
    </Touchable>
  );
}

function Row({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  chevron,
  danger,
  isDimmed,
}: RowContent & { isDimmed: boolean }): ReactElement {
  return (
    <View className={clsx('min-h-14 flex-row items-center gap-3 py-3', isDimmed && 'opacity-50')}>
      {leading}
      {icon && <Icon name={icon} size={20} tone={danger ? 'danger' : 'action'} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text
            tone={danger ? 'danger' : 'primary'}
            maxFontSizeMultiplier={ROW_TITLE_GROWTH}
            className="max-w-full text-left"
          >
            {title}
          </Text>
          {value ? (
            <Text variant="small" tone="hint" className="max-w-full">
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="small" tone="hint">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {chevron && <Icon name="chevron-forward" size={16} tone="hint" />}
    </View>
  );
}
