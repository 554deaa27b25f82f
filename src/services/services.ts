import type { ComponentType } from 'react';

import type { WidgetBridge } from '../widgets/widgetBridge';
import type { BillingService } from './billing/billingService';
import type { ClockService } from './clock/clockService';
import type { ExactAlarmService } from './exactAlarms/exactAlarmService';
import type { FileService } from './files/fileService';
import type { NotificationService } from './notifications/notificationService';
import type { DateTimePickerProps } from './pickers/dateTimePickerProps';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { SystemService } from './system/systemService';

/** Everything outside the app's process. Each entry point builds one set and hands it in. */
export type Services = {
  billing: BillingService;
  clock: ClockService;
  exactAlarms: ExactAlarmService;
  files: FileService;
  notifications: NotificationService;
  storage: KeyValueStorage;
  system: SystemService;
  widgets: WidgetBridge;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
