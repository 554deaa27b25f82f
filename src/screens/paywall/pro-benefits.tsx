import { Ionicons } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Dial } from '../../components/dial';
import { Headline } from '../../components/headline';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { DIAL_FINISH_STYLES } from '../../theme/dialFinishes';

const BENEFITS = [
  { icon: 'calendar-clear-outline', label: 'Every day, back to your first' },
  { icon: 'stats-chart-outline', label: 'Trends, patterns and savings' },
  { icon: 'flag-outline', label: 'Challenges you set yourself' },
  { icon: 'infinite-outline', label: 'Unlimited items, freezes, categories' },
  { icon: 'color-palette-outline', label: 'Five dial finishes' },
] as const;

export function ProHeading({ hasDial }: { hasDial: boolean }): ReactElement {
  return (
    <>
      {hasDial && (
        <View className="items-center">
          <Dial size={110} fraction={0.85} finish="brass">
            <Ionicons
              aria-hidden
              name="infinite"
              size={42}
              color={DIAL_FINISH_STYLES.brass.deepColor}
            />
          </Dial>
        </View>
      )}
      <Headline
        variant="display"
        title="Unspent Pro"
        message="Your whole record, and what it shows."
      />
    </>
  );
}

export function ProBenefits(): ReactElement {
  return (
    <View className="max-w-full gap-2 self-center py-1">
      {BENEFITS.map(({ icon, label }) => (
        <View key={label} className="flex-row items-center gap-3">
          <Icon name={icon} size={20} />
          <Text className="shrink">{label}</Text>
        </View>
      ))}
    </View>
  );
}
