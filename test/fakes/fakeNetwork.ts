import type { Network } from '@/core/network/network';

export function createFakeNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  const network: Network = {
    isOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
  };

  function setOnline(value: boolean): void {
    isOnline = value;
    for (const listener of [...listeners]) listener(isOnline);
  }

  return { ...network, setOnline };
}
