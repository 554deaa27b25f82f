import { screen } from '@testing-library/react-native';

import { buildKeptRecords, buildRecord } from '../builders';
import { renderApp } from '../renderApp';
import { pressButton, pressTab } from '../userActions';

async function openOctober2026() {
  await pressTab('Calendar');
  await pressTab('Year');
  await pressButton('Previous year');
  await pressButton(/^October 2026/);
}

it('disables a future day', async () => {
  await renderApp({ today: '2027-01-21' });

  await pressTab('Calendar');

  expect(screen.getByLabelText('Friday 22 January, Still to come')).toBeDisabled();
});

it('locks the 90th day before today and not the 89th', async () => {
  await renderApp({ today: '2027-01-21', records: buildKeptRecords('2026-10-01', '2026-10-31') });

  await openOctober2026();

  expect(screen.getByLabelText(/23 October 2026, Locked/)).toBeVisible();
  expect(screen.getByLabelText(/24 October 2026, Kept/)).toBeVisible();
});

it.each([
  ['none', '8 Kept'],
  ['subscribed', '31 Kept'],
] as const)('counts the visible days with billingState %s', async (billingState, expected) => {
  await renderApp({ billingState, records: buildKeptRecords('2026-10-01', '2026-10-31') });

  await openOctober2026();

  expect(screen.getByLabelText(expected)).toBeVisible();
});

it('lists only the notes of unlocked days', async () => {
  await renderApp({
    records: [
      buildRecord('2026-10-23', 'kept', { note: 'Locked note' }),
      buildRecord('2026-10-24', 'kept', { note: 'Visible note' }),
    ],
  });

  await openOctober2026();

  expect(screen.getByText('Visible note')).toBeVisible();
  expect(screen.queryByText('Locked note')).toBeNull();
});
