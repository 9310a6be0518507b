import type { ReactElement } from 'react';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

interface SheetActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  danger?: boolean;
}

/** A row in a menu of actions. It leaves closing the sheet to `onPress`. */
export function SheetAction({ icon, label, onPress, danger }: SheetActionProps): ReactElement {
  const tone = danger ? 'danger' : 'primary';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-13 flex-row items-center gap-4 py-2"
    >
      <Icon name={icon} tone={tone} />
      <Text tone={tone} className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}
