import { ANSWERED_STATES, type AnsweredState } from '../dayRecord';
import { CsvInputError, quoteValue } from './csvError';

const STATE_HINT = 'Write kept, spent, essentials or frozen.';
const BOOLEAN_PATTERN = /^(yes|no|y|n|true|false|1|0)$/i;

const STATES_BY_NAME = new Map<string, AnsweredState>([
  ...ANSWERED_STATES.map((state) => [state, state] as const),
  ['essentials only', 'essentials'],
]);

const STATES_BY_LOOP_VALUE = new Map<string, AnsweredState>([
  ['YES_MANUAL', 'kept'],
  ['NO', 'spent'],
  ['SKIP', 'frozen'],
]);

export function parseStateCell(cell: string): AnsweredState {
  const state = STATES_BY_NAME.get(cell.toLowerCase());
  if (state !== undefined) return state;

  if (cell === '') throw new CsvInputError(`The state is missing. ${STATE_HINT}`);
  const problem = BOOLEAN_PATTERN.test(cell) ? 'could mean kept or spent' : 'isn’t an answer';
  throw new CsvInputError(`${quoteValue(cell)} ${problem}. ${STATE_HINT}`);
}

/** Loop's NO means spent, the opposite of the app's No, so it is read only in a file from Loop. */
export function areLoopValues(cells: readonly string[]): boolean {
  return (
    cells.some((cell) => /^YES_(MANUAL|AUTO)$/i.test(cell)) ||
    cells.every((cell) => /^(NO|SKIP|UNKNOWN)$/.test(cell))
  );
}

export function parseLoopValueCell(cell: string): AnsweredState {
  const state = STATES_BY_LOOP_VALUE.get(cell.toUpperCase());
  if (state !== undefined) return state;
  throw new CsvInputError(
    `Loop’s ${quoteValue(cell)} isn’t an answer, so this day is left out. Only YES_MANUAL, NO and SKIP are imported.`,
  );
}
