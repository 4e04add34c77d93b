import { prepareCheckpoint, publishCheckpoint, skipToCheckpoint } from './checkpoints';
import { hasAllBatches, listStaleHeadMarkers, type DirectoryIndex } from './directoryIndex';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { openSyncDirectory } from './syncDirectory';
import { SyncError } from './syncError';
import { syncFiles } from './syncFiles';
import { getReceivedCounts } from './syncInbox';
import { writeInRun, type SyncRun, type SyncServices } from './syncRun';
import { getCredentials } from './syncSetup';
import { getSyncState, startNewLog, sumBatchCounts } from './syncState';

/**
 * Exchanges all changes and files with the directory. It makes no request while sync is off, and can
 * be interrupted at any point.
 */
export function syncJournal(
  services: SyncServices,
  onProgress: SyncRun['onProgress'] = () => undefined,
): Promise<void> {
  return services.syncPlatform.runExclusively(async () => {
    let hasMore = true;
    while (hasMore) {
      const state = await services.database.read(getSyncState);
      if (!state) return;
      const directory = await openSyncDirectory(
        services.syncPlatform,
        await getCredentials(services),
      );
      ({ hasMore } = await runRound({ ...services, directory, logId: state.logId, onProgress }));
    }
  });
}

async function runRound(run: SyncRun): Promise<{ hasMore: boolean }> {
  const startedAt = run.clock.now();
  const index = await readIntactIndex(run);
  if (!index) {
    await writeInRun(run, startNewLog);
    return { hasMore: true };
  }
  await prepareDirectory(run, index);

  const changes = await pullChanges(run, index);
  if (!changes.isDamaged) await prepareCheckpoint(run, index);
  await pushChanges(run);
  await publishCheckpoint(run);

  const files = await syncFiles(run);
  if (files.hasMore) return { hasMore: true };
  if (changes.isDamaged || files.isDamaged) throw new SyncError('damaged');
  await writeInRun(run, ({ db }) =>
    db.updateTable('syncState').set({ lastSyncedAt: startedAt }).execute(),
  );
  return { hasMore: false };
}

/** Returns `null` if the directory has lost data: it was wiped, or restored from an older copy. */
async function readIntactIndex({ database, directory }: SyncRun): Promise<DirectoryIndex | null> {
  const receivedCounts = await database.read(getReceivedCounts);
  const index = await directory.readIndex();
  if (hasAllBatches(index, receivedCounts)) return index;
  // One listing can miss a head marker while its device replaces it.
  const secondIndex = await directory.readIndex();
  return hasAllBatches(secondIndex, receivedCounts) ? secondIndex : null;
}

async function prepareDirectory(run: SyncRun, index: DirectoryIndex): Promise<void> {
  const { database, directory, logId } = run;
  await directory.createLayout(index);
  for (const name of listStaleHeadMarkers(index, logId)) await directory.target.removeObject(name);
  const receivedCounts = await database.read(getReceivedCounts);
  if (sumBatchCounts(receivedCounts) === 0) await skipToCheckpoint(run, index);
}
