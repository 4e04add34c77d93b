import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecretStore } from '@/core/device/secretStore';

// Readable by a background task, and never restored to another device.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A secret's name may hold only letters, digits, ".", "-" and "_". */
export function createSecretStore(journalName: string): SecretStore {
  return {
    getSecret: (name) => getItemAsync(`${journalName}.${name}`, OPTIONS),
    setSecret: (name, value) => setItemAsync(`${journalName}.${name}`, value, OPTIONS),
    deleteSecret: (name) => deleteItemAsync(`${journalName}.${name}`, OPTIONS),
  };
}
