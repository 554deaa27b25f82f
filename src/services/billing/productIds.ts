import { PLAN_IDS, type PlanId } from '../../models/offer';

/** The ids are the same in App Store Connect and in Play Console. */
export const PLAN_PRODUCT_IDS: Record<PlanId, string> = {
  yearly: 'app.unspent.mobile.pro.yearly',
  monthly: 'app.unspent.mobile.pro.monthly',
};

/** The one-time unlock, which is recognised but not sold. */
export const LIFETIME_PRODUCT_ID = 'app.unspent.mobile.pro.lifetime';

export function findPlanId(productIds: readonly string[]): PlanId | undefined {
  return PLAN_IDS.find((planId) => productIds.includes(PLAN_PRODUCT_IDS[planId]));
}
