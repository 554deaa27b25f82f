import { Platform } from 'react-native';

import { requireStoreBillingModule } from '../../../modules/store-billing';
import { grantsPro, type StoreEntitlement } from '../../models/entitlement';
import { type Offer, PLAN_IDS, type PlanId } from '../../models/offer';
import { createAppStoreClient } from './appStoreClient';
import {
  BillingCancelledError,
  BillingError,
  type BillingService,
  type PurchaseOutcome,
  withBillingTimeout,
} from './billingService';
import { toBillingError } from './nativeError';
import { createPlayStoreClient } from './playStoreClient';
import type { PurchasableOffer, StoreClient } from './storeClient';

function withBillingErrors<TResult>(
  operationName: string,
  operation: Promise<TResult>,
): Promise<TResult> {
  return operation.catch((error: unknown) => {
    throw toBillingError(operationName, error);
  });
}

function runQuery<TResult>(operationName: string, query: Promise<TResult>): Promise<TResult> {
  return withBillingErrors(operationName, withBillingTimeout(operationName, query));
}

function getPlanOffer(offers: PurchasableOffer[], planId: PlanId): PurchasableOffer {
  const planOffer = offers.find(({ offer }) => offer.planId === planId);
  if (!planOffer) throw new BillingError('unreachable', `No store offer for planId=${planId}`);
  return planOffer;
}

async function queryPlanOffers(client: StoreClient): Promise<Offer[]> {
  const offers = await client.queryOffers();
  return PLAN_IDS.map((planId) => getPlanOffer(offers, planId).offer);
}

/**
 * Offline, both stores answer from a device cache that can lack the latest renewal. An empty result
 * therefore counts only after a product query has succeeded, and is then read again.
 */
async function checkEntitlement(client: StoreClient): Promise<StoreEntitlement> {
  const entitlement = await client.queryEntitlement();
  if (grantsPro(entitlement) || entitlement.lifetimeStatus === 'revoked') return entitlement;
  await queryPlanOffers(client);
  return client.queryEntitlement();
}

async function purchasePlan(client: StoreClient, planId: PlanId): Promise<PurchaseOutcome> {
  const queries = Promise.all([client.queryOffers(), client.queryEntitlement()]);
  const [offers, entitlement] = await withBillingTimeout('purchase', queries);
  // Both stores would charge a lifetime owner, and Google Play would bill two plans at once.
  if (grantsPro(entitlement)) return { status: 'purchased', entitlement };
  return getPlanOffer(offers, planId).openPaymentSheet();
}

export function createDeviceBilling(): BillingService {
  const client =
    Platform.OS === 'ios'
      ? createAppStoreClient(requireStoreBillingModule())
      : createPlayStoreClient(requireStoreBillingModule());

  return {
    getOffers: () => runQuery('getOffers', queryPlanOffers(client)),
    async purchase(planId) {
      try {
        return await withBillingErrors('purchase', purchasePlan(client, planId));
      } catch (error) {
        if (error instanceof BillingCancelledError) return { status: 'cancelled' };
        throw error;
      }
    },
    async restore() {
      if (client.syncPurchases) {
        // syncPurchases has no timeout, so an unresponsive store must fail before it starts.
        await runQuery('restore', client.queryOffers());
        await withBillingErrors('restore', client.syncPurchases());
      }
      return runQuery('restore', checkEntitlement(client));
    },
    getEntitlement: () => runQuery('getEntitlement', checkEntitlement(client)),
    addUpdateListener(listener) {
      const subscription = client.addUpdateListener(listener);
      return () => subscription.remove();
    },
    openSubscriptionManagement: () =>
      withBillingErrors('openSubscriptionManagement', client.openSubscriptionManagement()),
  };
}
