import { Linking, Platform } from 'react-native';

import { requireStoreBillingModule } from '../../../modules/store-billing';
import { createDeviceBilling } from './deviceBilling';

jest.mock('../../../modules/store-billing');

const YEARLY_ID = 'app.unspent.mobile.pro.yearly';
const MONTHLY_ID = 'app.unspent.mobile.pro.monthly';
const TRIAL_PHASE = { billingPeriod: 'P1W', formattedPrice: 'Free', priceAmountMicros: 0 };
const YEARLY_PHASE = {
  billingPeriod: 'P1Y',
  formattedPrice: '£19.99',
  priceAmountMicros: 19_990_000,
};
const MONTHLY_PHASE = {
  billingPeriod: 'P1M',
  formattedPrice: '£2.99',
  priceAmountMicros: 2_990_000,
};
const BASE_OFFER = { offerToken: 'yearly-base', pricingPhases: [YEARLY_PHASE] };
const TRIAL_OFFER = { offerToken: 'yearly-trial', pricingPhases: [TRIAL_PHASE, YEARLY_PHASE] };
const MONTHLY_OFFER = { offerToken: 'monthly-base', pricingPhases: [MONTHLY_PHASE] };
const YEARLY_PURCHASE = {
  productIds: [YEARLY_ID],
  purchaseToken: 'yearly-token',
  purchaseState: 'PURCHASED',
  isAcknowledged: true,
  isAutoRenewing: true,
};
const UNACKNOWLEDGED_PURCHASE = { ...YEARLY_PURCHASE, isAcknowledged: false };
const PENDING_PURCHASE = { ...UNACKNOWLEDGED_PURCHASE, purchaseState: 'PENDING' };
const LIFETIME_PURCHASE = {
  ...YEARLY_PURCHASE,
  productIds: ['app.unspent.mobile.pro.lifetime'],
  purchaseToken: 'lifetime-token',
  isAutoRenewing: false,
};
const YEARLY_ENTITLEMENT = {
  lifetimeStatus: 'absent',
  subscription: { planId: 'yearly', willRenew: true },
};
const PURCHASED_OUTCOME = { status: 'purchased', entitlement: YEARLY_ENTITLEMENT };

function buildProducts(yearlyOffers: object[]) {
  return [
    { productId: MONTHLY_ID, offers: [MONTHLY_OFFER] },
    { productId: YEARLY_ID, offers: yearlyOffers },
  ];
}

function buildNativeError(code: string) {
  return Object.assign(new Error('BillingClient request failed'), { code });
}

/** `responses` holds the result of queryPurchases, or its error, for each product type. */
function setUpBilling(responses: { subs?: unknown; inapp?: unknown } = {}) {
  const nativeModule = {
    addListener: jest.fn(),
    queryProducts: jest.fn().mockResolvedValue(buildProducts([BASE_OFFER, TRIAL_OFFER])),
    purchase: jest.fn().mockResolvedValue([UNACKNOWLEDGED_PURCHASE]),
    queryPurchases: jest.fn(async (productType: 'subs' | 'inapp') => {
      const response = responses[productType] ?? [];
      if (response instanceof Error) throw response;
      return response;
    }),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
  };
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(requireStoreBillingModule).mockReturnValue(nativeModule);
  return { billing: createDeviceBilling(), nativeModule, responses };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('getOffers', () => {
  it('returns the recurring price, and a trial only where Google Play lists one', async () => {
    const { billing } = setUpBilling();

    expect(await billing.getOffers()).toEqual([
      { planId: 'yearly', displayPrice: '£19.99', price: 19.99, trialDayCount: 7 },
      { planId: 'monthly', displayPrice: '£2.99', price: 2.99, trialDayCount: 0 },
    ]);
  });

  it('rejects as unreachable when a product has no offers', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryProducts.mockResolvedValue(buildProducts([]));

    await expect(billing.getOffers()).rejects.toMatchObject({ code: 'unreachable' });
  });

  it.each([
    ['NETWORK_ERROR', 'unreachable'],
    ['SERVICE_DISCONNECTED', 'unreachable'],
    ['SERVICE_UNAVAILABLE', 'unreachable'],
    ['ERROR', 'unreachable'],
    ['BILLING_UNAVAILABLE', 'refused'],
    ['PLAY_BILLING_ERROR', 'refused'],
  ])('maps the native code %s to %s', async (code, expectedCode) => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryProducts.mockRejectedValue(buildNativeError(code));

    await expect(billing.getOffers()).rejects.toMatchObject({ code: expectedCode });
  });
});

