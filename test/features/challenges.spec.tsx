import { screen } from '@testing-library/react-native';

import type { Challenge } from '../../src/models/challenge';
import { buildKeptRecords } from '../builders';
import { renderApp } from '../renderApp';
import { fillField, openCalendarDay, pressButton, pressRadio, pressTab } from '../userActions';

const WEEK: Challenge = {
  id: 'week',
  name: 'Quiet week',
  startDate: '2027-01-18',
  lengthDays: 7,
  status: 'active',
};

async function openChallenges(challenges: Challenge[], options?: Parameters<typeof renderApp>[0]) {
  const records = buildKeptRecords('2027-01-18', '2027-01-20');
  const app = await renderApp({
    billingState: 'lifetime',
    records,
    data: { challenges },
    ...options,
  });
  await pressTab('Progress');
  await pressTab('Challenges');
  return app;
}

it('creates a challenge from the preset for this month', async () => {
  await openChallenges([]);

  await pressButton('Add a challenge');
  await pressRadio('This month');
  await pressButton('Save');

  await pressTab('Today');
  expect(screen.getByLabelText('No-buy January, Day 21 of 31')).toBeVisible();
});

async function submitNewChallenge(label: string, text: string) {
  await openChallenges([]);
  await pressButton('Add a challenge');
  await fillField(label, text);
  await pressButton('Save');
}

it('parses 14,99 as the target saving', async () => {
  await submitNewChallenge('Target saving', '14,99');

  expect(screen.getByText('Target $14.99')).toBeVisible();
});

it('lists a challenge with a future start date as upcoming', async () => {
  await submitNewChallenge('Start date', '2027-02-01');

  expect(screen.getByText('Starts 1 February · 7 days')).toBeVisible();
});

it.each([
  ['Length in days', '367', 'Enter a whole number from 1 to 366.'],
  ['Target no-spend days', '8', 'Enter no more days than the challenge has.'],
])('rejects %s of %s', async (label, text, expectedError) => {
  await submitNewChallenge(label, text);

  expect(screen.getByText(expectedError)).toBeVisible();
});

it('stays active and recounts when one of its days is edited to spent', async () => {
  await openChallenges([WEEK]);

  await openCalendarDay('19 January');
  await pressRadio('Spent');
  await pressButton('Save');

  await pressTab('Progress');
  expect(screen.getByText('Day 4 of 7')).toBeVisible();
  expect(screen.getByText('2 no-spend days · 1 spent')).toBeVisible();
});

it('shows a summary once the last date has passed', async () => {
  await openChallenges([{ ...WEEK, targetNoSpendDays: 3 }], { today: '2027-01-25' });

  await pressButton(/Quiet week/);

  expect(screen.getByText('You reached your target')).toBeVisible();
});

it('stops counting on the day that it is abandoned', async () => {
  const { resumeAt } = await openChallenges([WEEK]);
  await pressButton(/Quiet week/);
  await pressButton('Abandon challenge');
  await pressButton('Abandon');

  await resumeAt('2027-01-23');

  expect(screen.getByText('Abandoned · 3 of 4 no-spend days')).toBeVisible();
});

it('deletes a challenge after a confirmation', async () => {
  await openChallenges([WEEK]);
  await pressButton(/Quiet week/);

  await pressButton('Delete challenge');
  await pressButton('Delete');

  expect(screen.getByText('Set yourself a challenge')).toBeVisible();
});

it('lets a lapsed user rename a challenge', async () => {
  await openChallenges([WEEK], { billingState: 'none' });
  await pressButton(/Quiet week/);

  await pressButton('Edit');
  await fillField('Name', 'Calm week');
  await pressButton('Save');

  expect(screen.getByText('Calm week')).toBeVisible();
});

it('opens the Paywall when a lapsed user moves a challenge to other dates', async () => {
  await openChallenges([WEEK], { billingState: 'none' });
  await pressButton(/Quiet week/);

  await pressButton('Edit');
  await fillField('Start date', '2026-03-05');
  await pressButton('Save');

  expect(screen.getByText('Challenges are part of Pro.')).toBeVisible();
});

it('shows a challenge that has just ended on Today', async () => {
  await renderApp({ today: '2027-01-25', data: { challenges: [WEEK] } });

  expect(screen.getByLabelText('Quiet week, Finished')).toBeVisible();
});

it('opens the Paywall when a lapsed user adds a challenge', async () => {
  await openChallenges([WEEK], { billingState: 'none' });

  await pressButton('Add a challenge');

  expect(screen.getByText('Challenges are part of Pro.')).toBeVisible();
});
