import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '../src/services/pickers/dateTimePickerProps';
import { FONT_FAMILIES, RADII } from '../src/theme/metrics';
import { useColors } from '../src/theme/useColors';

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const colors = useColors();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      min={minimumDate}
      max={maximumDate}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        height: 44,
        padding: '0 10px',
        border: `1px solid ${colors.border}`,
        borderRadius: RADII.field,
        font: `14px ${FONT_FAMILIES.medium}`,
        color: colors.text,
        background: colors.raised,
        colorScheme: 'light dark',
      }}
    />
  );
}
