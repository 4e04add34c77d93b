import { validate as isUuid } from 'uuid';

import { getIds } from '@/core/collections/arrays';
import type { CellValue } from '@/core/database/schema/customTables';
import type { Reader } from '@/core/database/transaction';
import type { EntryDocument } from '@/core/entries/entryDocument';
import { removeUnusedDishes } from '@/core/meals/mealDocument';
import { refreshMealDocuments } from '@/core/meals/refreshDishes';
import { listPersons } from '@/core/persons/persons';
import { formatPlainValue } from '@/core/tables/formatCell';
import { parseCell } from '@/core/tables/parseCell';
import { getTable, type Field } from '@/core/tables/tables';
import { toDay } from '@/core/time/days';

import { moveDocument } from './templateDocument';

/** What a template referred to that has since been deleted. */
export type MissingReference = 'table' | 'someValues' | 'allPersons' | 'somePersons';

export type ResolvedDocument = {
  document: EntryDocument;
  missingReference: MissingReference | null;
};

/** An entry that has lost only some of its persons or values is still made, without them. */
export function canInstantiate({ missingReference }: ResolvedDocument): boolean {
  return missingReference !== 'table' && missingReference !== 'allPersons';
}

/** Dates a stored document today, and updates it to the current persons, foods and table. */
export async function resolveDocument(
  reader: Reader,
  storedDocument: EntryDocument,
): Promise<ResolvedDocument> {
  const document = moveDocument(storedDocument, toDay(reader.now));
  if (document.entry.contentKind === 'meal') return resolveMeal(reader, document);
  if (document.entry.contentKind === 'row') return resolveRow(reader, document);
  return { document, missingReference: null };
}

async function resolveMeal(reader: Reader, meal: EntryDocument): Promise<ResolvedDocument> {
  const [document = meal] = await refreshMealDocuments(reader, [meal]);
  const personIds = getIds(await listPersons(reader));
  const portions = document.portions.filter(({ personId }) => personIds.includes(personId));

  if (portions.length === document.portions.length) return { document, missingReference: null };
  // The dishes stay, so that the editor can assign them to another person.
  if (portions.length === 0) {
    return { document: { ...document, portions }, missingReference: 'allPersons' };
  }
  return {
    document: removeUnusedDishes({ ...document, portions }),
    missingReference: 'somePersons',
  };
}

async function resolveRow(reader: Reader, row: EntryDocument): Promise<ResolvedDocument> {
  const table = await getTable(reader, row.entry.tableId);
  if (!table) return { document: { ...row, cells: [] }, missingReference: 'table' };

  const cells = row.cells.flatMap((cell) => {
    const field = table.fields.find(({ id }) => id === cell.fieldId);
    const value = field ? convertValue(field, cell.value) : null;
    return value === null ? [] : [{ ...cell, value }];
  });
  const missingReference = cells.length < row.cells.length ? 'someValues' : null;
  return { document: { ...row, cells }, missingReference };
}

/** Converts `value` to the type that `field` has now, or returns `null` if it does not fit. */
function convertValue(field: Field, value: CellValue): CellValue | null {
  if (field.type === 'number' && typeof value === 'number') return value;
  const isFormerChoiceId = field.type !== 'choice' && isUuid(value);
  const parsed = parseCell(field, formatPlainValue(field, value));
  return parsed.status === 'valid' && !isFormerChoiceId ? parsed.value : null;
}
