import { createWidget, saveWidget } from '@/core/dashboard/widgets';
import { DEFAULT_VIEWER } from '@/core/database/transaction';
import { insertDocuments } from '@/core/entries/entryDocument';
import { formatPlainValue } from '@/core/tables/formatCell';
import { parseRowDocument } from '@/core/tables/rowDocument';
import { getRowPage } from '@/core/tables/rowPages';
import { saveTable } from '@/core/tables/saveTable';
import { createTable, STARTERS } from '@/core/tables/starters';
import { getTable } from '@/core/tables/tables';

/** A starter with one field of each type. */
export const RUNS = {
  name: 'Runs',
  fields: [
    { label: 'Distance', type: 'number', unit: 'km' },
    { label: 'Surface', type: 'choice', choiceLabels: ['Trail', 'Road'] },
    { label: 'Raced', type: 'boolean' },
    { label: 'Shoes bought', type: 'date' },
    { label: 'Remark', type: 'text' },
  ],
};

/** Returns the table as stored. */
export function addTable({ database, generateId }, starter = STARTERS.weight) {
  const table = createTable(generateId(), starter, generateId);
  return database.write(async (writer) => {
    await saveTable(writer, { table });
    return getTable(writer, table.id);
  });
}

/** `texts` maps field keys to typed values. Returns the entry's id. */
export async function addRow({ database, clock, generateId }, table, texts, entryValues = {}) {
  const document = parseRowDocument(table, texts, { entryId: generateId(), now: clock.now() });
  const entry = { ...document.entry, ...entryValues };
  await database.write((writer) => insertDocuments(writer, [{ ...document, entry }]));
  return entry.id;
}

/** Adds a widget about the first field of `table`. */
export async function addWidget({ database, generateId }, table, values) {
  const widget = {
    ...createWidget(generateId(), table.id),
    fieldId: table.fields[0].id,
    ...values,
  };
  await database.write((writer) => saveWidget(writer, widget));
  return widget;
}

/** Reads all rows that match `filter`, in small pages. */
export async function listRows(
  { database },
  filter,
  { sort = { direction: 'asc' }, viewer = DEFAULT_VIEWER, limit = 3 } = {},
) {
  const rows = [];
  let cursor = null;
  do {
    const page = await database.read(
      (reader) => getRowPage(reader, { filter, sort, limit }, cursor),
      { viewer },
    );
    rows.push(...page.rows);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

/** Each row's values as plain text, oldest first and in the order of the stored fields. */
export async function listRowTexts(services, tableId, options) {
  const { fields } = await services.database.read((reader) => getTable(reader, tableId));
  const rows = await listRows(services, { tableId }, options);
  return rows.map(({ values }) =>
    fields.map((field) => formatPlainValue(field, values[field.id] ?? '')),
  );
}
