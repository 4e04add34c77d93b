import { SwitchRow } from '@/components/common/SwitchRow';
import type { Calendar } from '@/core/calendar/calendarSource';

import { useDisabledCalendarIds, useSetCalendarEnabled } from './calendarQueries';

type CalendarSwitchProps = { calendar: Calendar; description?: string };

/** Sets whether the planner shows the events of `calendar`. */
export function CalendarSwitch({ calendar, description }: CalendarSwitchProps) {
  const { data: disabledCalendarIds } = useDisabledCalendarIds();
  const setCalendarEnabled = useSetCalendarEnabled();
  if (!disabledCalendarIds) return null;

  return (
    <SwitchRow
      label={calendar.name}
      description={description}
      isOn={!disabledCalendarIds.includes(calendar.id)}
      onChange={(isEnabled) => setCalendarEnabled.mutate({ calendarId: calendar.id, isEnabled })}
    />
  );
}
