import { REMINDER_COUNT } from './reminder';
import type { UrgeSession } from './urgeSession';
import { countReadyItems, listOpenItems, type WaitItem } from './waitItem';

export const TIMER_NOTIFICATION_ID = 'urge-timer';

// iOS retains at most 64 pending notification requests. The timer takes one.
const MAX_PENDING_NOTIFICATION_COUNT = 64;
const MAX_WAIT_NOTIFICATION_COUNT = MAX_PENDING_NOTIFICATION_COUNT - REMINDER_COUNT - 1;

export type UrgeNotification = { id: string; fireAt: number; text: string };

/**
 * Lists the notifications that may be pending. Those with `fireAt` in the past need no scheduling,
 * but must not be cancelled either: an inexact Android alarm fires late.
 */
export function planUrgeNotifications(
  session: UrgeSession | null,
  waitItems: readonly WaitItem[],
  now: number,
): UrgeNotification[] {
  const openItems = listOpenItems(waitItems);
  const dueCount = countReadyItems(openItems, now);
  const notifications = openItems.slice(0, dueCount + MAX_WAIT_NOTIFICATION_COUNT).map((item) => ({
    id: `wait-item-${item.id}`,
    fireAt: item.dueAt,
    // The item's name is omitted because notifications show on the Lock Screen.
    text: 'Something on your waiting list is ready to decide.',
  }));

  if (session?.status === 'running' || session?.status === 'done') {
    notifications.push({
      id: TIMER_NOTIFICATION_ID,
      fireAt: session.endsAt,
      text: 'The ten minutes are up.',
    });
  }
  return notifications;
}
