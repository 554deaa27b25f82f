import { applyDayChange, type DayChange, type DayRecord } from '../src/models/dayRecord';
import { type DateKey, getWeekday, listDates, shiftDate, toDayIndex } from '../src/utils/dateKey';
import { DAY_MS } from '../src/utils/duration';

const SPENT_PROBABILITY_BY_WEEKDAY = [0.14, 0.06, 0.08, 0.06, 0.12, 0.42, 0.26];
const ESSENTIALS_PROBABILITY = 0.24;
const SAVING_PROBABILITY = 0.3;
const SPENT_NOTES = [
  'Sale email, tired after work',
  'Takeaway with friends',
  'A book I could have borrowed',
];
const FROZEN_DAY_INTERVAL = 45;

/** The history ends with a streak of this length, after a spent day. */
const CURRENT_STREAK_DAY_COUNT = 12;

/** A Lehmer generator, so that one seed always gives one history. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

type HistoryOptions = { today: DateKey; dayCount: number; categoryIds: string[]; seed?: number };

/** Generates a record for each of the `dayCount` days before `today`. */
export function generateHistory({
  today,
  dayCount,
  categoryIds,
  seed = 2027,
}: HistoryOptions): DayRecord[] {
  const getRandom = createRandom(seed);
  const pickAmount = (max: number): number => Math.round((5 + getRandom() * max) * 10) / 10;
  const pickOne = (values: string[]): string[] =>
    values.slice(Math.floor(getRandom() * values.length)).slice(0, 1);

  function generateChange(date: DateKey, ageDayCount: number): DayChange {
    const isBeforeStreak = ageDayCount > CURRENT_STREAK_DAY_COUNT;
    const isSpent =
      isBeforeStreak && getRandom() < (SPENT_PROBABILITY_BY_WEEKDAY[getWeekday(date)] ?? 0);
    if (isSpent || ageDayCount === CURRENT_STREAK_DAY_COUNT + 1) {
      return { date, state: 'spent', amount: pickAmount(50), note: pickOne(SPENT_NOTES)[0] };
    }
    if (ageDayCount % FROZEN_DAY_INTERVAL === 0) return { date, state: 'frozen' };
    if (getRandom() < ESSENTIALS_PROBABILITY) {
      return {
        date,
        state: 'essentials',
        amount: pickAmount(80),
        categoryIds: pickOne(categoryIds),
      };
    }
    return {
      date,
      state: 'kept',
      savedAmount: getRandom() < SAVING_PROBABILITY ? Math.round(pickAmount(30)) : undefined,
    };
  }

  return listDates(shiftDate(today, -dayCount), shiftDate(today, -1)).map((date, index) =>
    applyDayChange(undefined, generateChange(date, dayCount - index), toDayIndex(today) * DAY_MS),
  );
}
