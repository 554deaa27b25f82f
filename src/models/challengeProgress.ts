import {
  countDaysBetween,
  type DateKey,
  DAYS_PER_WEEK,
  getEarlierDate,
  getMonthKey,
  getMonthRange,
  shiftDate,
  shiftDateByYears,
} from '../utils/dateKey';
import type { Challenge } from './challenge';
import { countNoSpendDays, countStates, type StateCounts } from './dayRecord';
import { calculateSavings, filterItemsResolvedIn, type History, type Savings } from './insights';
import { listRecordsInRange } from './recordsByYear';

export type ChallengePhase = 'upcoming' | 'active' | 'done' | 'abandoned';
export type ChallengePeriod = Pick<Challenge, 'startDate' | 'lengthDays'>;

export const CHALLENGE_PRESETS = ['week', 'month', 'year'] as const;
export type ChallengePreset = (typeof CHALLENGE_PRESETS)[number];

export type ChallengeProgress = {
  challenge: Challenge;
  phase: ChallengePhase;
  endDate: DateKey;
  /** The days that have begun, today included. */
  elapsedDayCount: number;
  stateCounts: StateCounts;
  noSpendDayCount: number;
  savings: Savings;
};

export function getChallengeEndDate({ startDate, lengthDays }: ChallengePeriod): DateKey {
  return shiftDate(startDate, lengthDays - 1);
}

/** Only abandonment is a stored decision. The other phases follow from the dates. */
export function getChallengePhase(challenge: Challenge, today: DateKey): ChallengePhase {
  if (challenge.status === 'abandoned') return 'abandoned';
  if (today < challenge.startDate) return 'upcoming';
  return countDaysBetween(challenge.startDate, today) < challenge.lengthDays ? 'active' : 'done';
}

export function calculateChallengeProgress(
  challenge: Challenge,
  history: History,
): ChallengeProgress {
  const { startDate } = challenge;
  const endDate = getChallengeEndDate(challenge);
  const lastCountedDate = getEarlierDate(challenge.abandonedDate ?? history.today, endDate);
  const records = listRecordsInRange(history.recordsByYear, startDate, lastCountedDate);
  const resolvedItems = filterItemsResolvedIn(history, { startDate, endDate: lastCountedDate });
  return {
    challenge,
    phase: getChallengePhase(challenge, history.today),
    endDate,
    elapsedDayCount: Math.max(0, countDaysBetween(startDate, lastCountedDate) + 1),
    stateCounts: countStates(records),
    noSpendDayCount: countNoSpendDays(records),
    savings: calculateSavings(records, resolvedItems),
  };
}

export function getPresetPeriod(preset: ChallengePreset, today: DateKey): ChallengePeriod {
  if (preset === 'week') return { startDate: today, lengthDays: DAYS_PER_WEEK };
  if (preset === 'year') {
    return { startDate: today, lengthDays: countDaysBetween(today, shiftDateByYears(today, 1)) };
  }
  const { startDate, endDate } = getMonthRange(getMonthKey(today));
  return { startDate, lengthDays: countDaysBetween(startDate, endDate) + 1 };
}
