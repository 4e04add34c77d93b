import { Storage } from 'expo-sqlite/kv-store';

import type { RecoveryStorage } from '@/core/drafts/draftRecovery';

export const recoveryStorage: RecoveryStorage = {
  listKeys: () => Storage.getAllKeysSync(),
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
  removeItem: (key) => void Storage.removeItemSync(key),
};
