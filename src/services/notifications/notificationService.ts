import type { DateKey } from '../../utils/dateKey';
import type { TimeOfDay } from '../../utils/zonedTime';
import type { Unsubscribe } from '../system/systemService';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** `date` is set for a reminder, and `answer` when its No or Yes action was pressed. */
export type NotificationResponse = { id: string; date?: DateKey; answer?: 'kept' | 'spent' };

/** Scheduling and cancelling take effect in call order. */
export interface NotificationService {
  requestPermission(): Promise<PermissionStatus>;
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Replaces all pending reminders with one per upcoming date outside `answeredDates`. */
  scheduleDaily(time: TimeOfDay, answeredDates: readonly DateKey[]): Promise<void>;
  cancelDaily(): Promise<void>;
  /** Replaces any pending notification with the same `id`. */
  scheduleAt(id: string, date: Date, text: string): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Cancels pending notifications and dismisses delivered ones. */
  cancelAll(): Promise<void>;
  /** Also delivers, once, the response that launched the app. */
  addResponseListener(listener: (response: NotificationResponse) => void): Unsubscribe;
}
