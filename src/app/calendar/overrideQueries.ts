import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import type { CalendarEvent } from '@/core/calendar/calendarEvents';
import { getOverride, listOverrides, removeOverride, setOverride } from '@/core/calendar/overrides';

import { OVERRIDE_MODES } from './overrideModes';

export function useOverrides() {
  return useRead(['calendarOverrides'], listOverrides);
}

export function useOverride(event: CalendarEvent) {
  return useRead(['calendarOverride', event.id], (reader) => getOverride(reader, event), {
    gcTime: 0,
  });
}

export function useSetOverride() {
  return useWrite(setOverride, {
    getUndoMessage: ({ event, mode }) => `${OVERRIDE_MODES[mode].stateLabel}: ${event.title}`,
  });
}

export function useRemoveOverride() {
  return useWrite(removeOverride, {
    getUndoMessage: (override) => `Override removed: ${override.title}`,
  });
}
