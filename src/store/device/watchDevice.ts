import type { Unsubscribe } from '../../services/system/systemService';
import { MINUTE_MS } from '../../utils/duration';
import { appForegrounded } from '../actions';
import { refreshEntitlement } from '../billing/billingThunks';
import { refreshNotificationPermission } from '../notifications/permissionThunks';
import type { AppThunk } from '../types';
import { sampleDevice } from './deviceSlice';

/** Keeps the clock, the permissions and the entitlement current while the screens are mounted. */
export function watchDevice(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { billing, clock, system }) => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function sampleEachMinute(): void {
      clearTimeout(timeoutId);
      dispatch(sampleDevice());
      timeoutId = setTimeout(sampleEachMinute, MINUTE_MS - (clock.getNow() % MINUTE_MS));
    }

    function handleForeground(): void {
      sampleEachMinute();
      dispatch(appForegrounded());
      void dispatch(refreshNotificationPermission());
      void dispatch(refreshEntitlement());
    }

    const removeForegroundListener = system.addForegroundListener(handleForeground);
    const removeBillingListener = billing.addUpdateListener(() => dispatch(refreshEntitlement()));
    handleForeground();

    return () => {
      clearTimeout(timeoutId);
      removeForegroundListener();
      removeBillingListener();
    };
  };
}
