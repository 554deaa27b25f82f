import { MONTHS_PER_YEAR } from '../utils/dateKey';

export const PLAN_IDS = ['yearly', 'monthly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const MICROS_PER_UNIT = 1_000_000;

export type Offer = {
  planId: PlanId;
  /** The recurring price as the store formats it, such as "$19.99". */
  displayPrice: string;
  /** The recurring price in major units of the store's currency. */
  price: number;
  /** 0 when the store account is not eligible for a free trial. */
  trialDayCount: number;
};

function toMicros(price: number): number {
  return Math.round(price * MICROS_PER_UNIT);
}

/**
 * Compares the yearly price with twelve monthly payments. The result is rounded down, so it never
 * overstates the saving, and is undefined when a plan is missing or the saving is below 1%.
 */
export function calculateYearlySavingPercent(offers: readonly Offer[]): number | undefined {
  const yearlyOffer = offers.find((offer) => offer.planId === 'yearly');
  const monthlyOffer = offers.find((offer) => offer.planId === 'monthly');
  if (!yearlyOffer || !monthlyOffer) return undefined;

  const monthlyTotalMicros = toMicros(monthlyOffer.price) * MONTHS_PER_YEAR;
  const savingMicros = monthlyTotalMicros - toMicros(yearlyOffer.price);
  const savingPercent = Math.floor((100 * savingMicros) / monthlyTotalMicros);
  return savingPercent >= 1 ? savingPercent : undefined;
}
