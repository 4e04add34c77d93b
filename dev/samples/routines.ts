import { createItemRowsFromText } from '@/core/checklists/createItemRows';
import type { EntryRow } from '@/core/database/schema/entries';
import type { Writer } from '@/core/database/transaction';
import { createEntryRow } from '@/core/entries/entry';
import { createDocument } from '@/core/entries/entryDocument';
import { createRoutineInput, saveRoutine, setRoutinePaused } from '@/core/routines/routines';
import type { Schedule } from '@/core/routines/schedule';
import { saveTemplate } from '@/core/templates/saveTemplate';
import { MINUTE_MS } from '@/core/time/clock';
import { toDay, toInstant } from '@/core/time/days';

type SampleTemplate = {
  entry: Partial<EntryRow>;
  outline?: string;
  schedule?: Partial<Schedule>;
  isPaused?: boolean;
};

function listSamples(now: number): SampleTemplate[] {
  const climbingTime = '18:00';
  return [
    {
      entry: {
        title: 'Climbing',
        time: climbingTime,
        startAt: toInstant(toDay(now), climbingTime),
        durationMs: 90 * MINUTE_MS,
      },
      schedule: { frequency: 'weekly', weekdays: '14', time: climbingTime },
    },
    {
      entry: {
        title: 'Three good things',
        contentKind: 'journal',
        body: 'Small ones count.\n\n1. Something I saw\n2. Something I did\n3. Someone I am glad of',
      },
      schedule: { time: '21:30' },
      isPaused: true,
    },
    {
      entry: { title: 'Month end', contentKind: 'checklist' },
      outline: 'Pay the rent\nRead the meters\n  Electricity\n  Water\nBack up the journal',
      schedule: { frequency: 'monthly', monthDay: 31, time: '09:00' },
    },
    {
      entry: { title: 'Overnight bag', contentKind: 'checklist', body: 'Fits the small rucksack.' },
      outline:
        'Wash bag\n  Toothbrush\n  Earplugs\nCharger\nA change of clothes\nSomething to read',
    },
  ];
}

export async function seedRoutines(writer: Writer): Promise<void> {
  for (const { outline = '', schedule, isPaused = false, ...sample } of listSamples(writer.now)) {
    const templateId = writer.generateId();
    const entry = createEntryRow(templateId, writer.now, sample.entry);
    const checklistItems = createItemRowsFromText(writer, entry.id, outline);
    const document = createDocument(entry, { checklistItems });
    await saveTemplate(writer, { id: templateId, name: entry.title, document });
    if (!schedule) continue;

    const routine = createRoutineInput(writer.generateId(), toDay(writer.now));
    await saveRoutine(writer, { ...routine, ...schedule, templateId });
    await setRoutinePaused(writer, { routineId: routine.id, isPaused });
  }
}
