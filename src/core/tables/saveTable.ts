import { generateKeyBetween } from 'fractional-indexing';

import { getIds } from '@/core/collections/arrays';
import { pickChangedValues } from '@/core/database/rowChange';
import type { CustomTableTables } from '@/core/database/schema/customTables';
import type { Writer } from '@/core/database/transaction';
import { UserError } from '@/core/errors/userError';

import { planFieldMigration, type FieldMigration } from './fieldMigration';
import { getInputName, normalizeTable } from './normalizeTable';
import { listTables, type Field, type Table } from './tables';

export type ValueLoss = {
  fieldLabel: string;
  cause: 'fieldDeleted' | 'choiceDeleted' | 'typeChanged';
  valueCount: number;
};

export type SaveTableInput = {
  table: Table;
  /** The `lostCount` that the user has agreed to. */
  acceptedLostCount?: number;
  /** For converting between text and numbers. */
  decimalSeparator?: string;
};

export type SaveTableResult =
  { status: 'saved' } | { status: 'needsConfirmation'; lostCount: number; losses: ValueLoss[] };

const SCHEMA_TABLE_NAMES = ['customTables', 'tableFields', 'fieldChoices'] as const;

type SchemaTableName = (typeof SCHEMA_TABLE_NAMES)[number];

/** Creates or changes a table. Writes nothing if more than `acceptedLostCount` values would be lost. */
export async function saveTable(writer: Writer, input: SaveTableInput): Promise<SaveTableResult> {
  const { acceptedLostCount = 0, decimalSeparator = '.' } = input;
  const storedTables = await listTables(writer);
  const table = normalizeTable(input.table, storedTables);
  const storedTable = storedTables.find(({ id }) => id === table.id) ?? null;

  const migrations: FieldMigration[] = [];
  for (const stored of storedTable?.fields ?? []) {
    const edited = table.fields.find(({ id }) => id === stored.id);
    migrations.push(await planFieldMigration(writer, { stored, edited }, decimalSeparator));
  }
  const fields = table.fields.map(
    (field) => migrations.find(({ stored }) => stored.id === field.id)?.edited ?? field,
  );
  fields.forEach(validateChoiceCount);

  const lostCells = migrations.flatMap((migration) => migration.lostCells);
  if (lostCells.length > acceptedLostCount) {
    const losses = migrations.map(describeLoss).filter((loss) => loss.valueCount > 0);
    return { status: 'needsConfirmation', lostCount: lostCells.length, losses };
  }

  await replaceSchema(writer, storedTable, { ...table, fields });
  // Deleting and inserting are batched, while an update would take one statement for each value.
  const convertedCells = migrations.flatMap((migration) => migration.convertedCells);
  await writer.deleteRows('cells', getIds([...lostCells, ...convertedCells]));
  await writer.insertRows('cells', convertedCells);
  return { status: 'saved' };
}

/** Writes the difference between two schemas of one table. `null` stands for no table. */
export async function replaceSchema(
  writer: Writer,
  stored: Table | null,
  edited: Table | null,
): Promise<void> {
  for (const tableName of SCHEMA_TABLE_NAMES) {
    const storedRows = stored ? toSchemaRows(stored)[tableName] : [];
    const editedRows = edited ? toSchemaRows(edited)[tableName] : [];
    const storedIds = getIds(storedRows);
    const editedIds = getIds(editedRows);
    await writer.deleteRows(
      tableName,
      storedIds.filter((id) => !editedIds.includes(id)),
    );
    await writer.insertRows(
      tableName,
      editedRows.filter(({ id }) => !storedIds.includes(id)),
    );
    for (const storedRow of storedRows) {
      const values = pickChangedValues(
        storedRow,
        editedRows[editedIds.indexOf(storedRow.id)] ?? {},
      );
      if (Object.keys(values).length > 0)
        await writer.updateRows(tableName, [storedRow.id], values);
    }
  }
}

function toSchemaRows({
  id,
  name,
  fields,
}: Table): Record<SchemaTableName, CustomTableTables[SchemaTableName][]> {
  return {
    customTables: [{ id, name }],
    tableFields: assignSortKeys(fields).map(({ choices, ...field }) => ({ ...field, tableId: id })),
    fieldChoices: fields.flatMap((field) =>
      assignSortKeys(field.choices).map((choice) => ({ ...choice, fieldId: field.id })),
    ),
  };
}

function assignSortKeys<Item>(items: readonly Item[]): (Item & { sortKey: string })[] {
  let sortKey: string | null = null;
  return items.map((item) => {
    sortKey = generateKeyBetween(sortKey, null);
    return { ...item, sortKey };
  });
}

function validateChoiceCount({ id, label, type, choices }: Field): void {
  if (type === 'choice' && choices.length === 0) {
    throw new UserError(`Add a choice to “${label}”.`, { field: getInputName(id, 'choices') });
  }
}

function describeLoss({ stored, edited, lostCells }: FieldMigration): ValueLoss {
  const loss = { fieldLabel: (edited ?? stored).label, valueCount: lostCells.length };
  if (!edited) return { ...loss, cause: 'fieldDeleted' };
  return { ...loss, cause: edited.type === stored.type ? 'choiceDeleted' : 'typeChanged' };
}
