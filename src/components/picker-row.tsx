import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

type PickerRowProps = { label: string; hint?: string; children: ReactNode };

/** Gives a date or time picker the look of a form field. */
export function PickerRow({ label, hint, children }: PickerRowProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-2 rounded-field bg-raised py-1.5 pl-3.5 pr-1.5">
      <View className="flex-1">
        <Text>{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
