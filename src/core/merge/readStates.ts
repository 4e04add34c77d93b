import { sql } from 'kysely';

import { getIds, groupByKey, indexById } from '@/core/collections/arrays';
import { splitClocks } from '@/core/database/hybridClock';
import type { JournalRow } from '@/core/database/rowChange';
import { OWNER_REFERENCES, type RowKey, type RowReference } from '@/core/database/rowOwners';
import type { RowVersionRow } from '@/core/database/schema/system';
import type { Reader } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';

import type { RowState } from './rowState';
import { createVersionVector } from './versionVector';

/** Reads the states of those `keys` that this journal knows, whoever the viewer is. */
export async function getStates({ db }: Reader, keys: readonly RowKey[]): Promise<RowState[]> {
  const states: RowState[] = [];
  for (const [tableName, tableKeys] of groupByKey(keys, (key) => key.tableName)) {
    const idList = toValueList(getIds(tableKeys));
    const versions = await db
      .selectFrom('rowVersions')
      .selectAll()
      .where('rowId', 'in', idList)
      .where('tableName', '=', tableName)
      .execute();
    if (versions.length === 0) continue;

    const { rows } = await sql<JournalRow>`
      select * from ${sql.table(tableName)} where id in ${idList}`.execute(db);
    const rowsById = indexById(rows);
    for (const version of versions) {
      states.push(toRowState(tableName, version, rowsById.get(version.rowId)));
    }
  }
  return states;
}

/** Reads the states of `ownerKeys` and of all their parts, deleted ones included. */
export async function getGroupStates(
  reader: Reader,
  ownerKeys: readonly RowKey[],
): Promise<RowState[]> {
  const partKeys = await listReferringKeys(reader, OWNER_REFERENCES, ownerKeys);
  const deletedPartKeys = await reader.db
    .selectFrom('rowVersions')
    .select(['tableName', 'rowId as id'])
    .where('ownerId', 'in', toValueList(getIds(ownerKeys)))
    .$castTo<RowKey>()
    .execute();
  return getStates(reader, [...ownerKeys, ...partKeys, ...deletedPartKeys]);
}

/** The rows that refer to any of `targetKeys` through one of `references`. */
export async function listReferringKeys(
  { db }: Reader,
  references: readonly RowReference[],
  targetKeys: readonly RowKey[],
): Promise<RowKey[]> {
  const targetsByTable = groupByKey(targetKeys, (key) => key.tableName);
  const keys: RowKey[] = [];
  for (const { tableName, column, targetTableName } of references) {
    const targets = targetsByTable.get(targetTableName);
    if (!targets) continue;
    const { rows } = await sql<{ id: string }>`
      select id from ${sql.table(tableName)}
      where ${sql.ref(column)} in ${toValueList(getIds(targets))}`.execute(db);
    for (const { id } of rows) keys.push({ tableName, id });
  }
  return keys;
}

function toRowState(
  tableName: RowKey['tableName'],
  version: RowVersionRow,
  row: JournalRow | undefined,
): RowState {
  const { rowId: id, insertClock, deleteClock, ownerId } = version;
  const columnClocks = JSON.parse(version.columnClocks) as Record<string, string>;
  const seenClocks = createVersionVector(
    [insertClock, ...Object.values(columnClocks), version.mergedClocks].flatMap(splitClocks),
  );
  return row
    ? { tableName, id, row, insertClock, columnClocks, seenClocks }
    : { tableName, id, row: null, deleteClock: deleteClock ?? insertClock, ownerId, seenClocks };
}
