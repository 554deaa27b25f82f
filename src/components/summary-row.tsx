import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { DayState } from '../models/dayRecord';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

type SummaryRowProps = {
  tone: DayState;
  icon?: IconName;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
};

export function SummaryRow({
  tone,
  icon,
  title,
  subtitle,
  trailing,
}: SummaryRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile tone={tone} icon={icon} />
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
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
