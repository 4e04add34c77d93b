import type { CaptureInbox, InboxItem } from '@/core/capture/captureInbox';
import type { InboxMessage } from '@/core/capture/inboxMessage';
import type { LocalFile } from '@/core/files/file';

export function createFakeCaptureInbox() {
  const items = new Map<string, InboxItem>();
  const listeners = new Set<() => void>();
  const inbox: CaptureInbox = {
    listItems: async () => [...items.values()],
    removeItem: async (itemId) => void items.delete(itemId),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  function addMessage(message: InboxMessage, files: readonly LocalFile[] = []): void {
    const id = crypto.randomUUID();
    items.set(id, { id, json: JSON.stringify(message), getFile: (index) => files[index] ?? null });
    for (const listener of listeners) listener();
  }

  return { ...inbox, items, addMessage };
}
