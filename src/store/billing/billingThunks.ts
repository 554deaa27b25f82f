import { applyStoreEntitlement, type StoreEntitlement } from '../../models/entitlement';
import type { Offer, PlanId } from '../../models/offer';
import {
  BillingCancelledError,
  BillingError,
  type BillingErrorCode,
} from '../../services/billing/billingService';
import { settingsChanged } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import {
  type BillingOperation,
  billingOperationChanged,
  selectBillingOperation,
} from './billingOperationSlice';
import { entitlementChanged, selectEntitlement } from './entitlementSlice';

export type BillingOutcome =
  | 'purchased'
  | 'cancelled'
  | 'pending'
  | 'restored'
  | 'nothingToRestore'
  | 'busy'
  | BillingErrorCode;

function getErrorCode(error: unknown): BillingErrorCode {
  if (error instanceof BillingError) return error.code;
  throw error;
}

function cacheEntitlement(
  storeEntitlement: StoreEntitlement,
  { isRestore = false } = {},
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const cached = selectEntitlement(getState());
    const options = { now: clock.getNow(), isRestore };
    const entitlement = applyStoreEntitlement(cached, storeEntitlement, options);
    dispatch(entitlementChanged(entitlement));
    if (cached.isPro !== entitlement.isPro) {
      dispatch(settingsChanged({ isProLapseNoticeDue: cached.isPro }));
    }
  };
}

/** Rechecks the entitlement silently. A failed check changes nothing, `checkedAt` included. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    const cachedAtStart = selectEntitlement(getState());
    const storeEntitlement = await billing.getEntitlement().catch(() => undefined);
    if (!storeEntitlement) return;
    // A purchase may have completed during the query, which would make this result stale.
    if (selectEntitlement(getState()) !== cachedAtStart) return dispatch(refreshEntitlement());
    dispatch(cacheEntitlement(storeEntitlement));
  };
}

export function loadOffers(): AppThunk<Promise<{ offers: Offer[]; errorCode?: BillingErrorCode }>> {
  return async (_dispatch, _getState, { billing }) => {
    try {
      return { offers: await billing.getOffers() };
    } catch (error) {
      return { offers: [], errorCode: getErrorCode(error) };
    }
  };
}

/** Runs `task` unless another operation is in progress, so that a double tap starts one. */
function runExclusively(
  operation: BillingOperation,
  task: () => Promise<BillingOutcome>,
): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, getState) => {
    if (selectBillingOperation(getState()) !== 'idle') return 'busy';
    dispatch(billingOperationChanged(operation));
    try {
      return await task();
    } catch (error) {
      return error instanceof BillingCancelledError ? 'cancelled' : getErrorCode(error);
    } finally {
      dispatch(billingOperationChanged('idle'));
    }
  };
}

export function purchasePlan(planId: PlanId): AppThunk<Promise<BillingOutcome>> {
  return (dispatch, _getState, { billing }) =>
    dispatch(
      runExclusively('purchase', async () => {
        const outcome = await billing.purchase(planId);
        if (outcome.status === 'purchased') dispatch(cacheEntitlement(outcome.entitlement));
        return outcome.status;
      }),
    );
}

export function restorePurchases(): AppThunk<Promise<BillingOutcome>> {
  return (dispatch, getState, { billing }) =>
    dispatch(
      runExclusively('restore', async () => {
        dispatch(cacheEntitlement(await billing.restore(), { isRestore: true }));
        return selectEntitlement(getState()).isPro ? 'restored' : 'nothingToRestore';
      }),
    );
}

export function openSubscriptionManagement(): AppThunk<Promise<BillingErrorCode | undefined>> {
  return (_dispatch, _getState, { billing }) =>
    billing.openSubscriptionManagement().then(() => undefined, getErrorCode);
}
