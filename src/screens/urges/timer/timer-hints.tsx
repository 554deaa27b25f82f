import type { ReactElement } from 'react';

import { Notice } from '../../../components/notice';
import { useServices } from '../../../services/servicesContext';
import {
  selectCanScheduleExactAlarms,
  selectNotificationPermission,
} from '../../../store/device/deviceSlice';
import { useAppSelector } from '../../../store/hooks';
import { PermissionHint } from '../../settings/permission-hint';

/** Names the system setting, if any, that keeps the timer's notification from arriving on time. */
export function TimerHints(): ReactElement {
  const { exactAlarms } = useServices();
  const permission = useAppSelector(selectNotificationPermission);
  const canScheduleExactAlarms = useAppSelector(selectCanScheduleExactAlarms);
  if (permission === 'granted' && !canScheduleExactAlarms) {
    return (
      <Notice
        icon="alarm-outline"
        message="To ring on time, Unspent needs permission for alarms."
        action={{ label: 'Allow', onPress: exactAlarms.openExactAlarmSettings }}
      />
    );
  }
  return <PermissionHint message="Notifications are off, so no alert will come at the end." />;
}
