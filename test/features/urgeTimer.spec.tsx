import { screen } from '@testing-library/react-native';

import { advanceTime, emitEvent, renderApp } from '../renderApp';
import { fillField, pressButton, pressTab } from '../userActions';

async function startTimer(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressButton(/^Timer/);
  await pressButton('Start');
  return app;
}

it('counts down from 10:00', async () => {
  await startTimer();

  await advanceTime(4_000);

  expect(screen.getByLabelText('9:56 remaining')).toBeVisible();
});

it('completes at the end time while the screen is open', async () => {
  const { resumeAt } = await startTimer({ today: '2027-01-21', time: '20:00' });
  await resumeAt('2027-01-21', '20:09');

  await advanceTime(61_000);

  expect(screen.getByText('The ten minutes are up.')).toBeVisible();
});

it('shows the countdown on Today after a restart', async () => {
  const { restartApp } = await startTimer();

  await restartApp(240_000);

  expect(screen.getByLabelText('Timer, 6:00 left')).toBeVisible();
});

it('resumes from the paused time after a restart', async () => {
  const { restartApp } = await startTimer();
  await advanceTime(2_000);
  await pressButton('Pause');
  await restartApp(3_600_000);

  await pressButton('Timer, 9:58 paused');
  await pressButton('Resume');
  await advanceTime(3_000);

  expect(screen.getByLabelText('9:55 remaining')).toBeVisible();
});

it.each(['Pause', 'Cancel'])('cancels the notification on %s', async (buttonName) => {
  const { services } = await startTimer();
  expect(await services.notifications.getScheduledIds()).toContain('urge-timer');

  await pressButton(buttonName);

  expect(await services.notifications.getScheduledIds()).not.toContain('urge-timer');
});

it('shows at most 10:00 after the clock is set back', async () => {
  const { resumeAt } = await startTimer({ today: '2027-01-21' });

  await resumeAt('2027-01-18');

  expect(screen.getByLabelText('10:00 remaining')).toBeVisible();
});

it('stops reading the clock each second while no countdown is visible', async () => {
  const { services } = await startTimer();
  await pressTab('Calendar');
  const getNow = jest.spyOn(services.clock, 'getNow');

  await advanceTime(20_000);

  expect(getNow).not.toHaveBeenCalled();
});

it('opens the timer from its notification', async () => {
  const { services, restartApp } = await startTimer();
  await restartApp(660_000);

  await emitEvent(() => services.notifications.tap('urge-timer'));

  expect(screen.getByText('Go through the checklist')).toBeVisible();
});

it('reschedules the notification once exact alarms are granted', async () => {
  const { services } = await startTimer({
    beforeLaunch: ({ exactAlarms }) => exactAlarms.setGranted(false),
  });
  const scheduleAt = jest.spyOn(services.notifications, 'scheduleAt');

  await pressButton('Allow');
  await emitEvent(services.system.emitForeground);

  expect(scheduleAt).toHaveBeenCalledWith(
    'urge-timer',
    expect.any(Date),
    'The ten minutes are up.',
  );
});

it('shows the reason while the timer runs', async () => {
  await startTimer();

  await pressButton('Add my reason');
  await fillField('Reason', 'Lisbon in May');
  await pressButton('Save');

  expect(screen.getByText('Lisbon in May')).toBeVisible();
});
