import type { FileLocks } from '@/core/files/fileLocks';

const LOCK_NAME_PREFIX = 'files:';

function lockFiles(fileIds: readonly string[]): () => void {
  const { promise, resolve } = Promise.withResolvers<void>();
  const lockName = LOCK_NAME_PREFIX + fileIds.join(',');
  void navigator.locks.request(lockName, { mode: 'shared' }, () => promise);
  return resolve;
}

async function listLockedFileIds(): Promise<string[]> {
  const { held = [] } = await navigator.locks.query();
  return held.flatMap(({ name }) =>
    name?.startsWith(LOCK_NAME_PREFIX) ? name.slice(LOCK_NAME_PREFIX.length).split(',') : [],
  );
}

export const fileLocks: FileLocks = { lockFiles, listLockedFileIds };
