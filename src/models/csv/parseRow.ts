import { parseAmountCell } from './amountCell';
import { CsvInputError, quoteValue } from './csvError';
import type { DayCsvRow } from './csvRow';
import { parseDateCell } from './dateCell';
import type { Dialect } from './dialect';
import { parseLoopValueCell, parseStateCell } from './stateCell';
import { getCell, type Table, type TableRow } from './table';
import { parseCategoriesCell, parseNoteCell } from './textCell';

// A comma between digits, where the digits before it have no decimals of their own.
const SPLIT_AMOUNT_PATTERN = /^\D*\d+(\.\d{3})*,\d/;

/** Finds an amount such as 14,99 that its unquoted comma has split into two cells. */
function findSplitAmount(table: Table, { cells }: TableRow): string | undefined {
  if (table.header.delimiter !== ',') return undefined;
  return [table.columnIndexes.get('amount'), table.columnIndexes.get('savedAmount')]
    .filter((cellIndex) => cellIndex !== undefined)
    .map((cellIndex) => cells.slice(cellIndex, cellIndex + 2).join(','))
    .find((text) => SPLIT_AMOUNT_PATTERN.test(text));
}

/** Empty surplus cells are accepted, unless they result from a split amount. */
function assertAlignedCells(table: Table, tableRow: TableRow): void {
  const columnCount = table.header.names.length;
  if (tableRow.cells.length <= columnCount) return;

  const misalignedText =
    findSplitAmount(table, tableRow) ??
    tableRow.cells.slice(columnCount).find((cell) => cell !== '');
  if (misalignedText !== undefined) {
    throw new CsvInputError(
      `This row has more values than there are columns, near ${quoteValue(misalignedText)}. Put quotation marks around a value that belongs in one column.`,
    );
  }
}

/** Converts one row. Throws when a value is invalid or could not be stored with the row's state. */
export function parseRow(table: Table, tableRow: TableRow, dialect: Dialect): DayCsvRow {
  assertAlignedCells(table, tableRow);
  const date = parseDateCell(getCell(table, tableRow, 'date'), dialect.dateOrder);

  const stateCell = getCell(table, tableRow, 'state');
  const state = dialect.isLoopExport ? parseLoopValueCell(stateCell) : parseStateCell(stateCell);

  const amountCell = getCell(table, tableRow, 'amount');
  const amount = parseAmountCell(amountCell, dialect.decimalSeparator);
  if (state === 'kept' && amount !== undefined && amount > 0) {
    throw new CsvInputError(
      `A kept day can’t have the spent amount ${quoteValue(amountCell)}. Clear the amount, or change the state to spent or essentials.`,
    );
  }

  const categoriesCell = getCell(table, tableRow, 'categories');
  const categoryNames = parseCategoriesCell(categoriesCell);
  if (state !== 'essentials' && categoryNames.length > 0) {
    throw new CsvInputError(
      `A ${state} day can’t have categories. Clear ${quoteValue(categoriesCell)}, or change the state to essentials.`,
    );
  }

  const savedAmountCell = getCell(table, tableRow, 'savedAmount');
  const savedAmount = parseAmountCell(savedAmountCell, dialect.decimalSeparator);
  const note = parseNoteCell(getCell(table, tableRow, 'note'));

  const row: DayCsvRow = { date, state, categoryNames };
  if (amount !== undefined && state !== 'kept') row.amount = amount;
  if (savedAmount !== undefined) row.savedAmount = savedAmount;
  if (note !== undefined) row.note = note;
  return row;
}
