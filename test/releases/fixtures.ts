import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { createMemoryFile } from '../fakes/fakeFiles';

export const DATABASE_FILE_NAME = 'journal.db.gz';
export const BACKUP_FILE_NAME = 'journal.daystrand';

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
