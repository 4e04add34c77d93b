import * as v from 'valibot';

import { JOURNAL_SCHEMA_VERSION } from '@/core/database/schema/migrations';
import { isValidFileId } from '@/core/files/fileStore';
import { parseRowState } from '@/core/merge/parseRowState';
import type { RowState } from '@/core/merge/rowState';

import { getLogDirectoryName } from './directoryIndex';
import { SyncError } from './syncError';

export type Batch = {
  schemaVersion: number;
  /** How many batches of all logs its writer had. A batch sorts after every batch that it saw. */
  position: number;
  /** Complete row groups. */
  states: RowState[];
  /** The files whose upload has finished. */
  fileIds: string[];
};

const NEWER_BATCH_SCHEMA = v.object({
  schemaVersion: v.pipe(v.number(), v.gtValue(JOURNAL_SCHEMA_VERSION)),
});

const BATCH_SCHEMA = v.object({
  schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
  position: v.pipe(v.number(), v.safeInteger()),
  states: v.array(v.pipe(v.unknown(), v.transform(parseRowState))),
  fileIds: v.array(v.pipe(v.string(), v.check(isValidFileId))),
});

export function getBatchPath(logId: string, batchNumber: number): string {
  return `${getLogDirectoryName(logId)}/${batchNumber}`;
}

export function parseBatch(input: unknown): Batch {
  if (v.is(NEWER_BATCH_SCHEMA, input)) throw new SyncError('newerFormat');
  try {
    return v.parse(BATCH_SCHEMA, input);
  } catch (cause) {
    throw new SyncError('damaged', cause);
  }
}
