import type { ClockService } from '../src/services/clock/clockService';

export type FakeClock = ClockService & {
  getOffsetMs(): number;
  setOffsetMs(offsetMs: number): void;
  setTimeZone(timeZone: string): void;
};

/** A clock that runs at real speed, at an offset from the system's. */
export function createFakeClock(initialTimeZone: string): FakeClock {
  let offsetMs = 0;
  let timeZone = initialTimeZone;
  return {
    getNow: () => Date.now() + offsetMs,
    getTimeZone: () => timeZone,
    getOffsetMs: () => offsetMs,
    setOffsetMs(nextOffsetMs) {
      offsetMs = nextOffsetMs;
    },
    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
    },
  };
}
