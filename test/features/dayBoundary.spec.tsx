import { screen } from '@testing-library/react-native';

import { buildKeptRecords } from '../builders';
import { advanceTime, emitEvent, renderApp } from '../renderApp';
import { pressButton } from '../userActions';

it('asks about the new day when the app stays open across midnight', async () => {
  await renderApp({ today: '2027-01-21', time: '23:58' });
  await pressButton('No');

  await advanceTime(2 * 60_000);

  expect(screen.getByText('Friday 22 January')).toBeVisible();
  expect(screen.getByText('Did you buy anything unnecessary today?')).toBeVisible();
});

it('saves the answer for yesterday at 00:20 while yesterday is unanswered', async () => {
  const { readStoredRecords } = await renderApp({
    today: '2027-01-21',
    time: '00:20',
    settings: { onboardingDate: '2027-01-20' },
  });
  expect(screen.getByText('Did you buy anything unnecessary on Wednesday?')).toBeVisible();

  await pressButton('No');

  expect(await readStoredRecords()).toMatchObject([{ date: '2027-01-20', state: 'kept' }]);
});

it('asks about today only on request after yesterday is answered at 00:20', async () => {
  await renderApp({
    today: '2027-01-21',
    time: '00:20',
    settings: { onboardingDate: '2027-01-20' },
  });
  await pressButton('No');
  expect(screen.getByText('Wednesday is kept')).toBeVisible();

  await pressButton('Answer for today now');

  expect(screen.getByText('Did you buy anything unnecessary today?')).toBeVisible();
});

it('asks about today from 04:00', async () => {
  await renderApp({
    today: '2027-01-21',
    time: '03:59',
    settings: { onboardingDate: '2027-01-20' },
  });

  await advanceTime(60_000);

  expect(screen.getByText('Did you buy anything unnecessary today?')).toBeVisible();
});

it.each([
  ['the start of daylight saving', ['2027-03-13', '2027-03-14', '2027-03-15']],
  ['the end of daylight saving', ['2027-11-06', '2027-11-07', '2027-11-08']],
  ['29 February', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ['the new year', ['2027-12-30', '2027-12-31', '2028-01-01']],
])('counts a streak across %s', async (_name, dates) => {
  const { resumeAt } = await renderApp({ today: dates[0], timeZone: 'America/New_York' });

  for (const date of dates) {
    await resumeAt(date, '23:30');
    await pressButton('No');
  }

  expect(screen.getByLabelText('3 day run')).toBeVisible();
});

it('defers the 10th, answered in Tokyo, until that date arrives in Honolulu', async () => {
  const { services, resumeAt } = await renderApp({
    today: '2027-01-10',
    time: '09:00',
    timeZone: 'Asia/Tokyo',
    records: buildKeptRecords('2027-01-07', '2027-01-09'),
  });
  await pressButton('No');

  services.clock.setTimeZone('Pacific/Honolulu');
  await emitEvent(services.system.emitForeground);
  expect(screen.getByLabelText('3 day run')).toBeVisible();

  await resumeAt('2027-01-10');
  expect(screen.getByLabelText('4 day run')).toBeVisible();
});

it('retains the streak when the clock is set back three days and forward again', async () => {
  const { resumeAt } = await renderApp({ records: buildKeptRecords('2027-01-12', '2027-01-21') });

  await resumeAt('2027-01-18');
  expect(screen.getByLabelText('7 day run')).toBeVisible();

  await resumeAt('2027-01-21');
  expect(screen.getByLabelText('10 day run')).toBeVisible();
});
