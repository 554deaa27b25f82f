import {
  type DecimalSeparator,
  isAmbiguousAmount,
  MAX_FRACTION_DIGIT_COUNT,
  parseAmount,
} from '../amount';
import { CsvInputError, quoteValue } from './csvError';

const MAX_AMOUNT_LENGTH = 64;

/** Spreadsheets are exact to 15 digits; any after those, as in 14.990000000000002, are noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;

// A symbol ("€", "US$"), an ISO code ("EUR") or a common abbreviation ("kr").
const CURRENCY =
  '[A-Z]{0,3}[$£¥฿円元￥\\u20A0-\\u20CF]|[A-Z]{3}|(?:kr|Fr|Rs)\\.?|zł|Kč|Ft|lei|Rp|RM|R';
const CURRENCY_PATTERN = new RegExp(`^(?:${CURRENCY})|(?:${CURRENCY})$`);

const EXPONENT_PATTERN = /\de[+-]?\d/i;

function removeCurrency(cell: string): string {
  return cell.replace(CURRENCY_PATTERN, '').trim();
}

/** Writes 1.234 as "1.2340", which cannot be read as 1234. */
export function formatAmountCell(amount: number | undefined): string {
  const text = String(amount ?? '');
  return isAmbiguousAmount(text) ? `${text}0` : text;
}

/** Returns the separator that `cell` proves, as "14,99" does and "1,499" does not. */
export function detectDecimalSeparator(cell: string): DecimalSeparator | undefined {
  const text = removeCurrency(cell);
  if (isAmbiguousAmount(text)) return undefined;
  if (/^[\d\s'’,]*\.\d+$/.test(text)) return '.';
  if (/^[\d\s'’.]*,\d+$/.test(text)) return ',';
  return undefined;
}

function createAmountError(cell: string, fix: string): CsvInputError {
  return new CsvInputError(`The amount ${quoteValue(cell)} can’t be used. ${fix}`);
}

/** `fileSeparator` resolves an amount such as "1.234". */
export function parseAmountCell(
  cell: string,
  fileSeparator: DecimalSeparator | undefined,
): number | undefined {
  if (cell === '') return undefined;
  if (cell.length > MAX_AMOUNT_LENGTH) throw createAmountError(cell, 'Enter only a number.');
  if (EXPONENT_PATTERN.test(cell)) {
    throw createAmountError(
      cell,
      'Your spreadsheet may have rounded it. Format the column as numbers and save it again.',
    );
  }

  const text = removeCurrency(cell);
  if (fileSeparator === undefined && isAmbiguousAmount(text)) {
    throw new CsvInputError(
      `The amount ${quoteValue(cell)} could have thousands or decimals. Write it as ${text.replace(/\D/, '')} or as ${text}0.`,
    );
  }

  const parsed = parseAmount(text, {
    decimalSeparator: fileSeparator ?? '.',
    fractionDigitCount: Infinity,
  });
  if ('error' in parsed) throw createAmountError(cell, parsed.error);

  const amount = Number(parsed.amount.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  if (amount !== Number(amount.toFixed(MAX_FRACTION_DIGIT_COUNT))) {
    throw createAmountError(cell, `Use at most ${MAX_FRACTION_DIGIT_COUNT} decimals.`);
  }
  return amount;
}
