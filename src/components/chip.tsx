import { clsx } from 'clsx';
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
  isStretched?: boolean;
  onPress(): void;
};

export function Chip({
  label,
  role,
  isSelected,
  tone = 'kept',
  isStretched,
  onPress,
}: ChipProps): ReactElement {
  const colors = useColors();
  const { color, fill } = DAY_STATE_STYLES[tone];
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx('min-h-11 max-w-full justify-center py-1', isStretched && 'grow')}
    >
      <View
        className={clsx(
          'min-w-11 flex-row items-center justify-center gap-1 rounded-card py-2',
          isStretched ? 'px-1.5' : 'px-3',
        )}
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
  /** Shares the row's width among the chips. */
  isStretched?: boolean;
  onChange(value: NoInfer<TValue>): void;
};

/** A single choice among chips. */
export function ChipGroup<TValue extends string>({
  name,
  labels,
  value,
  isStretched,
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
          isStretched={isStretched}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
