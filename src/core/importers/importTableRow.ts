import type { Writer } from '@/core/database/transaction';
import type { EntryDocument } from '@/core/entries/entryDocument';
import { UserError } from '@/core/errors/userError';
import { addChoices, normalizeTable } from '@/core/tables/normalizeTable';
import { parseRowDocument } from '@/core/tables/rowDocument';
import { replaceSchema } from '@/core/tables/saveTable';
import { createField, listTables, normalizeName, type Table } from '@/core/tables/tables';
import type { CellProperties, TableProperties } from '@/core/transfer/entryProperties';

/** Returns a function that adds exported values to a document, creating what its table lacks. */
export function createRowImporter(writer: Writer) {
  let tables: Table[] | undefined;

  return async (document: EntryDocument, row: TableProperties): Promise<EntryDocument> => {
    tables ??= await listTables(writer);
    const storedTable =
      tables.find(({ id }) => id === row.id) ??
      tables.find(({ name }) => normalizeName(name) === normalizeName(row.name));
    const baseTable = storedTable ?? { id: row.id, name: row.name, fields: [] };
    const entry = { ...document.entry, tableId: baseTable.id };
    if (row.values.length === 0) {
      // Without values there are no fields from which to make its table, so it becomes a note.
      const note = { ...entry, contentKind: 'note', tableId: null, isPending: 0 } as const;
      return { ...document, entry: storedTable ? entry : note };
    }

    const table = row.values.reduce(extendTable, baseTable);
    const texts = row.values.map(
      (cell) => [findCellField(table, cell)?.key ?? '', cell.value] as const,
    );
    const rowContext = { entryId: entry.id, now: writer.now };
    const { cells } = parseRowDocument(table, Object.fromEntries(texts), rowContext);
    if (table !== storedTable) {
      await replaceSchema(writer, storedTable ?? null, normalizeTable(table, tables));
      tables = undefined;
    }
    return { ...document, entry, cells };
  };
}

function findCellField({ fields }: Table, cell: CellProperties) {
  return fields.find(({ id }) => id === cell.fieldId) ?? fields.find(({ key }) => key === cell.key);
}

/** Adds the field and the choice of `cell`. Returns `table` itself if it has both. */
function extendTable(table: Table, cell: CellProperties): Table {
  const { fieldId, choiceId, key, label, type, unit = '', value } = cell;
  const storedField = findCellField(table, cell);
  if (storedField && storedField.id !== fieldId && storedField.unit !== unit) {
    throw new UserError(`“${label}” has another unit in your table “${table.name}”.`);
  }

  const baseField = storedField ?? createField(fieldId, { key, label, type, unit });
  const field =
    choiceId && baseField.type === 'choice'
      ? addChoices(baseField, [value], () => choiceId)
      : baseField;
  if (!storedField) return { ...table, fields: [...table.fields, field] };
  if (field.choices.length === storedField.choices.length) return table;
  return { ...table, fields: table.fields.map((other) => (other === storedField ? field : other)) };
}
