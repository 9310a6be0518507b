import type { ReactElement } from 'react';
import { Icon } from '../basics/Icon';

/** The ring or tick of a row that can be chosen. The row itself carries `aria-checked`. */
export function CheckMark({
  checked,
  size = 24,
}: {
  checked: boolean;
  size?: number;
}): ReactElement {
  return (
    <Icon
      name={checked ? 'checkmark-circle' : 'ellipse-outline'}
      size={size}
      tone={checked ? 'action' : 'hint'}
    />
  );
}
