import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { TAB_ROLE } from './tabRole';
import { COMPACT_FONT_SCALE, Text } from './text';

type SegmentedSwitchProps<TValue extends string> = {
  labels: Record<TValue, string>;
  value: TValue;
  onChange(value: NoInfer<TValue>): void;
};

export function SegmentedSwitch<TValue extends string>({
  labels,
  value,
  onChange,
}: SegmentedSwitchProps<TValue>): ReactElement {
  return (
    <View role="tablist" className="mx-4 mb-3 flex-row rounded-field bg-raised">
      {(Object.keys(labels) as TValue[]).map((option) => {
        const isSelected = option === value;
        return (
          <Pressable
            key={option}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => onChange(option)}
            className="min-h-11 flex-1 p-[3px] active:opacity-70"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-[11px]',
                isSelected ? 'bg-primary' : 'bg-raised',
              )}
            >
              <Text
                variant="detailStrong"
                color={isSelected ? 'onPrimary' : 'muted'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {labels[option]}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
