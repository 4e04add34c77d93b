import type { CaptureOutcome } from '@/core/capture/processInbox';
import type { Services } from '@/core/services/services';

let previousRun: Promise<unknown> = Promise.resolve();

async function processCurrentItems(services: Services): Promise<CaptureOutcome[]> {
  const items = await services.captureInbox.listItems();
  // Most starts find the inbox empty, and then its code is not loaded.
  if (items.length === 0) return [];
  const { processInbox } = await import('@/core/capture/processInbox');
  return processInbox(services, items);
}

/** Handles the inbox. Calls run one at a time, so that a shared file is not copied twice. */
export function processCaptures(services: Services): Promise<CaptureOutcome[]> {
  const run = previousRun.then(() => processCurrentItems(services));
  previousRun = run.catch(() => undefined);
  return run;
}
