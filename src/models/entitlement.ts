import { z } from 'zod';

import { DAY_MS } from '../utils/duration';
import { timestampSchema } from './fieldSchemas';

export const ENTITLEMENT_CACHE_TTL_MS = 7 * DAY_MS;

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  source: z.enum(['subscription', 'lifetime', 'none']),
  expiresAt: timestampSchema.optional(),
  checkedAt: timestampSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = { isPro: false, source: 'none', checkedAt: 0 };

export function isProActive(entitlement: Entitlement, now: number): boolean {
  if (!entitlement.isPro) return false;
  if (entitlement.source === 'lifetime') return true;
  return now - entitlement.checkedAt <= ENTITLEMENT_CACHE_TTL_MS;
}
