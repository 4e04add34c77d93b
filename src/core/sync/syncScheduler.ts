import type { Device } from '@/core/device/device';
import { isStorageFullError } from '@/core/errors/userError';
import type { Network } from '@/core/network/network';
import { MINUTE_MS } from '@/core/time/clock';

import { isSyncFailure, SyncError } from './syncError';
import { syncJournal } from './syncJournal';
import type { SyncProgress, SyncServices } from './syncRun';

export type SyncActivity =
  | { status: 'idle' | 'offline' }
  | { status: 'syncing'; progress?: SyncProgress }
  /** A transient failure usually passes without the user's help. */
  | { status: 'failed'; message: string; isTransient: boolean };

export type SyncScheduler = { syncNow: () => void; stopScheduler: () => void };

type SchedulerServices = SyncServices & { device: Device; network: Network };

export const CHANGE_DELAY_MS = 2_000;
export const POLL_INTERVAL_MS = MINUTE_MS;
export const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** Syncs at once, after changes, on return, on reconnecting and every minute, with back-off. */
export function startSyncScheduler(
  services: SchedulerServices,
  onActivity: (activity: SyncActivity) => void,
): SyncScheduler {
  const { database, device, network } = services;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isOnline = true;
  let isRunning = false;
  let isRerunNeeded = false;
  let isStopped = false;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (isRunning) isRerunNeeded = true;
    else if (!isStopped) timer = setTimeout(() => void runSync(), delayMs);
  }

  function reportActivity(activity: SyncActivity): void {
    if (!isStopped) onActivity(activity);
  }

  async function runSync(): Promise<void> {
    isRunning = true;
    isRerunNeeded = false;
    try {
      await syncJournal(services, (progress) => reportActivity({ status: 'syncing', progress }));
      failureCount = 0;
      reportActivity({ status: 'idle' });
    } catch (error) {
      failureCount++;
      isOnline = await network.isOnline();
      reportActivity(describeFailure(error, isOnline));
    }
    isRunning = false;
    scheduleSync(getNextDelayMs(failureCount, isRerunNeeded));
  }

  const subscriptions = [
    database.subscribe(({ tableNames }) => {
      if (tableNames.includes('rowVersions') && failureCount === 0) scheduleSync(CHANGE_DELAY_MS);
    }),
    // Leaving syncs too, because a phone may suspend the app before `CHANGE_DELAY_MS` has passed.
    device.subscribeToPresence((presence) => {
      if (presence === 'present' || failureCount === 0) scheduleSync(0);
    }),
    network.subscribe((isNowOnline) => {
      if (isNowOnline && !isOnline) scheduleSync(0);
      isOnline = isNowOnline;
    }),
  ];
  scheduleSync(0);

  return {
    syncNow() {
      if (!isRunning) reportActivity({ status: 'syncing' });
      scheduleSync(0);
    },
    stopScheduler() {
      isStopped = true;
      clearTimeout(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}

function getNextDelayMs(failureCount: number, isRerunNeeded: boolean): number {
  if (failureCount === 0) return isRerunNeeded ? CHANGE_DELAY_MS : POLL_INTERVAL_MS;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

function describeFailure(error: unknown, isOnline: boolean): SyncActivity {
  if (isSyncFailure(error, 'turnedOff')) return { status: 'idle' };
  if (isSyncFailure(error, 'unreachable') && !isOnline) return { status: 'offline' };

  const fallback = isStorageFullError(error) ? 'deviceFull' : 'unexpected';
  const syncError = error instanceof SyncError ? error : new SyncError(fallback, error);
  const isTransient = isSyncFailure(syncError, 'unreachable', 'serverFailure');
  return { status: 'failed', message: syncError.message, isTransient };
}
