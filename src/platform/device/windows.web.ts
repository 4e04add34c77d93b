import type { LifecycleState, WindowChannel } from '@/core/device/device';

import { runSystemPrompt } from './systemPrompt';

const WINDOW_STARTUP_MS = 2_000;

export const linkPrefix = `${window.location.origin}/`;

export function openWindow(link: string): void {
  // Until the new window has started, it cannot report that it has the focus.
  void runSystemPrompt(() => {
    window.open(link, '_blank', 'popup,noopener,width=640,height=860');
    return new Promise((resolve) => setTimeout(resolve, WINDOW_STARTUP_MS));
  });
}

export function subscribeToLifecycle(listener: (state: LifecycleState) => void): () => void {
  const subscription = new AbortController();
  const { signal } = subscription;
  const reportVisibility = () =>
    listener(document.visibilityState === 'hidden' ? 'background' : 'foreground');
  document.addEventListener('visibilitychange', reportVisibility, { signal });
  window.addEventListener('pagehide', () => listener('background'), { signal });
  return () => subscription.abort();
}

export function openWindowChannel<Message>(name: string): WindowChannel<Message> {
  const channel = new BroadcastChannel(name);
  return {
    postMessage: (message) => channel.postMessage(message),
    subscribe(listener) {
      const handleMessage = (event: MessageEvent<Message>) => listener(event.data);
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}
