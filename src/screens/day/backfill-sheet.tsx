import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { useConfirmDialog } from '../../components/confirm-dialog';
import { PickerRow } from '../../components/picker-row';
import { Sheet } from '../../components/sheet';
import { StateColumnHeadings, StatePicker } from '../../components/state-picker';
import { Text } from '../../components/text';
import { findFreezeViolation, findUnansweredDates } from '../../models/dayRules';
import { FREE_HISTORY_DAY_COUNT, getFreeWindowStartDate } from '../../models/limits';
import type { RouteProps } from '../../navigation/routes';
import { useServices } from '../../services/servicesContext';
import {
  selectCanFreezeDate,
  selectDayRecord,
  selectDayRuleContext,
} from '../../store/days/daySelectors';
import { useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/settings/formatSelectors';
import { type DateKey, shiftDate, shiftDateByYears } from '../../utils/dateKey';
import { formatCount } from '../../utils/formatCount';
import { FreezeHint } from './freeze-hint';
import { useDayActions } from './useDayActions';

const PAGE_ROW_COUNT = 31;
const MAX_BACKFILL_YEAR_COUNT = 10;

function BackfillRow({ date }: { date: DateKey }): ReactElement {
  const { formatDate } = useAppSelector(selectFormatters);
  const record = useAppSelector((state) => selectDayRecord(state, date));
  const canFreeze = useAppSelector((state) => selectCanFreezeDate(state, date));
  const { saveDay } = useDayActions();
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="detailStrong" className="flex-1 pl-1">
        {formatDate(date, 'weekdayShort')}
      </Text>
      <StatePicker
        label={formatDate(date, 'full')}
        hasLabels={false}
        value={record?.state}
        canFreeze={canFreeze}
        onChange={(state) => saveDay({ date, state })}
      />
    </View>
  );
}

export function BackfillSheet({ navigation, route }: RouteProps<'Backfill'>): ReactElement {
  const { canChangeStartDate } = route.params;
  const { DateTimePicker } = useServices();
  const { formatDate } = useAppSelector(selectFormatters);
  const context = useAppSelector(selectDayRuleContext);
  const { recordsByYear, today, isPro } = context;
  const requestConfirmation = useConfirmDialog();
  const { markDaysKept } = useDayActions();
  const [startDate, setStartDate] = useState(route.params.startDate);
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const yesterday = shiftDate(today, -1);

  // Rows are listed from the records at opening, so an answered row stays under the finger.
  const [initialRecords] = useState(recordsByYear);
  const listedDates = useMemo(
    () => findUnansweredDates(initialRecords, startDate, yesterday).reverse(),
    [initialRecords, startDate, yesterday],
  );
  const unansweredDates = findUnansweredDates(recordsByYear, startDate, yesterday);
  const latestDate = unansweredDates.at(-1);

  async function markAllKept(): Promise<void> {
    const isConfirmed =
      unansweredDates.length <= PAGE_ROW_COUNT ||
      (await requestConfirmation({
        title: `Mark ${unansweredDates.length} days kept?`,
        message: `That is every day without an answer since ${formatDate(startDate, 'long')}.`,
        confirmLabel: 'Mark them kept',
      }));
    if (isConfirmed && markDaysKept(unansweredDates)) navigation.goBack();
  }

  return (
    <Sheet
      title={canChangeStartDate ? 'I started earlier' : 'Catch up'}
      footer={
        unansweredDates.length > 0 ? (
          <Button label="Mark all kept" onPress={markAllKept} />
        ) : (
          <Button label="Done" onPress={navigation.goBack} />
        )
      }
    >
      {canChangeStartDate && (
        <PickerRow
          label="First day"
          hint={isPro ? undefined : `Within the last ${FREE_HISTORY_DAY_COUNT} days`}
        >
          <DateTimePicker
            mode="date"
            label="First day"
            value={startDate}
            formattedValue={formatDate(startDate, 'short')}
            minimumDate={
              isPro
                ? shiftDateByYears(today, -MAX_BACKFILL_YEAR_COUNT)
                : getFreeWindowStartDate(today)
            }
            maximumDate={yesterday}
            onChange={setStartDate}
          />
        </PickerRow>
      )}
      {/* One line of fixed height, so that the rows do not move between two taps. */}
      <View className="min-h-10 justify-center">
        {latestDate && findFreezeViolation(latestDate, context) === 'freezes' ? (
          <FreezeHint date={latestDate} violation="freezes" />
        ) : (
          <Text variant="detail" color="muted" className="px-1">
            {unansweredDates.length > 0
              ? `${formatCount(unansweredDates.length, 'day')} to answer. The rest stay as they are.`
              : `Every day since ${formatDate(startDate, 'long')} has an answer.`}
          </Text>
        )}
      </View>
      <View className="gap-1.5">
        {listedDates.length > 0 && <StateColumnHeadings />}
        {listedDates.slice(0, rowCount).map((date) => (
          <BackfillRow key={date} date={date} />
        ))}
        {listedDates.length > rowCount && (
          <Button
            variant="text"
            size="small"
            label="Show earlier days"
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </View>
    </Sheet>
  );
}
