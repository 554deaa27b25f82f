import { screen } from '@testing-library/react-native';

import { shiftDate } from '../../src/utils/dateKey';
import { emitEvent, renderApp } from '../renderApp';
import { openSetting, pressButton, pressRadio } from '../userActions';

const FIRST_DATE = '2027-01-01';
const MISSED_DAY_NUMBERS = [9, 40, 41, 42];
const SPENT_DAY_NUMBER = 70;

it('counts the streaks after 120 days with gaps, a freeze, a lapsed trial and a spent day', async () => {
  const { services, resumeAt, restartApp } = await renderApp({
    today: FIRST_DATE,
    timeZone: 'Europe/Lisbon',
  });
  const eventsByDayNumber: Record<number, () => Promise<void>> = {
    10: () => pressRadio('Frozen'),
    43: async () => {
      await pressButton('Catch up');
      await pressButton('Mark all kept');
    },
    50: async () => {
      await openSetting('Get Unspent Pro');
      await pressButton('Start 7-day free trial');
      await pressButton('Back');
    },
    57: () => emitEvent(() => services.billing.setState('none')),
  };

  for (let dayNumber = 1; dayNumber <= 120; dayNumber += 1) {
    if (MISSED_DAY_NUMBERS.includes(dayNumber)) continue;
    await resumeAt(shiftDate(FIRST_DATE, dayNumber - 1));
    await eventsByDayNumber[dayNumber]?.();
    await pressButton(dayNumber === SPENT_DAY_NUMBER ? 'Yes' : 'No');
  }
  await restartApp();

  expect(screen.getByLabelText('50 day run')).toBeVisible();
  expect(screen.getByText('Best 69')).toBeVisible();
}, 400_000);
