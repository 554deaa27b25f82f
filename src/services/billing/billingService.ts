import type { StoreEntitlement } from '../../models/entitlement';
import type { Offer, PlanId } from '../../models/offer';
import { SECOND_MS } from '../../utils/duration';
import { withTimeout } from '../../utils/withTimeout';

export const BILLING_TIMEOUT_MS = 15 * SECOND_MS;

export type PurchaseOutcome =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  | { status: 'cancelled' }
  | { status: 'pending' };

/** Every rejection is a BillingError. */
export interface BillingService {
  /** Resolves with one offer per plan, in the order of PLAN_IDS. */
  getOffers(): Promise<Offer[]>;
  /** Opens the payment sheet. A pending purchase completes later, through the update listener. */
  purchase(planId: PlanId): Promise<PurchaseOutcome>;
  /** May open the store's sign-in sheet, so call it only on the user's request. */
  restore(): Promise<StoreEntitlement>;
  /** Never prompts. Rejects unless every store query succeeded. */
  getEntitlement(): Promise<StoreEntitlement>;
  /** Calls `listener` when the store's purchases change. Returns the unsubscribe function. */
  addUpdateListener(listener: () => void): () => void;
  openSubscriptionManagement(): Promise<void>;
}

export type BillingErrorCode = 'unreachable' | 'refused' | 'timeout';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** The user dismissed a store sheet. Only `restore` rejects with it, as it has no such outcome. */
export class BillingCancelledError extends BillingError {
  constructor(message: string, options?: ErrorOptions) {
    super('refused', message, options);
  }
}

/** Limits `query` to BILLING_TIMEOUT_MS. Not for a call that opens a payment or sign-in sheet. */
export function withBillingTimeout<TResult>(
  operationName: string,
  query: Promise<TResult>,
): Promise<TResult> {
  const message = `${operationName} timed out after timeoutMs=${BILLING_TIMEOUT_MS}`;
  return withTimeout(query, BILLING_TIMEOUT_MS, () => new BillingError('timeout', message));
}
