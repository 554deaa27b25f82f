import { normalizeCategoryName } from '../category';
import { CsvInputError } from './csvError';
import type { DayCsvRow } from './csvRow';

const MEGABYTE = 1024 * 1024;

export const MAX_IMPORT_BYTE_COUNT = 20 * MEGABYTE;
export const MAX_IMPORT_ROW_COUNT = 50_000;
const MAX_IMPORT_CATEGORY_COUNT = 1_000;

/** Keeps a year of records below the 2 MB that Android can read from one storage key. */
export const MAX_ROW_CATEGORY_COUNT = 50;

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2999;

export const OVERSIZED_IMPORT_MESSAGE =
  'This file is larger than 20 MB. Split it into smaller files and import each one.';
export const TOO_MANY_ROWS_MESSAGE =
  'This file has more than 50,000 rows. Split it into smaller files and import each one.';

/** A quoted UUID and its comma. */
const CATEGORY_ID_BYTE_COUNT = 39;

/** Bounds what JSON adds to a file's text: escape sequences, and ids in place of category names. */
const MAX_EXPANSION_BYTE_COUNT = 20 * MEGABYTE;

/** Covers the property names and fixed-size fields of the maximum rows and categories. */
const MAX_STRUCTURE_BYTE_COUNT = 10 * MEGABYTE;

/** An upper bound on the JSON that one accepted file adds to storage or to a backup. */
export const MAX_IMPORT_JSON_BYTE_COUNT =
  MAX_IMPORT_BYTE_COUNT + MAX_EXPANSION_BYTE_COUNT + MAX_STRUCTURE_BYTE_COUNT;

export function isSupportedYear(year: number): boolean {
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** Throws when `rows` exceed MAX_IMPORT_CATEGORY_COUNT or MAX_EXPANSION_BYTE_COUNT. */
export function assertStorableRows(rows: readonly DayCsvRow[]): void {
  const distinctNames = new Set<string>();
  let expansionByteCount = 0;
  for (const { categoryNames, note = '' } of rows) {
    for (const name of categoryNames) distinctNames.add(normalizeCategoryName(name));
    expansionByteCount += categoryNames.length * CATEGORY_ID_BYTE_COUNT;
    expansionByteCount += JSON.stringify(note).length - note.length;
  }

  if (distinctNames.size > MAX_IMPORT_CATEGORY_COUNT) {
    throw new CsvInputError(
      'This file names more than 1,000 different categories. Check that the “categories” column holds only category names.',
    );
  }
  if (expansionByteCount > MAX_EXPANSION_BYTE_COUNT) {
    throw new CsvInputError(
      'The categories and notes in this file take more room than one import allows. Split it into smaller files and import each one.',
    );
  }
}
