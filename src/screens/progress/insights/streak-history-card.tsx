import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/button';
import { countStates } from '../../../models/dayRecord';
import { listRecordsInRange } from '../../../models/recordsByYear';
import { getLongestDayCount, type Streak } from '../../../models/streak';
import { selectRecordsByYear, selectStreakSummary } from '../../../store/days/daySelectors';
import { useAppSelector } from '../../../store/hooks';
import { selectFormatters } from '../../../store/settings/formatSelectors';
import type { DateKey } from '../../../utils/dateKey';
import { formatCount } from '../../../utils/formatCount';
import { BarRow } from './bar-row';
import { ChartCard } from './chart-card';
import { describeStreaks } from './insightText';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

/** Lists the streaks that end on or after `startDate` at their full length, latest first. */
export function StreakHistoryCard({ startDate }: { startDate: DateKey }): ReactElement {
  const { formatDateRange } = useAppSelector(selectFormatters);
  const recordsByYear = useAppSelector(selectRecordsByYear);
  const { currentStreak, bestStreak, streaks: allStreaks } = useAppSelector(selectStreakSummary);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const streaks = allStreaks.filter(({ endDate }) => endDate >= startDate).reverse();
  const longestDayCount = getLongestDayCount(streaks);
  const longestStreak = streaks.find(({ dayCount }) => dayCount === longestDayCount);
  const visibleStreaks = streaks.filter(
    (streak, index) => index < rowCount || streak === longestStreak,
  );

  function renderStreak(streak: Streak, index: number): ReactElement {
    const isCurrent = index === 0 && currentStreak > 0;
    const tag = [isCurrent && 'Current', streak.dayCount === bestStreak && 'Best']
      .filter(Boolean)
      .join(' · ');
    const counts = countStates(listRecordsInRange(recordsByYear, streak.startDate, streak.endDate));
    return (
      <BarRow
        key={streak.startDate}
        label={formatDateRange(streak.startDate, streak.endDate)}
        tag={tag}
        value={formatCount(streak.dayCount, 'day')}
        detail={`${counts.kept} kept · ${counts.essentials} essentials · ${counts.frozen} frozen`}
        fraction={streak.dayCount / longestDayCount}
        color={tag ? 'progress' : 'progressMuted'}
      />
    );
  }

  return (
    <ChartCard title="Streak history" summary={describeStreaks(streaks)}>
      {streaks.length > 0 && <View>{visibleStreaks.map(renderStreak)}</View>}
      {visibleStreaks.length < streaks.length && (
        <Button
          variant="text"
          size="small"
          label="Show more runs"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          className="-my-2"
        />
      )}
    </ChartCard>
  );
}
