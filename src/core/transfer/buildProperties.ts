import { buildItemTree, type ItemNode } from '@/core/checklists/itemTree';
import type { DishRow, PortionRow } from '@/core/database/schema/meals';
import { getLocalDateTime, getTimeRange } from '@/core/entries/entry';
import type { EntryDocument } from '@/core/entries/entryDocument';
import { sortDishes } from '@/core/meals/mealParts';
import type { Person } from '@/core/persons/persons';
import type { ThreadReply } from '@/core/replies/thread';
import { formatPlainValue } from '@/core/tables/formatCell';
import { listFilledFields, type RowSummary } from '@/core/tables/rowValues';
import { toDay, toLocalTime } from '@/core/time/days';

import {
  MARKDOWN_FORMAT_VERSION,
  type AttachmentProperties,
  type DishProperties,
  type EntryProperties,
  type ItemProperties,
  type ReplyProperties,
  type TableProperties,
} from './entryProperties';

/** An entry with everything that its Markdown file names. */
export type ExportedEntry = {
  document: EntryDocument;
  replies: ThreadReply[];
  persons: Person[];
  row: RowSummary | undefined;
};

/** An empty or default value becomes `undefined`, which YAML omits. */
export function buildEntryProperties(
  { document, replies, persons, row }: ExportedEntry,
  attachments: AttachmentProperties[],
): EntryProperties {
  const { entry, checklistItems, dishes, portions, entryTags } = document;
  const { day, time } = getLocalDateTime(entry);
  const itemNodes = [...buildItemTree(checklistItems).nodesById.values()];
  return {
    title: entry.title || undefined,
    kind: entry.contentKind,
    date: `${day}T${time}`,
    start: formatOptionalTimestamp(entry.startAt),
    end: formatOptionalTimestamp(getTimeRange(entry)?.endAt ?? null),
    tags: omitIfEmpty(entryTags.map((chip) => chip.label)),
    blurred: entry.isBlurred === 1 || undefined,
    hidden: entry.isHidden === 1 || undefined,
    created: formatTimestamp(entry.createdAt),
    updated: formatTimestamp(entry.updatedAt),
    items: omitIfEmpty(itemNodes.map(buildItemProperties)),
    meal: entry.mealSlot ?? undefined,
    dishes: omitIfEmpty(
      sortDishes(dishes).map((dish) => buildDishProperties(dish, portions, persons)),
    ),
    table: row && buildTableProperties(row),
    pending: entry.isPending === 1 || undefined,
    attachments: omitIfEmpty(attachments),
    replies: omitIfEmpty(replies.map(buildReplyProperties)),
    id: entry.id,
    daystrand: MARKDOWN_FORMAT_VERSION,
  };
}

function buildItemProperties({ item, depth }: ItemNode): ItemProperties {
  return {
    text: item.text,
    depth: depth || undefined,
    note: item.note || undefined,
    due: item.dueDay ?? undefined,
    created: formatTimestamp(item.createdAt),
    completed: formatOptionalTimestamp(item.completedAt),
    id: item.id,
  };
}

function buildReplyProperties(reply: ThreadReply): ReplyProperties {
  return {
    text: reply.body,
    depth: reply.depth || undefined,
    date: `${toDay(reply.createdAt)} ${toLocalTime(reply.createdAt)}`,
    created: formatTimestamp(reply.createdAt),
    edited: formatOptionalTimestamp(reply.editedAt),
    id: reply.id,
  };
}

function buildDishProperties(
  dish: DishRow,
  portions: readonly PortionRow[],
  persons: readonly Person[],
): DishProperties {
  return {
    name: dish.name,
    kcal: dish.kcal ?? undefined,
    protein: dish.protein ?? undefined,
    carbs: dish.carbs ?? undefined,
    fat: dish.fat ?? undefined,
    partial: dish.partialNutrients || undefined,
    unit: dish.unitName ?? undefined,
    unitGrams: dish.unitGrams ?? undefined,
    portions: persons.flatMap((person) =>
      portions
        .filter(({ dishId, personId }) => dishId === dish.id && personId === person.id)
        .map(({ amount, personId }) => ({ person: person.name, amount, personId })),
    ),
    foodId: dish.foodId ?? undefined,
    foodPortionId: dish.foodPortionId ?? undefined,
    recipeId: dish.recipeId ?? undefined,
    id: dish.id,
  };
}

function buildTableProperties(row: RowSummary): TableProperties {
  const values = listFilledFields(row).map(({ field, value }) => ({
    label: field.label,
    value: formatPlainValue(field, value),
    unit: field.unit || undefined,
    type: field.type,
    key: field.key,
    fieldId: field.id,
    choiceId: field.type === 'choice' ? String(value) : undefined,
  }));
  return { name: row.table.name, values, id: row.table.id };
}

function omitIfEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

function formatTimestamp(instant: number): string {
  return new Date(instant).toISOString();
}

function formatOptionalTimestamp(instant: number | null): string | undefined {
  return instant === null ? undefined : formatTimestamp(instant);
}
