import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { subscribeToStorageKey } from './storageEvents';

const pendingHydrations: Promise<void>[] = [];

/** A store of small device settings that survives restarts and is shared by all windows. */
export function createPersistedStore<State extends object>(name: string, defaults: State) {
  const store = create<State>()(
    persist(() => defaults, {
      name,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  pendingHydrations.push(Promise.resolve(store.persist.rehydrate()));
  subscribeToStorageKey(name, () => void store.persist.rehydrate());
  return store;
}

/** Resolves when every store created so far has loaded its saved state. */
export async function waitForPersistedStores(): Promise<void> {
  await Promise.all(pendingHydrations);
}
