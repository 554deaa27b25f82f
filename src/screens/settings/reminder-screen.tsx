import type { ReactElement } from 'react';

import { ListGroup, SwitchRow } from '../../components/list-group';
import { ScrollScreen } from '../../components/screen';
import { QUESTION_CUTOFF_TIME } from '../../models/questionDate';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setReminderEnabled } from '../../store/notifications/permissionThunks';
import { selectFormatters } from '../../store/settings/formatSelectors';
import { selectSettings } from '../../store/settings/settingsSlice';
import { ReminderPermissionHint } from './permission-hint';
import { ReminderTimeRow } from './reminder-time-row';

export function ReminderScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { formatTime } = useAppSelector(selectFormatters);
  const { isReminderEnabled } = useAppSelector(selectSettings);
  return (
    <ScrollScreen title="Reminder">
      <ReminderPermissionHint />
      <ListGroup
        footer={`You can answer No or Yes from the reminder, and it stays quiet once the day is answered. Before ${formatTime(QUESTION_CUTOFF_TIME)} it asks about the day that just ended.`}
      >
        <SwitchRow
          icon="notifications-outline"
          label="Nightly reminder"
          value={isReminderEnabled}
          onChange={(isEnabled) => dispatch(setReminderEnabled(isEnabled))}
        />
        {isReminderEnabled && <ReminderTimeRow />}
      </ListGroup>
    </ScrollScreen>
  );
}
