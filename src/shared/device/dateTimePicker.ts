import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  value: Date;
  /** A picker may offer earlier times on this same day, so the caller still checks. */
  minimum: Date;
  onChange: (value: Date) => void;
}

/** The phone's own controls for choosing a day and a time, in its time zone. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
