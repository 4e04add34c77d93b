import { getIds, groupByKey, indexById } from '@/core/collections/arrays';
import { getOwnerId } from '@/core/database/rowOwners';
import type { JournalTableName, JournalTables } from '@/core/database/schema/tables';
import type { Reader, Writer } from '@/core/database/transaction';
import { mergeStates } from '@/core/merge/mergeStates';
import { getStates } from '@/core/merge/readStates';
import { REQUIRED_REFERENCES } from '@/core/merge/references';
import { formatRowKey, type LiveState, type RowState } from '@/core/merge/rowState';

function isLiveEntry({ tableName, row }: RowState): boolean {
  return tableName === 'entries' && row !== null;
}

/** Counts the entries among `states` that a merge would leave deleted. */
export async function countDeletedEntries(reader: Reader, states: readonly RowState[]) {
  const entriesById = indexById(states.filter(isLiveEntry));
  const localStates = await getStates(reader, [...entriesById.values()]);
  return localStates.filter(
    (local) => !local.row && !mergeStates(local, entriesById.get(local.id) ?? local).row,
  ).length;
}

/**
 * Returns a function to call with the `deletedStates` of each merged page, in order. It inserts the
 * entries again with their parts, and with any deleted table, field, choice or person they need.
 */
export function createDeletedEntryRestorer() {
  const deletedStatesByKey = new Map<string, LiveState>();

  function takeRequiredStates({ tableName, row }: LiveState): LiveState[] {
    const references = REQUIRED_REFERENCES.filter((reference) => reference.tableName === tableName);
    return references.flatMap(({ column, targetTableName }) => {
      const key = formatRowKey({ tableName: targetTableName, id: String(row[column]) });
      const target = deletedStatesByKey.get(key);
      deletedStatesByKey.delete(key);
      return target ? [target, ...takeRequiredStates(target)] : [];
    });
  }

  return async (writer: Writer, deletedStates: readonly LiveState[]): Promise<void> => {
    const entryIds = new Set(getIds(deletedStates.filter(isLiveEntry)));
    const entryStates: LiveState[] = [];
    for (const state of deletedStates) {
      if (entryIds.has(getOwnerId(state.tableName, state.row) ?? state.id)) entryStates.push(state);
      else deletedStatesByKey.set(formatRowKey(state), state);
    }

    const states = [...entryStates, ...entryStates.flatMap(takeRequiredStates)];
    for (const [tableName, tableStates] of groupByKey(states, (state) => state.tableName)) {
      const rows = tableStates.map((state) => state.row);
      await writer.insertRows(tableName, rows as JournalTables[JournalTableName][]);
    }
  };
}
