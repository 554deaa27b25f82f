import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '../../components/section-title';
import { SummaryCard } from '../../components/summary-row';
import { selectVisibleRecords } from '../../store/days/daySelectors';
import { selectRegion, selectToday } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/settings/formatSelectors';
import {
  getMonthKey,
  getMonthRange,
  listMonthWeeks,
  type MonthKey,
  shiftMonth,
} from '../../utils/dateKey';
import { useOpenDayEditor } from '../day/useOpenDayEditor';
import { WeekGrid } from '../day/week-grid';
import { PeriodCard } from './period-card';
import { PeriodCounts } from './period-counts';

type MonthViewProps = { month: MonthKey; onChangeMonth(month: MonthKey): void };

export function MonthView({ month, onChangeMonth }: MonthViewProps): ReactElement {
  const { formatDate, formatMonth, formatMoney } = useAppSelector(selectFormatters);
  const { firstWeekday } = useAppSelector(selectRegion);
  const today = useAppSelector(selectToday);
  const { startDate, endDate } = getMonthRange(month);
  const records = useAppSelector((state) => selectVisibleRecords(state, startDate, endDate));
  const openDayEditor = useOpenDayEditor();
  const notedRecords = records.filter((record) => record.note).reverse();

  return (
    <>
      <PeriodCard
        title={formatMonth(month, 'full')}
        unit="month"
        hasNext={month < getMonthKey(today)}
        onStep={(direction) => onChangeMonth(shiftMonth(month, direction))}
      >
        <WeekGrid weeks={listMonthWeeks(month, firstWeekday)} firstWeekday={firstWeekday} />
      </PeriodCard>
      <PeriodCounts startDate={startDate} endDate={endDate} />
      {notedRecords.length > 0 && (
        <View>
          <SectionTitle title="Notes this month" />
          <View className="gap-3">
            {notedRecords.map(({ date, state, note, amount }) => (
              <SummaryCard
                key={date}
                tone={state}
                title={formatDate(date, 'weekdayShort')}
                subtitle={note}
                value={amount === undefined ? undefined : formatMoney(amount)}
                onPress={() => openDayEditor(date)}
              />
            ))}
          </View>
        </View>
      )}
    </>
  );
}
