import { useQueryClient } from '@tanstack/react-query';

import { useLifecycle } from '@/app/data/useLifecycle';
import { addMonths, getDayRange } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

import { CALENDAR_SOURCE_KEY, useCalendarRange } from './useCalendarRange';

/** Refreshes the months around today at start, and every shown month on return to the app. */
export function useCalendarRefresh(): void {
  const queryClient = useQueryClient();
  const { today } = useLocale();

  useCalendarRange(getDayRange(addMonths(today, -1), addMonths(today, 2)));
  useLifecycle((state) => {
    if (state !== 'foreground') return;
    void queryClient.invalidateQueries({ queryKey: [CALENDAR_SOURCE_KEY] });
  });
}
