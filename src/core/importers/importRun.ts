import type { Services } from '@/core/services/services';
import type { ProblemLog } from '@/core/transfer/problemLog';
import type { AdvanceProgress } from '@/core/transfer/progress';

import type { SourceFile } from './sourceFiles';

export type ImportCounts = {
  importedCount: number;
  /** The entries that the journal has already. */
  duplicateCount: number;
  /** The files that were added to such entries, which an earlier import did not include. */
  addedFileCount: number;
  /** The entries that were left out because the user deleted them from the journal. */
  deletedCount: number;
};

/** The state of one import, which each saved batch updates. */
export type ImportRun = {
  services: Services;
  restoresDeleted: boolean;
  counts: ImportCounts;
  problemLog: ProblemLog;
  advanceProgress: AdvanceProgress;
  /** Lets entries that link to one file share it. */
  fileIdsBySource: Map<SourceFile, string>;
};
