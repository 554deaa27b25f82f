import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { IconTile } from '../../components/icon-tile';
import { Text } from '../../components/text';
import { countNoSpendDays, type DayRecord } from '../../models/dayRecord';
import { selectIsPro } from '../../store/billing/entitlementSlice';
import { selectCategories } from '../../store/categories/categoriesSlice';
import {
  selectCanFreezeDate,
  selectHistoryStartDate,
  selectStreakSummary,
  selectVisibleRecords,
} from '../../store/days/daySelectors';
import { selectToday } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/settings/formatSelectors';
import type { RootState } from '../../store/types';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getLaterDate,
  getMonthKey,
  getMonthRange,
  getWeekday,
  listDates,
  shiftDate,
} from '../../utils/dateKey';
import { STATE_PHRASES } from '../day/dayText';
import { useDayActions } from '../day/useDayActions';
import { WeekGrid } from '../day/week-grid';
import { describeNextMilestone } from './streakText';

function selectSubtitle(state: RootState, record: DayRecord): string {
  switch (record.state) {
    case 'kept':
      return describeNextMilestone(selectStreakSummary(state).currentStreak);
    case 'essentials': {
      const categories = selectCategories(state).filter(({ id }) =>
        record.categoryIds.includes(id),
      );
      return categories.map(({ name }) => name).join(', ') || 'Essentials never break a run.';
    }
    case 'frozen':
      return selectIsPro(state)
        ? 'Your run carries on.'
        : 'Your run carries on. That was this month’s freeze.';
    case 'spent': {
      const { startDate: monthStartDate } = getMonthRange(getMonthKey(record.date));
      const startDate = getLaterDate(monthStartDate, selectHistoryStartDate(state));
      const monthRecords = selectVisibleRecords(state, startDate, record.date);
      const noSpendDayCount = countNoSpendDays(monthRecords);
      if (noSpendDayCount === 0) return 'Tomorrow is a fresh start.';
      return `No-spend: ${noSpendDayCount} of ${countDaysBetween(startDate, record.date) + 1} days this month`;
    }
  }
}

export function AnswerSummary({
  record,
  onEdit,
}: {
  record: DayRecord;
  onEdit(): void;
}): ReactElement {
  const { date, state, amount, savedAmount } = record;
  const { formatMoney, formatWeekday } = useAppSelector(selectFormatters);
  const subtitle = useAppSelector((rootState) => selectSubtitle(rootState, record));
  const canFreeze = useAppSelector((rootState) => selectCanFreezeDate(rootState, date));
  const { answerDay } = useDayActions();
  const today = useAppSelector(selectToday);
  const dayName = date === today ? 'Today' : formatWeekday(getWeekday(date), 'long');
  const weekStartDate = shiftDate(date, 1 - DAYS_PER_WEEK);
  const amountLabel = amount === undefined ? 'Add an amount' : `${formatMoney(amount)} spent`;
  const savedLabel =
    savedAmount === undefined ? 'Add what you saved' : `${formatMoney(savedAmount)} saved`;

  return (
    <View className="-mb-2">
      <View className="mb-4 flex-row items-center gap-3">
        <IconTile tone={state} />
        <View className="flex-1">
          <Text role="heading" variant="title">
            {dayName} is {STATE_PHRASES[state]}
          </Text>
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        </View>
        <Button variant="text" size="small" label="Edit" onPress={onEdit} className="-mx-2" />
      </View>
      <View className="-mx-0.5">
        <WeekGrid
          weeks={[listDates(weekStartDate, date)]}
          firstWeekday={getWeekday(weekStartDate)}
        />
      </View>
      <View className="mt-1 flex-row flex-wrap justify-evenly">
        <Button
          variant="text"
          size="small"
          label={state === 'spent' ? amountLabel : savedLabel}
          onPress={onEdit}
        />
        {state === 'spent' && canFreeze && (
          <Button
            variant="text"
            size="small"
            icon="snow-outline"
            label="Use freeze"
            onPress={() => answerDay(date, 'frozen')}
          />
        )}
      </View>
    </View>
  );
}
