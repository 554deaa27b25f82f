import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '../../src/components/chip';
import { Text } from '../../src/components/text';

type OptionGroupProps<TOption extends string> = {
  title: string;
  options: readonly TOption[];
  value?: TOption;
  onChange(option: NoInfer<TOption>): void;
};

export function OptionGroup<TOption extends string>({
  title,
  options,
  value,
  onChange,
}: OptionGroupProps<TOption>): ReactElement {
  const labels = Object.fromEntries(options.map((option) => [option, option]));
  return (
    <View>
      <Text variant="detailStrong" color="muted">
        {title}
      </Text>
      <ChipGroup
        name={title}
        labels={labels as Record<TOption, TOption>}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
