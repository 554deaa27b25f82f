import { Linking, Platform } from 'react-native';

import { getExactAlarmModule } from '../../../modules/exact-alarm';
import type { ExactAlarmService } from './exactAlarmService';

const androidExactAlarms: ExactAlarmService = {
  canScheduleExactAlarms: () => getExactAlarmModule().canScheduleExactAlarms(),
  openExactAlarmSettings: () => getExactAlarmModule().openExactAlarmSettings(),
};

// iOS has no separate permission for exact delivery.
const iosExactAlarms: ExactAlarmService = {
  canScheduleExactAlarms: () => true,
  openExactAlarmSettings: () => Linking.openSettings(),
};

export const deviceExactAlarms: ExactAlarmService =
  Platform.OS === 'android' ? androidExactAlarms : iosExactAlarms;
