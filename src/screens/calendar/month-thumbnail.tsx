import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../../components/icon';
import { COMPACT_FONT_SCALE, Text } from '../../components/text';
import { countNoSpendDays } from '../../models/dayRecord';
import { selectGetDayStatus, selectVisibleRecords } from '../../store/days/daySelectors';
import { selectRegion, selectToday } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/settings/formatSelectors';
import {
  DAYS_PER_WEEK,
  getMonthKey,
  getMonthRange,
  listMonthWeeks,
  type MonthKey,
} from '../../utils/dateKey';
import { formatCount } from '../../utils/formatCount';
import { StatusGrid } from '../day/status-grid';

export function MonthThumbnail({
  month,
  onPress,
}: {
  month: MonthKey;
  onPress(): void;
}): ReactElement {
  const { formatMonth } = useAppSelector(selectFormatters);
  const { firstWeekday } = useAppSelector(selectRegion);
  const currentMonth = getMonthKey(useAppSelector(selectToday));
  const getDayStatus = useAppSelector(selectGetDayStatus);
  const { startDate, endDate } = getMonthRange(month);
  const records = useAppSelector((state) => selectVisibleRecords(state, startDate, endDate));
  const isLocked = getDayStatus(endDate) === 'locked';
  const summary = isLocked ? 'Locked' : formatCount(countNoSpendDays(records), 'no-spend day');

  return (
    <Pressable
      role="button"
      aria-label={`${formatMonth(month, 'full')}, ${summary}`}
      disabled={month > currentMonth}
      onPress={onPress}
      className="w-1/3 gap-1 p-1.5 active:opacity-60"
    >
      <View className="flex-row items-center justify-between px-px">
        <Text
          variant="captionStrong"
          color={month === currentMonth ? 'accent' : 'muted'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatMonth(month, 'short')}
        </Text>
        {isLocked && <Icon name="lock-closed-outline" size={12} color="muted" />}
      </View>
      <StatusGrid
        dates={listMonthWeeks(month, firstWeekday).flat()}
        columnCount={DAYS_PER_WEEK}
        size="small"
      />
    </Pressable>
  );
}
