import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, by mode. */
  value: string;
  onPick: (value: string) => void;
  onCancel: () => void;
}

/** The system's picker. It opens when mounted and ends with one call of `onPick` or `onCancel`. */
export type DatePicker = ComponentType<DatePickerProps>;
