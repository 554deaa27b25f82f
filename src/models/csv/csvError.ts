const MAX_QUOTED_LENGTH = 40;

/** `message` is shown to the user. An error without `lineNumber` refuses the whole file. */
export type DayCsvError = { lineNumber?: number; message: string };

/** Invalid input, as opposed to a defect. Its `message` is shown to the user. */
export class CsvInputError extends Error {}

/** Returns the message of a CsvInputError and rethrows any other error. */
export function getInputErrorMessage(error: unknown): string {
  if (error instanceof CsvInputError) return error.message;
  throw error;
}

/** Quotes `value` for a message, on one line and truncated to MAX_QUOTED_LENGTH code points. */
export function quoteValue(value: string): string {
  const prefix = Array.from(value.slice(0, 2 * MAX_QUOTED_LENGTH))
    .slice(0, MAX_QUOTED_LENGTH)
    .join('');
  return `“${prefix.replace(/\s+/g, ' ')}${prefix === value ? '' : '…'}”`;
}
