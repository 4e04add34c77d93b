import type { Device, LifecycleState, Presence } from '@/core/device/device';
import type { RecoveryStorage } from '@/core/drafts/draftRecovery';
import { APP_LINK_PREFIX } from '@/core/entries/entryLink';

export function createFakeDevice() {
  const lifecycleListeners = new Set<(state: LifecycleState) => void>();
  const presenceListeners = new Set<(presence: Presence) => void>();
  const copiedTexts: string[] = [];

  const device: Device = {
    linkPrefix: APP_LINK_PREFIX,
    getLocaleSettings: () => ({
      languageTag: 'en-GB',
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      decimalSeparator: '.',
      uses24HourClock: true,
      firstWeekday: 1,
    }),
    subscribeToLifecycle(listener) {
      lifecycleListeners.add(listener);
      return () => lifecycleListeners.delete(listener);
    },
    subscribeToPresence(listener) {
      presenceListeners.add(listener);
      return () => presenceListeners.delete(listener);
    },
    setAppSwitcherCovered: async () => undefined,
    openWindow: null,
    openWindowChannel: () => ({ postMessage: () => undefined, subscribe: () => () => undefined }),
    runSystemPrompt: (openPrompt) => openPrompt(),
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    copyText: async (text) => void copiedTexts.push(text),
  };

  function emitLifecycle(state: LifecycleState): void {
    for (const listener of [...lifecycleListeners]) listener(state);
  }

  function emitPresence(presence: Presence): void {
    for (const listener of [...presenceListeners]) listener(presence);
  }

  return { ...device, copiedTexts, emitLifecycle, emitPresence };
}

export function createFakeRecoveryStorage(): RecoveryStorage {
  const items = new Map<string, string>();
  return {
    listKeys: () => [...items.keys()],
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
    removeItem: (key) => void items.delete(key),
  };
}
