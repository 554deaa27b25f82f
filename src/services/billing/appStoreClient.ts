import type { AppStoreModule } from '../../../modules/store-billing';
import type { StoreEntitlement, StoreSubscription } from '../../models/entitlement';
import type { Offer } from '../../models/offer';
import {
  type AppStoreProduct,
  type AppStoreTransaction,
  productSchema,
  purchaseResultSchema,
  transactionSchema,
} from './appStorePayloads';
import { BillingError, type PurchaseOutcome } from './billingService';
import { countPeriodDays } from './isoPeriod';
import { findPlanId, LIFETIME_PRODUCT_ID, PLAN_PRODUCT_IDS } from './productIds';
import type { StoreClient } from './storeClient';

function toOffer(product: AppStoreProduct): Offer | undefined {
  const { productId, displayPrice, price, introductoryOffer } = product;
  const planId = findPlanId([productId]);
  const hasTrial = introductoryOffer?.isEligible && introductoryOffer.isFreeTrial;
  const trialDayCount = hasTrial ? countPeriodDays(introductoryOffer.period) : 0;
  return planId && { planId, displayPrice, price, trialDayCount };
}

// expiresAt is not compared with the clock: it is in the past during a billing grace period.
function toSubscription(transaction: AppStoreTransaction): StoreSubscription | undefined {
  if (!transaction.isVerified || transaction.isRevoked || transaction.isUpgraded) return undefined;
  const { productId, expiresAt, isTrial, willRenew } = transaction;
  const planId = findPlanId([productId]);
  return planId && { planId, expiresAt, isTrial, willRenew };
}

function getLifetimeStatus(
  transactions: AppStoreTransaction[],
): StoreEntitlement['lifetimeStatus'] {
  const unlocks = transactions
    .filter((transaction) => transaction.isVerified)
    .filter((transaction) => transaction.productId === LIFETIME_PRODUCT_ID);
  if (unlocks.length === 0) return 'absent';
  return unlocks.every((unlock) => unlock.isRevoked) ? 'revoked' : 'owned';
}

export function createAppStoreClient(nativeModule: AppStoreModule): StoreClient {
  async function purchaseProduct(productId: string): Promise<PurchaseOutcome> {
    const result = purchaseResultSchema.parse(await nativeModule.purchase(productId));
    if (result.status === 'userCancelled') return { status: 'cancelled' };
    if (result.status === 'pending') return { status: 'pending' };

    const subscription = toSubscription(result.transaction);
    if (!subscription) {
      throw new BillingError('refused', `No valid transaction for productId=${productId}`);
    }
    return { status: 'purchased', entitlement: { lifetimeStatus: 'absent', subscription } };
  }

  return {
    async queryOffers() {
      const payload = await nativeModule.queryProducts(Object.values(PLAN_PRODUCT_IDS));
      const products = productSchema.array().parse(payload);
      return products.flatMap((product) => {
        const offer = toOffer(product);
        return offer ? [{ offer, openPaymentSheet: () => purchaseProduct(product.productId) }] : [];
      });
    },
    async queryEntitlement() {
      // currentEntitlements omits a refunded product; its latest transaction has the revocation.
      const [currentPayload, latestPayload] = await Promise.all([
        nativeModule.queryCurrentEntitlements(),
        nativeModule.queryLatestTransaction(LIFETIME_PRODUCT_ID),
      ]);
      const transactions = transactionSchema.array().parse(currentPayload);
      const latestUnlock = transactionSchema.nullish().parse(latestPayload);
      return {
        lifetimeStatus: getLifetimeStatus(transactions.concat(latestUnlock ?? [])),
        subscription: transactions.map(toSubscription).find(Boolean),
      };
    },
    syncPurchases: () => nativeModule.syncPurchases(),
    addUpdateListener: (listener) => nativeModule.addListener('onPurchasesUpdated', listener),
    openSubscriptionManagement: () => nativeModule.showManageSubscriptions(),
  };
}
