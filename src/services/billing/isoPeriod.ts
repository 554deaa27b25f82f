import { z } from 'zod';

import { DAYS_PER_WEEK } from '../../utils/dateKey';

const ISO_PERIOD_PATTERN = /^P(?=\d)(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;
const NOMINAL_DAYS_PER_MONTH = 30;
const NOMINAL_DAYS_PER_YEAR = 365;

/** An ISO 8601 duration without a time part, such as `P1W`. */
export const isoPeriodSchema = z.string().regex(ISO_PERIOD_PATTERN);

export function countPeriodDays(isoPeriod: string): number {
  const [, years = 0, months = 0, weeks = 0, days = 0] = ISO_PERIOD_PATTERN.exec(isoPeriod) ?? [];
  return (
    Number(years) * NOMINAL_DAYS_PER_YEAR +
    Number(months) * NOMINAL_DAYS_PER_MONTH +
    Number(weeks) * DAYS_PER_WEEK +
    Number(days)
  );
}
