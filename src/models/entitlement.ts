import { z } from 'zod';

import { DAY_MS } from '../utils/duration';
import { timestampSchema } from './fieldSchemas';
import { PLAN_IDS, type PlanId } from './offer';

const ENTITLEMENT_CACHE_TTL_MS = 7 * DAY_MS;

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  source: z.enum(['subscription', 'lifetime', 'none']),
  /** App Store only. For display: it is in the past during a billing grace period. */
  expiresAt: timestampSchema.optional(),
  checkedAt: timestampSchema,
  planId: z.enum(PLAN_IDS).optional(),
  /** App Store only. */
  isTrial: z.boolean().optional(),
  /** Undefined when the store did not report the renewal setting. */
  willRenew: z.boolean().optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export type StoreSubscription = { planId: PlanId } & Pick<
  Entitlement,
  'expiresAt' | 'isTrial' | 'willRenew'
>;

/** The result of one successful, complete store check. */
export type StoreEntitlement = {
  /** `absent` is no evidence of a refund: the device may be signed in to another store account. */
  lifetimeStatus: 'owned' | 'revoked' | 'absent';
  /** The active subscription, including one in its trial or grace period. */
  subscription?: StoreSubscription;
};

export const NO_ENTITLEMENT: Entitlement = { isPro: false, source: 'none', checkedAt: 0 };

export function isProActive(entitlement: Entitlement, now: number): boolean {
  if (!entitlement.isPro) return false;
  if (entitlement.source === 'lifetime') return true;
  // The absolute value bounds a `checkedAt` that a wrong clock put in the future.
  return Math.abs(now - entitlement.checkedAt) <= ENTITLEMENT_CACHE_TTL_MS;
}

export function grantsPro({ lifetimeStatus, subscription }: StoreEntitlement): boolean {
  return lifetimeStatus === 'owned' || subscription !== undefined;
}

/**
 * Returns the entitlement to cache after a store check. A lifetime unlock takes precedence over a
 * subscription, and a cached one is cleared only by a revocation or by a Restore that lacks it.
 */
export function applyStoreEntitlement(
  cached: Entitlement,
  { lifetimeStatus, subscription }: StoreEntitlement,
  { now, isRestore }: { now: number; isRestore: boolean },
): Entitlement {
  const retainsCachedLifetime =
    cached.source === 'lifetime' && lifetimeStatus === 'absent' && !isRestore;
  if (lifetimeStatus === 'owned' || retainsCachedLifetime) {
    return { isPro: true, source: 'lifetime', checkedAt: now };
  }
  if (subscription) return { isPro: true, source: 'subscription', ...subscription, checkedAt: now };
  return { ...NO_ENTITLEMENT, checkedAt: now };
}
