import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleSettings } from '@/core/device/device';

const MONDAY = 1;

export function getLocaleSettings(): LocaleSettings {
  const [{ languageTag, decimalSeparator }] = getLocales();
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag,
    timeZone: timeZone ?? 'UTC',
    decimalSeparator: decimalSeparator ?? '.',
    uses24HourClock: uses24hourClock ?? true,
    // expo-localization numbers the weekdays from 1.
    firstWeekday: firstWeekday === null ? MONDAY : firstWeekday - 1,
  };
}
