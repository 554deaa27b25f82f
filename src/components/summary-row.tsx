import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { DayState } from '../models/dayRecord';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

/** A title with a trailing value, which moves to its own line when both do not fit. */
export function TitleLine({ title, value }: { title: string; value?: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="bodyStrong" className="shrink">
        {title}
      </Text>
      {value !== undefined && <Text variant="bodyStrong">{value}</Text>}
    </View>
  );
}

type SummaryRowProps = {
  tone: DayState;
  icon?: IconName;
  title: string;
  value?: string;
  subtitle?: string;
  trailing?: ReactNode;
};

export function SummaryRow({
  tone,
  icon,
  title,
  value,
  subtitle,
  trailing,
}: SummaryRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile tone={tone} icon={icon} />
      <View className="flex-1">
        <TitleLine title={title} value={value} />
        {subtitle !== undefined && (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

export function SummaryCard({
  onPress,
  ...props
}: SummaryRowProps & { onPress(): void }): ReactElement {
  return (
    <PressableScale onPress={() => onPress()} className="rounded-card bg-card p-4">
      <SummaryRow {...props} />
    </PressableScale>
  );
}
