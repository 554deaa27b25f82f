import { Platform } from 'react-native';

import { requireStoreBillingModule } from '../../../modules/store-billing';
import { BillingCancelledError, BillingError } from './billingService';
import { createDeviceBilling } from './deviceBilling';

jest.mock('../../../modules/store-billing');

const YEARLY_ID = 'app.unspent.mobile.pro.yearly';
const MONTHLY_ID = 'app.unspent.mobile.pro.monthly';
const LIFETIME_ID = 'app.unspent.mobile.pro.lifetime';
const EXPIRES_AT = Date.parse('2028-01-21T12:00:00Z');
const FREE_TRIAL = { isEligible: true, isFreeTrial: true, period: 'P1W' };
const VALID_TRANSACTION = { isVerified: true, isRevoked: false, isUpgraded: false };
const LIFETIME_TRANSACTION = { ...VALID_TRANSACTION, productId: LIFETIME_ID };
const YEARLY_TRANSACTION = {
  ...VALID_TRANSACTION,
  productId: YEARLY_ID,
  expiresAt: EXPIRES_AT,
  isTrial: true,
  willRenew: true,
};
const YEARLY_ENTITLEMENT = {
  lifetimeStatus: 'absent',
  subscription: { planId: 'yearly', expiresAt: EXPIRES_AT, isTrial: true, willRenew: true },
};

function buildProducts(introductoryOffer?: typeof FREE_TRIAL) {
  return [
    { productId: MONTHLY_ID, displayPrice: '2,99 €', price: 2.99, introductoryOffer },
    { productId: YEARLY_ID, displayPrice: '19,99 €', price: 19.99, introductoryOffer },
  ];
}

function resolveAfter(delayMs: number, value?: unknown) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, value));
}

function setUpBilling() {
  const nativeModule = {
    addListener: jest.fn(),
    queryProducts: jest.fn().mockResolvedValue(buildProducts(FREE_TRIAL)),
    purchase: jest.fn().mockResolvedValue({ status: 'success', transaction: YEARLY_TRANSACTION }),
    queryCurrentEntitlements: jest.fn().mockResolvedValue([]),
    queryLatestTransaction: jest.fn().mockResolvedValue(null),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    showManageSubscriptions: jest.fn().mockResolvedValue(undefined),
  };
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(requireStoreBillingModule).mockReturnValue(nativeModule);
  return { billing: createDeviceBilling(), nativeModule };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2028-01-14T12:00:00Z') });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('getOffers', () => {
  it('returns the yearly and then the monthly offer', async () => {
    const { billing } = setUpBilling();

    expect(await billing.getOffers()).toEqual([
      { planId: 'yearly', displayPrice: '19,99 €', price: 19.99, trialDayCount: 7 },
      { planId: 'monthly', displayPrice: '2,99 €', price: 2.99, trialDayCount: 7 },
    ]);
  });

  it.each([
    ['the account is ineligible', { ...FREE_TRIAL, isEligible: false }],
    ['the introductory offer is paid', { ...FREE_TRIAL, isFreeTrial: false }],
    ['there is no introductory offer', undefined],
  ])('returns trialDayCount 0 when %s', async (_, introductoryOffer) => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryProducts.mockResolvedValue(buildProducts(introductoryOffer));

    expect(await billing.getOffers()).toMatchObject([{ trialDayCount: 0 }, { trialDayCount: 0 }]);
  });

  it('rejects as unreachable when a plan is missing', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryProducts.mockResolvedValue(buildProducts().slice(1));

    await expect(billing.getOffers()).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('rejects as refused when the payload is invalid', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryProducts.mockResolvedValue([{ productId: YEARLY_ID, price: '19.99' }]);

    await expect(billing.getOffers()).rejects.toMatchObject({ code: 'refused' });
  });
});

