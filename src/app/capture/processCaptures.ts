import type { CaptureOutcome } from '@/core/capture/processInbox';
import type { Services } from '@/core/services/services';

/** Handles the inbox. Its code is not loaded at the many starts that find the inbox empty. */
export async function processCaptures(services: Services): Promise<CaptureOutcome[]> {
  const items = await services.captureInbox.listItems();
  if (items.length === 0) return [];
  const { processInbox } = await import('@/core/capture/processInbox');
  return processInbox(services, items);
}
