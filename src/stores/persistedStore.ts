import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { subscribeToStorageKey } from './storageEvents';

/** A store of small device settings that survives restarts and is shared by all windows. */
export function createPersistedStore<State extends object>(name: string, defaults: State) {
  const store = create<State>()(
    persist(() => defaults, {
      name,
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
  subscribeToStorageKey(name, () => void store.persist.rehydrate());
  return store;
}