describe('getEntitlement', () => {
  it('returns the plan, expiry, trial and renewal of a subscription', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryCurrentEntitlements.mockResolvedValue([YEARLY_TRANSACTION]);

    expect(await billing.getEntitlement()).toEqual(YEARLY_ENTITLEMENT);
  });

  it('returns a subscription whose expiry has passed during a grace period', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryCurrentEntitlements.mockResolvedValue([YEARLY_TRANSACTION]);
    jest.setSystemTime(Date.parse('2028-01-25T12:00:00Z'));

    expect(await billing.getEntitlement()).toEqual(YEARLY_ENTITLEMENT);
  });

  it('omits the fields that StoreKit does not report', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryCurrentEntitlements.mockResolvedValue([
      { ...VALID_TRANSACTION, productId: MONTHLY_ID, expiresAt: EXPIRES_AT },
    ]);

    const { subscription } = await billing.getEntitlement();

    expect(subscription).toEqual({ planId: 'monthly', expiresAt: EXPIRES_AT });
  });

  it.each([
    ['is unverified', { isVerified: false }],
    ['is revoked', { ...YEARLY_TRANSACTION, isRevoked: true }],
    ['was replaced by an upgrade', { ...YEARLY_TRANSACTION, isUpgraded: true }],
    ['has an unknown productId', { ...YEARLY_TRANSACTION, productId: 'app.unspent.mobile.tip' }],
  ])('ignores a transaction that %s', async (_, transaction) => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryCurrentEntitlements.mockResolvedValue([transaction]);

    expect(await billing.getEntitlement()).toEqual({ lifetimeStatus: 'absent' });
  });

  it('returns lifetimeStatus revoked after a refund of the unlock', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryLatestTransaction.mockImplementation(async (productId) =>
      productId === LIFETIME_ID ? { ...LIFETIME_TRANSACTION, isRevoked: true } : null,
    );

    expect(await billing.getEntitlement()).toEqual({ lifetimeStatus: 'revoked' });
  });

  it('returns an owned unlock while offline', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryProducts.mockRejectedValue({ code: 'NETWORK_ERROR' });
    nativeModule.queryCurrentEntitlements.mockResolvedValue([LIFETIME_TRANSACTION]);

    expect(await billing.getEntitlement()).toEqual({ lifetimeStatus: 'owned' });
  });

  it('rejects an empty result as unreachable while offline', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryProducts.mockRejectedValue({ code: 'NETWORK_ERROR' });

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('includes a transaction that arrives during the product query', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryCurrentEntitlements
      .mockResolvedValueOnce([])
      .mockResolvedValue([YEARLY_TRANSACTION]);

    expect(await billing.getEntitlement()).toEqual(YEARLY_ENTITLEMENT);
  });

  it('does not open the sign-in sheet', async () => {
    const { billing, nativeModule } = setUpBilling();

    await billing.getEntitlement();

    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  it('purchases the product of planId', async () => {
    const { billing, nativeModule } = setUpBilling();

    await billing.purchase('monthly');

    expect(nativeModule.purchase.mock.calls).toEqual([[MONTHLY_ID]]);
  });

  it('returns the new entitlement after two minutes in the payment sheet', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.purchase.mockReturnValue(
      resolveAfter(120_000, { status: 'success', transaction: YEARLY_TRANSACTION }),
    );

    const outcome = billing.purchase('yearly');
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await outcome).toEqual({ status: 'purchased', entitlement: YEARLY_ENTITLEMENT });
  });

  it.each([
    ['userCancelled', 'cancelled'],
    ['pending', 'pending'],
  ])('maps the result %s to the outcome %s', async (status, expectedStatus) => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.purchase.mockResolvedValue({ status });

    expect(await billing.purchase('yearly')).toEqual({ status: expectedStatus });
  });

  it('maps a thrown cancellation to the outcome cancelled', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.purchase.mockRejectedValue({ code: 'USER_CANCELED' });

    expect(await billing.purchase('yearly')).toEqual({ status: 'cancelled' });
  });

  it.each([
    ['NETWORK_ERROR', 'unreachable'],
    ['STORE_KIT_ERROR', 'refused'],
  ])('maps the native code %s to %s', async (code, expectedCode) => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.purchase.mockRejectedValue(Object.assign(new Error('purchase failed'), { code }));

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: expectedCode });
  });

  it('rejects an unverified transaction as refused', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.purchase.mockResolvedValue({
      status: 'success',
      transaction: { isVerified: false },
    });

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: 'refused' });
  });

  it('does not open the payment sheet for a lifetime owner', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryCurrentEntitlements.mockResolvedValue([LIFETIME_TRANSACTION]);

    const outcome = await billing.purchase('yearly');

    expect(outcome).toEqual({ status: 'purchased', entitlement: { lifetimeStatus: 'owned' } });
    expect(nativeModule.purchase).not.toHaveBeenCalled();
  });

  it('does not open the payment sheet when the products load after the timeout', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryProducts.mockReturnValue(resolveAfter(20_000, buildProducts()));

    await Promise.allSettled([billing.purchase('yearly'), jest.advanceTimersByTimeAsync(30_000)]);

    expect(nativeModule.purchase).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('returns an unlock that is synced after two minutes in the sign-in sheet', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.syncPurchases.mockImplementation(async () => {
      await resolveAfter(120_000);
      nativeModule.queryCurrentEntitlements.mockResolvedValue([LIFETIME_TRANSACTION]);
    });

    const entitlement = billing.restore();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await entitlement).toEqual({ lifetimeStatus: 'owned' });
  });

  it('rejects with BillingCancelledError when sign-in is cancelled', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.syncPurchases.mockRejectedValue({ code: 'USER_CANCELED' });

    await expect(billing.restore()).rejects.toBeInstanceOf(BillingCancelledError);
  });
});

describe('timeout', () => {
  it.each(['getOffers', 'getEntitlement', 'purchase', 'restore'] as const)(
    'rejects %s after exactly 15 seconds without a response',
    async (methodName) => {
      const { billing, nativeModule } = setUpBilling();
      nativeModule.queryProducts.mockReturnValue(new Promise(() => undefined));
      const onRejected = jest.fn();

      billing[methodName]('yearly').catch(onRejected);
      await jest.advanceTimersByTimeAsync(14_999);
      expect(onRejected).not.toHaveBeenCalled();

      await jest.advanceTimersByTimeAsync(1);
      expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
    },
  );
});

describe('addUpdateListener', () => {
  it('subscribes to onPurchasesUpdated', () => {
    const { billing, nativeModule } = setUpBilling();
    const listener = jest.fn();

    billing.addUpdateListener(listener);

    expect(nativeModule.addListener).toHaveBeenCalledWith('onPurchasesUpdated', listener);
  });

  it('returns a function that removes the subscription', () => {
    const { billing, nativeModule } = setUpBilling();
    const subscription = { remove: jest.fn() };
    nativeModule.addListener.mockReturnValue(subscription);

    const removeListener = billing.addUpdateListener(jest.fn());
    removeListener();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('openSubscriptionManagement', () => {
  it('rejects with a BillingError when the sheet fails to open', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.showManageSubscriptions.mockRejectedValue({ code: 'STORE_KIT_ERROR' });

    await expect(billing.openSubscriptionManagement()).rejects.toBeInstanceOf(BillingError);
  });
});
