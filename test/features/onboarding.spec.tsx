import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { fillField, pressButton } from '../userActions';

async function completeOnboarding() {
  await pressButton('Get started');
  await pressButton('Remind me');
  await pressButton('Start my run');
}

it('leads to Today with the day 0 message', async () => {
  await renderApp({ isFreshInstall: true });

  await completeOnboarding();

  expect(screen.getByText('Day 0 – answer tonight.')).toBeVisible();
});

it('does not show again after a restart', async () => {
  const { restartApp } = await renderApp({ isFreshInstall: true });
  await completeOnboarding();

  await restartApp();

  expect(screen.getByRole('button', { name: 'No' })).toBeVisible();
});

it('schedules the reminder for 21:00 by default', async () => {
  const { services } = await renderApp({ isFreshInstall: true });

  await completeOnboarding();

  expect(services.notifications.listPending()[0]?.fireAt).toBe(Date.parse('2027-01-21T21:00Z'));
});

it('continues when notification permission is denied', async () => {
  await renderApp({
    isFreshInstall: true,
    beforeLaunch: ({ notifications }) => notifications.setPermission('denied'),
  });

  await completeOnboarding();

  expect(screen.getByRole('button', { name: 'No' })).toBeVisible();
});

it('renames a default category', async () => {
  await renderApp({ isFreshInstall: true });
  await pressButton('Get started');
  await pressButton('Not now');

  await pressButton('Rent');
  await fillField('Name', 'Mortgage');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Mortgage' })).toBeVisible();
});

it('defaults the currency to that of the region', async () => {
  await renderApp({ isFreshInstall: true, region: { currency: 'SEK' } });
  await completeOnboarding();

  await pressButton('Settings');

  expect(screen.getByLabelText('Currency, SEK')).toBeVisible();
});
