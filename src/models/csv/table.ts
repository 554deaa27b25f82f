import Papa from 'papaparse';

import { CsvInputError } from './csvError';
import type { CsvColumn } from './csvRow';
import { findHeader, type Header, indexColumns } from './header';
import { MAX_IMPORT_ROW_COUNT, TOO_MANY_ROWS_MESSAGE } from './importLimits';

/** Bounds the work on empty rows between the data, which MAX_IMPORT_ROW_COUNT does not count. */
const MAX_EMPTY_ROW_COUNT = 2 * MAX_IMPORT_ROW_COUNT;

/** A non-empty row below the header, with trimmed cells. */
export type TableRow = { lineNumber: number; cells: string[] };
export type Table = { header: Header; columnIndexes: Map<CsvColumn, number>; rows: TableRow[] };

/**
 * Converts a CRLF or CR file to LF, inside cells too. An LF file, such as an export, is left as it
 * is, because a carriage return inside one of its cells is part of the text.
 */
function normalizeLineEndings(text: string): string {
  const firstLineEnding = /[\r\n]/.exec(text)?.[0];
  return firstLineEnding === '\r' ? text.replaceAll('\r\n', '\n').replaceAll('\r', '\n') : text;
}

function removeLeadingLines(text: string, lineCount: number): string {
  return text.slice(text.split('\n', lineCount).join('\n').length + 1);
}

/** A spreadsheet can save a million empty rows. The result ends with one line break. */
function removeTrailingEmptyRows(text: string): string {
  const throughLastContentLine = /^[^]*[^\s,;|][^\n]*/.exec(text)?.[0] ?? '';
  return `${throughLastContentLine}\n`;
}

/** Papa Parse recognises an opening quote only as the first character of a cell. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} `) || !text.includes(' "')) return text;
  const quotedCellPattern = new RegExp(`(^|[\\n${delimiter}]) *((?:"[^"]*")+)`, 'g');
  return text.replace(quotedCellPattern, '$1$2');
}

function countLines(cells: readonly string[]): number {
  return cells.join('').split('\n').length;
}

function splitRows(body: string, header: Header): TableRow[] {
  const rows: TableRow[] = [];
  let emptyRowCount = 0;
  let lineNumber = header.lineNumber + 1;

  Papa.parse<string[]>(removeSpacesBeforeQuotes(body, header.delimiter), {
    delimiter: header.delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step, which delays the row limit.
    fastMode: false,
    step: ({ data, errors }) => {
      // An unbalanced quote absorbs the rows after it, so the rest of the file is unreliable.
      if (errors.length > 0) {
        throw new CsvInputError(
          `A quotation mark on line ${lineNumber} isn’t closed properly, so the file may have been cut off. Export it again, or fix the quotes on that line.`,
        );
      }
      const cells = data.map((cell) => cell.trim());
      if (cells.some((cell) => cell !== '')) rows.push({ lineNumber, cells });
      else emptyRowCount += 1;

      if (rows.length > MAX_IMPORT_ROW_COUNT || emptyRowCount > MAX_EMPTY_ROW_COUNT) {
        throw new CsvInputError(TOO_MANY_ROWS_MESSAGE);
      }
      lineNumber += countLines(data);
    },
  });
  return rows;
}

/** Some writers omit trailing empty cells, so only a last row that alone is short is truncated. */
function assertCompleteLastRow(rows: readonly TableRow[], header: Header): void {
  const firstShortRow = rows.find((row) => row.cells.length < header.names.length);
  if (firstShortRow !== undefined && firstShortRow === rows[rows.length - 1]) {
    throw new CsvInputError(
      `This file stops partway through line ${firstShortRow.lineNumber}, so it may have been cut off. Export it again, or complete that line.`,
    );
  }
}

/** Splits `text` into its header and rows. Throws when its structure is not a table of days. */
export function readTable(text: string): Table {
  const header = findHeader(text);
  if (header === undefined) {
    throw new CsvInputError(
      'This file needs a row that names a “date” and a “state” column above its days. From Loop Habit Tracker, choose the Checkmarks.csv inside one habit’s folder.',
    );
  }
  const columnIndexes = indexColumns(header);

  const body = removeLeadingLines(normalizeLineEndings(text), header.lineNumber);
  const rows = splitRows(removeTrailingEmptyRows(body), header);
  if (rows.length === 0) {
    throw new CsvInputError('This file has column names but no days. There is nothing to import.');
  }
  if (!body.endsWith('\n')) assertCompleteLastRow(rows, header);
  return { header, columnIndexes, rows };
}

/** Returns an empty string when the file lacks `column` or the row ends before it. */
export function getCell(table: Table, row: TableRow, column: CsvColumn): string {
  const cellIndex = table.columnIndexes.get(column);
  return cellIndex === undefined ? '' : (row.cells[cellIndex] ?? '');
}

export function listIgnoredColumnNames({ header, columnIndexes }: Table): string[] {
  const usedIndexes = new Set(columnIndexes.values());
  return header.cells.filter((cell, cellIndex) => cell !== '' && !usedIndexes.has(cellIndex));
}

export function listCells(table: Table, column: CsvColumn): string[] {
  return table.rows.map((row) => getCell(table, row, column)).filter((cell) => cell !== '');
}
