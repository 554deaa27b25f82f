import { formatCount } from './formatCount';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Formats a countdown as `m:ss`, rounded up so that 0:00 shows only at the end. */
export function formatCountdown(durationMs: number): string {
  const secondCount = Math.ceil(durationMs / SECOND_MS);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** Formats the two largest units of a duration, such as "1 day 3 h" or "5 h 12 min". */
export function formatDuration(durationMs: number): string {
  const dayCount = Math.floor(durationMs / DAY_MS);
  const hourCount = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minuteCount = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (dayCount > 0) return formatCount(dayCount, 'day') + (hourCount > 0 ? ` ${hourCount} h` : '');
  if (hourCount > 0) return `${hourCount} h` + (minuteCount > 0 ? ` ${minuteCount} min` : '');
  return minuteCount > 0 ? `${minuteCount} min` : `${Math.ceil(durationMs / SECOND_MS)} s`;
}
