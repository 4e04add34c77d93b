import { createItemRowsFromText } from '@/core/checklists/createItemRows';
import { buildItemTree } from '@/core/checklists/itemTree';
import { createEntryRow } from '@/core/entries/entry';
import { createDocument, insertDocuments } from '@/core/entries/entryDocument';

/** Inserts a checklist, and returns its entry row. `itemValues` maps an item's text to its values. */
export async function addChecklist(services, { lines, itemValues = {}, ...values }) {
  const { database, clock, generateId } = services;
  const entry = createEntryRow(generateId(), clock.now(), {
    contentKind: 'checklist',
    title: 'Trip',
    ...values,
  });
  await database.write((writer) => {
    const rows = createItemRowsFromText(writer, entry.id, lines.join('\n'));
    const checklistItems = rows.map((row) => ({ ...row, ...itemValues[row.text] }));
    return insertDocuments(writer, [createDocument(entry, { checklistItems })]);
  });
  return entry;
}

/** Builds item rows in memory, each with its text as its id. */
export function createItems(lines) {
  const ids = lines.map((line) => line.replace('[x]', '').trim());
  return createItemRowsFromText(
    { now: 1, generateId: () => ids.shift() },
    'list',
    lines.join('\n'),
  );
}

/** The inverse of `createItems`: two spaces a level, and `[x]` on completed items. */
export function formatLines(items) {
  return [...buildItemTree(items).nodesById.values()].map(
    ({ item, depth }) =>
      `${'  '.repeat(depth)}${item.completedAt === null ? '' : '[x] '}${item.text}`,
  );
}

export function createNumberedLines(lineCount) {
  return Array.from({ length: lineCount }, (_, index) => `Item ${index + 1}`);
}

export function createNestedLines(levelCount) {
  return Array.from(
    { length: levelCount },
    (_, depth) => `${'  '.repeat(depth)}Level ${depth + 1}`,
  );
}
