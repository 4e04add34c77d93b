import { useEffect } from 'react';
import { create } from 'zustand';

import { useServices } from '@/app/data/services';
import type { Services } from '@/core/services/services';
import type { SyncActivity, SyncScheduler } from '@/core/sync/syncScheduler';
import { showErrorToast } from '@/stores/toast';

import { useSyncState } from './queries';

const useSchedulerStore = create<{ activity: SyncActivity; scheduler: SyncScheduler | null }>(
  () => ({
    activity: { status: 'idle' },
    scheduler: null,
  }),
);

export function useSyncActivity(): SyncActivity {
  return useSchedulerStore((state) => state.activity);
}

export function syncNow(): void {
  useSchedulerStore.getState().scheduler?.syncNow();
}

/** Loads the sync engine and starts it. Returns the function that stops it. */
function loadScheduler(services: Services): () => void {
  let isCancelled = false;
  import('@/core/sync/syncScheduler').then(({ startSyncScheduler }) => {
    if (isCancelled) return;
    const scheduler = startSyncScheduler(services, (activity) =>
      useSchedulerStore.setState({ activity }),
    );
    useSchedulerStore.setState({ scheduler });
  }, showErrorToast);

  return () => {
    isCancelled = true;
    useSchedulerStore.getState().scheduler?.stopScheduler();
    useSchedulerStore.setState(useSchedulerStore.getInitialState());
  };
}

/** Keeps the journal in sync while sync is on. Call it once, at the root. */
export function useSyncScheduler(): void {
  const services = useServices();
  const isSyncOn = Boolean(useSyncState().data);
  useEffect(() => (isSyncOn ? loadScheduler(services) : undefined), [isSyncOn, services]);
}
