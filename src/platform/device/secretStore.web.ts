import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecretStore } from '@/core/device/secretStore';

/** A browser has no keychain, so secrets are only as private as its profile. */
export function createSecretStore(journalName: string): SecretStore {
  const getKey = (name: string) => `secrets/${journalName}/${name}`;
  return {
    getSecret: (name) => AsyncStorage.getItem(getKey(name)),
    setSecret: (name, value) => AsyncStorage.setItem(getKey(name), value),
    deleteSecret: (name) => AsyncStorage.removeItem(getKey(name)),
  };
}
