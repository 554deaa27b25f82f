import type { DateKey } from '../../utils/dateKey';

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  value: string;
  formattedValue: string;
  minimumDate?: DateKey;
  maximumDate?: DateKey;
  onChange(value: string): void;
};
