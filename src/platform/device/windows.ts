import { AppState } from 'react-native';

import type { Device, LifecycleState, WindowChannel } from '@/core/device/device';
import { APP_LINK_PREFIX } from '@/core/entries/entryLink';

export const linkPrefix: string = APP_LINK_PREFIX;

export const openWindow: Device['openWindow'] = null;

export function subscribeToLifecycle(listener: (state: LifecycleState) => void): () => void {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') listener('foreground');
    else listener(status === 'background' ? 'background' : 'inactive');
  });
  return () => subscription.remove();
}

/** Phones and tablets have one window, so the channel has no other end. */
export function openWindowChannel<Message>(_name: string): WindowChannel<Message> {
  return { postMessage: () => undefined, subscribe: () => () => undefined };
}
