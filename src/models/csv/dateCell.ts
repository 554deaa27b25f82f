import type { DateKey } from '../../utils/dateKey';
import { dateKeySchema } from '../fieldSchemas';
import { CsvInputError, quoteValue } from './csvError';
import { isSupportedYear, MAX_YEAR, MIN_YEAR } from './importLimits';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** `order` is set when the candidate depends on the order of two numeric fields. */
type DateCandidate = { year: number; month: number; day: number; order?: DateOrder };

const MAX_DATE_LENGTH = 64;
const DATE_FORMAT_HINT = 'Write it as year-month-day, like 2027-01-25.';

/** As in POSIX, two-digit years span 1969 to 2068. */
const TWO_DIGIT_YEAR_PIVOT = 69;

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const ISO_DATE_PATTERN = /^(\d{4})-?(\d\d)-?(\d\d)$/;
const SERIAL_NUMBER_PATTERN = /^\d{5}([.,]\d+)?$/;
const WEEKDAY_PREFIX_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_SUFFIX_PATTERN =
  /(t|\s|\sat\s)\d\d?:\d\d[\d:.]*\s?([ap]m)?\s?(z|utc|gmt)?([+-][\d:]+)?$/;
const ORDINAL_SUFFIX_PATTERN = /(\d)(st|nd|rd|th)\b/;
const FIELD_SEPARATOR_PATTERN = /[\s,./年月日–-]+/;

/** "27-01-25" is as likely to start with its year as to end with it. */
const SHORT_ISO_DATE_PATTERN = /^\d\d-\d\d-\d\d(?!\d)/;

function parseYear(field: string): number {
  if (/^\d{4}$/.test(field)) return Number(field);
  if (!/^\d\d$/.test(field)) return NaN;
  return Number(field) + (Number(field) < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function parseNumericField(field: string): number {
  return /^\d\d?$/.test(field) ? Number(field) : NaN;
}

function parseMonthName(field: string): number | undefined {
  if (field.length < 3) return undefined;
  const monthIndex = MONTH_NAMES.findIndex((name) => name.startsWith(field));
  return monthIndex === -1 ? undefined : monthIndex + 1;
}

function splitDateFields(cell: string): string[] {
  return cell
    .toLowerCase()
    .replace(WEEKDAY_PREFIX_PATTERN, '')
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '$1')
    .split(FIELD_SEPARATOR_PATTERN)
    .filter((field) => field !== '');
}

function interpretDateFields(fields: readonly string[]): DateCandidate[] {
  if (fields.length !== 3) return [];
  const [firstField = '', secondField = '', thirdField = ''] = fields;
  const first = parseNumericField(firstField);
  const second = parseNumericField(secondField);

  if (/^\d{4}$/.test(firstField)) {
    const month = parseMonthName(secondField) ?? second;
    return [{ year: Number(firstField), month, day: parseNumericField(thirdField) }];
  }

  const year = parseYear(thirdField);
  const leadingMonth = parseMonthName(firstField);
  if (leadingMonth !== undefined) return [{ year, month: leadingMonth, day: second }];
  const middleMonth = parseMonthName(secondField);
  if (middleMonth !== undefined) return [{ year, month: middleMonth, day: first }];
  if (first === second) return [{ year, month: first, day: first }];
  return [
    { year, month: second, day: first, order: 'dayFirst' },
    { year, month: first, day: second, order: 'monthFirst' },
  ];
}

/** Lists what `cell` can mean: no date, one, or two that differ in the order of day and month. */
function listDateCandidates(cell: string): DateCandidate[] {
  const isoMatch = ISO_DATE_PATTERN.exec(cell);
  if (isoMatch !== null) {
    return [{ year: Number(isoMatch[1]), month: Number(isoMatch[2]), day: Number(isoMatch[3]) }];
  }
  if (cell.length > MAX_DATE_LENGTH || SHORT_ISO_DATE_PATTERN.test(cell)) return [];
  return interpretDateFields(splitDateFields(cell)).filter(
    ({ year, month, day }) => !Number.isNaN(year) && month <= 12 && day <= 31,
  );
}

/** Returns the order that `cell` proves, as "25/01/2027" does. */
export function detectDateOrder(cell: string): DateOrder | undefined {
  const candidates = listDateCandidates(cell);
  return candidates.length === 1 ? candidates[0]?.order : undefined;
}

export function isAmbiguousDate(cell: string): boolean {
  return listDateCandidates(cell).length > 1;
}

function describeUnreadableDate(cell: string): string {
  if (cell === '') return `The date is missing. ${DATE_FORMAT_HINT}`;
  if (SERIAL_NUMBER_PATTERN.test(cell)) {
    return `${quoteValue(cell)} is a number, not a date. Format the column as dates in your spreadsheet and save it again.`;
  }
  if (SHORT_ISO_DATE_PATTERN.test(cell)) {
    return `${quoteValue(cell)} could start or end with the year. ${DATE_FORMAT_HINT}`;
  }
  return `${quoteValue(cell)} can’t be read as a date. ${DATE_FORMAT_HINT}`;
}

function padDateField(value: number): string {
  return String(value).padStart(2, '0');
}

/** `fileOrder` resolves a date such as "03/04/2027". A time of day is ignored. */
export function parseDateCell(cell: string, fileOrder: DateOrder | undefined): DateKey {
  const candidates = listDateCandidates(cell);
  const candidate =
    candidates.length === 1 ? candidates[0] : candidates.find(({ order }) => order === fileOrder);
  if (candidate === undefined) throw new CsvInputError(describeUnreadableDate(cell));

  const { year, month, day } = candidate;
  if (!isSupportedYear(year)) {
    throw new CsvInputError(
      `The year in ${quoteValue(cell)} looks wrong. Use a year from ${MIN_YEAR} to ${MAX_YEAR}.`,
    );
  }
  const date = `${year}-${padDateField(month)}-${padDateField(day)}`;
  if (!dateKeySchema.safeParse(date).success) {
    throw new CsvInputError(`${quoteValue(cell)} isn’t on the calendar. Check the day and month.`);
  }
  return date;
}
