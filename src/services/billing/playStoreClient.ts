import { Linking } from 'react-native';

import type { PlayProductType, PlayStoreModule } from '../../../modules/store-billing';
import { grantsPro, type StoreEntitlement, type StoreSubscription } from '../../models/entitlement';
import { MICROS_PER_UNIT, type Offer, type PlanId } from '../../models/offer';
import { BillingError, type PurchaseOutcome, withBillingTimeout } from './billingService';
import { countPeriodDays } from './isoPeriod';
import { getNativeErrorCode } from './nativeError';
import {
  type PlayOffer,
  type PlayProduct,
  type PlayPurchase,
  productSchema,
  purchaseSchema,
} from './playStorePayloads';
import { findPlanId, LIFETIME_PRODUCT_ID, PLAN_PRODUCT_IDS } from './productIds';
import type { StoreClient } from './storeClient';

const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';
const PRODUCT_TYPES: PlayProductType[] = ['subs', 'inapp'];
const BILLING_PERIODS: Record<PlanId, string> = { yearly: 'P1Y', monthly: 'P1M' };

/** Returns undefined for terms that an Offer cannot state: another period or a paid first phase. */
function toOffer(planId: PlanId, { pricingPhases }: PlayOffer): Offer | undefined {
  const introductoryPhases = pricingPhases.slice(0, -1);
  const recurringPhase = pricingPhases.at(-1);
  if (recurringPhase?.billingPeriod !== BILLING_PERIODS[planId]) return undefined;
  if (introductoryPhases.some((phase) => phase.priceAmountMicros > 0)) return undefined;

  const [trialPhase] = introductoryPhases;
  return {
    planId,
    displayPrice: recurringPhase.formattedPrice,
    price: recurringPhase.priceAmountMicros / MICROS_PER_UNIT,
    trialDayCount: trialPhase ? countPeriodDays(trialPhase.billingPeriod) : 0,
  };
}

/** Selects the longest trial. Google Play lists only offers that the account is eligible for. */
function selectOffer(product: PlayProduct): { offer: Offer; offerToken: string } | undefined {
  const planId = findPlanId([product.productId]);
  if (!planId) return undefined;
  const candidates = product.offers.flatMap((playOffer) => {
    const offer = toOffer(planId, playOffer);
    return offer ? [{ offer, offerToken: playOffer.offerToken }] : [];
  });
  return candidates.sort((left, right) => right.offer.trialDayCount - left.offer.trialDayCount)[0];
}

function toSubscription(purchase: PlayPurchase): StoreSubscription | undefined {
  const planId = findPlanId(purchase.productIds);
  return planId && { planId, willRenew: purchase.isAutoRenewing };
}

// Google Play omits expired, paused, on-hold and revoked purchases, so `revoked` never occurs.
function toEntitlement(purchases: PlayPurchase[]): StoreEntitlement {
  const paidPurchases = purchases.filter((purchase) => purchase.purchaseState === 'PURCHASED');
  const paidProductIds = paidPurchases.flatMap((purchase) => purchase.productIds);
  return {
    lifetimeStatus: paidProductIds.includes(LIFETIME_PRODUCT_ID) ? 'owned' : 'absent',
    subscription: paidPurchases.map(toSubscription).find(Boolean),
  };
}

function toPurchaseOutcome(productId: string, purchases: PlayPurchase[]): PurchaseOutcome {
  const entitlement = toEntitlement(purchases);
  if (grantsPro(entitlement)) return { status: 'purchased', entitlement };
  if (purchases.some((purchase) => purchase.purchaseState === 'PENDING')) {
    return { status: 'pending' };
  }
  throw new BillingError('refused', `No paid or pending purchase for productId=${productId}`);
}

export function createPlayStoreClient(nativeModule: PlayStoreModule): StoreClient {
  /** Validates `payload` and starts acknowledging its paid purchases. */
  function processPurchases(payload: unknown): PlayPurchase[] {
    const purchases = purchaseSchema.array().parse(payload);
    for (const { purchaseState, isAcknowledged, purchaseToken } of purchases) {
      if (purchaseState === 'PURCHASED' && !isAcknowledged) {
        // Google Play refunds a purchase that stays unacknowledged for three days. A failure here
        // must not withhold Pro, and the next query retries it.
        nativeModule.acknowledgePurchase(purchaseToken).catch(() => undefined);
      }
    }
    return purchases;
  }

  async function queryPurchases(): Promise<PlayPurchase[]> {
    const queries = PRODUCT_TYPES.map((productType) =>
      nativeModule.queryPurchases(productType).then(processPurchases),
    );
    return (await Promise.all(queries)).flat();
  }

  async function purchaseProduct(productId: string, offerToken: string): Promise<PurchaseOutcome> {
    try {
      const payload = await nativeModule.purchase(productId, offerToken);
      return toPurchaseOutcome(productId, processPurchases(payload));
    } catch (error) {
      if (getNativeErrorCode(error) !== 'ITEM_ALREADY_OWNED') throw error;
      return toPurchaseOutcome(productId, await withBillingTimeout('purchase', queryPurchases()));
    }
  }

  return {
    async queryOffers() {
      const payload = await nativeModule.queryProducts(Object.values(PLAN_PRODUCT_IDS));
      const products = productSchema.array().parse(payload);
      return products.flatMap((product) => {
        const selection = selectOffer(product);
        if (!selection) return [];
        const { offer, offerToken } = selection;
        return [{ offer, openPaymentSheet: () => purchaseProduct(product.productId, offerToken) }];
      });
    },
    queryEntitlement: () => queryPurchases().then(toEntitlement),
    addUpdateListener: (listener) => nativeModule.addListener('onPurchasesUpdated', listener),
    async openSubscriptionManagement() {
      await Linking.openURL(SUBSCRIPTIONS_URL);
    },
  };
}