describe('getEntitlement', () => {
  it('returns a subscription without expiresAt or isTrial', async () => {
    const { billing } = setUpBilling({ subs: [YEARLY_PURCHASE] });

    expect(await billing.getEntitlement()).toEqual(YEARLY_ENTITLEMENT);
  });

  it('returns willRenew false for a cancelled subscription that has not expired', async () => {
    const { billing } = setUpBilling({ subs: [{ ...YEARLY_PURCHASE, isAutoRenewing: false }] });

    const { subscription } = await billing.getEntitlement();

    expect(subscription).toEqual({ planId: 'yearly', willRenew: false });
  });

  it.each(['PENDING', 'UNSPECIFIED_STATE'])('ignores purchaseState %s', async (purchaseState) => {
    const { billing } = setUpBilling({
      subs: [{ ...YEARLY_PURCHASE, purchaseState }],
      inapp: [{ ...LIFETIME_PURCHASE, purchaseState }],
    });

    expect(await billing.getEntitlement()).toEqual({ lifetimeStatus: 'absent' });
  });

  it.each(['subs', 'inapp'])('rejects when only the %s query fails', async (productType) => {
    const { billing } = setUpBilling({ [productType]: buildNativeError('SERVICE_DISCONNECTED') });

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('rejects as timeout when one query does not respond in 15 seconds', async () => {
    const { billing } = setUpBilling({
      subs: [YEARLY_PURCHASE],
      inapp: new Promise(() => undefined),
    });

    const rejection = billing.getEntitlement().catch((error) => error);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await rejection).toMatchObject({ code: 'timeout' });
  });

  it('rejects as refused when the payload is invalid', async () => {
    const { billing } = setUpBilling({ subs: [{ ...YEARLY_PURCHASE, purchaseState: 1 }] });

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'refused' });
  });
});

describe('acknowledgement', () => {
  it('acknowledges a new purchase', async () => {
    const { billing, nativeModule } = setUpBilling();

    await billing.purchase('yearly');

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['yearly-token']]);
  });

  it('acknowledges queried purchases of both product types', async () => {
    const { billing, nativeModule } = setUpBilling({
      subs: [UNACKNOWLEDGED_PURCHASE],
      inapp: [{ ...LIFETIME_PURCHASE, isAcknowledged: false }],
    });

    await billing.getEntitlement();

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([
      ['yearly-token'],
      ['lifetime-token'],
    ]);
  });

  it.each([
    ['acknowledged', YEARLY_PURCHASE],
    ['pending', PENDING_PURCHASE],
  ])('skips a purchase that is %s', async (_, purchase) => {
    const { billing, nativeModule } = setUpBilling({ subs: [purchase] });

    await billing.getEntitlement();

    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('acknowledges a subscription when the inapp query fails', async () => {
    const { billing, nativeModule } = setUpBilling({
      subs: [UNACKNOWLEDGED_PURCHASE],
      inapp: buildNativeError('ERROR'),
    });

    await Promise.allSettled([billing.getEntitlement()]);

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('yearly-token');
  });

  it('returns the purchase when its acknowledgement fails', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.acknowledgePurchase.mockRejectedValue(buildNativeError('NETWORK_ERROR'));

    expect(await billing.purchase('yearly')).toEqual(PURCHASED_OUTCOME);
  });

  it('retries a failed acknowledgement on the next query', async () => {
    const { billing, nativeModule } = setUpBilling({ subs: [UNACKNOWLEDGED_PURCHASE] });
    nativeModule.acknowledgePurchase.mockRejectedValueOnce(buildNativeError('NETWORK_ERROR'));

    await billing.getEntitlement();
    await billing.getEntitlement();

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });
});

