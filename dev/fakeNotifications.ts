import { isReminderId, planReminders } from '../src/models/reminder';
import type { ClockService } from '../src/services/clock/clockService';
import type {
  NotificationResponse,
  NotificationService,
  PermissionStatus,
} from '../src/services/notifications/notificationService';
import { formatReminderText } from '../src/services/notifications/reminderText';
import type { DateKey } from '../src/utils/dateKey';
import { toLocalDateTime, toTimestamp } from '../src/utils/zonedTime';
import { createEmitter } from './emitter';

export type FakeNotification = { id: string; fireAt: number; text: string; date?: DateKey };

export type FakeNotifications = NotificationService & {
  getPermission(): PermissionStatus;
  /** A request grants an undetermined permission and leaves a denied one denied. */
  setPermission(permission: PermissionStatus): void;
  /** Sorted by `fireAt`. */
  listPending(): FakeNotification[];
  listDelivered(): FakeNotification[];
  /** Delivers a pending notification before its time. */
  fire(id: string): void;
  /** Delivers a notification if it is still pending, and taps it or one of its actions. */
  tap(id: string, answer?: NotificationResponse['answer']): void;
};

export function createFakeNotifications(clock: ClockService): FakeNotifications {
  const responseEmitter = createEmitter<NotificationResponse>();
  const pending = new Map<string, FakeNotification>();
  const delivered = new Map<string, FakeNotification>();
  let permission: PermissionStatus = 'undetermined';

  function deliverNotification(id: string): void {
    const notification = pending.get(id);
    if (notification && permission === 'granted') delivered.set(id, notification);
    pending.delete(id);
  }

  /** Delivers what has become due, as the system does while the app is closed. */
  function listPending(): FakeNotification[] {
    for (const { id, fireAt } of pending.values())
      if (fireAt <= clock.getNow()) deliverNotification(id);
    return [...pending.values()].sort((left, right) => left.fireAt - right.fireAt);
  }

  function removePending(isMatch: (id: string) => boolean): void {
    for (const { id } of listPending()) if (isMatch(id)) pending.delete(id);
  }

  return {
    getPermission: () => permission,
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    getPermissionStatus: async () => permission,
    async scheduleDaily(time, answeredDates) {
      removePending(isReminderId);
      const timeZone = clock.getTimeZone();
      const now = toLocalDateTime(clock.getNow(), timeZone);
      for (const { id, date, fireAt } of planReminders(time, answeredDates, now)) {
        pending.set(id, {
          id,
          date,
          fireAt: toTimestamp(fireAt, timeZone),
          text: formatReminderText(date),
        });
      }
    },
    cancelDaily: async () => removePending(isReminderId),
    async scheduleAt(id, date, text) {
      pending.set(id, { id, fireAt: date.getTime(), text });
    },
    getScheduledIds: async () => listPending().map(({ id }) => id),
    cancel: async (cancelledId) => removePending((id) => id === cancelledId),
    async cancelAll() {
      pending.clear();
      delivered.clear();
    },
    addResponseListener: responseEmitter.addListener,
    listPending,
    listDelivered() {
      listPending();
      return [...delivered.values()];
    },
    fire: deliverNotification,
    tap(id, answer) {
      const notification = pending.get(id) ?? delivered.get(id);
      if (!notification) throw new Error(`No pending or delivered notification has id=${id}`);
      deliverNotification(id);
      responseEmitter.emit({ id, date: notification.date, answer });
    },
  };
}
