import { type ReactElement, useEffect } from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Dial } from '../../components/dial';
import { DialReadout } from '../../components/dial-readout';
import { ProgressBar } from '../../components/progress-bar';
import { Text } from '../../components/text';
import { calculateMilestoneProgress, getNextMilestone } from '../../models/milestone';
import type { Streak } from '../../models/streak';
import {
  selectRecentGap,
  selectRecordCount,
  selectStreakSummary,
  selectTodayRecord,
  selectVisibleRecords,
} from '../../store/days/daySelectors';
import { selectToday } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectDialFinish } from '../../store/settings/settingsSlice';
import type { RootState } from '../../store/types';
import { countDaysBetween } from '../../utils/dateKey';
import { describeAchievement, describeBestProgress } from './streakText';

const PULSE_SCALE = 1.04;

/** The streak that ends just before the recent gap, unless a later spent day has ended it anyway. */
function selectRepairableStreak(state: RootState): Streak | undefined {
  const gap = selectRecentGap(state);
  if (!gap) return undefined;
  const laterRecords = selectVisibleRecords(state, gap.endDate, selectToday(state));
  if (laterRecords.some((record) => record.state === 'spent')) return undefined;
  const latestStreaks = selectStreakSummary(state).streaks.slice(-2);
  return latestStreaks.find(({ endDate }) => countDaysBetween(endDate, gap.startDate) === 1);
}

function selectProgressText(state: RootState): string {
  if (selectRecordCount(state) === 0) return 'Day 0 – answer tonight.';
  const repairableStreak = selectRepairableStreak(state);
  if (repairableStreak) return `Catch up to continue your run of ${repairableStreak.dayCount}`;
  return describeBestProgress(selectStreakSummary(state));
}

type StreakPanelProps = { dialSize: number; onLongPress(): void };

export function StreakPanel({ dialSize, onLongPress }: StreakPanelProps): ReactElement {
  const summary = useAppSelector(selectStreakSummary);
  const finish = useAppSelector(selectDialFinish);
  const todayRecord = useAppSelector(selectTodayRecord);
  const { currentStreak, bestStreak } = summary;
  const achievement = todayRecord && describeAchievement(summary);
  const progressText = useAppSelector(selectProgressText);

  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    if (achievement) scale.set(withSequence(withTiming(PULSE_SCALE), withSpring(1)));
  }, [achievement, scale]);

  return (
    <View className="gap-3 pb-1">
      <Pressable accessible={false} tabIndex={-1} onLongPress={onLongPress} className="self-center">
        <Animated.View style={pulseStyle}>
          <Dial
            size={dialSize}
            fraction={calculateMilestoneProgress(currentStreak)}
            finish={finish}
          >
            <DialReadout
              dialSize={dialSize}
              value={String(currentStreak)}
              unit="day run"
              footnote={`Next: ${getNextMilestone(currentStreak)} days`}
            />
          </Dial>
        </Animated.View>
      </Pressable>
      <View className="gap-1.5 px-1">
        <View className="flex-row items-end justify-between gap-3">
          <Text
            variant={achievement ? 'detailStrong' : 'detail'}
            color={achievement ? 'accent' : 'muted'}
            className="shrink"
          >
            {achievement ?? progressText}
          </Text>
          <Text variant="detailStrong">Best {bestStreak}</Text>
        </View>
        <ProgressBar fraction={bestStreak === 0 ? 0 : currentStreak / bestStreak} />
      </View>
    </View>
  );
}
