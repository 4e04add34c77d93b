import type { FileContent, ReadableFile } from '@/core/files/file';

export type TransferPhase = 'checking' | 'entries' | 'files';

export type TransferProgress = { phase: TransferPhase; percent: number };

export type TransferOptions = {
  signal?: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
};

/** Records `amount` more units of finished work. Throws if the transfer was cancelled. */
export type AdvanceProgress = (amount: number) => void;

/** Starts a phase of `totalAmount` units. `onProgress` is called once for each whole percent. */
export function startPhase(
  { signal, onProgress }: TransferOptions,
  phase: TransferPhase,
  totalAmount: number,
): AdvanceProgress {
  let finishedAmount = 0;
  let reportedPercent: number | undefined;

  function advanceProgress(amount: number): void {
    finishedAmount += amount;
    const percent = Math.min(100, Math.floor((100 * finishedAmount) / Math.max(totalAmount, 1)));
    if (percent !== reportedPercent) onProgress?.({ phase, percent });
    reportedPercent = percent;
    if (signal?.aborted) throw new Error(`signal aborted during the phase "${phase}".`);
  }

  advanceProgress(0);
  return advanceProgress;
}

export function sumByteCounts(files: readonly { byteCount: number }[]): number {
  return files.reduce((sum, file) => sum + file.byteCount, 0);
}

/** A view of `file` that calls `advanceProgress` with the fraction of it that each read covers. */
export function trackFile(file: ReadableFile, advanceProgress: AdvanceProgress): ReadableFile {
  return {
    ...file,
    readRange(start, end) {
      advanceProgress((end - start) / file.byteCount);
      return file.readRange(start, end);
    },
  };
}

/** Calls `advanceProgress` with the byte count of each chunk of `content`. */
export function trackContent(content: FileContent, advanceProgress: AdvanceProgress): FileContent {
  return (writeChunk) =>
    content((chunk) => {
      advanceProgress(chunk.length);
      return writeChunk(chunk);
    });
}
