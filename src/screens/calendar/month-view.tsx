import type { ReactElement } from 'react';

import { DeferredContent } from '../../components/deferred-content';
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
import { WeekGrid } from '../day/week-grid';
import { MonthNotes } from './month-notes';
import { PeriodCard } from './period-card';
import { PeriodCounts } from './period-counts';

type MonthViewProps = { month: MonthKey; onChangeMonth(month: MonthKey): void };

export function MonthView({ month, onChangeMonth }: MonthViewProps): ReactElement {
  const { formatMonth } = useAppSelector(selectFormatters);
  const { firstWeekday } = useAppSelector(selectRegion);
  const today = useAppSelector(selectToday);
  const range = getMonthRange(month);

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
      <DeferredContent>
        <PeriodCounts {...range} />
        <MonthNotes {...range} />
      </DeferredContent>
    </>
  );
}
