import { createItemRowsFromText } from '@/core/checklists/createItemRows';
import type { Writer } from '@/core/database/transaction';
import { createEntryRow } from '@/core/entries/entry';
import { createDocument, insertDocuments } from '@/core/entries/entryDocument';
import { MINUTE_MS } from '@/core/time/clock';
import { addDays, toDay, toInstant, type LocalTime } from '@/core/time/days';

export const TRIP_CHECKLIST_ID = '00000000-0000-7000-8000-00000000c001';

type SampleChecklist = {
  id?: string;
  daysAgo: number;
  time: LocalTime;
  title: string;
  body: string;
  outline: string;
  detailsByText: Partial<Record<string, { dueInDays: number; note?: string }>>;
};

const SAMPLE_CHECKLISTS: SampleChecklist[] = [
  {
    id: TRIP_CHECKLIST_ID,
    daysAgo: 0,
    time: '08:05',
    title: 'Weekend trip',
    body: '',
    outline: `
      [x] Buy ferry tickets
      Confirm the cottage
      Pack
        Clothes
          [x] Thermals
          Waterproofs
        [x] Binoculars
        Power bank`,
    detailsByText: {
      'Confirm the cottage': { dueInDays: -1, note: 'Ask where the key is kept' },
      Pack: { dueInDays: 1 },
    },
  },
  {
    daysAgo: 3,
    time: '19:30',
    title: 'Repaint the hallway',
    body: 'One wall an evening. #home',
    outline: `
      [x] Choose a colour
      [x] Fill the cracks
      Collect the paint
      Paint
        First coat
        Second coat`,
    detailsByText: { 'Collect the paint': { dueInDays: 0, note: 'The shop closes at six' } },
  },
];

function createSampleDocument({ now, generateId }: Writer, sample: SampleChecklist) {
  const { id = generateId(), daysAgo, time, title, body, outline, detailsByText } = sample;
  const today = toDay(now);
  const createdAt = Math.min(toInstant(addDays(today, -daysAgo), time), now);
  const rows = createItemRowsFromText({ now: createdAt, generateId }, id, outline);
  const checklistItems = rows.map((row, index) => {
    const details = detailsByText[row.text];
    return {
      ...row,
      note: details?.note ?? '',
      dueDay: details ? addDays(today, details.dueInDays) : null,
      completedAt: row.completedAt && Math.min(createdAt + (7 + 2 * index) * MINUTE_MS, now),
    };
  });
  const entry = createEntryRow(id, createdAt, { contentKind: 'checklist', title, body });
  return createDocument(entry, { checklistItems });
}

export function seedChecklists(writer: Writer): Promise<void> {
  const documents = SAMPLE_CHECKLISTS.map((sample) => createSampleDocument(writer, sample));
  return insertDocuments(writer, documents);
}
