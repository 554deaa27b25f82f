import type { ExactAlarmService } from '../src/services/exactAlarms/exactAlarmService';

export type FakeExactAlarms = ExactAlarmService & { setGranted(isGranted: boolean): void };

/** Opening the setting grants it. The app notices on its next foreground event. */
export function createFakeExactAlarms(): FakeExactAlarms {
  let isGranted = true;
  function setGranted(nextIsGranted: boolean): void {
    isGranted = nextIsGranted;
  }
  return {
    canScheduleExactAlarms: () => isGranted,
    openExactAlarmSettings: async () => setGranted(true),
    setGranted,
  };
}
