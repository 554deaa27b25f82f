import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DayCell } from '../../components/day-cell';
import { COMPACT_FONT_SCALE, Text } from '../../components/text';
import { selectGetDayStatus } from '../../store/days/daySelectors';
import { selectToday } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/settings/formatSelectors';
import { type DateKey, listWeekdays } from '../../utils/dateKey';
import { useOpenDayEditor } from './useOpenDayEditor';

type WeekGridProps = { weeks: (DateKey | undefined)[][]; firstWeekday: number };

export function WeekGrid({ weeks, firstWeekday }: WeekGridProps): ReactElement {
  const { formatDate, formatWeekday } = useAppSelector(selectFormatters);
  const today = useAppSelector(selectToday);
  const getDayStatus = useAppSelector(selectGetDayStatus);
  const openDayEditor = useOpenDayEditor();
  return (
    <View>
      <View aria-hidden className="flex-row pb-1">
        {listWeekdays(firstWeekday).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="flex-1 text-center"
          >
            {formatWeekday(weekday, 'short')}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((date, index) =>
            date ? (
              <DayCell
                key={index}
                date={date}
                formattedDate={formatDate(date, 'full')}
                status={getDayStatus(date)}
                isToday={date === today}
                onPress={openDayEditor}
              />
            ) : (
              <View key={index} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
