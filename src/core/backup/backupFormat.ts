// The layout of a backup, which is a zip file. docs/formats.md describes it.
import * as v from 'valibot';

import { LAST_INSTANT } from '@/core/time/clock';

export const BACKUP_FORMAT_VERSION = 1;

/** Safari would unpack a downloaded `.zip` and discard it. */
export const BACKUP_EXTENSION = '.daystrand';

export const MANIFEST_PATH = 'daystrand-backup.json';
export const FILE_PATH_PREFIX = 'files/';

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** The part of the manifest that every later format keeps. */
export const VERSIONS_SCHEMA = v.object({ formatVersion: count, schemaVersion: count });

export const MANIFEST_SCHEMA = v.object({
  ...VERSIONS_SCHEMA.entries,
  createdAt: v.pipe(count, v.maxValue(LAST_INSTANT)),
  entryCount: count,
  pageCount: count,
});

export type BackupManifest = v.InferOutput<typeof MANIFEST_SCHEMA>;

export function getPagePath(pageIndex: number): string {
  return `rows/${String(pageIndex + 1).padStart(6, '0')}.json`;
}
