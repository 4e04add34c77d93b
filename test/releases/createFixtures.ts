/**
 * Writes the database, backup and sync directory of the current release to a directory named after its version:
 * `npx tsx --tsconfig tsconfig.node.json test/releases/createFixtures.ts`. Every later release must
 * open them, so it refuses to replace an existing directory.
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { readBytes } from '@/core/files/file';
import { syncJournal } from '@/core/sync/syncJournal';

import { BACKUP_FILE_NAME, DATABASE_FILE_NAME, SYNC_FILE_NAME } from './fixtures';
import { seedEveryTable } from './seedEveryTable';
import { version } from '../../package.json';
import { createFakeSyncTarget } from '../fakes/fakeSyncPlatform';
import { createTestServices } from '../fakes/testServices';
import { joinDirectory } from '../support/sync';
import { dumpTables, saveBackupFile } from '../support/transfer';

async function createFixtures() {
  const services = await createTestServices();
  await seedEveryTable(services);
  const emptyTableNames = Object.entries(dumpTables(services))
    .filter(([, rows]) => rows.length === 0)
    .map(([tableName]) => tableName);
  if (emptyTableNames.length > 0) {
    throw new Error(`seedEveryTable must add a row to: ${emptyTableNames.join(', ')}.`);
  }
  const backupBytes = await readBytes(await saveBackupFile(services));

  const directory = path.join(__dirname, version);
  mkdirSync(directory);
  writeFileSync(path.join(directory, BACKUP_FILE_NAME), backupBytes);
  writeFileSync(
    path.join(directory, DATABASE_FILE_NAME),
    gzipSync(services.connection.serialize()),
  );

  const target = createFakeSyncTarget();
  await syncJournal(await joinDirectory(services, target));
  const objects = [...target.objects].map(([objectPath, bytes]) => [
    objectPath,
    bytes && Buffer.from(bytes).toString('base64'),
  ]);
  writeFileSync(path.join(directory, SYNC_FILE_NAME), gzipSync(JSON.stringify(objects)));
}

void createFixtures();
