import { useState } from 'react';

import { CalendarEventDialog } from '@/app/calendar/CalendarEventDialog';
import { useEntryNavigation } from '@/app/entries/useEntryNavigation';
import type { CalendarEvent } from '@/core/calendar/calendarEvents';
import type { PlannerItem } from '@/core/planner/plannerItems';

/** `openItem` shows a block's entry or an event's details. The caller renders `itemDialog`. */
export function useItemOpener() {
  const { openEntry } = useEntryNavigation();
  const [event, setEvent] = useState<CalendarEvent | null>(null);

  function openItem(item: PlannerItem) {
    if (item.type === 'event') setEvent(item.event);
    else openEntry(item.id);
  }

  const itemDialog = event && <CalendarEventDialog event={event} onClose={() => setEvent(null)} />;
  return { openItem, itemDialog };
}
