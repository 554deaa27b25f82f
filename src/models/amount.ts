import { z } from 'zod';

import { formatCount } from '../utils/formatCount';
import { MAX_AMOUNT } from './fieldSchemas';

export type DecimalSeparator = '.' | ',';
export type AmountFormat = { decimalSeparator: DecimalSeparator; fractionDigitCount: number };
export type ParsedAmount = { amount: number } | { error: string };

/** No currency has more than three decimals, so sums in thousandths are exact in all of them. */
export const MAX_FRACTION_DIGIT_COUNT = 3;
const SUM_SCALE = 10 ** MAX_FRACTION_DIGIT_COUNT;

// Ungrouped digits, or groups joined by one repeated separator. India groups by two.
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([.,\s'’])(\d{2,3}\2)*\d{3})$/;

/** Returns the index of the decimal separator in `text`, or -1 when there is none. */
function findDecimalIndex(text: string, regionSeparator: DecimalSeparator): number {
  const lastIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text[lastIndex];
  if (separator === undefined || text.indexOf(separator) !== lastIndex) return -1;
  return isAmbiguousAmount(text) && separator !== regionSeparator ? -1 : lastIndex;
}

/** A lone separator before three digits, as in "1,234", is a decimal or a group separator. */
export function isAmbiguousAmount(text: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
}

/** The decimal keypad types Arabic-Indic digits in some regions. Their low 4 bits are their value. */
function toAsciiNumerals(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066B', '.');
}

export function parseAmount(input: string, format: AmountFormat): ParsedAmount {
  const text = toAsciiNumerals(input.trim());
  if (/^[-−]/.test(text)) return { error: 'Enter an amount of 0 or more.' };

  const decimalIndex = findDecimalIndex(text, format.decimalSeparator);
  const integerText = decimalIndex === -1 ? text : text.slice(0, decimalIndex);
  const fractionText = decimalIndex === -1 ? '' : text.slice(decimalIndex + 1);
  if (!/\d/.test(text) || !INTEGER_PATTERN.test(integerText) || /\D/.test(fractionText)) {
    const example = format.fractionDigitCount === 0 ? '1500' : `14${format.decimalSeparator}99`;
    return { error: `Enter a number, like ${example}.` };
  }
  if (fractionText.length > format.fractionDigitCount) {
    return format.fractionDigitCount === 0
      ? { error: 'Enter a whole number. This currency has no decimals.' }
      : { error: `Use at most ${formatCount(format.fractionDigitCount, 'decimal')}.` };
  }

  const amount = Number(`${integerText.replace(/\D/g, '')}.${fractionText}`);
  return amount > MAX_AMOUNT ? { error: 'Enter 999,999,999 or less.' } : { amount };
}

/** Formats `amount` for a text field, without grouping and without rounding. */
export function formatAmountInput(amount: number | undefined, format: AmountFormat): string {
  if (amount === undefined) return '';
  const [integerText, fractionText] = String(amount).split('.');
  if (fractionText === undefined) return String(amount);
  const paddedFraction = fractionText.padEnd(format.fractionDigitCount, '0');
  return `${integerText}${format.decimalSeparator}${paddedFraction}`;
}

/** Parses an optional amount field. Unedited text yields `initialAmount` without validation. */
export function createAmountFieldSchema(
  format: AmountFormat,
  initialAmount?: number,
): z.ZodType<number | undefined, string> {
  const initialText = formatAmountInput(initialAmount, format);
  return z.string().transform((text, context) => {
    if (text === initialText) return initialAmount;
    if (text.trim() === '') return undefined;
    const parsed = parseAmount(text, format);
    if ('amount' in parsed) return parsed.amount;
    context.addIssue({ code: 'custom', message: parsed.error });
    return z.NEVER;
  });
}

export function sumAmounts(amounts: readonly (number | undefined)[]): number {
  let scaledTotal = 0;
  for (const amount of amounts) scaledTotal += Math.round((amount ?? 0) * SUM_SCALE);
  return scaledTotal / SUM_SCALE;
}
