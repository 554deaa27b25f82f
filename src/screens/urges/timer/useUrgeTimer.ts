import { URGE_DURATION_MS, type UrgeSession } from '../../../models/urgeSession';
import { useAppSelector } from '../../../store/hooks';
import { selectUrgeSession } from '../../../store/urges/urgeSessionSlice';
import { useCountdown } from '../useCountdown';

type UrgeTimer = { status: UrgeSession['status'] | undefined; remainingMs: number };

/** Re-renders its caller each second while the timer runs, so call it from a leaf component. */
export function useUrgeTimer(): UrgeTimer {
  const session = useAppSelector(selectUrgeSession);
  const isRunning = session?.status === 'running';
  const countdownMs = useCountdown(isRunning ? session.endsAt : 0);
  const storedRemainingMs = session?.remainingMs ?? URGE_DURATION_MS;
  return { status: session?.status, remainingMs: isRunning ? countdownMs : storedRemainingMs };
}
