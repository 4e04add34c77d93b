import type { EntryRow } from '@/core/database/schema/entries';
import type { Writer } from '@/core/database/transaction';
import { createEntryRow } from '@/core/entries/entry';
import { createDocument, insertDocuments } from '@/core/entries/entryDocument';
import { getEntryLink } from '@/core/entries/entryLink';
import { addReply } from '@/core/replies/replies';
import { addDocumentTag } from '@/core/tags/documentTags';
import { saveTag } from '@/core/tags/savedTags';
import { MINUTE_MS } from '@/core/time/clock';
import { addDays, addMonths, toDay } from '@/core/time/days';

export const RIDGE_ENTRY_ID = '00000000-0000-7000-8000-000000000001';
export const ROLE_ENTRY_ID = '00000000-0000-7000-8000-00000000a001';

const ROLE_BODY = `## Where I stand

They want an answer by **Monday**. It is more money, but *much* more travel. #work/career

| | Now | New role |
|---|--:|--:|
| Nights away | 6 | 40 |
| Holiday | 25 | 30 |

### Before I answer

- [x] Count the nights away
- [ ] Talk it over with @family

What I would miss:

- ~~The commute~~ Slow mornings
  - like [the ridge](${getEntryLink(RIDGE_ENTRY_ID)})
- Choir on Thursdays

> Choose the week, not the title.`;

const SAMPLE_ENTRIES: (Partial<EntryRow> & { daysAgo: number; chipLabel?: string })[] = [
  {
    id: RIDGE_ENTRY_ID,
    daysAgo: 0,
    time: '07:20',
    contentKind: 'journal',
    title: 'The ridge at sunrise',
    body: 'Out before work with @family. Frost on the gate, and the valley *completely* still.\n\n> Mornings that begin outdoors go better.',
    chipLabel: '#health/walks',
  },
  {
    id: ROLE_ENTRY_ID,
    daysAgo: 1,
    time: '21:05',
    contentKind: 'journal',
    title: 'The new role',
    body: ROLE_BODY,
  },
  {
    daysAgo: 1,
    time: '23:10',
    contentKind: 'journal',
    title: 'Awake again',
    body: 'I keep rehearsing the conversation. Writing it down so that I can sleep.',
    isBlurred: 1,
  },
  {
    daysAgo: 2,
    time: '18:45',
    title: 'Boiler service',
    body: 'Pressure should sit between **1 and 1.5 bar** when cold. If it shows `F22`, top it up. #home',
    chipLabel: 'reference',
  },
  {
    daysAgo: 3,
    time: '13:10',
    body: 'Ideas for the !cabin-weekend\n\n1. Walk round the lake\n2. Teach @family the card game',
  },
];

export async function seedWriting(writer: Writer): Promise<void> {
  const today = toDay(writer.now);
  const documents = SAMPLE_ENTRIES.map(({ daysAgo, chipLabel, ...values }) => {
    const day = addDays(today, -daysAgo);
    const entry = createEntryRow(writer.generateId(), writer.now, { ...values, day });
    const document = createDocument(entry);
    return chipLabel ? addDocumentTag(document, chipLabel, writer.generateId()) : document;
  });
  const anniversaryEntry = createEntryRow(writer.generateId(), writer.now, {
    day: addMonths(today, -12),
    time: '20:30',
    contentKind: 'journal',
    title: 'First night in the new house',
    body: 'Boxes everywhere, and soup on the stairs. Nobody could find the spoons.',
  });
  await insertDocuments(writer, [...documents, createDocument(anniversaryEntry)]);
  await saveTag(writer, { label: '!cabin-weekend', day: addDays(today, 2) });
  await seedReplies(writer);
}

async function seedReplies(writer: Writer): Promise<void> {
  const backdateWriter = (minutes: number) => ({
    ...writer,
    now: writer.now - minutes * MINUTE_MS,
  });
  const entryId = RIDGE_ENTRY_ID;
  const parentReplyId = await addReply(backdateWriter(220), {
    entryId,
    body: 'Next time, take a flask and the **long** way down.',
  });
  await addReply(backdateWriter(30), {
    entryId,
    parentReplyId,
    body: 'Found the flask in the shed.',
  });
}
