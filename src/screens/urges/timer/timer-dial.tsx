import type { ReactElement } from 'react';

import { Dial } from '../../../components/dial';
import { DialReadout } from '../../../components/dial-readout';
import { URGE_DURATION_MS } from '../../../models/urgeSession';
import { selectTimeZone } from '../../../store/device/deviceSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectFormatters } from '../../../store/settings/formatSelectors';
import { selectDialFinish } from '../../../store/settings/settingsSlice';
import type { RootState } from '../../../store/types';
import { selectUrgeSession } from '../../../store/urges/urgeSessionSlice';
import { formatCountdown } from '../../../utils/duration';
import { toLocalDateTime } from '../../../utils/zonedTime';
import { useUrgeTimer } from './useUrgeTimer';

const UNIT_LABELS = { running: 'remaining', paused: 'paused', done: 'done', cancelled: 'minutes' };

function selectEndTimeText(state: RootState): string | undefined {
  const session = selectUrgeSession(state);
  if (session?.status !== 'running') return undefined;
  const { time } = toLocalDateTime(session.endsAt, selectTimeZone(state));
  return `Ends at ${selectFormatters(state).formatTime(time)}`;
}

export function TimerDial({ size }: { size: number }): ReactElement {
  const finish = useAppSelector(selectDialFinish);
  const endTimeText = useAppSelector(selectEndTimeText);
  const { status = 'cancelled', remainingMs } = useUrgeTimer();
  return (
    <Dial size={size} fraction={remainingMs / URGE_DURATION_MS} finish={finish}>
      <DialReadout
        dialSize={size}
        value={formatCountdown(remainingMs)}
        unit={UNIT_LABELS[status]}
        footnote={endTimeText}
      />
    </Dial>
  );
}
