import { screen } from '@testing-library/react-native';

import { buildRecord } from '../builders';
import { renderApp } from '../renderApp';
import { openSetting, pressButton, pressRadio, pressTab } from '../userActions';

it('acceptance 9: locks a day 120 days back and still exports it', async () => {
  const { services } = await renderApp({
    today: '2027-01-21',
    records: [buildRecord('2026-09-23', 'spent', { amount: 12.5 })],
  });
  await pressTab('Calendar');
  for (let stepCount = 0; stepCount < 4; stepCount += 1) await pressButton('Previous month');

  await pressButton(/23 September 2026, Locked/);

  expect(screen.getByText('Days before the last 90 are locked.')).toBeVisible();
  await pressButton('Close');
  await openSetting(/^Export CSV/);
  expect(services.files.sharedFiles[0]?.text).toContain('2026-09-23,spent,12.5');
});

it('acceptance 11: restores a lifetime unlock without expiry after an offline reinstall', async () => {
  const { services, store } = await renderApp({
    beforeLaunch({ billing }) {
      billing.setState('lifetime');
      billing.setFailureMode('offline');
    },
  });
  await pressButton('Settings');
  expect(screen.getByText('Free plan')).toBeVisible();

  services.billing.setFailureMode('none');
  await pressButton('Restore purchases');

  expect(screen.getByText('Pro · lifetime')).toBeVisible();
  expect(store.getState().entitlement.expiresAt).toBeUndefined();
});

it('acceptance 12: shows an error and retains the entitlement when the store is unreachable', async () => {
  const { store } = await renderApp({
    beforeLaunch: ({ billing }) => billing.setFailureMode('offline'),
  });
  const { entitlement } = store.getState();
  await openSetting('Get Unspent Pro');

  await pressRadio(/Monthly/);

  expect(screen.getByText('The store can’t be reached. Check your connection.')).toBeVisible();
  expect(store.getState().entitlement).toEqual(entitlement);
});
