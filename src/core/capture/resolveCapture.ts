import type { Database } from '@/core/database/database';
import { UserError } from '@/core/errors/userError';

import { applyRequest, type AppliedRequest, type ApplyOptions } from './applyRequest';
import { formatRequestContent, type CaptureRequest } from './captureRequest';
import { closeCapture, failCapture } from './captures';

export type CaptureResolution = ApplyOptions & { captureId: string; request: CaptureRequest };

/**
 * Closes a pending capture by applying `request`. If the request is invalid, the capture stays
 * pending with the cause, and the result is `null`.
 */
export async function resolveCapture(
  database: Database,
  { captureId, request, ...options }: CaptureResolution,
): Promise<AppliedRequest | null> {
  try {
    return await database.write(async (writer) => {
      await closeCapture(writer, captureId);
      return applyRequest(writer, request, options);
    });
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    await database.write((writer) => failCapture(writer, captureId, error.message));
    return null;
  }
}

/** A request that keeps the content of `request` as a note. */
export function toNoteRequest(request: CaptureRequest): CaptureRequest {
  return { action: 'entry', parameters: { text: formatRequestContent(request) } };
}
