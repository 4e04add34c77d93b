import { sql } from 'kysely';

import { chunkArray, groupByKey } from '@/core/collections/arrays';
import { joinClocks, LOWEST_CLOCK } from '@/core/database/hybridClock';
import { pickChangedValues, type RowChange } from '@/core/database/rowChange';
import { ROWS_PER_INSERT } from '@/core/database/rowWriter';
import type { JournalTables } from '@/core/database/schema/tables';
import type { Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';

import type { RowMerge } from './references';
import type { RowState } from './rowState';

/** Replaces each `local` state with `merged`, keeping the clocks of `merged`. */
export async function saveMerges(
  writer: Writer,
  merges: readonly RowMerge[],
): Promise<RowChange[]> {
  if (merges.length === 0) return [];
  const changes = merges.flatMap((merge) => toRowChange(merge) ?? []);
  await applyChanges(writer, changes);
  writer.logMergedChanges(changes);

  const states = merges.map((merge) => merge.merged);
  await saveVersions(writer, states);
  await advanceClockPast(writer, states);
  return changes;
}

function toRowChange({ local, merged }: RowMerge): RowChange | null {
  const { tableName } = merged;
  if (!local?.row) return merged.row && { type: 'insert', tableName, row: merged.row };
  if (!merged.row) return { type: 'delete', tableName, row: local.row };
  const values = pickChangedValues(local.row, merged.row);
  const hasChangedValues = Object.keys(values).length > 0;
  return hasChangedValues ? { type: 'update', tableName, row: local.row, values } : null;
}

async function applyChanges(writer: Writer, changes: readonly RowChange[]): Promise<void> {
  const db = writer.db.$extendTables<Pick<JournalTables, 'entries'>>();
  for (const [tableName, tableChanges] of groupByKey(changes, (change) => change.tableName)) {
    const listRows = (type: RowChange['type']) =>
      tableChanges.filter((change) => change.type === type).map((change) => change.row);

    for (const rows of chunkArray(listRows('insert'), ROWS_PER_INSERT)) {
      await db.insertInto(tableName).values(rows).execute();
    }
    for (const change of tableChanges.filter((tableChange) => tableChange.type === 'update')) {
      await db.updateTable(tableName).set(change.values).where('id', '=', change.row.id).execute();
    }
    const deletedIds = listRows('delete').map((row) => row.id);
    if (deletedIds.length > 0) {
      await db.deleteFrom(tableName).where('id', 'in', toValueList(deletedIds)).execute();
    }
  }
}

async function saveVersions({ db }: Writer, states: readonly RowState[]): Promise<void> {
  const versions = states.map((state) => [
    state.id,
    state.tableName,
    joinClocks(state.seenClocks),
    ...(state.row
      ? [state.insertClock, state.columnClocks, null, null]
      : [LOWEST_CLOCK, {}, state.deleteClock, state.ownerId]),
  ]);
  await sql`
    insert or replace into rowVersions
      (rowId, tableName, mergedClocks, insertClock, columnClocks, deleteClock, ownerId)
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
    from json_each(${JSON.stringify(versions)})`.execute(db);
}

/** Makes this device's next edit newer than all of `states`, even if its wall clock is behind. */
export async function advanceClockPast({ db }: Writer, states: readonly RowState[]): Promise<void> {
  const lastClock = states
    .flatMap((state) => state.seenClocks)
    .reduce((latest, clock) => (clock > latest ? clock : latest), LOWEST_CLOCK);
  await db
    .updateTable('deviceState')
    .set({ lastClock })
    .where('lastClock', '<', lastClock)
    .execute();
}
