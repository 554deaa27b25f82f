import type { DateKey } from './dateKey';
import { DAY_MS, MINUTE_MS } from './duration';
import { memoize } from './memoize';

/** A wall-clock time as `HH:mm`. String order is time order. */
export type TimeOfDay = string;

export type LocalDateTime = { date: DateKey; time: TimeOfDay };

// Hermes caches the zone of Date until the process restarts, so conversions name the zone.
const getZonedFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

export function toLocalDateTime(timestamp: number, timeZone: string): LocalDateTime {
  const [day, month, year, hour, minute] = getZonedFormat(timeZone).format(timestamp).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

function parseAsUtc({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function getUtcOffsetMs(timestamp: number, timeZone: string): number {
  const minuteStart = Math.floor(timestamp / MINUTE_MS) * MINUTE_MS;
  return parseAsUtc(toLocalDateTime(timestamp, timeZone)) - minuteStart;
}

/**
 * Returns the instant of a wall-clock time. At a daylight-saving change, a repeated time resolves
 * to its first occurrence and a skipped time moves forward by the length of the gap.
 */
export function toTimestamp(localDateTime: LocalDateTime, timeZone: string): number {
  const wallClockMs = parseAsUtc(localDateTime);
  const offsetBefore = getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfter = getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  const matchingOffset = [offsetBefore, offsetAfter].find(
    (offset) => getUtcOffsetMs(wallClockMs - offset, timeZone) === offset,
  );
  return wallClockMs - (matchingOffset ?? offsetBefore);
}
