import { memo, type ReactElement } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';

import type { DayStatus } from '../models/dayStatus';
import type { ColorName, Colors } from '../theme/colors';
import { DAY_STATE_STYLES } from '../theme/dayStateStyles';
import { useColors } from '../theme/useColors';
import { type DateKey, getDayOfMonth } from '../utils/dateKey';
import { Icon, type IconName } from './icon';
import { COMPACT_FONT_SCALE, Text } from './text';

type StatusStyle = { label: string; color: ColorName; icon?: IconName; fill?: ColorName };

export const DAY_STATUS_STYLES: Record<DayStatus, StatusStyle> = {
  ...DAY_STATE_STYLES,
  unanswered: { label: DAY_STATE_STYLES.unanswered.label, color: 'text' },
  beforeHistory: { label: DAY_STATE_STYLES.unanswered.label, color: 'muted' },
  locked: { label: 'Locked', color: 'muted', icon: 'lock-closed-outline' },
  future: { label: 'Still to come', color: 'muted' },
};

export function getDaySurfaceStyle(status: DayStatus, isToday: boolean, colors: Colors): ViewStyle {
  const { fill } = DAY_STATUS_STYLES[status];
  if (fill) return { backgroundColor: colors[fill] };
  if (isToday) return { borderWidth: 2, borderColor: colors.accent };
  return status === 'unanswered'
    ? { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.muted }
    : {};
}

type DayCellProps = {
  date: DateKey;
  formattedDate: string;
  status: DayStatus;
  isToday: boolean;
  onPress(date: DateKey): void;
};

export const DayCell = memo(function DayCell({
  date,
  formattedDate,
  status,
  isToday,
  onPress,
}: DayCellProps): ReactElement {
  const colors = useColors();
  const { label, color, icon } = DAY_STATUS_STYLES[status];
  return (
    <Pressable
      role="button"
      aria-label={`${formattedDate}, ${label}`}
      disabled={status === 'future'}
      onPress={() => onPress(date)}
      className="flex-1 active:opacity-60"
    >
      <View
        className="m-0.5 min-h-[50px] items-center justify-center rounded-field"
        style={getDaySurfaceStyle(status, isToday, colors)}
      >
        <Text
          variant={color === 'muted' ? 'detail' : 'detailStrong'}
          color={color}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </Text>
        <View className="h-4 justify-center">
          {icon && <Icon name={icon} size={15} color={color} />}
        </View>
      </View>
    </Pressable>
  );
});
