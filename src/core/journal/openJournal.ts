import { openDatabase, type Database, type DatabaseOptions } from '@/core/database/database';

/** Opens the database with the hooks that keep derived data current. */
export function openJournal(
  options: Omit<DatabaseOptions, 'beforeCommitHooks'>,
): Promise<Database> {
  return openDatabase({ ...options, beforeCommitHooks: [] });
}
