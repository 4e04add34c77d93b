import { createContext, use } from 'react';

import type { LocaleSettings } from '@/core/device/device';
import type { Day, Weekday } from '@/core/time/days';
import type { Formatter } from '@/core/time/formatter';

import { createPersistedStore } from './persistedStore';

export type Locale = LocaleSettings & Formatter & { today: Day };

/** A `firstWeekday` of `null` follows the device. */
export const useLocalePreferences = createPersistedStore<{ firstWeekday: Weekday | null }>(
  'locale',
  { firstWeekday: null },
);

export const LocaleContext = createContext<Locale | null>(null);

/** Today, the first weekday and the formatters. Changes at midnight and with the time zone. */
export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) throw new Error('useLocale requires a LocaleContext ancestor.');
  return locale;
}

export const CurrentMinuteContext = createContext(0);

/** The start of the current minute, in epoch milliseconds. */
export function useCurrentMinute(): number {
  return use(CurrentMinuteContext);
}
