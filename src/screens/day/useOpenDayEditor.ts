import { useCallback } from 'react';

import { isDateLocked } from '../../models/limits';
import { useLimitedNavigation } from '../../navigation/useLimitedNavigation';
import { selectIsPro } from '../../store/billing/entitlementSlice';
import { selectToday } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import type { DateKey } from '../../utils/dateKey';

/** Returns a stable function that opens the Day Editor, or the Paywall for a locked date. */
export function useOpenDayEditor(): (date: DateKey) => void {
  const openLimitedRoute = useLimitedNavigation();
  const today = useAppSelector(selectToday);
  const isPro = useAppSelector(selectIsPro);
  return useCallback(
    (date) =>
      openLimitedRoute(
        { name: 'DayEditor', params: { date } },
        'history',
        !isDateLocked(date, today, isPro),
      ),
    [isPro, openLimitedRoute, today],
  );
}
