import { storageStateChanged } from '../storage/storageSlice';
import { buildDefaultAppData, replaceAppData } from '../storage/storageThunks';
import type { AppThunk } from '../types';

/** `incomplete` means that the app's data is gone but a copy of it could not be removed. */
export type DeletionOutcome = 'deleted' | 'incomplete' | 'failed';

/** Deletes everything except the entitlement, which belongs to the store account. */
export function deleteAllData(): AppThunk<Promise<DeletionOutcome>> {
  return async (
    dispatch,
    _getState,
    { enqueueStorageTask, files, notifications, repository, widgets },
  ) => {
    if (!(await dispatch(replaceAppData(() => dispatch(buildDefaultAppData()))))) return 'failed';

    const results = await Promise.allSettled([
      enqueueStorageTask(() => repository.removeInactiveData()),
      widgets.clear(),
      notifications.cancelAll(),
      files.clearCache(),
    ]);
    dispatch(storageStateChanged({ hasRecoveryValues: false }));
    return results.every(({ status }) => status === 'fulfilled') ? 'deleted' : 'incomplete';
  };
}
