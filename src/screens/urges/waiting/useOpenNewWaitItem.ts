import { useLimitedNavigation } from '../../../navigation/useLimitedNavigation';
import { useAppSelector } from '../../../store/hooks';
import { selectCanAddWaitItem } from '../../../store/urges/waitItemsSlice';

/** Returns a function that opens the form for a new item, or the Paywall when no slot is free. */
export function useOpenNewWaitItem(): () => void {
  const canAddWaitItem = useAppSelector(selectCanAddWaitItem);
  const openLimitedRoute = useLimitedNavigation();
  return () => openLimitedRoute({ name: 'WaitItemEditor' }, 'waitItems', canAddWaitItem);
}
