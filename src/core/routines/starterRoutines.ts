import { createItemRowsFromText } from '@/core/checklists/createItemRows';
import type { Writer } from '@/core/database/transaction';
import { createEntryRow } from '@/core/entries/entry';
import { createDocument, type EntryDocument } from '@/core/entries/entryDocument';
import { saveTemplate } from '@/core/templates/saveTemplate';
import { toDay, toInstant } from '@/core/time/days';

import { createRoutineInput, saveRoutine } from './routines';
import type { Schedule } from './schedule';

export type StarterRoutine = {
  name: string;
  kind: 'journal' | 'checklist' | 'block';
  schedule: Schedule;
  body?: string;
  items?: string[];
};

const DAILY = { frequency: 'daily', weekdays: '12345', monthDay: 1 } as const;

export const STARTER_ROUTINES: readonly StarterRoutine[] = [
  {
    name: 'Evening journal',
    kind: 'journal',
    schedule: { ...DAILY, time: '21:00' },
    body: '**What went well today?**\n\n\n**What is still on my mind?**\n\n',
  },
  {
    name: 'Focus hour',
    kind: 'block',
    schedule: { ...DAILY, frequency: 'weekly', time: '09:00' },
  },
  {
    name: 'Weekly review',
    kind: 'checklist',
    schedule: { ...DAILY, frequency: 'weekly', weekdays: '0', time: '17:00' },
    items: ['Read back through the week', 'Plan the week ahead', 'Choose the meals'],
  },
];

/** Adds the starter's template and its routine. */
export async function addStarterRoutine(writer: Writer, starter: StarterRoutine): Promise<void> {
  const templateId = writer.generateId();
  const document = createStarterDocument(writer, starter);
  await saveTemplate(writer, { id: templateId, name: starter.name, document });

  const routine = createRoutineInput(writer.generateId(), toDay(writer.now));
  await saveRoutine(writer, { ...routine, ...starter.schedule, templateId });
}

function createStarterDocument(writer: Writer, starter: StarterRoutine): EntryDocument {
  const { name, kind, schedule, body = '', items = [] } = starter;
  const instant = toInstant(toDay(writer.now), schedule.time);
  const entry = createEntryRow(writer.generateId(), instant, {
    ...(kind === 'block' ? { startAt: instant } : { contentKind: kind }),
    title: name,
    body,
  });
  const checklistItems = createItemRowsFromText(writer, entry.id, items.join('\n'));
  return createDocument(entry, { checklistItems });
}
