import { SyncError } from '@/core/sync/syncError';
import {
  CHANGE_DELAY_MS,
  FIRST_RETRY_DELAY_MS,
  POLL_INTERVAL_MS,
  startSyncScheduler,
} from '@/core/sync/syncScheduler';
import { HOUR_MS } from '@/core/time/clock';

import { createTestServices } from '../../fakes/testServices';
import { addEntry } from '../../support/entries';

let services, runSync, onActivity, scheduler;
beforeEach(async () => {
  jest.useFakeTimers();
  services = await createTestServices();
  // Every sync passes through this function, so the tests can count syncs and choose their result.
  runSync = jest.spyOn(services.syncPlatform, 'runExclusively').mockResolvedValue(undefined);
  onActivity = jest.fn();
  scheduler = startSyncScheduler(services, onActivity);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => scheduler.stopScheduler());

async function countSyncsWithin(durationMs) {
  runSync.mockClear();
  await jest.advanceTimersByTimeAsync(durationMs);
  return runSync.mock.calls.length;
}

async function failSync(error) {
  runSync.mockRejectedValue(error);
  scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(0);
}

test('it syncs at the start', () => {
  expect(runSync).toHaveBeenCalledTimes(1);
});

test('it syncs once after a burst of changes', async () => {
  await addEntry(services);
  await addEntry(services);

  expect(await countSyncsWithin(2 * CHANGE_DELAY_MS)).toBe(1);
});

test('it syncs again after a change that was made during a sync', async () => {
  runSync.mockImplementationOnce(() => addEntry(services));
  scheduler.syncNow();

  expect(await countSyncsWithin(CHANGE_DELAY_MS)).toBe(2);
});

test('it polls for the changes of other devices', async () => {
  expect(await countSyncsWithin(3 * POLL_INTERVAL_MS)).toBe(3);
});

test('it syncs when the user returns', async () => {
  services.device.emitPresence('present');

  expect(await countSyncsWithin(0)).toBe(1);
});

test('it syncs on reconnecting, without waiting for the back-off', async () => {
  services.network.setOnline(false);
  await failSync(new SyncError('unreachable'));
  services.network.setOnline(true);

  expect(await countSyncsWithin(0)).toBe(1);
});

test('the delay doubles after each failure', async () => {
  await failSync(new SyncError('unreachable'));

  for (const factor of [1, 2, 4, 8]) {
    expect(await countSyncsWithin(factor * FIRST_RETRY_DELAY_MS - 1)).toBe(0);
    expect(await countSyncsWithin(1)).toBe(1);
  }
});

test('a failure without a connection is reported as offline', async () => {
  services.network.setOnline(false);
  await failSync(new SyncError('unreachable'));

  expect(onActivity).toHaveBeenLastCalledWith({ status: 'offline' });
});

test('a full device is reported as such', async () => {
  await failSync(new Error('SQLITE_FULL'));

  expect(onActivity.mock.lastCall[0].message).toMatch(/This device is out of storage/);
});

test('a stopped scheduler does not sync', async () => {
  scheduler.stopScheduler();
  await addEntry(services);

  expect(await countSyncsWithin(HOUR_MS)).toBe(0);
});
