import type { FileContent, LocalFile } from './file';

/**
 * The immutable files of one journal. A file becomes visible only when it is complete, and a failed
 * write leaves nothing. Writing a `fileId` that exists does nothing.
 */
export type FileStore = {
  writeFile: (fileId: string, content: FileContent) => Promise<void>;
  /** Like `writeFile`, but on a phone the bytes do not pass through JavaScript. */
  copyFile: (fileId: string, source: LocalFile) => Promise<void>;
  /** Returns `null` if the file is not on this device. The `name` of the result is `fileId`. */
  getFile: (fileId: string) => Promise<LocalFile | null>;
  hasFile: (fileId: string) => Promise<boolean>;
  listFileIds: () => Promise<string[]>;
  /** Does nothing if the file does not exist. */
  removeFile: (fileId: string) => Promise<void>;
  /** Removes the partial writes and exported copies that were last written before `cutoff`. */
  removeTemporaryFiles: (cutoff: number) => Promise<void>;
};

// A UUID with an optional extension, which iOS needs to play a video.
const FILE_ID_PATTERN = /^[a-z0-9-]{1,64}(\.[a-z0-9]{1,8})?$/;

export function isValidFileId(fileId: string): boolean {
  return FILE_ID_PATTERN.test(fileId);
}

/** Ids arrive from backups and other devices, and must never resolve to a path outside the store. */
export function assertValidFileId(fileId: string): void {
  if (!isValidFileId(fileId)) throw new Error(`fileId must match ${FILE_ID_PATTERN.source}.`);
}
