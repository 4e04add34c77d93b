import * as v from 'valibot';

import { isValidFileId } from '@/core/files/fileStore';
import { isValidDay } from '@/core/time/days';

import type { EntryDocument } from './entryDocument';

const text = v.string();
const number = v.number();
const nullableText = v.nullable(text);
const nullableNumber = v.nullable(number);
const flag = v.picklist([0, 1]);
const day = v.pipe(text, v.check(isValidDay));

function createPartsSchema<Columns extends v.ObjectEntries>(columns: Columns) {
  return v.array(v.object({ id: text, entryId: text, ...columns }));
}

const DOCUMENT_SCHEMA: v.GenericSchema<unknown, EntryDocument> = v.object({
  entry: v.object({
    id: text,
    contentKind: v.picklist(['note', 'journal', 'checklist', 'meal', 'row']),
    day,
    time: v.pipe(text, v.isoTime()),
    startAt: nullableNumber,
    durationMs: v.pipe(number, v.safeInteger(), v.minValue(1)),
    mealSlot: v.nullable(v.picklist(['breakfast', 'lunch', 'dinner', 'snack'])),
    tableId: nullableText,
    isPending: flag,
    isBlurred: flag,
    isHidden: flag,
    createdAt: number,
    updatedAt: number,
    title: text,
    body: text,
  }),
  attachments: createPartsSchema({
    fileId: v.pipe(text, v.check(isValidFileId)),
    fileName: text,
    mimeType: text,
    byteCount: number,
    aspectRatio: nullableNumber,
    durationMs: nullableNumber,
    placeholderPng: nullableText,
    sortKey: text,
  }),
  cells: createPartsSchema({ fieldId: text, value: v.union([text, number]) }),
  checklistItems: createPartsSchema({
    parentItemId: nullableText,
    sortKey: text,
    text,
    note: text,
    dueDay: v.nullable(day),
    createdAt: number,
    completedAt: nullableNumber,
  }),
  dishes: createPartsSchema({
    sortKey: text,
    name: text,
    foodId: nullableText,
    recipeId: nullableText,
    kcal: nullableNumber,
    protein: nullableNumber,
    carbs: nullableNumber,
    fat: nullableNumber,
    partialNutrients: text,
    foodPortionId: nullableText,
    unitName: nullableText,
    unitGrams: nullableNumber,
  }),
  entryTags: createPartsSchema({ label: text }),
  portions: createPartsSchema({ dishId: text, personId: text, amount: number }),
});

/** Parses a document that may come from another device or a file. Returns `null` if it is invalid. */
export function parseDocument(json: string): EntryDocument | null {
  const result = v.safeParse(v.pipe(text, v.parseJson(), DOCUMENT_SCHEMA), json);
  return result.success ? result.output : null;
}
