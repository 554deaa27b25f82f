import { calculateYearlySavingPercent, type PlanId } from './offer';

function buildOffer(planId: PlanId, price: number) {
  return { planId, price, displayPrice: String(price), trialDayCount: 0 };
}

describe('calculateYearlySavingPercent', () => {
  it.each([
    [19.99, 2.99, 44],
    [17.99, 2.99, 49],
    [17.94, 2.99, 50],
    [3000, 400, 37],
    [35.87, 2.99, undefined],
    [35.88, 2.99, undefined],
    [39.99, 2.99, undefined],
    [19.99, 0, undefined],
  ])('maps yearly price %d and monthly price %d to %s', (yearlyPrice, monthlyPrice, expected) => {
    const offers = [buildOffer('monthly', monthlyPrice), buildOffer('yearly', yearlyPrice)];

    expect(calculateYearlySavingPercent(offers)).toBe(expected);
  });

  it('returns undefined when a plan is missing', () => {
    expect(calculateYearlySavingPercent([buildOffer('yearly', 19.99)])).toBeUndefined();
  });
});
