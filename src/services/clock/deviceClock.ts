import { getCalendars } from 'expo-localization';

import type { ClockService } from './clockService';

export const deviceClock: ClockService = {
  getNow: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
