import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../basics/Icon';
import { PINNED_TEXT_GROWTH, Text } from '../basics/Text';
import { Touchable, type TouchableProps } from '../basics/Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  selected?: boolean;
  icon?: IconName;
  /** Drawn tight against the start, such as an avatar of 28. */
  leading?: ReactElement;
  /** Shows a chevron: pressing opens a list of choices. */
  dropdown?: boolean;
  /** Shows a cross: pressing anywhere on the chip removes it. */
  removable?: boolean;
}

export function Chip({
  label,
  selected,
  icon,
  leading,
  dropdown,
  removable,
  className,
  ...props
}: ChipProps): ReactElement {
  const { t } = useTranslation();
  const tone = selected ? 'on-action' : 'primary';
  return (
    <Touchable
      aria-label={removable ? t('common.removeNamed', { name: label }) : label}
      aria-selected={selected}
      className={clsx('max-w-full justify-center py-1', className)}
      {...props}
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full py-1 pr-3.5',
          leading ? 'pl-1' : 'pl-3.5',
          selected ? 'bg-action' : 'bg-field',
        )}
      >
        {leading}
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text
          variant="small"
          weight="medium"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
          className="shrink"
        >
          {label}
        </Text>
        {dropdown && <Icon name="chevron-down" size={14} tone={tone} />}
        {removable && <Icon name="close" size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}
