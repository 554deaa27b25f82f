import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { AppState } from 'react-native';

import type { Region } from '../../utils/formatters';
import type { SystemService } from './systemService';

function getRegion(): Region {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    numberLocale: locale.languageTag,
    // The app's text is English, so dates take English names in the region's order.
    dateLocale: locale.regionCode ? `en-${locale.regionCode}` : 'en',
    currency: locale.currencyCode ?? 'USD',
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}

export const deviceSystem: SystemService = {
  getRegion,
  generateId: randomUUID,
  playHaptic(type) {
    if (type === 'light') void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    else void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  },
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') listener();
    });
    return () => subscription.remove();
  },
  addUrlListener(listener) {
    function deliverUrl(url: string): void {
      Linking.clearInitialURL();
      listener(url);
    }
    const initialUrl = Linking.getLinkingURL();
    if (initialUrl) deliverUrl(initialUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => deliverUrl(url));
    return () => subscription.remove();
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openAppSettings: Linking.openSettings,
};
