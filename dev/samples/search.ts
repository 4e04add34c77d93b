import type { Writer } from '@/core/database/transaction';
import { createEntryRow } from '@/core/entries/entry';
import { createDocument, insertDocuments } from '@/core/entries/entryDocument';
import { addDays, toDay } from '@/core/time/days';

const OLDER_ENTRIES = [
  {
    daysAgo: 41,
    title: 'A thin month',
    body: 'Rent went out on the first and took me straight into the overdraft. No takeaways until payday.',
  },
  {
    daysAgo: 130,
    title: 'Talking with Sam',
    body: 'We finally said our money worries out loud, and they were smaller for it.',
  },
  {
    daysAgo: 290,
    title: 'Last repayment',
    body: 'The car loan is paid off. First month in four years without owing the bank anything.',
  },
  {
    daysAgo: 460,
    title: 'First tomatoes',
    body: 'Picked six from the plant by the shed, still warm. The slugs have had all the lettuce.',
  },
  {
    daysAgo: 820,
    title: 'Coast path',
    body: 'A long walk from the harbour to the lighthouse, with the tide going out and seals on the rocks.',
  },
];

/** Entries from earlier years, to be found by word and by meaning. */
export async function seedOlderEntries(writer: Writer): Promise<void> {
  const documents = OLDER_ENTRIES.map(({ daysAgo, ...text }) => {
    const day = addDays(toDay(writer.now), -daysAgo);
    const values = { ...text, day, time: '21:30', contentKind: 'journal' } as const;
    return createDocument(createEntryRow(writer.generateId(), writer.now, values));
  });
  await insertDocuments(writer, documents);
}
