import * as v from 'valibot';

import { isValidFileId } from '@/core/files/fileStore';

import type { JournalTableName, JournalTables } from './schema/tables';

export const ID_SCHEMA = v.pipe(v.string(), v.regex(/^\w[\w:.-]{0,127}$/));

const id = ID_SCHEMA;
const text = v.string();
const integer = v.pipe(v.number(), v.safeInteger());
const real = v.pipe(v.number(), v.finite());
const flag = v.picklist([0, 1]);
const day = v.pipe(v.string(), v.isoDate());
const time = v.pipe(v.string(), v.regex(/^\d\d:\d\d[\d:.]{0,7}$/));
const nutrition = {
  kcal: v.nullable(real),
  protein: v.nullable(real),
  carbs: v.nullable(real),
  fat: v.nullable(real),
};

/** The columns of each journal table. A table or column that is missing here is a type error. */
export const ROW_SCHEMAS = {
  attachments: v.object({
    id,
    entryId: id,
    fileId: v.pipe(v.string(), v.check(isValidFileId)),
    fileName: text,
    mimeType: text,
    byteCount: integer,
    aspectRatio: v.nullable(real),
    durationMs: v.nullable(integer),
    placeholderPng: v.nullable(text),
    sortKey: text,
  }),
  calendarOverrides: v.object({
    id,
    externalEventId: text,
    occurrenceKey: v.nullable(text),
    mode: v.picklist(['hide', 'busy', 'free']),
    title: text,
    day: v.nullable(day),
  }),
  cells: v.object({ id, entryId: id, fieldId: id, value: v.union([text, real]) }),
  checklistItems: v.object({
    id,
    entryId: id,
    parentItemId: v.nullable(id),
    sortKey: text,
    text,
    note: text,
    dueDay: v.nullable(day),
    createdAt: integer,
    completedAt: v.nullable(integer),
  }),
  customTables: v.object({ id, name: text }),
  dashboardWidgets: v.object({
    id,
    sortKey: text,
    tableId: id,
    fieldId: v.nullable(id),
    operation: v.picklist(['count', 'sum', 'average', 'trend']),
    period: v.picklist(['all', 'day', 'week', 'month']),
    trendStatistic: v.picklist(['average', 'sum']),
  }),
  dishes: v.object({
    id,
    entryId: id,
    sortKey: text,
    name: text,
    foodId: v.nullable(id),
    recipeId: v.nullable(id),
    ...nutrition,
    partialNutrients: text,
    foodPortionId: v.nullable(id),
    unitName: v.nullable(text),
    unitGrams: v.nullable(real),
  }),
  entries: v.object({
    id,
    contentKind: v.picklist(['note', 'journal', 'checklist', 'meal', 'row']),
    day,
    time,
    startAt: v.nullable(integer),
    durationMs: v.pipe(integer, v.minValue(1)),
    mealSlot: v.nullable(v.picklist(['breakfast', 'lunch', 'dinner', 'snack'])),
    tableId: v.nullable(id),
    isPending: flag,
    isBlurred: flag,
    isHidden: flag,
    createdAt: integer,
    updatedAt: integer,
    title: text,
    body: text,
  }),
  entryTags: v.object({ id, entryId: id, label: text }),
  fieldChoices: v.object({ id, fieldId: id, sortKey: text, label: text }),
  foodPortions: v.object({ id, foodId: id, name: text, grams: real }),
  foods: v.object({
    id,
    source: v.picklist(['usda', 'openFoodFacts', 'custom']),
    sourceRef: text,
    name: text,
    brand: text,
    searchText: text,
    barcode: v.nullable(text),
    ...nutrition,
  }),
  guidedLinks: v.object({ id, journalEntryId: id, checklistEntryId: id }),
  ingredientAnswers: v.object({ id, foodId: v.nullable(id), gramsPerUnit: v.nullable(real) }),
  persons: v.object({
    id,
    name: text,
    kcalTarget: real,
    proteinTarget: real,
    carbsTarget: real,
    fatTarget: real,
  }),
  portions: v.object({ id, entryId: id, dishId: id, personId: id, amount: real }),
  recipeIngredients: v.object({
    id,
    recipeId: id,
    sortKey: text,
    line: text,
    searchText: text,
    grams: v.nullable(real),
    gramsSource: v.nullable(v.picklist(['weight', 'estimate', 'user'])),
    isSetAside: flag,
    foodId: v.nullable(id),
    foodName: v.nullable(text),
    ...nutrition,
  }),
  recipes: v.object({
    id,
    title: text,
    searchText: text,
    servings: real,
    steps: text,
    sourceUrl: text,
    ...nutrition,
  }),
  replies: v.object({
    id,
    entryId: id,
    parentReplyId: v.nullable(id),
    createdAt: integer,
    editedAt: v.nullable(integer),
    body: text,
  }),
  routines: v.object({
    id,
    templateId: id,
    frequency: v.picklist(['daily', 'weekly', 'monthly']),
    time,
    weekdays: text,
    monthDay: integer,
    hasFixedValues: flag,
    isPaused: flag,
    activeSince: integer,
  }),
  savedTags: v.object({ id, label: text, day: v.nullable(day) }),
  tableFields: v.object({
    id,
    tableId: id,
    sortKey: text,
    key: text,
    label: text,
    type: v.picklist(['text', 'number', 'boolean', 'date', 'choice']),
    unit: text,
  }),
  templates: v.object({ id, isBlurred: flag, isHidden: flag, name: text, document: text }),
} satisfies { [Name in JournalTableName]: v.GenericSchema<unknown, JournalTables[Name]> };

export const JOURNAL_TABLE_NAMES = Object.keys(ROW_SCHEMAS) as JournalTableName[];
