/** Shared locks that protect files from removal by any window. A closed window holds none. */
export type FileLocks = {
  /** Returns the function that releases the lock. */
  lockFiles: (fileIds: readonly string[]) => () => void;
  listLockedFileIds: () => Promise<string[]>;
};

/** For a platform with one window. */
export function createInMemoryFileLocks(): FileLocks {
  const locks = new Set<string[]>();
  return {
    lockFiles(fileIds) {
      const lock = [...fileIds];
      locks.add(lock);
      return () => locks.delete(lock);
    },
    listLockedFileIds: () => Promise.resolve([...locks].flat()),
  };
}
