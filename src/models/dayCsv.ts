import Papa from 'papaparse';

import type { DateKey } from '../utils/dateKey';
import { formatAmountCell } from './csv/amountCell';
import { CsvInputError, type DayCsvError, getInputErrorMessage } from './csv/csvError';
import {
  BYTE_ORDER_MARK,
  CSV_COLUMNS,
  type CsvColumn,
  type DayCsvRow,
  type NumberedRow,
} from './csv/csvRow';
import { detectDialect } from './csv/dialect';
import { assertCsvText } from './csv/fileType';
import {
  assertStorableRows,
  MAX_IMPORT_BYTE_COUNT,
  OVERSIZED_IMPORT_MESSAGE,
} from './csv/importLimits';
import { parseRow } from './csv/parseRow';
import { listIgnoredColumnNames, readTable, type Table } from './csv/table';
import { formatCategoriesCell, FORMULA_PATTERN } from './csv/textCell';

export type { DayCsvError, DayCsvRow, NumberedRow };
export { MAX_IMPORT_BYTE_COUNT, OVERSIZED_IMPORT_MESSAGE } from './csv/importLimits';

const BATCH_ROW_COUNT = 1_000;

/** A refused file has no rows and one error. */
export type ParsedDayCsv = {
  /** The known columns that the file has. */
  columns: CsvColumn[];
  /** The headings of its other columns, as written. */
  ignoredColumnNames: string[];
  numberedRows: NumberedRow[];
  errors: DayCsvError[];
};

/** Yields the completed fraction before each batch of rows. */
type ParseTask = Generator<number, ParsedDayCsv, void>;

export function serializeDayCsv(rows: readonly DayCsvRow[]): string {
  const cellRows = rows.map((row) => [
    row.date,
    row.state,
    formatAmountCell(row.amount),
    formatAmountCell(row.savedAmount),
    formatCategoriesCell(row.categoryNames),
    row.note,
  ]);
  const body = Papa.unparse(cellRows, {
    newline: '\n',
    escapeFormulae: FORMULA_PATTERN,
    // A file that is truncated inside a quoted note is detectable by its missing closing quote.
    quotes: CSV_COLUMNS.map((column) => column === 'note'),
  });
  const header = `${BYTE_ORDER_MARK}${CSV_COLUMNS.join(',')}\n`;
  return rows.length === 0 ? header : `${header}${body}\n`;
}

function* convertTable(table: Table): ParseTask {
  const dialect = detectDialect(table);
  const rowsByDate = new Map<DateKey, NumberedRow>();
  const errors: DayCsvError[] = [];

  for (const [rowIndex, tableRow] of table.rows.entries()) {
    if (rowIndex % BATCH_ROW_COUNT === 0) yield rowIndex / table.rows.length;
    const { lineNumber } = tableRow;
    try {
      const row = parseRow(table, tableRow, dialect);
      const earlierRow = rowsByDate.get(row.date);
      if (earlierRow !== undefined) {
        throw new CsvInputError(
          `${row.date} is already on line ${earlierRow.lineNumber}, and that row is the one used. Keep one row for each day.`,
        );
      }
      rowsByDate.set(row.date, { lineNumber, row });
    } catch (error) {
      errors.push({ lineNumber, message: getInputErrorMessage(error) });
    }
  }

  const numberedRows = [...rowsByDate.values()];
  assertStorableRows(numberedRows.map(({ row }) => row));
  return {
    columns: [...table.columnIndexes.keys()],
    ignoredColumnNames: listIgnoredColumnNames(table),
    numberedRows,
    errors,
  };
}

function* createParseTask(text: string): ParseTask {
  try {
    // A UTF-16 code unit takes at least one byte, so the length is a lower bound on the file size.
    if (text.length > MAX_IMPORT_BYTE_COUNT) throw new CsvInputError(OVERSIZED_IMPORT_MESSAGE);
    assertCsvText(text);
    return yield* convertTable(readTable(text));
  } catch (error) {
    const errors = [{ message: getInputErrorMessage(error) }];
    return { columns: [], ignoredColumnNames: [], numberedRows: [], errors };
  }
}

/** Returns the valid rows in file order, and one error for each other row. */
export function parseDayCsv(text: string): { rows: DayCsvRow[]; errors: DayCsvError[] } {
  const task = createParseTask(text);
  let step = task.next();
  while (!step.done) step = task.next();
  return { rows: step.value.numberedRows.map(({ row }) => row), errors: step.value.errors };
}

/**
 * Parses as `parseDayCsv` does and retains line numbers. It awaits `onProgress` before each batch,
 * with a fraction from 0 to below 1, so the caller can let the screen render there.
 */
export async function parseDayCsvInBatches(
  text: string,
  onProgress: (fraction: number) => Promise<void>,
): Promise<ParsedDayCsv> {
  const task = createParseTask(text);
  let step = task.next();
  while (!step.done) {
    await onProgress(step.value);
    step = task.next();
  }
  return step.value;
}
