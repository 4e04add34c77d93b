/**
 * A document's id is its entry's Julian day times `IDS_PER_DAY`, plus a serial number. FTS5 reads
 * in id order, so it finds the newest matches, or those of a period, without visiting the others.
 */
import { sql } from 'kysely';

import type { SearchDocumentRow } from '@/core/database/schema/search';
import type { Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { selectEntriesIncludingPrivate } from '@/core/entries/entryAccess';
import type { Day } from '@/core/time/days';

const IDS_PER_DAY = sql.lit(2 ** 24);

/** The columns of an entry that its document id depends on. */
export const DOCUMENT_ID_COLUMNS = ['day', 'startAt'];

/** Creates a document for each of `entryIds` that still exists. Returns them in id order. */
export async function insertSearchDocuments(
  writer: Writer,
  entryIds: readonly string[],
): Promise<SearchDocumentRow[]> {
  const day = sql`coalesce(date(entry.startAt / 1000, 'unixepoch'), entry.day)`;
  const entries = selectEntriesIncludingPrivate(writer)
    .select(['entry.id as entryId', 'entry.time', buildFirstId(day).as('firstId')])
    .where('entry.id', 'in', toValueList(entryIds));

  const { rows } = await sql<SearchDocumentRow>`
    insert into searchDocuments (id, entryId)
    select
      coalesce(
        (select max(id) from searchDocuments where id > firstId and id < firstId + ${IDS_PER_DAY}),
        firstId
      ) + row_number() over (partition by firstId order by time, entryId),
      entryId
    from ${entries}
    returning id, entryId`.execute(writer.db);
  return rows.sort((left, right) => left.id - right.id);
}

/** A block is filed under its UTC day, so both bounds leave a day's margin for any time zone. */
export function buildLowerIdBound(firstDay: Day) {
  return sql<number>`${buildFirstId(firstDay)} - ${IDS_PER_DAY}`;
}

export function buildUpperIdBound(lastDay: Day) {
  return sql<number>`${buildFirstId(lastDay)} + 2 * ${IDS_PER_DAY}`;
}

function buildFirstId(day: Day | ReturnType<typeof sql>) {
  return sql<number>`cast(julianday(${day}) as integer) * ${IDS_PER_DAY}`;
}
