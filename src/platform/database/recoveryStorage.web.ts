import type { RecoveryStorage } from '@/core/drafts/draftRecovery';

export const recoveryStorage: RecoveryStorage = {
  listKeys: () => Object.keys(localStorage),
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
};
