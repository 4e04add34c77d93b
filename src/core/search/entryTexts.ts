import { getIds } from '@/core/collections/arrays';
import type { Reader } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import type { Entry } from '@/core/entries/entry';
import { selectOpenEntries } from '@/core/entries/entryAccess';
import { getRowTexts } from '@/core/tables/rowText';

import { selectPartText, TEXT_TABLE_NAMES } from './textSources';

export type EntrySummary = Pick<Entry, (typeof SUMMARY_COLUMNS)[number]>;

export type TextPart = { source: (typeof PART_SOURCES)[number]; text: string };

/** All that an entry can be found by: its title, and those of its other texts that are not empty. */
export type EntryText = { entry: EntrySummary; parts: TextPart[] };

type EntryTextRow = EntrySummary & Record<TextPart['source'], string | null | undefined>;

const SUMMARY_COLUMNS = [
  'id',
  'contentKind',
  'day',
  'time',
  'startAt',
  'mealSlot',
  'isHidden',
  'access',
  'title',
] as const;

/** In the order in which they are considered for a snippet. */
const PART_SOURCES = ['cells', 'body', ...TEXT_TABLE_NAMES] as const;

/** Maps those of `entryIds` that are open to the viewer to their texts. */
export async function getEntryTexts(
  reader: Reader,
  entryIds: readonly string[],
): Promise<Map<string, EntryText>> {
  if (entryIds.length === 0) return new Map();
  const rows = await selectOpenEntries(reader)
    .select([...SUMMARY_COLUMNS, 'body'])
    .select(TEXT_TABLE_NAMES.map(selectPartText))
    .where('entry.id', 'in', toValueList(entryIds))
    .execute();
  const tableRowIds = getIds(rows.filter((row) => row.contentKind === 'row'));
  const cellTexts = tableRowIds.length > 0 ? await getRowTexts(reader, tableRowIds) : undefined;

  return new Map(
    rows.map((row) => [row.id, toEntryText({ ...row, cells: cellTexts?.get(row.id) })]),
  );
}

function toEntryText(row: EntryTextRow): EntryText {
  const entry = Object.fromEntries(SUMMARY_COLUMNS.map((column) => [column, row[column]]));
  const parts = PART_SOURCES.map((source) => ({ source, text: row[source]?.trim() ?? '' }));
  return { entry: entry as EntrySummary, parts: parts.filter((part) => part.text !== '') };
}
