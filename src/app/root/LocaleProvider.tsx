import { replaceEqualDeep, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useServices } from '@/app/data/services';
import { useLifecycle } from '@/app/data/useLifecycle';
import { MINUTE_MS } from '@/core/time/clock';
import { toDay } from '@/core/time/days';
import { createFormatter } from '@/core/time/formatter';
import { CurrentMinuteContext, LocaleContext, useLocalePreferences } from '@/stores/locale';

/** Rereads the clock, time zone and locale every minute and on return to the foreground. */
export function LocaleProvider({ children }: { children: ReactNode }) {
  const { clock, device } = useServices();
  const queryClient = useQueryClient();
  const preferredWeekday = useLocalePreferences((preferences) => preferences.firstWeekday);
  const [now, setNow] = useState(clock.now);
  const [settings, setSettings] = useState(device.getLocaleSettings);
  const today = toDay(now);

  function refreshLocale() {
    const currentSettings = device.getLocaleSettings();
    setNow(clock.now());
    setSettings(replaceEqualDeep(settings, currentSettings));
    if (currentSettings.timeZone !== settings.timeZone || toDay(clock.now()) !== today) {
      void queryClient.invalidateQueries();
    }
  }

  useLifecycle(refreshLocale);
  const handleMinuteElapsed = useEffectEvent(refreshLocale);
  useEffect(() => {
    const timer = setTimeout(() => handleMinuteElapsed(), MINUTE_MS - (now % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);

  const locale = {
    ...settings,
    ...createFormatter({ ...settings, today }),
    firstWeekday: preferredWeekday ?? settings.firstWeekday,
    today,
  };
  return (
    <LocaleContext value={locale}>
      <CurrentMinuteContext value={now - (now % MINUTE_MS)}>{children}</CurrentMinuteContext>
    </LocaleContext>
  );
}
