import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import { dismissConflicts, listConflicts } from '@/core/sync/conflicts';
import { getSyncState } from '@/core/sync/syncState';

/** The data is `null` while sync is off. */
export function useSyncState() {
  return useRead(['syncState'], getSyncState);
}

export function useConflicts() {
  return useRead(['syncConflicts'], listConflicts);
}

export function useDismissConflicts() {
  return useWrite(dismissConflicts);
}
