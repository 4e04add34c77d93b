import { getAttachmentsByEntry } from '@/core/attachments/attachments';
import { getChecklistSummaries, type ChecklistSummary } from '@/core/checklists/checklistSummaries';
import { getIds } from '@/core/collections/arrays';
import type { AttachmentRow } from '@/core/database/schema/attachments';
import type { ContentKind } from '@/core/database/schema/entries';
import type { Reader } from '@/core/database/transaction';
import type { Entry } from '@/core/entries/entry';
import { getMealSummaries, type MealSummary } from '@/core/meals/mealSummaries';
import { getOverlapsByEntry } from '@/core/planner/itemOverlaps';
import type { PlannerItem } from '@/core/planner/plannerItems';
import { countRepliesByEntry } from '@/core/replies/replies';
import { getRowSummaries, type RowSummary } from '@/core/tables/rowValues';
import type { Tag } from '@/core/tags/tagLabel';
import { getTagsByEntry } from '@/core/tags/tagQueries';

/** An entry with everything that its card shows. `entry.body` is cut to an excerpt. */
export type FeedItem = {
  entry: Entry;
  checklist: ChecklistSummary | undefined;
  meal: MealSummary | undefined;
  row: RowSummary | undefined;
  overlaps: PlannerItem[];
  attachments: AttachmentRow[];
  tags: Tag[];
  replyCount: number;
};

const EXCERPT_LENGTH = 500;

export function toExcerpt(entry: Entry): Entry {
  return { ...entry, body: entry.body.slice(0, EXCERPT_LENGTH) };
}

/** Loads the cards of `entries` with a fixed number of queries. */
export async function getFeedItems(reader: Reader, entries: readonly Entry[]): Promise<FeedItem[]> {
  if (entries.length === 0) return [];
  const getIdsOfKind = (kind: ContentKind) =>
    getIds(entries.filter((entry) => entry.contentKind === kind));

  const checklists = await getChecklistSummaries(reader, getIdsOfKind('checklist'));
  const meals = await getMealSummaries(reader, getIdsOfKind('meal'));
  const rows = await getRowSummaries(reader, entries);
  const overlaps = await getOverlapsByEntry(reader, entries);
  const attachments = await getAttachmentsByEntry(reader, getIds(entries));
  const tags = await getTagsByEntry(reader, getIds(entries));
  const replyCounts = await countRepliesByEntry(reader, getIds(entries));

  return entries.map((entry) => ({
    entry: toExcerpt(entry),
    checklist: checklists.get(entry.id),
    meal: meals.get(entry.id),
    row: rows.get(entry.id),
    overlaps: overlaps.get(entry.id) ?? [],
    attachments: attachments.get(entry.id) ?? [],
    tags: tags.get(entry.id) ?? [],
    replyCount: replyCounts.get(entry.id) ?? 0,
  }));
}
