import type { RowChange } from '@/core/database/rowChange';
import type { Writer } from '@/core/database/transaction';

import { mergeStates } from './mergeStates';
import { getStates, listReferringKeys } from './readStates';
import { REQUIRED_REFERENCES, resolveReferences, type RowMerge } from './references';
import { areStatesEqual, formatRowKey, type LiveState, type RowState } from './rowState';
import { saveMerges } from './saveMerges';

export type MergeResult = {
  /** The rows that were inserted, updated or deleted. */
  changes: RowChange[];
  /** The incoming states that the journal now holds exactly. */
  adoptedStates: RowState[];
  /** The incoming rows that stay deleted. `writer.insertRows` brings them back on every device. */
  deletedStates: LiveState[];
};

/**
 * Merges validated `states` into the journal. They must hold each row once, and an owner together
 * with all its parts, as a page of `getStatePage` does. Merging them again changes nothing.
 */
export async function mergeRows(writer: Writer, states: readonly RowState[]): Promise<MergeResult> {
  const mergesByKey = await mergeWithLocalStates(writer, states);
  await addRowsReferringToDeletedRows(writer, mergesByKey);
  resolveReferences(mergesByKey);

  const merges = [...mergesByKey.values()];
  const changedMerges = merges.filter(
    ({ local, merged }) => !local || !areStatesEqual(local, merged),
  );
  return {
    changes: await saveMerges(writer, changedMerges),
    adoptedStates: merges.flatMap(({ incoming, merged }) =>
      incoming && areStatesEqual(incoming, merged) ? [incoming] : [],
    ),
    deletedStates: merges.flatMap(({ incoming, merged }) =>
      incoming?.row && !merged.row ? [incoming] : [],
    ),
  };
}

async function mergeWithLocalStates(writer: Writer, states: readonly RowState[]) {
  const localStates = await getStates(writer, states);
  const localStatesByKey = new Map(localStates.map((state) => [formatRowKey(state), state]));
  const mergesByKey = new Map<string, RowMerge>();
  for (const incoming of states) {
    const key = formatRowKey(incoming);
    const local = localStatesByKey.get(key);
    const merged =
      local && !areStatesEqual(local, incoming) ? mergeStates(local, incoming) : incoming;
    mergesByKey.set(key, { local, incoming, merged });
  }
  return mergesByKey;
}

async function addRowsReferringToDeletedRows(writer: Writer, mergesByKey: Map<string, RowMerge>) {
  const deletedKeys = [...mergesByKey.values()]
    .filter(({ local, merged }) => local?.row && !merged.row)
    .map(({ merged }) => merged);
  const referringKeys = await listReferringKeys(writer, REQUIRED_REFERENCES, deletedKeys);
  const missingKeys = referringKeys.filter((key) => !mergesByKey.has(formatRowKey(key)));
  for (const local of await getStates(writer, missingKeys)) {
    mergesByKey.set(formatRowKey(local), { local, merged: local });
  }
}
