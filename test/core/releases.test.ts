import { openBackup } from '@/core/backup/openBackup';
import { restoreBackup } from '@/core/backup/restoreBackup';
import { verifyPasscode } from '@/core/lock/passcode';
import { syncJournal } from '@/core/sync/syncJournal';

import { PASSCODE } from '../e2e/support/lock';
import { createNodeSqlDriver } from '../fakes/nodeSqlDriver';
import { createTestServices } from '../fakes/testServices';
import {
  hasSyncFixture,
  listReleases,
  readBackupFile,
  readDatabaseBytes,
  readSyncTarget,
} from '../releases/fixtures';
import { getTitles, searchByKeyword } from '../support/search';
import { MARKER } from '../support/sensitiveEntries';
import { createDevice } from '../support/sync';
import { dumpTables } from '../support/transfer';

function openReleasedDatabase(version) {
  return createTestServices(createNodeSqlDriver(readDatabaseBytes(version)));
}

async function restoreReleasedBackup(version) {
  const services = await createTestServices();
  await restoreBackup(services, await openBackup(services, readBackupFile(version)));
  return services;
}

async function joinReleasedSync(version) {
  const device = await createDevice(readSyncTarget(version));
  await syncJournal(device);
  return device;
}

/** The rows as the release stored them, read without any migration. */
function dumpReleasedTables(version, tableNames) {
  return dumpTables(createNodeSqlDriver(readDatabaseBytes(version)), tableNames);
}

function listReleasedJournalTables(version) {
  const { connection } = createNodeSqlDriver(readDatabaseBytes(version));
  return connection.prepare('select distinct tableName from rowVersions').pluck().all();
}

function dumpSchema({ connection }) {
  const statements = connection
    .prepare('select sql from sqlite_schema order by name')
    .pluck()
    .all();
  return statements.filter(Boolean).map((statement) => statement.replace(/\s+/g, ' '));
}

describe.each(listReleases())('release %s', (version) => {
  describe.each([
    ['database', openReleasedDatabase],
    ['backup', restoreReleasedBackup],
    ...(hasSyncFixture(version) ? [['sync directory', joinReleasedSync]] : []),
  ])('its %s', (_, openFixture) => {
    let services;
    beforeAll(async () => {
      services = await openFixture(version);
    });

    test('has every row', () => {
      const tableNames = listReleasedJournalTables(version);

      expect(tableNames).toContain('entries');
      expect(dumpTables(services, tableNames)).toMatchObject(
        dumpReleasedTables(version, tableNames),
      );
    });

    test('is searchable', async () => {
      expect(getTitles(await searchByKeyword(services, 'שלום'))).toEqual(['Café 港 שלום 🌅']);
    });

    test('keeps hidden entries hidden', async () => {
      expect(await searchByKeyword(services, MARKER)).toEqual([]);
    });
  });

  test('its backup has the attached file', async () => {
    const { fileStore } = await restoreReleasedBackup(version);
    const texts = [...fileStore.bytesByFileId.values()].map((bytes) =>
      new TextDecoder().decode(bytes),
    );

    expect(texts).toEqual(['Ferry, 9:40']);
  });

  test('its database keeps the drafts', async () => {
    const services = await openReleasedDatabase(version);

    expect(dumpTables(services, ['drafts'])).toMatchObject(dumpReleasedTables(version, ['drafts']));
  });

  test('its database accepts the passcode', async () => {
    const { database } = await openReleasedDatabase(version);

    await expect(verifyPasscode(database, PASSCODE)).resolves.toBeUndefined();
  });

  test('its database migrates to the schema of a new one', async () => {
    const services = await openReleasedDatabase(version);

    expect(dumpSchema(services)).toEqual(dumpSchema(await createTestServices()));
  });
});
