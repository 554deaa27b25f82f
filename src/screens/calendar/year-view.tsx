import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { selectToday } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { getYearKey, listMonths, type MonthKey } from '../../utils/dateKey';
import { MonthThumbnail } from './month-thumbnail';
import { PeriodCard } from './period-card';
import { PeriodCounts } from './period-counts';

type YearViewProps = { initialYear: string; onOpenMonth(month: MonthKey): void };

export function YearView({ initialYear, onOpenMonth }: YearViewProps): ReactElement {
  const today = useAppSelector(selectToday);
  const [year, setYear] = useState(initialYear);
  return (
    <>
      <PeriodCard
        title={year}
        unit="year"
        hasNext={year < getYearKey(today)}
        onStep={(direction) => setYear(String(Number(year) + direction))}
      >
        <View className="flex-row flex-wrap">
          {listMonths(`${year}-01`, `${year}-12`).map((month, index) => (
            <MonthThumbnail key={index} month={month} onPress={() => onOpenMonth(month)} />
          ))}
        </View>
      </PeriodCard>
      <PeriodCounts startDate={`${year}-01-01`} endDate={`${year}-12-31`} />
    </>
  );
}
