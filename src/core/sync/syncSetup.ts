import { parseDirectoryIndex } from './directoryIndex';
import { openSyncDirectory, type SyncCredentials } from './syncDirectory';
import { SyncError } from './syncError';
import type { SyncServices } from './syncRun';
import { clearSyncTables, startNewLog } from './syncState';
import type { ServerLogin } from './syncTarget';

const SECRET_NAME = 'sync';
const PROBE_BYTE_COUNT = 1024;

/** Checks that `login` can list, write, move, read and delete, as syncing does. */
export async function testConnection(
  { syncPlatform, generateId }: SyncServices,
  login: ServerLogin,
): Promise<{ hasJournal: boolean }> {
  const target = await syncPlatform.openTarget(login);
  const { names, keyIds } = parseDirectoryIndex(await target.listNames());
  if (names.length === 0) await target.createDirectory('');

  const probePath = `probe.${generateId()}`;
  await target.pushObject(probePath, new Uint8Array(PROBE_BYTE_COUNT));
  const probe = await target.pullObject(probePath);
  await target.removeObject(probePath);
  if (probe?.length !== PROBE_BYTE_COUNT) throw new SyncError('notWebDav');
  return { hasJournal: keyIds.length > 0 };
}

/** Rejects if the directory was set up with another key. */
export async function verifyRecoveryKey(
  { syncPlatform }: SyncServices,
  credentials: SyncCredentials,
): Promise<void> {
  const directory = await openSyncDirectory(syncPlatform, credentials);
  await directory.readIndex();
}

/** Sets up or joins the directory. The next `syncJournal` merges this journal with what is there. */
export async function enableSync(
  services: SyncServices,
  credentials: SyncCredentials,
): Promise<void> {
  const directory = await openSyncDirectory(services.syncPlatform, credentials);
  await directory.createLayout(await directory.readIndex());
  await saveCredentials(services, credentials);
  await services.database.write(startNewLog);
}

/** Keeps the recovery key. An empty directory at a new address is filled like a wiped one. */
export async function changeServerLogin(services: SyncServices, login: ServerLogin): Promise<void> {
  const credentials = { ...(await getCredentials(services)), ...login };
  await testConnection(services, login);
  await verifyRecoveryKey(services, credentials);
  await saveCredentials(services, credentials);
}

/** Forgets the login and the key. The journal and the directory stay as they are. */
export async function disableSync({ database, secrets }: SyncServices): Promise<void> {
  await database.write(clearSyncTables);
  await secrets.deleteSecret(SECRET_NAME);
}

export async function getCredentials({ secrets }: SyncServices): Promise<SyncCredentials> {
  const secret = await secrets.getSecret(SECRET_NAME);
  if (secret === null) throw new SyncError('missingSecrets');
  return JSON.parse(secret) as SyncCredentials;
}

function saveCredentials({ secrets }: SyncServices, credentials: SyncCredentials): Promise<void> {
  return secrets.setSecret(SECRET_NAME, JSON.stringify(credentials));
}
