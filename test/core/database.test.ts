import fc from 'fast-check';

import { getNextClock } from '@/core/database/hybridClock';
import { createQueryBuilder } from '@/core/database/queryBuilder';
import { revertChanges } from '@/core/database/revertChanges';
import { runMigrations } from '@/core/database/runMigrations';
import { deleteEntries } from '@/core/entries/deleteEntries';
import { createEntryRow } from '@/core/entries/entry';
import { getEntry } from '@/core/entries/entryAccess';
import { describeError } from '@/core/errors/userError';

import { createNodeSqlDriver } from '../fakes/nodeSqlDriver';
import { createTestServices } from '../fakes/testServices';
import { addEntry } from '../support/entries';
import { PROPERTY_OPTIONS } from '../support/properties';

let services, database, connection;
beforeEach(async () => {
  services = await createTestServices();
  ({ database, connection } = services);
});

const readEntry = (entryId) => database.read((reader) => getEntry(reader, entryId));
const getVersion = (rowId) =>
  connection.prepare('select * from rowVersions where rowId = ?').get(rowId);

function updateEntry(entryId, values) {
  return database.write(async (writer) => {
    await writer.updateRows('entries', [entryId], values);
    return writer.changes;
  });
}

describe('writes', () => {
  test('an update stamps only the columns whose value changed', async () => {
    const entry = await addEntry(services, { title: 'Same', body: 'Old' });
    await updateEntry(entry.id, { title: 'Same', body: 'New' });

    expect(Object.keys(JSON.parse(getVersion(entry.id).columnClocks))).toEqual(['body']);
  });

  test('a delete leaves a tombstone', async () => {
    const entry = await addEntry(services);
    await database.write((writer) => deleteEntries(writer, [entry.id]));

    const { insertClock, deleteClock } = getVersion(entry.id);
    expect(deleteClock > insertClock).toBe(true);
  });

  test('deleted text is gone from the database file', async () => {
    const entry = await addEntry(services, { body: 'zanzibar' });
    await database.write((writer) => deleteEntries(writer, [entry.id]));

    expect(connection.serialize().includes('zanzibar')).toBe(false);
  });

  test('a transaction that throws writes nothing', async () => {
    const failedWrite = database.write(async (writer) => {
      await writer.insertRows('entries', [createEntryRow('entry-1', writer.now)]);
      throw new Error('Failure after the insert');
    });

    await expect(failedWrite).rejects.toThrow('Failure after the insert');
    expect(await readEntry('entry-1')).toBeNull();
  });

  test('a full disk is reported as such', async () => {
    connection.pragma('max_page_count = 1');
    const error = await addEntry(services, { body: 'x'.repeat(100_000) }).catch((cause) => cause);

    expect(describeError(error)).toMatch(/out of storage/);
  });

  test('reverting a change keeps later changes to other columns', async () => {
    const entry = await addEntry(services, { title: 'First title' });
    const changes = await updateEntry(entry.id, { title: 'Second title' });
    await updateEntry(entry.id, { body: 'Added later' });
    await database.write((writer) => revertChanges(writer, changes));

    expect(await readEntry(entry.id)).toMatchObject({ title: 'First title', body: 'Added later' });
  });
});

describe('change tracking', () => {
  test('a commit names the tables that it wrote, and no others', async () => {
    const listener = jest.fn();
    database.subscribe(listener);
    await addEntry(services);

    const [[{ tableNames }]] = listener.mock.calls;
    expect(tableNames).toContain('entries');
    expect(tableNames).not.toContain('checklistItems');
  });

  test('a read records the tables that it depends on', async () => {
    const tableNames = new Set();
    await database.read((reader) => getEntry(reader, 'entry-1'), { tableNames });

    expect(tableNames).toContain('entries');
  });
});

test('the hybrid clock increases whatever the wall clock does', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 20 })), (wallTimes) => {
      let lastClock = '';
      for (const wallTime of wallTimes) {
        const nextClock = getNextClock(lastClock, wallTime, 'device');
        expect(nextClock > lastClock).toBe(true);
        lastClock = nextClock;
      }
    }),
    PROPERTY_OPTIONS,
  );
});

describe('migrations', () => {
  const FIRST_MIGRATION = ['create table first (id text)'];

  test('a failing migration is rolled back whole', async () => {
    const driver = createNodeSqlDriver();
    const db = createQueryBuilder(driver);
    await runMigrations(db, [FIRST_MIGRATION]);
    const fileBefore = driver.connection.serialize();

    const failingMigration = ['create table second (id text)', 'not sql'];
    await expect(runMigrations(db, [FIRST_MIGRATION, failingMigration])).rejects.toThrow();
    expect(driver.connection.serialize().equals(fileBefore)).toBe(true);
  });

  test('a database from a newer release is refused', async () => {
    const driver = createNodeSqlDriver();
    driver.connection.pragma('user_version = 2');

    await expect(runMigrations(createQueryBuilder(driver), [FIRST_MIGRATION])).rejects.toThrow(
      /newer version/,
    );
  });
});
