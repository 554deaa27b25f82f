import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DAY_STATE_STYLES } from '../theme/dayStateStyles';
import { useColors } from '../theme/useColors';
import { Icon } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

type ChipProps = {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  tone?: 'kept' | 'essentials';
  onPress(): void;
};

export function Chip({ label, role, isSelected, tone = 'kept', onPress }: ChipProps): ReactElement {
  const colors = useColors();
  const { color, fill } = DAY_STATE_STYLES[tone];
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center py-1"
    >
      <View
        className="min-w-11 flex-row items-center justify-center gap-1 rounded-card px-3 py-2"
        style={{ backgroundColor: colors[isSelected ? fill : 'raised'] }}
      >
        {isSelected && role === 'checkbox' && <Icon name="checkmark" size={16} color={color} />}
        <Text variant="detailStrong" color={isSelected ? color : 'text'} className="shrink">
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

type ChipGroupProps<TValue extends string> = {
  name: string;
  labels: Record<TValue, string>;
  value: TValue | undefined;
  onChange(value: NoInfer<TValue>): void;
};

/** A single choice among chips. */
export function ChipGroup<TValue extends string>({
  name,
  labels,
  value,
  onChange,
}: ChipGroupProps<TValue>): ReactElement {
  return (
    <View role="radiogroup" aria-label={name} className="flex-row flex-wrap gap-x-1.5">
      {(Object.keys(labels) as TValue[]).map((option) => (
        <Chip
          key={option}
          role="radio"
          label={labels[option]}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
