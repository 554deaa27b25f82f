import type { DecimalSeparator } from '../amount';
import { detectDecimalSeparator } from './amountCell';
import { CsvInputError, quoteValue } from './csvError';
import { type DateOrder, detectDateOrder, isAmbiguousDate } from './dateCell';
import { findColumnName } from './header';
import { areLoopValues } from './stateCell';
import { getCell, listCells, type Table } from './table';

/** The conventions that a file proves. One that it leaves open or contradicts is `undefined`. */
export type Dialect = {
  dateOrder: DateOrder | undefined;
  decimalSeparator: DecimalSeparator | undefined;
  isLoopExport: boolean;
};

function findUnanimousValue<TValue>(values: readonly (TValue | undefined)[]): TValue | undefined {
  const definedValues = values.filter((value) => value !== undefined);
  const [firstValue] = definedValues;
  return definedValues.every((value) => value === firstValue) ? firstValue : undefined;
}

function assertUnambiguousDates(table: Table): void {
  for (const row of table.rows) {
    const cell = getCell(table, row, 'date');
    if (isAmbiguousDate(cell)) {
      throw new CsvInputError(
        `Day and month can’t be told apart in this file: ${quoteValue(cell)} on line ${row.lineNumber} could start with either. Write the dates as year-month-day, like 2027-01-25.`,
      );
    }
  }
}

/** Throws when a date depends on an order of day and month that the file does not prove. */
export function detectDialect(table: Table): Dialect {
  const dateOrder = findUnanimousValue(listCells(table, 'date').map(detectDateOrder));
  if (dateOrder === undefined) assertUnambiguousDates(table);

  const amountCells = listCells(table, 'amount').concat(listCells(table, 'savedAmount'));
  const hasValueColumn = findColumnName(table.header.names, 'state') === 'value';
  return {
    dateOrder,
    decimalSeparator: findUnanimousValue(amountCells.map(detectDecimalSeparator)),
    isLoopExport: hasValueColumn && areLoopValues(listCells(table, 'state')),
  };
}
