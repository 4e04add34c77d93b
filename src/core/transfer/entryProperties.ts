// The front matter of an exported entry. docs/formats.md describes each property.
import * as v from 'valibot';

import { ID_SCHEMA } from '@/core/database/rowSchemas';
import { MEAL_SLOTS } from '@/core/meals/mealSlots';
import { FIELD_TYPES } from '@/core/tables/formatCell';
import { isValidDay } from '@/core/time/days';

export const MARKDOWN_FORMAT_VERSION = 1;

/** Joplin's name for it too. Nothing in this directory is imported as a note. */
export const RESOURCE_DIRECTORY = '_resources';

// Front matter is parsed with YAML's failsafe schema, so every scalar arrives as a string.
const id = ID_SCHEMA;
const text = v.string();
const quantity = v.pipe(text, v.transform(Number), v.finite(), v.minValue(0));
const depth = v.optional(v.pipe(quantity, v.integer(), v.maxValue(10_000)));
const timestamp = v.pipe(
  text,
  v.check((value) => /^\d{4}-/.test(value) && !Number.isNaN(Date.parse(value))),
);
const flag = v.optional(
  v.pipe(
    text,
    v.transform((value) => !/^(false|no|0)$/i.test(value)),
  ),
);

const ITEM_SCHEMA = v.object({
  text,
  depth,
  note: v.optional(text),
  due: v.optional(v.pipe(text, v.check(isValidDay))),
  created: timestamp,
  completed: v.optional(timestamp),
  id,
});

const REPLY_SCHEMA = v.object({
  text,
  depth,
  date: text,
  created: timestamp,
  edited: v.optional(timestamp),
  id,
});

const ATTACHMENT_SCHEMA = v.object({ name: text, type: text, path: text, id });

const DISH_SCHEMA = v.object({
  name: text,
  kcal: v.optional(quantity),
  protein: v.optional(quantity),
  carbs: v.optional(quantity),
  fat: v.optional(quantity),
  partial: v.optional(text),
  unit: v.optional(text),
  unitGrams: v.optional(quantity),
  portions: v.array(v.object({ person: text, amount: quantity, personId: id })),
  foodId: v.optional(id),
  foodPortionId: v.optional(id),
  recipeId: v.optional(id),
  id,
});

const CELL_SCHEMA = v.object({
  label: text,
  value: text,
  unit: v.optional(text),
  type: v.picklist(FIELD_TYPES),
  key: text,
  fieldId: id,
  choiceId: v.optional(id),
});

export const ENTRY_PROPERTIES_SCHEMA = v.object({
  title: v.optional(text),
  kind: v.picklist(['note', 'journal', 'checklist', 'meal', 'row']),
  date: text,
  start: v.optional(timestamp),
  end: v.optional(timestamp),
  tags: v.optional(v.array(text)),
  blurred: flag,
  hidden: flag,
  created: timestamp,
  updated: timestamp,
  items: v.optional(v.array(ITEM_SCHEMA)),
  meal: v.optional(v.picklist(MEAL_SLOTS)),
  dishes: v.optional(v.array(DISH_SCHEMA)),
  table: v.optional(v.object({ name: text, values: v.array(CELL_SCHEMA), id })),
  pending: flag,
  attachments: v.optional(v.array(ATTACHMENT_SCHEMA)),
  replies: v.optional(v.array(REPLY_SCHEMA)),
  id,
  daystrand: quantity,
});

export type EntryProperties = v.InferOutput<typeof ENTRY_PROPERTIES_SCHEMA>;
export type ItemProperties = v.InferOutput<typeof ITEM_SCHEMA>;
export type ReplyProperties = v.InferOutput<typeof REPLY_SCHEMA>;
export type AttachmentProperties = v.InferOutput<typeof ATTACHMENT_SCHEMA>;
export type DishProperties = v.InferOutput<typeof DISH_SCHEMA>;
export type CellProperties = v.InferOutput<typeof CELL_SCHEMA>;
export type TableProperties = NonNullable<EntryProperties['table']>;
