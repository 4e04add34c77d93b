import { sql, type RawBuilder } from 'kysely';

import type { EntryRow } from '@/core/database/schema/entries';
import type { Reader, Viewer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';

import type { Entry, EntryAccess } from './entry';

const UNMASKED_COLUMNS = [
  'id',
  'contentKind',
  'day',
  'time',
  'startAt',
  'durationMs',
  'mealSlot',
  'tableId',
  'isPending',
  'isBlurred',
  'isHidden',
  'createdAt',
  'updatedAt',
] as const;

/** The access of `viewer` to a row that has `isHidden`, `isBlurred` and `entryIdColumn`. */
export function buildAccessExpression(
  { canSeeHidden, revealedEntryIds }: Viewer,
  entryIdColumn: string,
): RawBuilder<EntryAccess> {
  const isRevealed =
    revealedEntryIds === 'all'
      ? sql.lit(true)
      : sql`${sql.ref(entryIdColumn)} in ${toValueList(revealedEntryIds)}`;
  return sql<EntryAccess>`(case
    when isHidden and not ${sql.lit(canSeeHidden)} then 'private'
    when isBlurred and not ${isRevealed} then 'blurred'
    else 'open' end)`;
}

/**
 * The query that every read of entries starts from, aliased `entry`. Text is empty unless `access`
 * is `open`. Use this variant only where hidden entries still count: planned time and meal totals.
 */
export function selectEntriesIncludingPrivate({ db, viewer }: Reader) {
  const access = buildAccessExpression(viewer, 'entries.id');
  const maskText = (column: string) => sql<string>`iif(${access} = 'open', ${sql.ref(column)}, '')`;
  const maskedEntries = db
    .$extendTables<{ entries: EntryRow }>()
    .selectFrom('entries')
    .select(UNMASKED_COLUMNS)
    .select([access.as('access'), maskText('title').as('title'), maskText('body').as('body')]);
  return db.selectFrom(maskedEntries.as('entry'));
}

/** The entries that may be listed or counted: open and blurred ones. */
export function selectEntries(reader: Reader) {
  return selectEntriesIncludingPrivate(reader).where('entry.access', '!=', 'private');
}

/** The entries whose content may be shown. Join this to read items, tags, files or replies. */
export function selectOpenEntries(reader: Reader) {
  return selectEntriesIncludingPrivate(reader).where('entry.access', '=', 'open');
}

export type EntryQuery = ReturnType<typeof selectEntries>;

/** Returns `null` for a deleted and a private entry alike, so a link reveals neither. */
export async function getEntry(reader: Reader, entryId: string): Promise<Entry | null> {
  const query = selectEntries(reader).selectAll('entry').where('entry.id', '=', entryId);
  return (await query.executeTakeFirst()) ?? null;
}
