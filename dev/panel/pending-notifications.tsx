import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../src/components/button';
import { Card } from '../../src/components/card';
import { SectionTitle } from '../../src/components/section-title';
import { Text } from '../../src/components/text';
import type { NotificationResponse } from '../../src/services/notifications/notificationService';
import { toLocalDateTime } from '../../src/utils/zonedTime';
import type { DevServices } from '../devServices';
import type { FakeNotification } from '../fakeNotifications';

const MAX_ROW_COUNT = 6;

type PendingNotificationsProps = { services: DevServices; onOpenApp?(): void };

export function PendingNotifications({
  services: { clock, notifications },
  onOpenApp,
}: PendingNotificationsProps): ReactElement {
  const pending = notifications.listPending();
  const delivered = notifications.listDelivered();

  function tapNotification(id: string, answer?: NotificationResponse['answer']): void {
    onOpenApp?.();
    notifications.tap(id, answer);
  }

  function renderNotification(
    { id, fireAt, text, date }: FakeNotification,
    isDelivered: boolean,
  ): ReactElement {
    const localTime = toLocalDateTime(fireAt, clock.getTimeZone());
    return (
      <Card key={id} className="pb-1">
        <Text variant="caption" color="muted">
          {localTime.date} {localTime.time}
        </Text>
        <Text variant="detail">{text}</Text>
        <View className="flex-row justify-end">
          {!isDelivered && (
            <Button
              variant="text"
              size="small"
              label="Fire"
              onPress={() => notifications.fire(id)}
            />
          )}
          {isDelivered && date !== undefined && (
            <>
              <Button
                variant="text"
                size="small"
                label="Tap No"
                onPress={() => tapNotification(id, 'kept')}
              />
              <Button
                variant="text"
                size="small"
                label="Tap Yes"
                onPress={() => tapNotification(id, 'spent')}
              />
            </>
          )}
          {isDelivered && (
            <Button variant="text" size="small" label="Open" onPress={() => tapNotification(id)} />
          )}
        </View>
      </Card>
    );
  }

  return (
    <>
      <SectionTitle title="Delivered" detail={String(delivered.length)} />
      {delivered
        .slice(-MAX_ROW_COUNT)
        .map((notification) => renderNotification(notification, true))}
      <SectionTitle title="Pending" detail={String(pending.length)} />
      {pending
        .slice(0, MAX_ROW_COUNT)
        .map((notification) => renderNotification(notification, false))}
    </>
  );
}
