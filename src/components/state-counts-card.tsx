import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ANSWERED_STATES, type StateCounts } from '../models/dayRecord';
import { DAY_STATE_STYLES } from '../theme/dayStateStyles';
import { Card } from './card';
import { Icon } from './icon';
import { COMPACT_FONT_SCALE, Text } from './text';

export function StateCountsCard({ counts }: { counts: StateCounts }): ReactElement {
  return (
    <Card className="flex-row">
      {ANSWERED_STATES.map((state) => {
        const { label, icon, color } = DAY_STATE_STYLES[state];
        return (
          <View
            key={state}
            accessible
            role="group"
            aria-label={`${counts[state]} ${label}`}
            className="grow items-center"
          >
            <View className="flex-row items-center gap-1.5">
              <Icon name={icon} size={18} color={color} />
              <Text variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {counts[state]}
              </Text>
            </View>
            <Text variant="caption" color="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {label}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
