import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder } from '../../models/reminder';
import { type LocalDateTime, toTimestamp } from '../../utils/zonedTime';
import { formatReminderText } from './reminderText';

const REMINDER_CATEGORY_ID = 'reminder';
const REMINDER_CHANNEL_ID = 'reminders';
const URGE_CHANNEL_ID = 'urges';

/** Registers the Android channels and the reminder's actions, which requests refer to by id. */
export async function registerChannelsAndActions(): Promise<void> {
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
      name: 'Nightly question',
      importance,
    });
    await Notifications.setNotificationChannelAsync(URGE_CHANNEL_ID, {
      name: 'Timer and waiting list',
      importance,
    });
  }
  // iOS holds an action response only in memory, so each action opens the app.
  const options = { opensAppToForeground: true };
  await Notifications.setNotificationCategoryAsync(REMINDER_CATEGORY_ID, [
    { identifier: 'kept', buttonTitle: 'No', options },
    { identifier: 'spent', buttonTitle: 'Yes', options },
  ]);
}

function buildReminderTrigger(
  fireAt: LocalDateTime,
  timeZone: string,
): Notifications.NotificationTriggerInput {
  if (Platform.OS === 'android') {
    return {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: toTimestamp(fireAt, timeZone),
      channelId: REMINDER_CHANNEL_ID,
    };
  }
  // A calendar trigger without a time zone follows the phone into other zones.
  const [year, month, day] = fireAt.date.split('-').map(Number);
  const [hour, minute] = fireAt.time.split(':').map(Number);
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    year,
    month,
    day,
    hour,
    minute,
  };
}

export function buildReminderRequest(
  { id, date, fireAt }: Reminder,
  timeZone: string,
): Notifications.NotificationRequestInput {
  return {
    identifier: id,
    content: {
      title: 'One question',
      body: formatReminderText(date),
      data: { date },
      categoryIdentifier: REMINDER_CATEGORY_ID,
      sound: true,
    },
    trigger: buildReminderTrigger(fireAt, timeZone),
  };
}

export function buildTimedRequest(
  id: string,
  date: Date,
  text: string,
): Notifications.NotificationRequestInput {
  return {
    identifier: id,
    content: { title: 'Unspent', body: text, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: date.getTime(),
      channelId: URGE_CHANNEL_ID,
    },
  };
}
