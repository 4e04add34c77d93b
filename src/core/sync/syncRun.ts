import type { Database } from '@/core/database/database';
import type { Reader, Writer } from '@/core/database/transaction';
import type { SecretStore } from '@/core/device/secretStore';
import type { FileStore } from '@/core/files/fileStore';
import type { Clock } from '@/core/time/clock';

import type { SyncDirectory } from './syncDirectory';
import { SyncError } from './syncError';
import { getSyncState } from './syncState';
import type { SyncPlatform } from './syncTarget';

export type SyncServices = {
  clock: Clock;
  database: Database;
  fileStore: FileStore;
  generateId: () => string;
  secrets: SecretStore;
  syncPlatform: SyncPlatform;
};

export type SyncProgress = {
  step: 'downloadChanges' | 'applyChanges' | 'pushChanges' | 'pullFiles' | 'pushFiles';
  doneCount: number;
  totalCount: number;
};

/** What the steps of one sync share. */
export type SyncRun = SyncServices & {
  directory: SyncDirectory;
  logId: string;
  onProgress: (progress: SyncProgress) => void;
};

/** Ends `run` if any window has turned sync off, or set it up again, since it began. */
export async function assertRunIsCurrent(reader: Reader, { logId }: SyncRun): Promise<void> {
  if ((await getSyncState(reader))?.logId !== logId) throw new SyncError('turnedOff');
}

/** `database.write`, after `assertRunIsCurrent`. */
export function writeInRun<Result>(
  run: SyncRun,
  write: (writer: Writer) => Promise<Result>,
): Promise<Result> {
  return run.database.write(async (writer) => {
    await assertRunIsCurrent(writer, run);
    return write(writer);
  });
}