describe('purchase', () => {
  const discountOffer = {
    offerToken: 'yearly-discount',
    pricingPhases: [TRIAL_PHASE, { ...YEARLY_PHASE, priceAmountMicros: 9_990_000 }, YEARLY_PHASE],
  };

  it.each([
    ['yearly-trial', 'the account is eligible for the trial', [BASE_OFFER, TRIAL_OFFER]],
    ['yearly-base', 'the account is ineligible for the trial', [BASE_OFFER]],
    ['yearly-base', 'the other offer has a paid introduction', [discountOffer, BASE_OFFER]],
    ['yearly-base', 'the other offer has another billing period', [MONTHLY_OFFER, BASE_OFFER]],
  ])('uses offerToken %s when %s', async (expectedToken, _, yearlyOffers) => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryProducts.mockResolvedValue(buildProducts(yearlyOffers));

    await billing.purchase('yearly');

    expect(nativeModule.purchase.mock.calls).toEqual([[YEARLY_ID, expectedToken]]);
  });

  it('returns the new entitlement after two minutes in the payment sheet', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.purchase.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 120_000, [UNACKNOWLEDGED_PURCHASE])),
    );

    const outcome = billing.purchase('yearly');
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await outcome).toEqual(PURCHASED_OUTCOME);
  });

  it('returns pending for a deferred payment', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.purchase.mockResolvedValue([PENDING_PURCHASE]);

    expect(await billing.purchase('yearly')).toEqual({ status: 'pending' });
  });

  it('returns cancelled for USER_CANCELED', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.purchase.mockRejectedValue(buildNativeError('USER_CANCELED'));

    expect(await billing.purchase('yearly')).toEqual({ status: 'cancelled' });
  });

  it('does not open the payment sheet while the other plan is active', async () => {
    const { billing, nativeModule } = setUpBilling({ subs: [YEARLY_PURCHASE] });

    expect(await billing.purchase('monthly')).toEqual(PURCHASED_OUTCOME);
    expect(nativeModule.purchase).not.toHaveBeenCalled();
  });

  it('returns the refreshed entitlement after ITEM_ALREADY_OWNED', async () => {
    const { billing, nativeModule, responses } = setUpBilling();
    nativeModule.purchase.mockImplementation(async () => {
      responses.subs = [YEARLY_PURCHASE];
      throw buildNativeError('ITEM_ALREADY_OWNED');
    });

    expect(await billing.purchase('yearly')).toEqual(PURCHASED_OUTCOME);
  });

  it('returns pending when ITEM_ALREADY_OWNED refers to a pending purchase', async () => {
    const { billing, nativeModule } = setUpBilling({ subs: [PENDING_PURCHASE] });
    nativeModule.purchase.mockRejectedValue(buildNativeError('ITEM_ALREADY_OWNED'));

    expect(await billing.purchase('yearly')).toEqual({ status: 'pending' });
  });

  it('rejects as refused when no purchase is listed after ITEM_ALREADY_OWNED', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.purchase.mockRejectedValue(buildNativeError('ITEM_ALREADY_OWNED'));

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: 'refused' });
  });
});

describe('restore', () => {
  it('returns the lifetime unlock', async () => {
    const { billing } = setUpBilling({ inapp: [LIFETIME_PURCHASE] });

    expect(await billing.restore()).toEqual({ lifetimeStatus: 'owned' });
  });

  it('returns an empty entitlement when the account has no purchases', async () => {
    const { billing } = setUpBilling();

    expect(await billing.restore()).toEqual({ lifetimeStatus: 'absent' });
  });

  it('rejects an empty result as unreachable while offline', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryProducts.mockRejectedValue(buildNativeError('NETWORK_ERROR'));

    await expect(billing.restore()).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('addUpdateListener', () => {
  it('subscribes to onPurchasesUpdated', () => {
    const { billing, nativeModule } = setUpBilling();
    const listener = jest.fn();

    billing.addUpdateListener(listener);

    expect(nativeModule.addListener).toHaveBeenCalledWith('onPurchasesUpdated', listener);
  });
});

describe('openSubscriptionManagement', () => {
  it('opens the subscriptions page of Google Play', async () => {
    const { billing } = setUpBilling();

    await billing.openSubscriptionManagement();

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://play.google.com/store/account/subscriptions',
    );
  });
});
