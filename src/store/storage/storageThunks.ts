import { type AppData, createDefaultAppData } from '../../models/appData';
import { countRecords } from '../../models/recordsByYear';
import { type DamagedValue, NewerFormatError } from '../../services/storage/readStorage';
import { appDataLoaded } from '../actions';
import { entitlementChanged, selectEntitlement } from '../billing/entitlementSlice';
import { sampleDevice } from '../device/deviceSlice';
import type { AppThunk } from '../types';
import {
  saveFailed,
  selectAppData,
  selectIsStorageReady,
  selectStorageState,
  storageStateChanged,
  type StorageStatus,
} from './storageSlice';

export function buildDefaultAppData(): AppThunk<AppData> {
  return (_dispatch, _getState, { system }) =>
    createDefaultAppData(system.getRegion().currency, system.generateId);
}

function getLoadStatus(damagedValues: DamagedValue[]): StorageStatus {
  if (damagedValues.some(({ text }) => text === null)) return 'unreadable';
  return damagedValues.length > 0 ? 'damaged' : 'ready';
}

/** Hydrates the store unless it is hydrated already. Resolves to whether storage is ready. */
export function loadAppData(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { repository, enqueueStorageTask }) =>
    enqueueStorageTask(async () => {
      dispatch(sampleDevice());
      if (selectIsStorageReady(getState())) return true;
      try {
        const { data, entitlement, damagedValues, hasRecoveryValues } =
          await repository.loadState();
        const damagedNames = damagedValues.map(({ name }) => name);
        const status = getLoadStatus(damagedValues);
        dispatch(entitlementChanged(entitlement));
        dispatch(appDataLoaded({ ...dispatch(buildDefaultAppData()), ...data }));
        dispatch(storageStateChanged({ status, damagedNames, hasRecoveryValues }));
      } catch (error) {
        const status = error instanceof NewerFormatError ? 'newerFormat' : 'unreadable';
        dispatch(storageStateChanged({ status }));
      }
      return selectIsStorageReady(getState());
    });
}

/** Writes all unsaved changes. Resolves to whether the current state is in storage. */
export function persistState(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { repository, enqueueStorageTask }) =>
    enqueueStorageTask(async () => {
      const state = getState();
      if (!selectIsStorageReady(state)) return false;
      try {
        await repository.saveChanges(selectAppData(state), selectEntitlement(state));
      } catch {
        dispatch(saveFailed());
        return false;
      }
      if (selectStorageState(state).hasSaveError)
        dispatch(storageStateChanged({ hasSaveError: false }));
      return true;
    });
}

/**
 * Replaces all data with the result of `buildData`, in storage first and then in the store.
 * Resolves to false, with nothing changed, when a write fails.
 */
export function replaceAppData(
  buildData: (currentData: AppData) => AppData,
  onProgress?: (fraction: number) => void,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { repository, enqueueStorageTask }) =>
    enqueueStorageTask(async () => {
      const data = buildData(selectAppData(getState()));
      try {
        await repository.replaceData(data, onProgress);
      } catch {
        return false;
      }
      const { status, hasRecoveryValues } = selectStorageState(getState());
      dispatch(appDataLoaded(data));
      dispatch(
        storageStateChanged({
          status: 'ready',
          damagedNames: [],
          hasRecoveryValues: hasRecoveryValues || status !== 'ready',
        }),
      );
      return true;
    });
}

/** Continues with the readable data. The damaged values are first copied to recovery keys. */
export function acceptReadableData(): AppThunk<Promise<boolean>> {
  return replaceAppData((data) => {
    const onboarded = data.settings.onboarded || countRecords(data.recordsByYear) > 0;
    return { ...data, settings: { ...data.settings, onboarded } };
  });
}
