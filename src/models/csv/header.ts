import Papa from 'papaparse';

import { CsvInputError, quoteValue } from './csvError';
import { CSV_COLUMNS, type CsvColumn } from './csvRow';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_SEARCH_LENGTH = 64 * 1024;
const MAX_SEARCH_LINE_COUNT = 100;

/** The normalised names of each column, in order of precedence. */
const COLUMN_ALIASES: Record<CsvColumn, string[]> = {
  date: ['date', 'day'],
  state: ['state', 'status', 'answer', 'value'],
  amount: ['amount', 'amountspent', 'spentamount'],
  savedAmount: ['savedamount', 'amountsaved', 'saved'],
  categories: ['categories', 'category'],
  note: ['note', 'notes'],
};

/** `names` holds the normalised form of each of `cells`. */
export type Header = { lineNumber: number; delimiter: string; cells: string[]; names: string[] };

/** "Saved amount (€)" and "saved_amount" both become "savedamount". */
function normalizeColumnName(cell: string): string {
  return cell.toLowerCase().replace(/\([^()]*\)|[^a-z\d]/g, '');
}

export function findColumnName(names: readonly string[], column: CsvColumn): string | undefined {
  return COLUMN_ALIASES[column].find((alias) => names.includes(alias));
}

/**
 * Finds the first line that names a date and a state column. That line also determines the
 * delimiter, since title rows and decimal commas mislead Papa Parse's own detection.
 */
export function findHeader(text: string): Header | undefined {
  const lines = text.slice(0, MAX_SEARCH_LENGTH).split(/\r\n?|\n/, MAX_SEARCH_LINE_COUNT);
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = Papa.parse<string[]>(line, { delimiter }).data;
      const names = cells.map(normalizeColumnName);
      if (findColumnName(names, 'date') && findColumnName(names, 'state')) {
        return {
          lineNumber: lineIndex + 1,
          delimiter,
          cells: cells.map((cell) => cell.trim()),
          names,
        };
      }
    }
  }
  return undefined;
}

/** Maps each column that the file has to its cell index. Throws when a column is repeated. */
export function indexColumns({ names }: Header): Map<CsvColumn, number> {
  const columnIndexes = new Map<CsvColumn, number>();
  for (const column of CSV_COLUMNS) {
    const name = findColumnName(names, column);
    if (name === undefined) continue;
    if (names.indexOf(name) !== names.lastIndexOf(name)) {
      throw new CsvInputError(
        `This file has more than one ${quoteValue(column)} column. Rename or remove the extra one.`,
      );
    }
    columnIndexes.set(column, names.indexOf(name));
  }
  return columnIndexes;
}
