import type { ExactAlarmService } from './exactAlarmService';

function loadDeviceExactAlarms(platform: 'ios' | 'android', nativeModule?: object) {
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: platform } }));
  jest.doMock('expo', () => ({
    requireNativeModule: (moduleName: string) => {
      if (moduleName === 'ExactAlarm' && nativeModule) return nativeModule;
      throw new Error(`Cannot find native module '${moduleName}'`);
    },
  }));
  return jest.requireActual('./deviceExactAlarms').deviceExactAlarms as ExactAlarmService;
}

describe('deviceExactAlarms', () => {
  it('returns true on iOS, where the native module is not linked', () => {
    expect(loadDeviceExactAlarms('ios').canScheduleExactAlarms()).toBe(true);
  });

  it('queries the Android permission on every call', () => {
    const exactAlarms = loadDeviceExactAlarms('android', {
      canScheduleExactAlarms: jest.fn().mockReturnValueOnce(false).mockReturnValueOnce(true),
    });

    expect(exactAlarms.canScheduleExactAlarms()).toBe(false);
    expect(exactAlarms.canScheduleExactAlarms()).toBe(true);
  });

  it('rejects when Android cannot launch the settings screen', async () => {
    const exactAlarms = loadDeviceExactAlarms('android', {
      openExactAlarmSettings: () => Promise.reject(new Error('ActivityNotFoundException')),
    });

    await expect(exactAlarms.openExactAlarmSettings()).rejects.toThrow('ActivityNotFoundException');
  });
});
