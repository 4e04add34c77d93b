import { sql } from 'kysely';

import { OWNER_REFERENCES, type RowKey } from '@/core/database/rowOwners';
import type { Reader } from '@/core/database/transaction';

import { getGroupStates } from './readStates';
import type { RowState } from './rowState';

export type PageCursor = { stage: number; id: string; tableName: string };

/** `nextCursor` is `null` on the last page. */
export type StatePage = { states: RowState[]; nextCursor: PageCursor | null };

type KeyPage = { keys: RowKey[]; nextCursor: PageCursor | null };

export const FIRST_PAGE: PageCursor = { stage: 0, id: '', tableName: '' };

/** Merging a page of this many row groups takes about 100 ms. */
const DEFAULT_PAGE_SIZE = 500;

/**
 * The order in which states must be merged. A row that others require comes before them, and its
 * tombstone after theirs. Routines follow entries, so that no run is generated a second time.
 */
const MERGE_STAGE = sql<number>`case
  when tableName = 'routines' then 2
  when tableName not in ('customTables', 'tableFields', 'fieldChoices', 'persons', 'templates') then 1
  when deleteClock is null then 0
  when tableName = 'fieldChoices' then 2
  when tableName = 'tableFields' then 3
  else 4 end`;

const STAGE_COUNT = 5;

const KEY_SOURCES = {
  allGroups: sql`rowVersions
    where tableName not in (${sql.join(OWNER_REFERENCES.map(({ tableName }) => tableName))})`,
  syncQueue: sql`syncQueue cross join rowVersions using (rowId, tableName) where true`,
};

/**
 * Reads a page of the whole journal, tombstones and hidden entries included. It holds complete row
 * groups, so it can be passed to `mergeRows`. Merge the pages in the order in which they were read.
 */
export async function getStatePage(
  reader: Reader,
  cursor: PageCursor,
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<StatePage> {
  const { keys, nextCursor } = await getKeyPage(reader, 'allGroups', cursor, pageSize);
  return { states: await getGroupStates(reader, keys), nextCursor };
}

/** Reads the keys of `source` that follow `cursor` in merge order. */
export async function getKeyPage(
  { db }: Reader,
  source: keyof typeof KEY_SOURCES,
  cursor: PageCursor,
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<KeyPage> {
  const keys: RowKey[] = [];
  for (let stage = cursor.stage; stage < STAGE_COUNT; stage++) {
    const start = stage === cursor.stage ? cursor : FIRST_PAGE;
    const { rows } = await sql<RowKey>`
      select tableName, rowId as id from ${KEY_SOURCES[source]}
        and (rowId, tableName) > (${start.id}, ${start.tableName}) and ${MERGE_STAGE} = ${stage}
      order by rowId, tableName limit ${pageSize - keys.length}`.execute(db);
    keys.push(...rows);
    const lastKey = keys[pageSize - 1];
    if (lastKey) return { keys, nextCursor: { stage, ...lastKey } };
  }
  return { keys, nextCursor: null };
}
