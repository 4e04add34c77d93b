import { JOURNAL_TABLE_NAMES } from '@/core/database/rowSchemas';
import { deleteEntries } from '@/core/entries/deleteEntries';
import { syncJournal } from '@/core/sync/syncJournal';
import { enableSync } from '@/core/sync/syncSetup';
import { createWebDavTarget } from '@/platform/sync/webDavTarget';

import { addEntry } from './entries';
import { createFakeSyncPlatform, FAKE_LOGIN } from '../fakes/fakeSyncPlatform';
import { createTestServices } from '../fakes/testServices';

export const RECOVERY_KEY = 'K7QM-2XWD-9HFT-B4RN-ZC8E-PJ3V-6YLA-GS5U-M2DK-W9TH-4NBQ-X7FC-R3EZ';

/** Turns sync on for `services`, with `target` as its directory. */
export async function joinDirectory(services, target) {
  const device = { ...services, syncPlatform: createFakeSyncPlatform(target) };
  await enableSync(device, { ...FAKE_LOGIN, recoveryKey: RECOVERY_KEY });
  return device;
}

/** Turns sync on for `services`, with a real WebDAV server. */
export async function joinServer(services, login) {
  const options = { generateId: services.generateId, isCorsEnforced: false };
  const openTarget = async (serverLogin) => createWebDavTarget(serverLogin, options);
  const device = { ...services, syncPlatform: { ...services.syncPlatform, openTarget } };
  await enableSync(device, { ...login, recoveryKey: RECOVERY_KEY });
  return device;
}

export async function createDevice(target) {
  return joinDirectory(await createTestServices(), target);
}

/** Syncs each device twice in turn, so that each has seen the changes of all. */
export async function syncDevices(...devices) {
  for (const device of [...devices, ...devices]) await syncJournal(device);
}

export function listRows({ connection }, tableName) {
  return connection.prepare(`select * from ${tableName} order by id`).all();
}

export function listValues(device, tableName, column) {
  return listRows(device, tableName).map((row) => row[column]);
}

export function dumpJournal(device) {
  return Object.fromEntries(JOURNAL_TABLE_NAMES.map((name) => [name, listRows(device, name)]));
}

export function updateRow({ database }, tableName, id, values) {
  return database.write((writer) => writer.updateRows(tableName, [id], values));
}

export function deleteEntry({ database }, entryId) {
  return database.write((writer) => deleteEntries(writer, [entryId]));
}

/** Passes each request of `target` through `intercept(sendRequest, functionName, path)`. */
export function interceptRequests(target, intercept) {
  const functionNames = Object.keys(target).filter((name) => typeof target[name] === 'function');
  return Object.fromEntries(
    functionNames.map((name) => [
      name,
      async (...args) => intercept(() => target[name](...args), name, args[0]),
    ]),
  );
}

/** Makes the next sync of `services` find another device's edit of a body that it has edited too. */
export async function seedConflict(services, login) {
  const otherDevice = await joinServer(await createTestServices(), login);
  const { id } = await addEntry(services, { title: 'Island trip' });
  await syncDevices(await joinServer(services, login), otherDevice);
  await updateRow(services, 'entries', id, { body: 'Take the train' });
  await updateRow(otherDevice, 'entries', id, { body: 'Take the ferry' });
  await syncJournal(otherDevice);
}
