import { useQueries } from '@tanstack/react-query';

import { useServices } from '@/app/data/services';
import { useRead } from '@/app/data/useRead';
import { getCalendarRevision } from '@/core/calendar/calendarSelection';
import { listMonthRanges } from '@/core/calendar/monthRanges';
import { refreshCalendarEvents } from '@/core/calendar/refreshEvents';
import { UserError } from '@/core/errors/userError';
import type { TimeRange } from '@/core/time/clock';
import { showToast } from '@/stores/toast';

/** Prefixes the key of every query whose result depends on the `CalendarSource`. */
export const CALENDAR_SOURCE_KEY = 'calendarSource';

const REFRESH_FAILURE_MESSAGE =
  'Your calendar could not be read, so its events may be out of date.';

/** Keeps the events of `range` current for `listCalendarEvents` while the caller is mounted. */
export function useCalendarRange(range: TimeRange | null): void {
  const services = useServices();
  const { data: revision } = useRead(['calendarRevision'], getCalendarRevision);
  // Callers that show parts of the same month share one refresh.
  const monthRanges = range && revision !== undefined ? listMonthRanges(range) : [];

  useQueries({
    queries: monthRanges.map((monthRange) => ({
      queryKey: [CALENDAR_SOURCE_KEY, 'refresh', revision, monthRange],
      notifyOnChangeProps: [],
      async queryFn() {
        await refreshCalendarEvents(services, monthRange).catch(reportRefreshError);
        return null;
      },
    })),
  });
}

function reportRefreshError(error: unknown): never {
  const message = error instanceof UserError ? error.message : REFRESH_FAILURE_MESSAGE;
  showToast({ message, isError: true });
  // A failed query runs again when its month is next shown.
  throw error;
}
