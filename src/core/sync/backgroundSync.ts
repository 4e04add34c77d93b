import type { SyncServices } from './syncRun';
import { getSyncState } from './syncState';

/** A `BackgroundJob`. It loads the sync engine only while sync is on. */
export async function syncInBackground(services: SyncServices): Promise<void> {
  if (!(await services.database.read(getSyncState))) return;
  const { syncJournal } = await import('./syncJournal');
  await syncJournal(services);
}
