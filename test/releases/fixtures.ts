import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { createMemoryFile } from '../fakes/fakeFiles';
import { createFakeSyncTarget } from '../fakes/fakeSyncPlatform';

export const DATABASE_FILE_NAME = 'journal.db.gz';
export const BACKUP_FILE_NAME = 'journal.daystrand';
export const SYNC_FILE_NAME = 'sync.json.gz';

export function listReleases() {
  return readdirSync(__dirname, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);
}

export function readDatabaseBytes(version) {
  return gunzipSync(readFileSync(path.join(__dirname, version, DATABASE_FILE_NAME)));
}

export function readBackupFile(version) {
  const bytes = readFileSync(path.join(__dirname, version, BACKUP_FILE_NAME));
  return createMemoryFile(BACKUP_FILE_NAME, bytes);
}

export function hasSyncFixture(version) {
  return existsSync(path.join(__dirname, version, SYNC_FILE_NAME));
}

/** The file lists each object's path and base64 content. A directory's content is `null`. */
export function readSyncTarget(version) {
  const target = createFakeSyncTarget();
  const json = gunzipSync(readFileSync(path.join(__dirname, version, SYNC_FILE_NAME))).toString();
  for (const [objectPath, content] of JSON.parse(json)) {
    target.objects.set(
      objectPath,
      content === null ? null : new Uint8Array(Buffer.from(content, 'base64')),
    );
  }
  return target;
}
