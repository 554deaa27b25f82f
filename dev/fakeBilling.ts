import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import type { StoreEntitlement } from '../src/models/entitlement';
import { type Offer, PLAN_IDS, type PlanId } from '../src/models/offer';
import {
  BillingError,
  type BillingService,
  withBillingTimeout,
} from '../src/services/billing/billingService';
import { createEmitter } from './emitter';

export const FAKE_BILLING_STATES = ['none', 'trial', 'subscribed', 'lifetime'] as const;
export type FakeBillingState = (typeof FAKE_BILLING_STATES)[number];

export const FAKE_FAILURE_MODES = ['none', 'slow', 'offline', 'refuse'] as const;
export type FakeFailureMode = (typeof FAKE_FAILURE_MODES)[number];

export const FAKE_PURCHASE_RESPONSES = ['approve', 'cancel', 'pending'] as const;
export type FakePurchaseResponse = (typeof FAKE_PURCHASE_RESPONSES)[number];

const TRIAL_DAY_COUNT = 7;
const PLANS: Record<PlanId, { price: number; monthCount: number }> = {
  yearly: { price: 19.99, monthCount: 12 },
  monthly: { price: 2.99, monthCount: 1 },
};

export interface FakeBilling extends BillingService {
  getState(): FakeBillingState;
  /** Notifies the update listeners. The state `trial` ends trial eligibility. */
  setState(state: FakeBillingState): void;
  getFailureMode(): FakeFailureMode;
  /** Applies to every asynchronous method. In `slow` mode the store never responds. */
  setFailureMode(failureMode: FakeFailureMode): void;
  getPurchaseResponse(): FakePurchaseResponse;
  setPurchaseResponse(purchaseResponse: FakePurchaseResponse): void;
  setPaymentSheetDurationMs(durationMs: number): void;
  setTrialEligible(isEligible: boolean): void;
  /** Counts the calls to `purchase`, whatever their outcome. */
  getPurchaseCount(): number;
}

function createEntitlement(state: FakeBillingState, planId: PlanId, now: number): StoreEntitlement {
  if (state === 'none') return { lifetimeStatus: 'absent' };
  if (state === 'lifetime') return { lifetimeStatus: 'owned' };

  const isTrial = state === 'trial';
  const expiry = isTrial ? addDays(now, TRIAL_DAY_COUNT) : addMonths(now, PLANS[planId].monthCount);
  return {
    lifetimeStatus: 'absent',
    subscription: { planId, expiresAt: expiry.getTime(), isTrial, willRenew: true },
  };
}

export function createFakeBilling(clock: { getNow(): number }): FakeBilling {
  const updateEmitter = createEmitter();
  let state: FakeBillingState = 'none';
  let entitlement: StoreEntitlement = { lifetimeStatus: 'absent' };
  let purchasedPlanId: PlanId = 'yearly';
  let failureMode: FakeFailureMode = 'none';
  let purchaseResponse: FakePurchaseResponse = 'approve';
  let paymentSheetDurationMs = 0;
  let isTrialEligible = true;
  let purchaseCount = 0;

  function updateState(nextState: FakeBillingState): void {
    state = nextState;
    entitlement = createEntitlement(state, purchasedPlanId, clock.getNow());
    if (state === 'trial') isTrialEligible = false;
  }

  function createOffer(planId: PlanId): Offer {
    const { price } = PLANS[planId];
    const trialDayCount = isTrialEligible ? TRIAL_DAY_COUNT : 0;
    return { planId, displayPrice: `$${price}`, price, trialDayCount };
  }

  async function simulateQuery(operationName: string): Promise<void> {
    const message = `${operationName} failed with failureMode=${failureMode}`;
    if (failureMode === 'offline') throw new BillingError('unreachable', message);
    if (failureMode === 'refuse') throw new BillingError('refused', message);
    if (failureMode === 'slow') {
      await withBillingTimeout(operationName, new Promise(() => undefined));
    }
  }

  return {
    async getOffers() {
      await simulateQuery('getOffers');
      return PLAN_IDS.map(createOffer);
    },
    async purchase(planId) {
      purchaseCount += 1;
      await simulateQuery('purchase');
      if (paymentSheetDurationMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, paymentSheetDurationMs));
      }
      if (purchaseResponse === 'cancel') return { status: 'cancelled' };
      if (purchaseResponse === 'pending') return { status: 'pending' };

      purchasedPlanId = planId;
      updateState(isTrialEligible ? 'trial' : 'subscribed');
      return { status: 'purchased', entitlement };
    },
    async restore() {
      await simulateQuery('restore');
      return entitlement;
    },
    async getEntitlement() {
      await simulateQuery('getEntitlement');
      return entitlement;
    },
    addUpdateListener: updateEmitter.addListener,
    openSubscriptionManagement: () => simulateQuery('openSubscriptionManagement'),

    getState: () => state,
    setState(nextState) {
      updateState(nextState);
      updateEmitter.emit();
    },
    getFailureMode: () => failureMode,
    setFailureMode(nextFailureMode) {
      failureMode = nextFailureMode;
    },
    getPurchaseResponse: () => purchaseResponse,
    setPurchaseResponse(nextPurchaseResponse) {
      purchaseResponse = nextPurchaseResponse;
    },
    setPaymentSheetDurationMs(durationMs) {
      paymentSheetDurationMs = durationMs;
    },
    setTrialEligible(isEligible) {
      isTrialEligible = isEligible;
    },
    getPurchaseCount: () => purchaseCount,
  };
}
