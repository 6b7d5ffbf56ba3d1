import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';

import type { Phone } from '@/application/services/phone';

const haptics = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  selection: () => Haptics.selectionAsync(),
};

export const expoPhone: Phone = {
  getLocale() {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    return {
      regionCode: locale.regionCode ?? undefined,
      timeZone: calendar.timeZone ?? 'UTC',
      temperatureUnit: locale.temperatureUnit ?? 'celsius',
    };
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
  playHaptic: (kind) => void haptics[kind](),
};
