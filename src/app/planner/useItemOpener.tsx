import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { CalendarEventDialog } from '@/app/calendar/CalendarEventDialog';
import { useEntryNavigation } from '@/app/entries/useEntryNavigation';
import type { CalendarEvent } from '@/core/calendar/calendarEvents';
import type { PlannerItem } from '@/core/planner/plannerItems';

/** `openItem` shows the item's entry, routine or event. The caller renders `itemDialog`. */
export function useItemOpener() {
  const navigation = useNavigation();
  const { openEntry } = useEntryNavigation();
  const [event, setEvent] = useState<CalendarEvent | null>(null);

  function openItem(item: PlannerItem) {
    if (item.type === 'event') setEvent(item.event);
    else if (item.type === 'run')
      navigation.navigate('Routine', { routineId: item.block.routineId });
    else openEntry(item.id);
  }

  const itemDialog = event && <CalendarEventDialog event={event} onClose={() => setEvent(null)} />;
  return { openItem, itemDialog };
}
