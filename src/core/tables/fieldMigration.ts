import type { CellRow, CellValue } from '@/core/database/schema/customTables';
import type { Writer } from '@/core/database/transaction';
import { selectEntriesIncludingPrivate } from '@/core/entries/entryAccess';

import { formatPlainValue } from './formatCell';
import { addChoices } from './normalizeTable';
import { parseCell } from './parseCell';
import type { Field } from './tables';

/** What an edit of `stored` does to its cells. `edited` is undefined for a deleted field. */
export type FieldMigration = {
  stored: Field;
  edited: Field | undefined;
  convertedCells: CellRow[];
  lostCells: CellRow[];
};

/** Covers the cells of blurred and hidden rows too. It writes nothing. */
export async function planFieldMigration(
  writer: Writer,
  { stored, edited }: Pick<FieldMigration, 'stored' | 'edited'>,
  decimalSeparator: string,
): Promise<FieldMigration> {
  const migration: FieldMigration = { stored, edited, convertedCells: [], lostCells: [] };
  const isChoiceKept = (choiceId: CellValue) => edited?.choices.some(({ id }) => id === choiceId);
  const isTypeKept = edited?.type === stored.type;
  const isChoiceRemoved =
    stored.type === 'choice' && !stored.choices.every(({ id }) => isChoiceKept(id));
  if (isTypeKept && !isChoiceRemoved) return migration;

  const rows = await selectEntriesIncludingPrivate(writer)
    .innerJoin('cells', 'cells.entryId', 'entry.id')
    .selectAll('cells')
    .select(['entry.isBlurred', 'entry.isHidden'])
    .where('cells.fieldId', '=', stored.id)
    .execute();
  const cells = rows.map(({ isBlurred, isHidden, ...cell }) => cell);
  if (!edited) return { ...migration, lostCells: cells };
  if (isTypeKept)
    return { ...migration, lostCells: cells.filter(({ value }) => !isChoiceKept(value)) };

  // Choices are visible to anyone, so the value of a blurred or hidden row never becomes one.
  const publicLabels = rows
    .filter(({ isBlurred, isHidden }) => !isBlurred && !isHidden)
    .map(({ value }) => formatPlainValue(stored, value, decimalSeparator));
  const target =
    edited.type === 'choice' ? addChoices(edited, publicLabels, writer.generateId) : edited;
  for (const cell of cells) {
    const value = convertValue(cell.value, { source: stored, target, decimalSeparator });
    if (value === null) migration.lostCells.push(cell);
    else migration.convertedCells.push({ ...cell, value });
  }
  return { ...migration, edited: target };
}

function convertValue(
  value: CellValue,
  { source, target, decimalSeparator }: { source: Field; target: Field; decimalSeparator: string },
): CellValue | null {
  if (source.type === 'boolean' && target.type === 'number') return value === 'yes' ? 1 : 0;
  const text = formatPlainValue(source, value, decimalSeparator);
  const textWithUnit = target.type === 'text' ? `${text} ${source.unit}` : text;
  const parsed = parseCell(target, textWithUnit, decimalSeparator);
  return parsed.status === 'valid' ? parsed.value : null;
}
