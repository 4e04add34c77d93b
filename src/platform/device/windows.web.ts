import type { LifecycleState, WindowChannel } from '@/core/device/device';

export const linkPrefix = `${window.location.origin}/`;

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
