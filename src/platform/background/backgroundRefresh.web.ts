import type { BackgroundJob, ServicesLoader } from '@/core/services/servicesLoader';

/** A browser runs nothing while the app is closed. Each job catches up at the next start. */
export function registerBackgroundJobs(
  _loadServices: ServicesLoader,
  _jobs: readonly BackgroundJob[],
): void {}
