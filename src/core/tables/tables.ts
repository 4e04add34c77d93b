import { groupByKey } from '@/core/collections/arrays';
import type { ChoiceRow, FieldRow } from '@/core/database/schema/customTables';
import type { Reader } from '@/core/database/transaction';

export type Choice = Pick<ChoiceRow, 'id' | 'label'>;

export type Field = Omit<FieldRow, 'tableId' | 'sortKey'> & { choices: Choice[] };

/** A table's schema, with its fields and choices in order. */
export type Table = { id: string; name: string; fields: Field[] };

export function createField(id: string, values: Partial<Field> = {}): Field {
  return { id, key: '', label: '', type: 'number', unit: '', choices: [], ...values };
}

/** The form in which names, keys and choice labels are compared. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_]+/g, ' ')
    .trim();
}

/** Matches `name` against the keys first, and then against the labels. */
export function findField({ fields }: Table, name: string): Field | undefined {
  const normalizedName = normalizeName(name);
  return (
    fields.find(({ key }) => normalizeName(key) === normalizedName) ??
    fields.find(({ label }) => normalizeName(label) === normalizedName)
  );
}

/** All tables, by name. */
export async function listTables({ db }: Reader): Promise<Table[]> {
  const tables = await db.selectFrom('customTables').selectAll().execute();
  if (tables.length === 0) return [];
  const fields = await db
    .selectFrom('tableFields')
    .selectAll()
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
  const choices = await db
    .selectFrom('fieldChoices')
    .selectAll()
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
  const fieldsByTable = groupByKey(fields, (field) => field.tableId);
  const choicesByField = groupByKey(choices, (choice) => choice.fieldId);

  function toField({ tableId, sortKey, ...field }: FieldRow): Field {
    const choiceRows = choicesByField.get(field.id) ?? [];
    return { ...field, choices: choiceRows.map(({ id, label }) => ({ id, label })) };
  }

  return tables
    .map((table) => ({ ...table, fields: (fieldsByTable.get(table.id) ?? []).map(toField) }))
    .sort((left, right) => left.name.localeCompare(right.name));
}

export async function getTable(reader: Reader, tableId: string | null): Promise<Table | null> {
  return (await listTables(reader)).find((table) => table.id === tableId) ?? null;
}
