import {
  FREE_CATEGORY_LIMIT,
  FREE_HISTORY_DAY_COUNT,
  FREE_WAIT_ITEM_LIMIT,
  type FreeLimit,
} from '../../models/limits';
import type { Offer, PlanId } from '../../models/offer';
import type { BillingOutcome } from '../../store/billing/billingThunks';
import { selectEntitlement, selectIsPro } from '../../store/billing/entitlementSlice';
import { selectNow, selectTimeZone } from '../../store/device/deviceSlice';
import { selectFormatters } from '../../store/settings/formatSelectors';
import type { RootState } from '../../store/types';
import { toLocalDateTime } from '../../utils/zonedTime';

export const LIMIT_MESSAGES: Record<FreeLimit, string> = {
  history: `Days before the last ${FREE_HISTORY_DAY_COUNT} are locked.`,
  freezes: 'The free plan has one freeze a month.',
  categories: `The free plan has ${FREE_CATEGORY_LIMIT} essential categories.`,
  waitItems: `The free plan has ${FREE_WAIT_ITEM_LIMIT} waiting list slots.`,
  insights: 'Insights are part of Pro.',
  challenges: 'Challenges are part of Pro.',
  dialFinishes: 'This dial finish is part of Pro.',
};

/** An outcome without a message is silent. */
export const BILLING_MESSAGES = {
  cancelled: undefined,
  busy: undefined,
  purchased: 'Welcome to Pro',
  restored: 'Pro is restored',
  pending: 'Your purchase is waiting for approval. Pro starts as soon as it goes through.',
  nothingToRestore: 'No earlier purchase was found for this store account.',
  refused: 'The store turned this down. Check your store account and payment method.',
  unreachable: 'The store can’t be reached. Check your connection.',
  timeout: 'The store took too long to answer.',
} satisfies Record<BillingOutcome, string | undefined>;

export const PLAN_LABELS: Record<PlanId, string> = { yearly: 'Yearly', monthly: 'Monthly' };

export function formatRecurringPrice({ displayPrice, planId }: Offer): string {
  return `${displayPrice} a ${planId === 'yearly' ? 'year' : 'month'}`;
}

export function selectPlanDescription(state: RootState): string {
  const { source, planId, isTrial, expiresAt, willRenew } = selectEntitlement(state);
  if (!selectIsPro(state)) return 'Free plan';
  if (source === 'lifetime') return 'Pro · lifetime';

  const planName = isTrial ? 'Pro trial' : 'Pro';
  // Google Play reports no expiry, and the App Store reports a past one during a grace period.
  if (expiresAt === undefined || expiresAt < selectNow(state)) {
    return planId ? `${planName} · ${planId}` : planName;
  }
  const renewalText = isTrial ? 'first payment' : 'renews';
  const expiryDate = toLocalDateTime(expiresAt, selectTimeZone(state)).date;
  return `${planName} · ${willRenew ? renewalText : 'until'} ${selectFormatters(state).formatDate(expiryDate, 'long')}`;
}
