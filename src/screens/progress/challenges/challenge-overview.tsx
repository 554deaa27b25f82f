import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '../../../components/progress-bar';
import { COMPACT_FONT_SCALE, Text } from '../../../components/text';
import type { ChallengeProgress } from '../../../models/challengeProgress';
import { useAppSelector } from '../../../store/hooks';
import { selectFormatters } from '../../../store/settings/formatSelectors';
import { listDates } from '../../../utils/dateKey';
import { formatCount } from '../../../utils/formatCount';
import { StatusGrid } from '../../day/status-grid';
import { formatChallengePhase } from './challengeText';

const COLUMN_COUNT = 11;
const MAX_REGULAR_TILE_COUNT = 99;

type TargetBarProps = { label: string; target: string; fraction: number };

function TargetBar({ label, target, fraction }: TargetBarProps): ReactElement {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="detailStrong">{label}</Text>
        <Text variant="detail" color={fraction >= 1 ? 'essentials' : 'muted'}>
          Target {target}
          {fraction >= 1 && ' reached'}
        </Text>
      </View>
      <ProgressBar fraction={fraction} />
    </View>
  );
}

/** With `maxRowCount`, the grid shows only the rows that lead up to today. */
type ChallengeOverviewProps = { progress: ChallengeProgress; maxRowCount?: number };

export function ChallengeOverview({
  progress,
  maxRowCount = Infinity,
}: ChallengeOverviewProps): ReactElement {
  const { formatDateRange, formatMoney } = useAppSelector(selectFormatters);
  const { challenge, endDate, elapsedDayCount, noSpendDayCount, stateCounts, savings } = progress;
  const { name, startDate, targetNoSpendDays = 0, targetSaving = 0 } = challenge;
  const firstRowIndex = Math.max(0, Math.ceil(elapsedDayCount / COLUMN_COUNT) - maxRowCount);
  const dates = listDates(startDate, endDate).slice(
    firstRowIndex * COLUMN_COUNT,
    (firstRowIndex + maxRowCount) * COLUMN_COUNT,
  );
  const noSpendText = formatCount(noSpendDayCount, 'no-spend day');

  return (
    <View className="gap-3.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="title">{name}</Text>
          <Text variant="detail" color="muted">
            {formatDateRange(startDate, endDate)}
          </Text>
        </View>
        <View className="rounded-card bg-kept-fill px-3 py-2">
          <Text variant="detailStrong" color="kept" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatChallengePhase(progress)}
          </Text>
        </View>
      </View>
      {dates.length > MAX_REGULAR_TILE_COUNT ? (
        <StatusGrid dates={dates} columnCount={2 * COLUMN_COUNT} size="small" />
      ) : (
        <StatusGrid dates={dates} columnCount={COLUMN_COUNT} size="regular" />
      )}
      {progress.phase === 'active' && targetNoSpendDays === 0 && (
        <Text variant="detail" color="muted">
          {noSpendText}
          {stateCounts.frozen > 0 && ` · ${stateCounts.frozen} frozen`}
          {stateCounts.spent > 0 && ` · ${stateCounts.spent} spent`}
        </Text>
      )}
      {targetNoSpendDays > 0 && (
        <TargetBar
          label={noSpendText}
          target={String(targetNoSpendDays)}
          fraction={noSpendDayCount / targetNoSpendDays}
        />
      )}
      {targetSaving > 0 && (
        <TargetBar
          label={`${formatMoney(savings.totalAmount)} saved`}
          target={formatMoney(targetSaving)}
          fraction={savings.totalAmount / targetSaving}
        />
      )}
    </View>
  );
}
