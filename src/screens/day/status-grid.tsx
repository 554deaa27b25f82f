import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DAY_STATUS_STYLES, getDaySurfaceStyle } from '../../components/day-cell';
import { Icon } from '../../components/icon';
import type { DayStatus } from '../../models/dayStatus';
import { selectGetDayStatus } from '../../store/days/daySelectors';
import { selectToday } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { useColors } from '../../theme/useColors';
import type { DateKey } from '../../utils/dateKey';

const SIZES = {
  small: { gap: 2, borderRadius: 3, iconSize: 8 },
  regular: { gap: 4, borderRadius: 8, iconSize: 14 },
};
type Size = keyof typeof SIZES;

type StatusTileProps = { status: DayStatus; isToday: boolean; size: Size };

const StatusTile = memo(function StatusTile({
  status,
  isToday,
  size,
}: StatusTileProps): ReactElement {
  const colors = useColors();
  const { borderRadius, iconSize } = SIZES[size];
  const { icon, color } = DAY_STATUS_STYLES[status];
  const isIconLegible = size === 'regular' || status !== 'locked';
  return (
    <View
      style={[
        styles.tile,
        { borderRadius, backgroundColor: colors.raised },
        getDaySurfaceStyle(status, isToday, colors),
      ]}
    >
      {icon && isIconLegible && <Icon name={icon} size={iconSize} color={color} />}
    </View>
  );
});

/** An `undefined` date leaves its position empty. */
type StatusGridProps = { dates: (DateKey | undefined)[]; columnCount: number; size: Size };

/** A decorative grid of one small tile per day. The text beside it carries the counts. */
export function StatusGrid({ dates, columnCount, size }: StatusGridProps): ReactElement {
  const today = useAppSelector(selectToday);
  const getDayStatus = useAppSelector(selectGetDayStatus);
  const { gap } = SIZES[size];
  return (
    <View aria-hidden style={{ gap }}>
      {Array.from({ length: Math.ceil(dates.length / columnCount) }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row" style={{ gap }}>
          {Array.from({ length: columnCount }, (_, columnIndex) => {
            const date = dates[rowIndex * columnCount + columnIndex];
            return (
              <View key={columnIndex} style={styles.cell}>
                {date && (
                  <StatusTile status={getDayStatus(date)} isToday={date === today} size={size} />
                )}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

// A year has 365 tiles, so they take plain styles and skip the resolution of class names.
const styles = StyleSheet.create({
  cell: { flex: 1, aspectRatio: 1 },
  tile: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
