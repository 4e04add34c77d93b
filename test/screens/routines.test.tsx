import { act, screen } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { runRoutines } from '@/core/routines/runRoutines';
import { createServicesLoader } from '@/core/services/servicesLoader';
import { MINUTE_MS } from '@/core/time/clock';
import { registerBackgroundJobs } from '@/platform/background/backgroundRefresh';

import { createTestServices } from '../fakes/testServices';
import { addRoutine, listAllDocuments } from '../support/routines';
import { pressButton, renderApp } from './support/renderApp';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

let services;
beforeEach(async () => {
  services = await createTestServices();
});

async function renderEmptyFeed() {
  renderApp(services);
  await screen.findByText(/^Nothing yet/);
}

/** Returns the function that the system calls on a background refresh. */
function defineBackgroundTask(createServices, jobs) {
  registerTaskAsync.mockResolvedValue(undefined);
  registerBackgroundJobs(createServicesLoader(createServices), jobs);
  return defineTask.mock.lastCall[1];
}

test('a starter is a working routine in one press', async () => {
  renderApp(services, { path: 'routines' });

  await pressButton('Evening journal');

  expect(await screen.findByText('Next run today 21:00')).toBeVisible();
});

test('a routine runs while the app stays open', async () => {
  await addRoutine(services, { time: '12:46' });
  await renderEmptyFeed();

  services.clock.advanceTime(MINUTE_MS);
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(await screen.findByText('Stretch')).toBeOnTheScreen();
});

test('a routine runs on return to the app', async () => {
  await addRoutine(services);
  await renderEmptyFeed();

  services.clock.setTime('2027-01-08', '09:00');
  act(() => services.device.emitLifecycle('foreground'));

  expect(await screen.findByText('Stretch')).toBeOnTheScreen();
});

describe('a background refresh without a screen', () => {
  beforeEach(async () => {
    await addRoutine(services);
    services.clock.setTime('2027-01-08', '09:00');
  });

  test('runs the routines although an earlier job fails', async () => {
    const failingJob = () => Promise.reject(new Error('Job failed.'));
    const runTask = defineBackgroundTask(async () => services, [failingJob, runRoutines]);

    expect(await runTask()).toBe(BackgroundTaskResult.Failed);
    expect(await listAllDocuments(services)).toHaveLength(1);
  });

  test('opens the journal again after that has failed once', async () => {
    const createServices = jest
      .fn()
      .mockRejectedValueOnce(new Error('SQLITE_BUSY'))
      .mockResolvedValue(services);
    const runTask = defineBackgroundTask(createServices, [runRoutines]);

    expect([await runTask(), await runTask()]).toEqual([
      BackgroundTaskResult.Failed,
      BackgroundTaskResult.Success,
    ]);
  });
});
