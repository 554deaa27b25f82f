import { type DateKey, getYearKey, type MonthKey, toDayIndex } from './dateKey';
import { DAY_MS } from './duration';
import { memoize } from './memoize';
import type { TimeOfDay } from './zonedTime';

export type Region = {
  numberLocale: string;
  dateLocale: string;
  currency: string;
  decimalSeparator: '.' | ',';
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekday: number;
  uses24HourClock: boolean;
};

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  weekdayShort: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { day: 'numeric', month: 'long' },
  short: { day: 'numeric', month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const MONTH_STYLES = {
  full: { month: 'long', year: 'numeric' },
  long: { month: 'long' },
  short: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const FIRST_SUNDAY_DAY_INDEX = 3;

export type Formatters = {
  /** Includes the year only when it is not the current one. */
  formatDate(date: DateKey, style: keyof typeof DATE_STYLES): string;
  formatDateRange(startDate: DateKey, endDate: DateKey): string;
  formatMonth(month: MonthKey, style: keyof typeof MONTH_STYLES): string;
  formatWeekday(weekday: number, style: 'long' | 'short'): string;
  formatTime(time: TimeOfDay): string;
  /** Omits the decimals of a whole amount. */
  formatMoney(amount: number): string;
};

export function getFractionDigitCount(currency: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits ?? 2;
}

export function createFormatters(
  region: Region,
  currency: string,
  currentYear: string,
): Formatters {
  // Intl constructors are slow on Hermes, so each format is built once, on first use.
  const getDateFormat = memoize(
    (serializedOptions: string) =>
      new Intl.DateTimeFormat(region.dateLocale, {
        ...JSON.parse(serializedOptions),
        calendar: 'gregory',
        timeZone: 'UTC',
      }),
  );
  const getMoneyFormat = memoize(
    (isWhole: boolean) =>
      new Intl.NumberFormat(region.numberLocale, {
        style: 'currency',
        currency,
        minimumFractionDigits: isWhole ? 0 : getFractionDigitCount(currency),
        // An amount that was entered in another currency retains its decimals.
        maximumFractionDigits: 3,
      }),
  );

  function formatUtc(timestamp: number, options: Intl.DateTimeFormatOptions): string {
    return getDateFormat(JSON.stringify(options)).format(timestamp);
  }

  function formatDateKey(date: DateKey, options: Intl.DateTimeFormatOptions): string {
    return formatUtc(toDayIndex(date) * DAY_MS, options);
  }

  const formatDate: Formatters['formatDate'] = (date, style) =>
    formatDateKey(date, {
      ...DATE_STYLES[style],
      year: getYearKey(date) === currentYear ? undefined : 'numeric',
    });

  return {
    formatDate,
    formatDateRange(startDate, endDate) {
      if (startDate === endDate) return formatDate(startDate, 'short');
      const isSameYear = getYearKey(startDate) === getYearKey(endDate);
      const options = { ...DATE_STYLES.short, year: isSameYear ? undefined : 'numeric' } as const;
      const end = isSameYear ? formatDate(endDate, 'short') : formatDateKey(endDate, options);
      return `${formatDateKey(startDate, options)} – ${end}`;
    },
    formatMonth: (month, style) => formatDateKey(`${month}-01`, MONTH_STYLES[style]),
    formatWeekday: (weekday, style) =>
      formatUtc((FIRST_SUNDAY_DAY_INDEX + weekday) * DAY_MS, { weekday: style }),
    formatTime: (time) =>
      region.uses24HourClock
        ? time
        : formatUtc(Date.parse(`1970-01-01T${time}:00Z`), {
            hour: 'numeric',
            minute: '2-digit',
            hourCycle: 'h12',
          }),
    formatMoney: (amount) => getMoneyFormat(Number.isInteger(amount)).format(amount),
  };
}
