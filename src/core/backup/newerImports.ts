import { LOWEST_CLOCK } from '@/core/database/hybridClock';
import type { Writer } from '@/core/database/transaction';
import { getGroupStates, getStates } from '@/core/merge/readStates';
import { formatRowKey, getColumnClock, type LiveState, type RowState } from '@/core/merge/rowState';
import { advanceClockPast } from '@/core/merge/saveMerges';

const PRIVACY_COLUMNS = ['isHidden', 'isBlurred'];

/**
 * Imported rows have the lowest clock, so any backup would override them. Where an export was made
 * after the backup, this turns what differs from `backupStates` into an edit of this device.
 */
export async function protectNewerImports(writer: Writer, backupStates: readonly RowState[]) {
  const backupStatesByKey = new Map(backupStates.map((state) => [formatRowKey(state), state]));
  const pairWithBackup = (states: RowState[]) =>
    states.flatMap((local) => {
      const backup = backupStatesByKey.get(formatRowKey(local));
      return local.row && backup?.row && local.insertClock === LOWEST_CLOCK
        ? [{ local, backup }]
        : [];
    });

  const entryKeys = backupStates.filter(({ tableName }) => tableName === 'entries');
  const newerEntries = pairWithBackup(await getStates(writer, entryKeys))
    .filter(({ local, backup }) => isNewerImport(local, backup))
    .map(({ local }) => local);
  if (newerEntries.length === 0) return;

  await advanceClockPast(writer, backupStates);
  for (const { local, backup } of pairWithBackup(await getGroupStates(writer, newerEntries))) {
    await writer.restampRows(local.tableName, [local.id], listProtectedColumns(local, backup));
  }
}

/** A routine's entry also has the lowest clock, but on every device, and is generated unedited. */
function isNewerImport(local: LiveState, backup: LiveState): boolean {
  const updatedAt = Number(local.row.updatedAt);
  const wasEditedBeforeImport =
    getColumnClock(local, 'updatedAt') === LOWEST_CLOCK && updatedAt > Number(local.row.createdAt);
  const isImport = backup.insertClock !== LOWEST_CLOCK || wasEditedBeforeImport;
  return isImport && updatedAt > Number(backup.row.updatedAt);
}

function listProtectedColumns(local: LiveState, backup: LiveState): string[] {
  return (
    Object.entries(local.row)
      .filter(([column, value]) => value !== backup.row[column])
      .filter(([column]) => getColumnClock(local, column) === LOWEST_CLOCK)
      // An export does not hold every value, and a backup may always conceal an entry.
      .filter(
        ([column, value]) => value !== null && !(PRIVACY_COLUMNS.includes(column) && value === 0),
      )
      .map(([column]) => column)
  );
}
