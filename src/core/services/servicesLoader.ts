import type { Services } from './services';

export type ServicesLoader = () => Promise<Services>;

/** Work for the system's background refresh. It runs without a React tree, locked or not. */
export type BackgroundJob = (services: Services) => Promise<unknown>;

/**
 * Shares one `Services` between the screens and the background jobs, so that the screens are
 * notified of a job's commits. After a failure, the next call tries again.
 */
export function createServicesLoader(createServices: () => Promise<Services>): ServicesLoader {
  let services: Promise<Services> | undefined;
  return () =>
    (services ??= createServices().catch((error: unknown) => {
      services = undefined;
      throw error;
    }));
}
