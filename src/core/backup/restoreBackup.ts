import { createFileLease } from '@/core/attachments/fileCleanup';
import type { RowChange } from '@/core/database/rowChange';
import type { RowKey } from '@/core/database/rowOwners';
import { mergeRows } from '@/core/merge/mergeRows';
import { listRepairKeys, repairRowGroups } from '@/core/merge/repairs';
import { countAddedVersions } from '@/core/merge/textColumns';
import type { Services } from '@/core/services/services';
import { createProblemLog } from '@/core/transfer/problemLog';
import {
  startPhase,
  sumByteCounts,
  trackContent,
  type TransferOptions,
} from '@/core/transfer/progress';

import { createDeletedEntryRestorer } from './deletedEntries';
import { protectNewerImports } from './newerImports';
import type { Backup } from './openBackup';

export type RestoreOptions = TransferOptions & { restoresDeleted?: boolean };

export type RestoreResult = {
  /** How many entries were inserted, updated and deleted. */
  entryCounts: Record<RowChange['type'], number>;
  hasChanges: boolean;
  /** The texts that now hold both the journal's and the backup's version. */
  conflictCount: number;
  damagedFileCount: number;
};

/** Merges `backup` into the journal, whole entries at a time. Running it again finishes the job. */
export async function restoreBackup(
  services: Services,
  backup: Backup,
  options: RestoreOptions = {},
): Promise<RestoreResult> {
  const lease = createFileLease(services);
  lease.addFiles(backup.files.map((file) => file.fileId));
  try {
    const damagedFileCount = await restoreFiles(services, backup, options);
    return { ...(await restoreRows(services, backup, options)), damagedFileCount };
  } finally {
    await lease.releaseFiles();
  }
}

/** Returns the number of damaged files. One of them must not cost the user the whole journal. */
async function restoreFiles({ fileStore }: Services, { files }: Backup, options: TransferOptions) {
  const storedFileIds = new Set(await fileStore.listFileIds());
  const missingFiles = files.filter(({ fileId }) => !storedFileIds.has(fileId));
  const advanceProgress = startPhase(options, 'files', sumByteCounts(missingFiles));
  const problemLog = createProblemLog();
  for (const { fileId, content } of missingFiles) {
    const trackedContent = trackContent(content, advanceProgress);
    await problemLog.runOrSkip(fileId, () => fileStore.writeFile(fileId, trackedContent));
  }
  return problemLog.listGroups().reduce((sum, group) => sum + group.count, 0);
}

async function restoreRows({ database }: Services, backup: Backup, options: RestoreOptions) {
  const { pageCount } = backup.manifest;
  const advanceProgress = startPhase(options, 'entries', pageCount);
  const restoreDeletedEntries = createDeletedEntryRestorer();
  const entryCounts = { insert: 0, update: 0, delete: 0 };
  let repairKeys: RowKey[] = [];
  let hasChanges = false;
  let conflictCount = 0;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const states = await backup.readPage(pageIndex);
    const changes = await database.write(async (writer) => {
      await protectNewerImports(writer, states);
      const { deletedStates } = await mergeRows(writer, states);
      if (options.restoresDeleted) await restoreDeletedEntries(writer, deletedStates);
      return writer.changes;
    });
    hasChanges ||= changes.length > 0;
    for (const { tableName, type } of changes) if (tableName === 'entries') entryCounts[type]++;
    conflictCount += changes.filter((change) => countAddedVersions(change) > 0).length;
    repairKeys = repairKeys.concat(listRepairKeys(changes));
    advanceProgress(1);
  }
  await database.write((writer) => repairRowGroups(writer, repairKeys));
  return { entryCounts, hasChanges, conflictCount };
}
