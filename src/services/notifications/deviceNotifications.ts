import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { dateKeySchema } from '../../models/fieldSchemas';
import { getReminderId, isReminderId, planReminders, type Reminder } from '../../models/reminder';
import { type DateKey, shiftDate } from '../../utils/dateKey';
import { createTaskQueue } from '../../utils/taskQueue';
import { type TimeOfDay, toLocalDateTime } from '../../utils/zonedTime';
import type { ClockService } from '../clock/clockService';
import {
  buildReminderRequest,
  buildTimedRequest,
  registerChannelsAndActions,
} from './notificationRequests';
import type {
  NotificationResponse,
  NotificationService,
  PermissionStatus,
} from './notificationService';

function toPermissionStatus(permission: Notifications.PermissionResponse): PermissionStatus {
  if (permission.granted) return 'granted';
  // Android 13 reports the status as denied before the first prompt.
  return permission.canAskAgain ? 'undetermined' : 'denied';
}

function toResponse(response: Notifications.NotificationResponse): NotificationResponse {
  const { identifier, content } = response.notification.request;
  const action = response.actionIdentifier;
  return {
    id: identifier,
    date: dateKeySchema.safeParse(content.data?.date).data,
    answer: action === 'kept' || action === 'spent' ? action : undefined,
  };
}

/** An inexact Android alarm fires late, so an unanswered date's reminder outlives its time. */
function listOverdueIds(today: DateKey, answeredDates: readonly DateKey[]): string[] {
  if (Platform.OS !== 'android') return [];
  return [shiftDate(today, -1), today]
    .filter((date) => !answeredDates.includes(date))
    .map(getReminderId);
}

function buildTriggerKey(time: TimeOfDay, timeZone: string): string {
  return `${time} ${timeZone}`;
}

async function listScheduledIds(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

export function createDeviceNotifications(clock: ClockService): NotificationService {
  const enqueue = createTaskQueue();
  // Per process, because a force stop on Android drops the alarms but still lists their requests.
  const triggerKeysById = new Map<string, string>();
  let isRegistered = false;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function registerOnce(): Promise<void> {
    if (!isRegistered) await registerChannelsAndActions();
    isRegistered = true;
  }

  async function replaceReminders(
    reminders: Reminder[],
    retainedIds: string[] = [],
  ): Promise<void> {
    await registerOnce();
    const timeZone = clock.getTimeZone();
    const pendingIds = (await listScheduledIds()).filter(isReminderId);
    for (const id of pendingIds) {
      const isPlanned = reminders.some((reminder) => reminder.id === id);
      if (!isPlanned && !retainedIds.includes(id))
        await Notifications.cancelScheduledNotificationAsync(id);
    }
    for (const reminder of reminders) {
      const triggerKey = buildTriggerKey(reminder.fireAt.time, timeZone);
      if (pendingIds.includes(reminder.id) && triggerKeysById.get(reminder.id) === triggerKey)
        continue;
      await Notifications.scheduleNotificationAsync(buildReminderRequest(reminder, timeZone));
      triggerKeysById.set(reminder.id, triggerKey);
    }
  }

  return {
    async requestPermission() {
      // Android shows the permission prompt only once a channel exists.
      await registerOnce();
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },
    getPermissionStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    scheduleDaily: (time, answeredDates) =>
      enqueue(async () => {
        const timeZone = clock.getTimeZone();
        const now = toLocalDateTime(clock.getNow(), timeZone);
        const triggerKey = buildTriggerKey(time, timeZone);
        const retainedIds = listOverdueIds(now.date, answeredDates).filter(
          (id) => !triggerKeysById.has(id) || triggerKeysById.get(id) === triggerKey,
        );
        await replaceReminders(planReminders(time, answeredDates, now), retainedIds);
        for (const date of answeredDates) {
          await Notifications.dismissNotificationAsync(getReminderId(date));
        }
      }),
    cancelDaily: () => enqueue(() => replaceReminders([])),
    scheduleAt: (id, date, text) =>
      enqueue(async () => {
        await registerOnce();
        await Notifications.scheduleNotificationAsync(buildTimedRequest(id, date, text));
      }),
    getScheduledIds: () => enqueue(listScheduledIds),
    cancel: (id) => enqueue(() => Notifications.cancelScheduledNotificationAsync(id)),
    cancelAll: () =>
      enqueue(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),
    addResponseListener(listener) {
      function deliverResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener(toResponse(response));
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) deliverResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
      return () => subscription.remove();
    },
  };
}
