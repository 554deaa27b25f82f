import { SECOND_MS } from '../../utils/duration';
import { selectEntitlement } from '../billing/entitlementSlice';
import { matchChange } from '../matchChange';
import type { StartListening } from '../types';
import { saveFailed, selectAppData } from './storageSlice';
import { persistState } from './storageThunks';

const SAVE_RETRY_DELAY_MS = 5 * SECOND_MS;

export function startStorageListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(selectAppData, selectEntitlement),
    effect: (_action, { dispatch }) => void dispatch(persistState()),
  });

  startListening({
    actionCreator: saveFailed,
    effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(SAVE_RETRY_DELAY_MS);
      await dispatch(persistState());
    },
  });
}
