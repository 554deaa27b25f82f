import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifications } from './deviceNotifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const clock = { getNow: () => Date.parse('2027-03-13T17:00Z'), getTimeZone: jest.fn() };
const pending = new Map<string, Notifications.NotificationRequestInput>();

beforeEach(() => {
  jest.resetAllMocks();
  pending.clear();
  clock.getTimeZone.mockReturnValue('America/New_York');
  library.scheduleNotificationAsync.mockImplementation((request) =>
    pending.set(request.identifier, request),
  );
  library.cancelScheduledNotificationAsync.mockImplementation((id) => pending.delete(id));
  library.getAllScheduledNotificationsAsync.mockImplementation(() => [...pending.values()]);
});

describe('scheduleDaily', () => {
  it('requests 21:00 local time on the day that daylight saving starts', async () => {
    await createDeviceNotifications(clock).scheduleDaily('21:00', []);

    expect(pending.get('reminder-2027-03-14')?.trigger).toEqual(
      Platform.OS === 'ios'
        ? { type: 'calendar', year: 2027, month: 3, day: 14, hour: 21, minute: 0 }
        : { type: 'date', date: Date.parse('2027-03-15T01:00Z'), channelId: 'reminders' },
    );
  });

  it('puts the date and the action category in the content', async () => {
    await createDeviceNotifications(clock).scheduleDaily('21:00', []);

    expect(pending.get('reminder-2027-03-13')?.content).toMatchObject({
      body: 'Did you buy anything unnecessary on Saturday?',
      data: { date: '2027-03-13' },
      categoryIdentifier: 'reminder',
    });
  });

  it('registers No and Yes actions that open the app', async () => {
    await createDeviceNotifications(clock).scheduleDaily('21:00', []);

    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith('reminder', [
      { identifier: 'kept', buttonTitle: 'No', options: { opensAppToForeground: true } },
      { identifier: 'spent', buttonTitle: 'Yes', options: { opensAppToForeground: true } },
    ]);
  });

  it('fires a reminder before 04:00 on the day after its date', async () => {
    await createDeviceNotifications(clock).scheduleDaily('00:30', []);

    expect(pending.get('reminder-2027-03-13')?.trigger).toMatchObject(
      Platform.OS === 'ios'
        ? { day: 14, hour: 0, minute: 30 }
        : { date: Date.parse('2027-03-14T05:30Z') },
    );
  });

  it('cancels an answered date without rescheduling the others', async () => {
    const service = createDeviceNotifications(clock);
    await service.scheduleDaily('21:00', []);

    await service.scheduleDaily('21:00', ['2027-03-13']);

    expect(pending.has('reminder-2027-03-13')).toBe(false);
    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(50);
  });

  it('retains an overdue reminder on Android only', async () => {
    await createDeviceNotifications(clock).scheduleDaily('21:00', []);
    const laterClock = { ...clock, getNow: () => Date.parse('2027-03-13T21:03-05:00') };

    await createDeviceNotifications(laterClock).scheduleDaily('21:00', []);

    expect(pending.has('reminder-2027-03-13')).toBe(Platform.OS === 'android');
  });

  it('requests 21:00 in the new zone after a time zone change', async () => {
    const service = createDeviceNotifications(clock);
    await service.scheduleDaily('21:00', []);
    clock.getTimeZone.mockReturnValue('Asia/Tokyo');

    await service.scheduleDaily('21:00', []);

    expect(pending.get('reminder-2027-03-20')?.trigger).toMatchObject(
      Platform.OS === 'ios' ? { day: 20, hour: 21 } : { date: Date.parse('2027-03-20T12:00Z') },
    );
  });
});

describe('cancelDaily', () => {
  it('retains the other notifications', async () => {
    const service = createDeviceNotifications(clock);
    await service.scheduleAt(
      'urge-timer',
      new Date('2027-03-13T17:10Z'),
      'The ten minutes are up.',
    );

    await Promise.all([service.scheduleDaily('21:00', []), service.cancelDaily()]);

    expect([...pending.keys()]).toEqual(['urge-timer']);
  });
});

describe('requestPermission', () => {
  it('maps a denial that can be asked again to undetermined', async () => {
    library.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    expect(await createDeviceNotifications(clock).requestPermission()).toBe('undetermined');
  });

  it('creates the Android channels before the prompt', async () => {
    let channelCountAtPrompt;
    library.requestPermissionsAsync.mockImplementation(() => {
      channelCountAtPrompt = library.setNotificationChannelAsync.mock.calls.length;
      return { granted: true };
    });

    await createDeviceNotifications(clock).requestPermission();

    expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 2 : 0);
  });
});

describe('addResponseListener', () => {
  it('delivers the action that launched the app', () => {
    const request = {
      identifier: 'reminder-2027-03-12',
      content: { data: { date: '2027-03-12' } },
    };
    library.getLastNotificationResponse.mockReturnValue({
      actionIdentifier: 'spent',
      notification: { request },
    });
    const listener = jest.fn();

    createDeviceNotifications(clock).addResponseListener(listener);

    expect(listener.mock.calls).toEqual([
      [{ id: 'reminder-2027-03-12', date: '2027-03-12', answer: 'spent' }],
    ]);
  });
});
