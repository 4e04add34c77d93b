import { File } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import type { CaptureInbox } from '@/core/capture/captureInbox';
import { isCaptureLink } from '@/core/capture/captureLink';

import { listInboxItems, removeInboxItem, storeInboxMessage } from './inboxDirectory';

// On Android, CaptureActivity stores links and shares before it opens the app.
const IS_STORED_NATIVELY = Platform.OS === 'android';

function storeLink(url: string | null): void {
  if (IS_STORED_NATIVELY || !url || !isCaptureLink(url)) return;
  storeInboxMessage({ source: 'link', receivedAt: Date.now(), url });
}

function isTextPayload({ shareType }: SharePayload): boolean {
  return shareType === 'text' || shareType === 'url';
}

/** The share extension holds one share. The library's "resolved" payloads would fetch its links. */
function storeExtensionShare(): void {
  const payloads = IS_STORED_NATIVELY ? [] : getSharedPayloads();
  if (payloads.length === 0) return;
  const sharedFiles = payloads
    .filter((payload) => !isTextPayload(payload))
    .map(({ value, mimeType = '' }) => ({ file: new File(value), mimeType }));
  storeInboxMessage(
    {
      source: 'share',
      receivedAt: Date.now(),
      title: '',
      texts: payloads.filter(isTextPayload).map(({ value }) => value),
      files: sharedFiles.map(({ file, mimeType }) => ({ name: file.name, mimeType })),
    },
    sharedFiles.map(({ file }) => file),
  );
  clearSharedPayloads();
}

export function createCaptureInbox(): CaptureInbox {
  const listeners = new Set<() => void>();

  // The share extension and CaptureActivity also announce their items by opening a link.
  function handleUrl(url: string | null): void {
    storeLink(url);
    for (const listener of listeners) listener();
  }
  Linking.addEventListener('url', ({ url }) => handleUrl(url));
  void Linking.getInitialURL().then(handleUrl);

  return {
    listItems: () => Promise.resolve().then(storeExtensionShare).then(listInboxItems),
    removeItem: (itemId) => Promise.resolve(itemId).then(removeInboxItem),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
