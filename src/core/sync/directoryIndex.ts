import { SyncError } from './syncError';
import type { BatchCounts } from './syncState';

/** What the names in the root directory say. See "Format" in docs/sync.md. */
export type DirectoryIndex = {
  names: readonly string[];
  /** Empty unless a device has set the directory up. */
  keyIds: string[];
  batchCounts: BatchCounts;
  /** The number of batches that the latest checkpoint replaces. 0 if there is none. */
  checkpointPosition: number;
};

export const FILES_DIRECTORY_NAME = 'files';

const FORMAT_VERSION = 1;

const KEY_MARKER_PATTERN = /^v(\d+)\.(\w+)$/;
const HEAD_MARKER_PATTERN = /^head\.([\w-]+)\.(\d{1,9})$/;
const CHECKPOINT_PATTERN = /^checkpoint\.(\d{1,9})$/;

export const getKeyMarkerName = (keyId: string) => `v${FORMAT_VERSION}.${keyId}`;
export const getLogDirectoryName = (logId: string) => `log.${logId}`;
export const getHeadMarkerName = (logId: string, batchCount: number) =>
  `head.${logId}.${batchCount}`;
export const getCheckpointName = (position: number) => `checkpoint.${position}`;

/** Ignores names that are not part of the format, such as a file manager's own files. */
export function parseDirectoryIndex(names: readonly string[]): DirectoryIndex {
  const listMatches = (pattern: RegExp) =>
    names.map((name) => pattern.exec(name)).filter((match) => match !== null);

  const keyMarkers = listMatches(KEY_MARKER_PATTERN);
  if (keyMarkers.some(([, version]) => Number(version) > FORMAT_VERSION)) {
    throw new SyncError('newerFormat');
  }

  const batchCounts: BatchCounts = {};
  for (const [, logId = '', batchCount] of listMatches(HEAD_MARKER_PATTERN)) {
    if (!names.includes(getLogDirectoryName(logId))) continue;
    batchCounts[logId] = Math.max(batchCounts[logId] ?? 0, Number(batchCount));
  }

  const checkpointPositions = listMatches(CHECKPOINT_PATTERN).map(([, position]) =>
    Number(position),
  );
  return {
    names,
    keyIds: keyMarkers.map(([, , keyId = '']) => keyId),
    batchCounts,
    checkpointPosition: Math.max(0, ...checkpointPositions),
  };
}

/** The head markers of `logId` that an interrupted push did not remove. */
export function listStaleHeadMarkers(
  { names, batchCounts }: DirectoryIndex,
  logId: string,
): string[] {
  const currentName = getHeadMarkerName(logId, batchCounts[logId] ?? 0);
  return names.filter(
    (name) => HEAD_MARKER_PATTERN.exec(name)?.[1] === logId && name !== currentName,
  );
}

/** Whether the directory has every batch that `batchCounts` counts, and the directory of their files. */
export function hasAllBatches(index: DirectoryIndex, batchCounts: BatchCounts): boolean {
  const hasFiles = index.names.includes(FILES_DIRECTORY_NAME);
  return Object.entries(batchCounts).every(
    ([logId, count]) => hasFiles && (index.batchCounts[logId] ?? 0) >= count,
  );
}
