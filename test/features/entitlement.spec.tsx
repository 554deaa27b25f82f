import { screen } from '@testing-library/react-native';

import type { StoreEntitlement } from '../../src/models/entitlement';
import { DAY_MS, MINUTE_MS } from '../../src/utils/duration';
import { buildKeptRecords } from '../builders';
import { emitEvent, renderApp } from '../renderApp';
import { openSetting, pressButton } from '../userActions';

it.each([
  [
    'a subscription one minute before seven days',
    'subscribed',
    7 * DAY_MS - MINUTE_MS,
    /^Pro · renews/,
  ],
  ['a subscription one minute after seven days', 'subscribed', 7 * DAY_MS + MINUTE_MS, 'Free plan'],
  ['a lifetime unlock after a year', 'lifetime', 366 * DAY_MS, 'Pro · lifetime'],
] as const)(
  'evaluates the cache of %s offline',
  async (_name, billingState, offlineMs, expectedPlan) => {
    const { services, restartApp } = await renderApp({ billingState });
    services.billing.setFailureMode('offline');

    await restartApp(offlineMs);

    await pressButton('Settings');
    expect(screen.getByText(expectedPlan)).toBeVisible();
  },
);

it('shows Today while the launch check is still pending', async () => {
  await renderApp({ beforeLaunch: ({ billing }) => billing.setFailureMode('slow') });

  expect(screen.getByRole('button', { name: 'No' })).toBeVisible();
});

it('discards a check that started before a purchase', async () => {
  const { services } = await renderApp();
  let resolveCheck: (entitlement: StoreEntitlement) => void;
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise((resolve) => (resolveCheck = resolve)));
  await emitEvent(services.system.emitForeground);
  await openSetting('Get Unspent Pro');
  await pressButton('Start 7-day free trial');

  await emitEvent(() => resolveCheck({ lifetimeStatus: 'absent' }));

  expect(screen.getByText(/^Pro trial/)).toBeVisible();
});

it('retains every record from free through trial and lapse to restore', async () => {
  const records = buildKeptRecords('2026-06-01', '2027-01-20');
  const { services, readStoredRecords } = await renderApp({ records });
  await openSetting('Get Unspent Pro');
  await pressButton('Start 7-day free trial');
  await emitEvent(() => services.billing.setState('none'));
  expect(screen.getByText('Free plan')).toBeVisible();

  services.billing.setFailureMode('offline');
  await emitEvent(() => services.billing.setState('subscribed'));
  services.billing.setFailureMode('none');
  await pressButton('Restore purchases');

  expect(screen.getByText('Pro is restored')).toBeOnTheScreen();
  expect(await readStoredRecords()).toEqual(records);
});
