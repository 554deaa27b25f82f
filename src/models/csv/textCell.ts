import { categoryNameSchema, MAX_CATEGORY_NAME_LENGTH } from '../category';
import { MAX_NOTE_LENGTH, noteSchema } from '../fieldSchemas';
import { CsvInputError, quoteValue } from './csvError';
import { MAX_ROW_CATEGORY_COUNT } from './importLimits';

/**
 * Text that is exported behind an apostrophe so that a spreadsheet does not evaluate it. Text that
 * already has apostrophes before a formula gains one more, which makes the escape reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

const ESCAPED_NAME_PATTERN = /(?:\\[\\;]|[^;])+/g;

function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

export function parseNoteCell(cell: string): string | undefined {
  if (cell === '') return undefined;
  const result = noteSchema.safeParse(unescapeFormula(cell));
  if (result.success) return result.data;
  throw new CsvInputError(
    `The note ${quoteValue(cell)} is too long. Shorten it to ${MAX_NOTE_LENGTH} characters.`,
  );
}

/** Joins `names` with "; ". A backslash escapes a semicolon or a backslash inside a name. */
export function formatCategoriesCell(names: readonly string[]): string {
  return names.map((name) => name.replace(/[\\;]/g, '\\$&')).join('; ');
}

export function parseCategoriesCell(cell: string): string[] {
  if (cell === '') return [];
  const names = (unescapeFormula(cell).match(ESCAPED_NAME_PATTERN) ?? [])
    .map((escapedName) => escapedName.replace(/\\([\\;])/g, '$1').trim())
    .filter((name) => name !== '');

  if (names.length > MAX_ROW_CATEGORY_COUNT) {
    throw new CsvInputError(
      `This day has ${names.length} categories. Keep ${MAX_ROW_CATEGORY_COUNT} or fewer.`,
    );
  }
  const invalidName = names.find((name) => !categoryNameSchema.safeParse(name).success);
  if (invalidName !== undefined) {
    throw new CsvInputError(
      `The category ${quoteValue(invalidName)} is too long. Shorten it to ${MAX_CATEGORY_NAME_LENGTH} characters, or put a semicolon between names.`,
    );
  }
  return names;
}
