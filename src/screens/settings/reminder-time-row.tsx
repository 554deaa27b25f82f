import type { ReactElement } from 'react';

import { ControlRow } from '../../components/list-group';
import { useServices } from '../../services/servicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/settings/formatSelectors';
import { selectSettings, settingsChanged } from '../../store/settings/settingsSlice';

export function ReminderTimeRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { DateTimePicker } = useServices();
  const { formatTime } = useAppSelector(selectFormatters);
  const { reminderTime } = useAppSelector(selectSettings);
  return (
    <ControlRow icon="time-outline" label="Ask me at">
      <DateTimePicker
        mode="time"
        label="Reminder time"
        value={reminderTime}
        formattedValue={formatTime(reminderTime)}
        onChange={(time) => dispatch(settingsChanged({ reminderTime: time }))}
      />
    </ControlRow>
  );
}
