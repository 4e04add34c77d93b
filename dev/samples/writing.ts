import type { EntryRow } from '@/core/database/schema/entries';
import type { Writer } from '@/core/database/transaction';
import { createEntryRow } from '@/core/entries/entry';
import { createDocument, insertDocuments } from '@/core/entries/entryDocument';
import { addDays, toDay } from '@/core/time/days';

export const RIDGE_ENTRY_ID = '00000000-0000-7000-8000-000000000001';

const SAMPLE_ENTRIES: (Partial<EntryRow> & { daysAgo: number })[] = [
  {
    id: RIDGE_ENTRY_ID,
    daysAgo: 0,
    time: '07:20',
    contentKind: 'journal',
    title: 'The ridge at sunrise',
    body: 'Out before work with @family. Frost on the gate, and the valley *completely* still.\n\n> Mornings that begin outdoors go better.\n\n#health/walks',
  },
  {
    daysAgo: 2,
    time: '18:45',
    title: 'Boiler service',
    body: 'Pressure should sit between **1 and 1.5 bar** when cold. Next service in a year. #home',
  },
];

export async function seedWriting(writer: Writer): Promise<void> {
  const documents = SAMPLE_ENTRIES.map(({ daysAgo, ...values }) => {
    const day = addDays(toDay(writer.now), -daysAgo);
    return createDocument(createEntryRow(writer.generateId(), writer.now, { ...values, day }));
  });
  await insertDocuments(writer, documents);
}
