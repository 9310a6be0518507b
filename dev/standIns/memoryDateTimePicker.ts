import { createElement, type ReactElement } from 'react';
import type { DateTimePickerProps } from '../../src/shared/device/dateTimePicker';

/** A test picks with `fireEvent(screen.getByLabelText('Date and time'), 'change', date)`. */
export function MemoryDateTimePicker(props: DateTimePickerProps): ReactElement {
  return createElement('DateTimePicker', { ...props, 'aria-label': 'Date and time' });
}
