import { Platform } from 'react-native';

import type { SyncPlatform } from '@/core/sync/syncTarget';
import { generateId } from '@/platform/device/generateId';

import { createCipher } from './cipher';
import { runExclusively } from './syncLock';

export const syncPlatform: SyncPlatform = {
  async openTarget(login) {
    // Keeps the XML parser out of the startup bundle.
    const { createWebDavTarget } = await import('./webDavTarget');
    return createWebDavTarget(login, { generateId, isCorsEnforced: Platform.OS === 'web' });
  },
  createCipher,
  runExclusively,
};
