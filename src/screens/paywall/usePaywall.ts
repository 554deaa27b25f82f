import { useCallback, useEffect, useState } from 'react';

import type { Offer, PlanId } from '../../models/offer';
import {
  type BillingOutcome,
  loadOffers,
  purchasePlan,
  restorePurchases,
} from '../../store/billing/billingThunks';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';

type Operation = AppThunk<Promise<BillingOutcome>>;

export type Paywall = {
  /** Undefined while loading, and empty when loading failed. */
  offers: Offer[] | undefined;
  outcome: BillingOutcome | undefined;
  reloadOffers(): void;
  startPurchase(planId: PlanId): void;
  startRestore(): void;
  retryLastOperation(): void;
};

export function usePaywall(onUnlocked: (outcome: 'purchased' | 'restored') => void): Paywall {
  const dispatch = useAppDispatch();
  const [offers, setOffers] = useState<Offer[]>();
  const [outcome, setOutcome] = useState<BillingOutcome>();
  const [lastOperation, setLastOperation] = useState<{ thunk: Operation }>();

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

  async function runOperation(thunk: Operation): Promise<void> {
    setOutcome(undefined);
    const result = await dispatch(thunk);
    if (result === 'purchased' || result === 'restored') {
      onUnlocked(result);
    } else {
      setOutcome(result);
      setLastOperation({ thunk });
    }
  }

  return {
    offers,
    outcome,
    reloadOffers,
    startPurchase: (planId) => runOperation(purchasePlan(planId)),
    startRestore: () => runOperation(restorePurchases()),
    retryLastOperation: () => (lastOperation ? runOperation(lastOperation.thunk) : reloadOffers()),
  };
}
