import { screen } from '@testing-library/react-native';

import { buildKeptRecords, buildRecord } from '../builders';
import { renderApp } from '../renderApp';
import { pressRadio, pressTab } from '../userActions';

const SUNDAYS = ['2026-12-27', '2027-01-03', '2027-01-10', '2027-01-17'];
const SUNDAY_SPENDING = buildKeptRecords('2026-12-24', '2027-01-20').map(({ date }) =>
  buildRecord(date, SUNDAYS.includes(date) ? 'spent' : 'kept'),
);

async function openInsights(options: Parameters<typeof renderApp>[0]) {
  await renderApp({ billingState: 'subscribed', ...options });
  await pressTab('Progress');
}

it('shows the no-spend rate with its denominator', async () => {
  await openInsights({ records: SUNDAY_SPENDING });

  expect(screen.getByText('86%')).toBeVisible();
  expect(screen.getByText('24 of 28 answered days')).toBeVisible();
});

it('shows a dash for the rate without answered days', async () => {
  await openInsights({ records: [] });

  expect(screen.getByText('–')).toBeVisible();
});

it('shows the change from the previous range', async () => {
  await openInsights({
    records: [
      buildRecord('2026-12-01', 'spent'),
      buildRecord('2026-12-02', 'kept'),
      buildRecord('2027-01-20', 'kept'),
    ],
  });

  await pressRadio('30 days');

  expect(screen.getByText(/Up from 50%/)).toBeVisible();
});

it.each([
  [0, 0],
  [1, 6],
])('finds Sunday spending with firstWeekday %i at column %i', async (firstWeekday, columnIndex) => {
  await openInsights({ records: SUNDAY_SPENDING, region: { firstWeekday } });

  expect(screen.getByText('You spend most often on Sundays.')).toBeVisible();
  expect(screen.getAllByLabelText(/days: spent/)[columnIndex]).toHaveAccessibleName(
    'Sundays: spent on 4 of 4 answered days',
  );
});

it('shows the counts of a tapped column', async () => {
  await openInsights({ records: SUNDAY_SPENDING });

  await pressRadio(/^December 2026/);

  expect(screen.getByText('December 2026: no-spend on 7 of 8 answered days')).toBeVisible();
});

it('marks the current and the best streak', async () => {
  await openInsights({
    records: [
      ...buildKeptRecords('2027-01-01', '2027-01-10'),
      ...buildKeptRecords('2027-01-18', '2027-01-20'),
    ],
  });

  expect(screen.getByLabelText(/^18 Jan – 20 Jan, Current, 3 days/)).toBeVisible();
  expect(screen.getByLabelText(/^1 Jan – 10 Jan, Best, 10 days/)).toBeVisible();
});

it.each([
  ['USD', [0.1, 0.2], /^\$0\.30 saved/],
  ['JPY', [1200, 350], /^¥1,550 saved/],
])('sums saved amounts in %s', async (currency, amounts, expectedText) => {
  const records = amounts.map((savedAmount, index) =>
    buildRecord(`2027-01-1${index}`, 'kept', { savedAmount }),
  );

  await openInsights({ records, settings: { currency } });

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('shows a free user an example instead of their records', async () => {
  await openInsights({ records: SUNDAY_SPENDING, billingState: 'none' });

  expect(screen.getByText('This is an example, not your record.')).toBeVisible();
  expect(screen.queryByText('24 of 28 answered days')).toBeNull();
});
