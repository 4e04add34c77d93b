import type { CaptureInbox, InboxItem } from '@/core/capture/captureInbox';
import { isCaptureLink } from '@/core/capture/captureLink';
import { wrapBrowserFile } from '@/platform/files/browserFiles';

import {
  getFormText,
  listFormFiles,
  openInboxCache,
  readForm,
  storeInboxMessage,
} from './inboxCache';

/** Moves a capture link from the address to the inbox, so that Back and reload do not repeat it. */
async function storeInitialLink(): Promise<void> {
  const url = window.location.href;
  if (!isCaptureLink(url)) return;
  window.history.replaceState(null, '', '/');
  await storeInboxMessage({ source: 'link', receivedAt: Date.now(), url });
}

async function listItems(): Promise<InboxItem[]> {
  const cache = await openInboxCache();
  const items: InboxItem[] = [];
  for (const request of await cache.keys()) {
    // Another window may have handled the item meanwhile.
    const response = await cache.match(request);
    if (!response) continue;
    const form = await readForm(response);
    const files = listFormFiles(form).map(wrapBrowserFile);
    items.push({
      id: new URL(request.url).pathname.slice(1),
      json: getFormText(form, 'message'),
      getFile: (index) => files[index] ?? null,
    });
  }
  return items;
}

export function createCaptureInbox(): CaptureInbox {
  const initialLinkStored = storeInitialLink();
  return {
    listItems: () => initialLinkStored.then(listItems),
    async removeItem(itemId) {
      await (await openInboxCache()).delete(`/${itemId}`);
    },
    // Each link and share loads a page, so nothing arrives for a window that is already open.
    subscribe: () => () => undefined,
  };
}
