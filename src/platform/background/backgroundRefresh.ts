import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundJob, ServicesLoader } from '@/core/services/servicesLoader';

const TASK_NAME = 'background-refresh';

// The shortest interval that Android accepts. Both systems treat it as a lower bound.
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Runs `jobs` in order on each background refresh. Call this at the top level of the entry point:
 * the system can start the app for the task alone, and then no component is mounted.
 */
export function registerBackgroundJobs(
  loadServices: ServicesLoader,
  jobs: readonly BackgroundJob[],
): void {
  defineTask(TASK_NAME, async () => {
    let result = BackgroundTaskResult.Success;
    for (const runJob of jobs) {
      try {
        await runJob(await loadServices());
      } catch {
        result = BackgroundTaskResult.Failed;
      }
    }
    return result;
  });
  // Each job also runs in the foreground, so the app works if the system refuses the task.
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    () => undefined,
  );
}
