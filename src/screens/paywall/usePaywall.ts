import { useCallback, useEffect, useState } from 'react';

import type { Offer, PlanId } from '../../models/offer';
import {
  type BillingOutcome,
  loadOffers,
  purchasePlan,
  restorePurchases,
} from '../../store/billing/billingThunks';
import { useAppDispatch } from '../../store/hooks';

type Operation = 'purchase' | 'restore';

export type PaywallState = {
  /** Undefined while loading, and empty when loading failed. */
  offers: Offer[] | undefined;
  outcome: BillingOutcome | undefined;
  selectedPlanId: PlanId;
  selectPlan(planId: PlanId): void;
  startPurchase(): void;
  startRestore(): void;
  retryFailedRequests(): void;
};

export function usePaywall(onUnlocked: (outcome: 'purchased' | 'restored') => void): PaywallState {
  const dispatch = useAppDispatch();
  const [offers, setOffers] = useState<Offer[]>();
  const [outcome, setOutcome] = useState<BillingOutcome>();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('yearly');
  const [lastOperation, setLastOperation] = useState<Operation>();

  const requestOffers = useCallback(() => {
    void dispatch(loadOffers()).then((result) => {
      setOffers(result.offers);
      if (result.errorCode) setOutcome(result.errorCode);
    });
  }, [dispatch]);
  useEffect(requestOffers, [requestOffers]);

  function reloadOffers(): void {
    setOffers(undefined);
    setOutcome(undefined);
    setLastOperation(undefined);
    requestOffers();
  }

  async function runOperation(operation: Operation): Promise<void> {
    setOutcome(undefined);
    setLastOperation(operation);
    const result = await dispatch(
      operation === 'purchase' ? purchasePlan(selectedPlanId) : restorePurchases(),
    );
    if (result === 'purchased' || result === 'restored') onUnlocked(result);
    else setOutcome(result);
  }

  return {
    offers,
    outcome,
    selectedPlanId,
    selectPlan(planId) {
      setSelectedPlanId(planId);
      if (offers?.length === 0) reloadOffers();
    },
    startPurchase: () => runOperation('purchase'),
    startRestore: () => runOperation('restore'),
    retryFailedRequests() {
      if (offers?.length === 0) reloadOffers();
      if (lastOperation) void runOperation(lastOperation);
    },
  };
}
