import { Directory, File, Paths } from 'expo-file-system';

import type { InboxItem } from '@/core/capture/captureInbox';
import type { InboxMessage } from '@/core/capture/inboxMessage';
import { HOUR_MS } from '@/core/time/clock';
import { generateId } from '@/platform/device/generateId';
import { deleteIfExists, toLocalFile } from '@/platform/files/nativeFiles';

// An item is a directory with its files, named by index, and a message that is written last.
// CaptureIntents.swift and CaptureActivity.kt in native/modules write the same layout.
const INBOX_DIRECTORY_NAME = 'capture-inbox';
const MESSAGE_FILE_NAME = 'message.json';

/** After this time, an item without a message is no longer being written. */
const WRITE_TIMEOUT_MS = HOUR_MS;

export function storeInboxMessage(message: InboxMessage, files: readonly File[] = []): void {
  const directory = new Directory(Paths.document, INBOX_DIRECTORY_NAME, generateId());
  directory.create({ intermediates: true });
  for (const [index, file] of files.entries()) {
    if (file.exists) file.moveSync(new File(directory, String(index)));
  }
  new File(directory, MESSAGE_FILE_NAME).write(JSON.stringify(message));
}

export function listInboxItems(): InboxItem[] {
  const inbox = new Directory(Paths.document, INBOX_DIRECTORY_NAME);
  if (!inbox.exists) return [];
  return inbox
    .list()
    .filter((item) => item instanceof Directory)
    .flatMap((directory) => readItem(directory) ?? []);
}

export function removeInboxItem(itemId: string): void {
  deleteIfExists(new Directory(Paths.document, INBOX_DIRECTORY_NAME, itemId));
}

function readItem(directory: Directory): InboxItem | null {
  const messageFile = new File(directory, MESSAGE_FILE_NAME);
  const hasMessage = messageFile.exists;
  const ageMs = Date.now() - (directory.info().modificationTime ?? 0);
  if (!hasMessage && ageMs < WRITE_TIMEOUT_MS) return null;
  return {
    id: directory.name,
    json: hasMessage ? messageFile.textSync() : '',
    getFile(index) {
      const file = new File(directory, String(index));
      return file.exists ? toLocalFile(file) : null;
    },
  };
}
