import type { LocaleSettings } from '@/core/device/device';
import { DAYS_PER_WEEK } from '@/core/time/days';

const MONDAY = 1;

type LocaleWithWeekInfo = { language: string; getWeekInfo?: () => { firstDay: number } };

// In a browser, expo-localization reports neither the hour cycle nor the first weekday.
export function getLocaleSettings(): LocaleSettings {
  const hourFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric' });
  const { locale: languageTag, timeZone, hour12 } = hourFormat.resolvedOptions();
  const locale: LocaleWithWeekInfo = new Intl.Locale(languageTag);
  return {
    languageTag,
    timeZone,
    decimalSeparator: (1.5).toLocaleString(languageTag).charAt(1),
    uses24HourClock: !hour12,
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? MONDAY) % DAYS_PER_WEEK,
  };
}
