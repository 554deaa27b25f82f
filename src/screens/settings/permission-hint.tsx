import type { ReactElement } from 'react';

import { Notice } from '../../components/notice';
import { selectNotificationPermission } from '../../store/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enableNotifications } from '../../store/notifications/permissionThunks';
import { selectSettings } from '../../store/settings/settingsSlice';

/** Shows `message` while notifications are not permitted. */
export function PermissionHint({ message }: { message: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectNotificationPermission);
  if (permission === 'granted') return null;
  return (
    <Notice
      icon="notifications-off-outline"
      message={message}
      action={{
        label: permission === 'denied' ? 'Open settings' : 'Allow',
        onPress: () => dispatch(enableNotifications()),
      }}
    />
  );
}

export function ReminderPermissionHint(): ReactElement | null {
  const { isReminderEnabled } = useAppSelector(selectSettings);
  if (!isReminderEnabled) return null;
  return <PermissionHint message="Notifications are off, so the reminder can’t reach you." />;
}
