import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '../../components/section-title';
import { SummaryCard } from '../../components/summary-row';
import { selectVisibleRecords } from '../../store/days/daySelectors';
import { useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/settings/formatSelectors';
import type { DateRange } from '../../utils/dateKey';
import { useOpenDayEditor } from '../day/useOpenDayEditor';

export function MonthNotes({ startDate, endDate }: DateRange): ReactElement | null {
  const { formatDate, formatMoney } = useAppSelector(selectFormatters);
  const records = useAppSelector((state) => selectVisibleRecords(state, startDate, endDate));
  const openDayEditor = useOpenDayEditor();
  const notedRecords = records.filter((record) => record.note).reverse();
  if (notedRecords.length === 0) return null;

  return (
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
  );
}
