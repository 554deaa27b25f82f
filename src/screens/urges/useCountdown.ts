import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../../services/servicesContext';
import { SECOND_MS } from '../../utils/duration';

/**
 * Returns the time until `endsAt`, rounded up to whole seconds. It re-renders the calling component
 * once a second, and only while that component's screen is focused.
 */
export function useCountdown(endsAt: number): number {
  const { clock } = useServices();
  const isFocused = useIsFocused();

  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      function scheduleTick(): void {
        onTick();
        const remainingMs = endsAt - clock.getNow();
        if (remainingMs > 0)
          timeoutId = setTimeout(scheduleTick, remainingMs % SECOND_MS || SECOND_MS);
      }
      if (isFocused) scheduleTick();
      return () => clearTimeout(timeoutId);
    },
    [clock, endsAt, isFocused],
  );

  return useSyncExternalStore(
    subscribeToTicks,
    () => Math.max(0, Math.ceil((endsAt - clock.getNow()) / SECOND_MS)) * SECOND_MS,
  );
}
