import { createEntryRow } from '@/core/entries/entry';
import { createDocument, insertDocuments } from '@/core/entries/entryDocument';

const LABEL_STEMS = ['#garden', '@colleague', '#work/project', '!trip', '#reading-list'];

/** Adds entries with `tagCount` tags, of which the earlier ones have more entries. */
export function addManyTags({ database }, tagCount) {
  const labels = Array.from(
    { length: tagCount },
    (_, index) => `${LABEL_STEMS[index % LABEL_STEMS.length]}-${index}`,
  );
  const bodies = Array.from({ length: 120 }, (_, index) =>
    labels.slice(0, Math.ceil(tagCount / (index + 1) ** 1.6)).join(' '),
  );
  return database.write((writer) =>
    insertDocuments(
      writer,
      bodies.map((body) => createDocument(createEntryRow(writer.generateId(), 0, { body }))),
    ),
  );
}
