import type { Services } from '@/core/services/services';
import type { ZipWriter } from '@/core/zip/writeZip';

import { startPhase, trackFile, type TransferOptions } from './progress';

/** A file of the file store, and its `path` in a zip file. */
export type StoredFile = { fileId: string; path: string };

/** Streams `files` into `zip`. Returns the number of those that this device does not have. */
export async function addStoredFiles(
  { fileStore, clock }: Services,
  zip: ZipWriter,
  files: readonly StoredFile[],
  options: TransferOptions,
): Promise<number> {
  const advanceProgress = startPhase(options, 'files', files.length);
  let missingCount = 0;
  for (const { fileId, path } of files) {
    const file = await fileStore.getFile(fileId);
    if (file) await zip.addFile(path, trackFile(file, advanceProgress), clock.now());
    else missingCount++;
  }
  return missingCount;
}
