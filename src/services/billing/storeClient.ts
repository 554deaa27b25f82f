import type { StoreEntitlement } from '../../models/entitlement';
import type { Offer } from '../../models/offer';
import type { PurchaseOutcome } from './billingService';

export type PurchasableOffer = { offer: Offer; openPaymentSheet(): Promise<PurchaseOutcome> };

/** The part of billing that differs by store. deviceBilling.ts adds timeouts and maps errors. */
export interface StoreClient {
  /** Omits a plan that the store does not sell. */
  queryOffers(): Promise<PurchasableOffer[]>;
  queryEntitlement(): Promise<StoreEntitlement>;
  /** May open a sign-in sheet. Google Play has no equivalent. */
  syncPurchases?(): Promise<void>;
  addUpdateListener(listener: () => void): { remove(): void };
  openSubscriptionManagement(): Promise<void>;
}
