import { screen } from '@testing-library/react-native';

import { buildRecord } from '../builders';
import { emitEvent, renderApp } from '../renderApp';
import { fillField, openSetting, pressButton, pressRadio, pressSwitch } from '../userActions';

const MONDAY = '2027-01-18';
const TUESDAY = '2027-01-19';
const MONDAY_REMINDER_ID = 'reminder-2027-01-18';

describe('scheduling', () => {
  it('skips a day once it is answered', async () => {
    const { services } = await renderApp({ today: MONDAY });

    await pressButton('No');

    expect(services.notifications.listPending()[0]?.date).toBe(TUESDAY);
  });

  it('schedules the day again when its answer is deleted', async () => {
    const { services } = await renderApp({ today: MONDAY, records: [buildRecord(MONDAY, 'kept')] });

    await pressButton('Edit');
    await pressButton('Delete this day');
    await pressButton('Delete');

    expect(services.notifications.listPending()[0]?.date).toBe(MONDAY);
  });

  it('delivers 45 reminders in 45 days without a launch', async () => {
    const { services } = await renderApp({ today: MONDAY, time: '20:00' });

    services.clock.setOffsetMs(45 * 86_400_000);

    expect(services.notifications.listDelivered()).toHaveLength(45);
  });

  it('schedules today when onboardingDate is in the future', async () => {
    const { services } = await renderApp({
      today: MONDAY,
      settings: { onboardingDate: '2030-01-01' },
    });

    expect(services.notifications.listPending()[0]?.date).toBe(MONDAY);
  });

  it('follows a change of the reminder time', async () => {
    const { services } = await renderApp({ today: MONDAY });
    await openSetting(/^Reminder/);

    await fillField('Reminder time', '22:15');

    expect(services.notifications.listPending()[0]?.fireAt).toBe(Date.parse('2027-01-18T22:15Z'));
  });

  it('cancels every reminder when the switch is turned off', async () => {
    const { services } = await renderApp();
    await openSetting(/^Reminder/);

    await pressSwitch('Nightly reminder');

    expect(services.notifications.listPending()).toEqual([]);
  });

  it('opens the system settings from the hint for denied permission', async () => {
    const openAppSettings = jest.fn();
    await renderApp({
      beforeLaunch({ notifications, system }) {
        notifications.setPermission('denied');
        system.openAppSettings = openAppSettings;
      },
    });

    await openSetting('Open settings');

    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a response on the next day', () => {
  it('saves the action for the date of the reminder', async () => {
    const { services, resumeAt, readStoredRecords } = await renderApp({ today: MONDAY });
    await resumeAt(TUESDAY, '09:00');

    await emitEvent(() => services.notifications.tap(MONDAY_REMINDER_ID, 'kept'));

    expect(await readStoredRecords()).toMatchObject([{ date: MONDAY, state: 'kept' }]);
  });

  it('asks about the date of the reminder when its body is tapped', async () => {
    const { services, resumeAt } = await renderApp({ today: MONDAY });
    await resumeAt(TUESDAY, '09:00');

    await emitEvent(() => services.notifications.tap(MONDAY_REMINDER_ID));

    expect(screen.getByText('Did you buy anything unnecessary on Monday?')).toBeVisible();
  });

  it('asks before it overwrites an answer', async () => {
    const { services, resumeAt, readStoredRecords } = await renderApp({ today: MONDAY });
    await resumeAt(TUESDAY, '09:00');
    await pressRadio('Kept');

    await emitEvent(() => services.notifications.tap(MONDAY_REMINDER_ID, 'spent'));

    expect(screen.getByText('Change your answer?')).toBeVisible();
    expect(await readStoredRecords()).toMatchObject([{ date: MONDAY, state: 'kept' }]);
  });
});
