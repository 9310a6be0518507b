import { format } from 'date-fns';
import type { CSSProperties, ReactElement } from 'react';
import type { DateTimePickerProps } from '../../../src/shared/device/dateTimePicker';
import { colors, fonts, cornerRadius, typeScale } from '../../../src/shared/theme/tokens';

const LOCAL_TIME = "yyyy-MM-dd'T'HH:mm";

const FIELD: CSSProperties = {
  padding: 14,
  border: `1px solid ${colors['field-outline']}`,
  borderRadius: cornerRadius.field,
  background: colors.card,
  color: colors.primary,
  colorScheme: 'dark',
  fontFamily: fonts.regular,
  fontSize: typeScale.body.size,
};

export function DateTimePicker({ value, minimum, onChange }: DateTimePickerProps): ReactElement {
  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      style={FIELD}
      min={format(minimum, LOCAL_TIME)}
      defaultValue={format(value, LOCAL_TIME)}
      onChange={({ target }) => target.value !== '' && onChange(new Date(target.value))}
    />
  );
}
