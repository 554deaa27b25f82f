import {
  applyStoreEntitlement,
  entitlementSchema,
  isProActive,
  NO_ENTITLEMENT,
} from './entitlement';

const CHECKED_AT = Date.parse('2027-01-21T12:00:00Z');
const NOW = Date.parse('2027-01-22T12:00:00Z');
const EXPIRES_AT = Date.parse('2027-01-23T12:00:00Z');
const CHECK_OPTIONS = { now: NOW, isRestore: false };
const RESTORE_OPTIONS = { now: NOW, isRestore: true };

const CACHED_LIFETIME = { isPro: true, source: 'lifetime', checkedAt: CHECKED_AT } as const;
const CACHED_SUBSCRIPTION = {
  isPro: true,
  source: 'subscription',
  planId: 'yearly',
  expiresAt: EXPIRES_AT,
  isTrial: true,
  willRenew: true,
  checkedAt: CHECKED_AT,
} as const;
const EXPECTED_LIFETIME = { isPro: true, source: 'lifetime', checkedAt: NOW };
const EXPECTED_NONE = { isPro: false, source: 'none', checkedAt: NOW };

describe('isProActive', () => {
  it.each([
    ['2027-01-28T11:59:59.999Z', true],
    ['2027-01-28T12:00:00.000Z', true],
    ['2027-01-28T12:00:00.001Z', false],
  ])('maps a subscription checked on 21 January at noon, at %s, to %s', (isoTime, expected) => {
    expect(isProActive(CACHED_SUBSCRIPTION, Date.parse(isoTime))).toBe(expected);
  });

  it('returns false after seven days even when expiresAt is in the future', () => {
    const cached = { ...CACHED_SUBSCRIPTION, expiresAt: Date.parse('2028-01-21T12:00:00Z') };

    expect(isProActive(cached, Date.parse('2027-01-29T12:00:00Z'))).toBe(false);
  });

  it('returns true for a lifetime unlock after a year offline', () => {
    expect(isProActive(CACHED_LIFETIME, Date.parse('2028-01-22T12:00:00Z'))).toBe(true);
  });

  it('returns false directly after a check that found nothing', () => {
    expect(isProActive({ ...NO_ENTITLEMENT, checkedAt: NOW }, NOW)).toBe(false);
  });
});

describe('applyStoreEntitlement', () => {
  const subscription = { planId: 'monthly', willRenew: false } as const;

  it('replaces every cached subscription field', () => {
    expect(
      applyStoreEntitlement(
        CACHED_SUBSCRIPTION,
        { lifetimeStatus: 'absent', subscription },
        CHECK_OPTIONS,
      ),
    ).toEqual({
      isPro: true,
      source: 'subscription',
      planId: 'monthly',
      willRenew: false,
      checkedAt: NOW,
    });
  });

  it('clears a cached subscription that a check lacks', () => {
    expect(
      applyStoreEntitlement(CACHED_SUBSCRIPTION, { lifetimeStatus: 'absent' }, CHECK_OPTIONS),
    ).toEqual(EXPECTED_NONE);
  });

  it('prefers a lifetime unlock to a subscription', () => {
    expect(
      applyStoreEntitlement(
        NO_ENTITLEMENT,
        { lifetimeStatus: 'owned', subscription },
        CHECK_OPTIONS,
      ),
    ).toEqual(EXPECTED_LIFETIME);
  });

  it('retains a cached lifetime unlock that a check lacks', () => {
    expect(
      applyStoreEntitlement(CACHED_LIFETIME, { lifetimeStatus: 'absent' }, CHECK_OPTIONS),
    ).toEqual(EXPECTED_LIFETIME);
  });

  it('retains a cached lifetime unlock when a check finds only a subscription', () => {
    expect(
      applyStoreEntitlement(
        CACHED_LIFETIME,
        { lifetimeStatus: 'absent', subscription },
        CHECK_OPTIONS,
      ),
    ).toEqual(EXPECTED_LIFETIME);
  });

  it('clears a cached lifetime unlock that a Restore lacks', () => {
    expect(
      applyStoreEntitlement(CACHED_LIFETIME, { lifetimeStatus: 'absent' }, RESTORE_OPTIONS),
    ).toEqual(EXPECTED_NONE);
  });

  it('clears a revoked lifetime unlock', () => {
    expect(
      applyStoreEntitlement(CACHED_LIFETIME, { lifetimeStatus: 'revoked' }, CHECK_OPTIONS),
    ).toEqual(EXPECTED_NONE);
  });

  it('uses the subscription when the lifetime unlock is revoked', () => {
    expect(
      applyStoreEntitlement(
        CACHED_LIFETIME,
        { lifetimeStatus: 'revoked', subscription },
        CHECK_OPTIONS,
      ),
    ).toMatchObject({ isPro: true, source: 'subscription' });
  });
});

describe('entitlementSchema', () => {
  it('retains planId, isTrial and willRenew', () => {
    expect(entitlementSchema.parse(CACHED_SUBSCRIPTION)).toEqual(CACHED_SUBSCRIPTION);
  });
});
