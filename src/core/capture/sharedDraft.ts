import { attachFiles } from '@/core/attachments/attachFiles';
import { appendAttachment } from '@/core/attachments/attachments';
import type { MediaServices } from '@/core/attachments/mediaServices';
import type { Draft } from '@/core/drafts/drafts';
import { createEntryRow } from '@/core/entries/entry';
import { createDocument } from '@/core/entries/entryDocument';
import { MAX_TITLE_LENGTH, validateEntry } from '@/core/entries/validateEntry';
import { describeError } from '@/core/errors/userError';
import type { PickedFile } from '@/core/files/file';

import type { InboxItem } from './captureInbox';
import type { ShareMessage } from './inboxMessage';

/** `errorMessages` name the files that the draft lacks. */
export type SharedDraft = { draft: Draft; errorMessages: string[] };

/** Builds the draft of a new note from a share, and copies its files into the file store. */
export async function createSharedDraft(
  services: MediaServices & { generateId: () => string },
  message: ShareMessage,
  getFile: InboxItem['getFile'],
): Promise<SharedDraft> {
  const base = createDocument(createEntryRow(services.generateId(), message.receivedAt));
  let document = { ...base, entry: { ...base.entry, ...getSharedTexts(message) } };
  validateEntry(document.entry);

  const errorMessages: string[] = [];
  const files: PickedFile[] = [];
  for (const [index, { name, mimeType }] of message.files.entries()) {
    const file = getFile(index);
    // The inbox keeps its copy until the draft is committed.
    if (file) files.push({ ...file, name, mimeType, dispose: () => undefined });
    else errorMessages.push(`“${name}” did not arrive. Share it again.`);
  }
  await attachFiles(services, files, {
    attachmentCount: 0,
    onStored(file) {
      document = appendAttachment(document, services.generateId(), file);
    },
  }).catch((error: unknown) => errorMessages.push(describeError(error)));

  const draft = { id: services.generateId(), replacedIds: [], edit: { base, document } };
  return { draft, errorMessages };
}

function getSharedTexts(message: ShareMessage): { title: string; body: string } {
  const title = message.title.trim();
  const isValidTitle = title.length <= MAX_TITLE_LENGTH && !title.includes('\n');
  const texts = isValidTitle ? message.texts : [title, ...message.texts];
  const distinctTexts = [...new Set(texts.map((text) => text.trim()))];
  const body = distinctTexts
    .filter((text) => !distinctTexts.some((other) => other !== text && other.includes(text)))
    .join('\n\n');
  return { title: isValidTitle && title !== body ? title : '', body };
}
