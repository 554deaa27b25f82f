import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '../../components/button';
import type { DateTimePickerProps } from './dateTimePickerProps';

// Values cross the native boundary in UTC, because Hermes may hold a stale local time zone.
function toUtcDate(mode: DateTimePickerProps['mode'], value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function fromUtcDate(mode: DateTimePickerProps['mode'], date: Date): string {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

export function DeviceDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, label, value, formattedValue, minimumDate, maximumDate, onChange } = props;

  // Android's dialog reads the bounds in the phone's zone, so it can offer one day beyond them.
  function handleValueChange(_event: unknown, date: Date): void {
    const pickedValue = fromUtcDate(mode, date);
    if (minimumDate && pickedValue < minimumDate) onChange(minimumDate);
    else if (maximumDate && pickedValue > maximumDate) onChange(maximumDate);
    else onChange(pickedValue);
  }

  const options = {
    mode,
    timeZoneName: 'UTC',
    value: toUtcDate(mode, value),
    minimumDate: minimumDate ? toUtcDate('date', minimumDate) : undefined,
    maximumDate: maximumDate ? toUtcDate('date', maximumDate) : undefined,
    onValueChange: handleValueChange,
  };

  if (Platform.OS === 'ios')
    return <NativePicker {...options} display="compact" accessibilityLabel={label} />;
  return (
    <Button
      variant="outline"
      size="small"
      label={formattedValue}
      accessibilityLabel={`${label}, ${formattedValue}`}
      onPress={() => DateTimePickerAndroid.open(options)}
    />
  );
}
