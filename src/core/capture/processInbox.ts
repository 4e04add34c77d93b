import type { MediaServices } from '@/core/attachments/mediaServices';
import type { Database } from '@/core/database/database';
import type { Writer } from '@/core/database/transaction';
import type { Device } from '@/core/device/device';
import type { SecretStore } from '@/core/device/secretStore';
import { hasUnsavedContent, storeDraft } from '@/core/drafts/drafts';
import { UserError } from '@/core/errors/userError';
import { formatCount } from '@/core/text/formatCount';
import type { Clock } from '@/core/time/clock';

import { applyRequest, type AppliedRequest } from './applyRequest';
import type { CaptureInbox, InboxItem } from './captureInbox';
import { parseCaptureLink } from './captureLink';
import { formatRequestContent, type CaptureRequest } from './captureRequest';
import { hasCapture, insertCapture, listPendingCaptures, type PendingCapture } from './captures';
import { parseInboxMessage, type InboxMessage, type ShareMessage } from './inboxMessage';
import { isLinkKeyValid } from './linkKey';
import { createSharedDraft } from './sharedDraft';

type CaptureServices = MediaServices & {
  captureInbox: CaptureInbox;
  clock: Clock;
  database: Database;
  device: Device;
  generateId: () => string;
  secrets: SecretStore;
};

/** What to show for an item. A pending capture has no outcome, because it is read from storage. */
export type CaptureOutcome =
  | ({ type: 'applied' } & AppliedRequest)
  | { type: 'drafted'; entryId: string }
  | { type: 'editorRequested' }
  | { type: 'error'; error: unknown };

type Capture = { id: string; receivedAt: number; request: CaptureRequest };

export const MAX_LINK_LENGTH = 200_000;
export const MAX_PENDING_COUNT = 20;

/**
 * Handles `items` in order of arrival. An item is removed only after the commit that records it,
 * so a crash neither loses nor repeats it. It reads as the default viewer, and runs while locked.
 */
export async function processInbox(
  services: CaptureServices,
  items: readonly InboxItem[],
): Promise<CaptureOutcome[]> {
  const parsedItems = items
    .map((item) => ({ item, message: parseInboxMessage(item.json) }))
    .sort((left, right) => (left.message?.receivedAt ?? 0) - (right.message?.receivedAt ?? 0));

  const outcomes: CaptureOutcome[] = [];
  for (const { item, message } of parsedItems) {
    try {
      const capture = { id: item.id, receivedAt: services.clock.now(), request: null };
      const outcome = await handleMessage(services, item, message).catch((error: unknown) =>
        recordFailure(services, capture, error),
      );
      if (outcome) outcomes.push(outcome);
      await services.captureInbox.removeItem(item.id);
    } catch (error) {
      outcomes.push({ type: 'error', error });
    }
  }
  return outcomes;
}

async function handleMessage(
  services: CaptureServices,
  item: InboxItem,
  message: InboxMessage | null,
): Promise<CaptureOutcome | null> {
  if (!message) throw new UserError('Something sent to Daystrand was cut short. Send it again.');
  if (message.source === 'share') return handleShare(services, item, message);
  if (message.source === 'link') return handleLink(services, item.id, message);

  const request = { action: message.action, parameters: message.parameters };
  // An assistant sends "take a note" without text if the user dictates none.
  if (request.action === 'entry' && formatRequestContent(request) === '') {
    return { type: 'editorRequested' };
  }
  return applyCapture(services, { id: item.id, receivedAt: message.receivedAt, request });
}

async function handleLink(
  services: CaptureServices,
  itemId: string,
  { url, receivedAt }: { url: string; receivedAt: number },
): Promise<CaptureOutcome | null> {
  if (url.length > MAX_LINK_LENGTH) {
    return createRefusal(`A link can have up to ${formatCount(MAX_LINK_LENGTH, 'character')}.`);
  }
  const { request, key, requestId } = parseCaptureLink(url);
  if (await isLinkKeyValid(services.secrets, key)) {
    const id = requestId ? `link/${requestId}` : itemId;
    return applyCapture(services, { id, receivedAt, request });
  }

  return writeOnce(services, itemId, async (writer) => {
    if ((await listPendingCaptures(writer)).length >= MAX_PENDING_COUNT) {
      return createRefusal(`${MAX_PENDING_COUNT} requests are waiting for your answer.`);
    }
    const row = { id: itemId, receivedAt, request: JSON.stringify(request) };
    await insertCapture(writer, { ...row, status: 'unconfirmed' });
    return null;
  });
}

async function handleShare(
  services: CaptureServices,
  { id, getFile }: InboxItem,
  message: ShareMessage,
): Promise<CaptureOutcome | null> {
  const { draft, errorMessages } = await createSharedDraft(services, message, getFile);
  const errorMessage = errorMessages.join('\n') || null;
  if (!hasUnsavedContent(draft.edit)) throw new UserError(errorMessage ?? 'The share was empty.');

  const entryId = draft.edit.document.entry.id;
  return writeOnce(services, id, async (writer) => {
    await storeDraft(writer, draft);
    const row = { id, receivedAt: message.receivedAt, errorMessage, draftEntryId: entryId };
    await insertCapture(writer, { ...row, status: errorMessage ? 'failed' : 'handled' });
    return { type: 'drafted', entryId };
  });
}

function applyCapture(services: CaptureServices, capture: Capture): Promise<CaptureOutcome | null> {
  const { id, receivedAt, request } = capture;
  const { decimalSeparator } = services.device.getLocaleSettings();
  return writeOnce(services, id, async (writer) => {
    const applied = await applyRequest(writer, request, { receivedAt, decimalSeparator });
    await insertCapture(writer, { id, receivedAt, status: 'handled' });
    return { type: 'applied', ...applied };
  }).catch((error: unknown) => recordFailure(services, capture, error));
}

/** Stores a `UserError` for the user to answer. Any other error leaves the item in the inbox. */
function recordFailure(
  services: CaptureServices,
  { id, receivedAt, request }: Omit<PendingCapture, 'errorMessage'>,
  error: unknown,
): Promise<CaptureOutcome | null> {
  if (!(error instanceof UserError)) throw error;
  return writeOnce(services, id, async (writer) => {
    const row = { id, receivedAt, request: request && JSON.stringify(request) };
    await insertCapture(writer, { ...row, status: 'failed', errorMessage: error.message });
    return null;
  });
}

/** Runs `write`, which must insert the capture `captureId`, unless that capture exists. */
function writeOnce(
  { database }: CaptureServices,
  captureId: string,
  write: (writer: Writer) => Promise<CaptureOutcome | null>,
): Promise<CaptureOutcome | null> {
  return database.write(async (writer) =>
    (await hasCapture(writer, captureId)) ? null : write(writer),
  );
}

function createRefusal(reason: string): CaptureOutcome {
  return { type: 'error', error: new UserError(`A link was not added. ${reason}`) };
}
