import type { DateKey } from '../../utils/dateKey';
import type { AnsweredState } from '../dayRecord';

export const BYTE_ORDER_MARK = '\uFEFF';

export const CSV_COLUMNS = [
  'date',
  'state',
  'amount',
  'savedAmount',
  'categories',
  'note',
] as const;
export type CsvColumn = (typeof CSV_COLUMNS)[number];

export type DayCsvRow = {
  date: DateKey;
  state: AnsweredState;
  amount?: number;
  savedAmount?: number;
  categoryNames: string[];
  note?: string;
};

/** `lineNumber` is the 1-based line of the file on which the row starts. */
export type NumberedRow = { lineNumber: number; row: DayCsvRow };
