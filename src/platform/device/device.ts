import { setStringAsync } from 'expo-clipboard';
import { getRandomValues } from 'expo-crypto';

import type { Device } from '@/core/device/device';

import { setAppSwitcherCovered } from './appSwitcher';
import { getLocaleSettings } from './localeSettings';
import { subscribeToPresence } from './presence';
import { runSystemPrompt } from './systemPrompt';
import { linkPrefix, openWindow, openWindowChannel, subscribeToLifecycle } from './windows';

async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}

export const device: Device = {
  getLocaleSettings,
  linkPrefix,
  subscribeToLifecycle,
  openWindow,
  openWindowChannel,
  subscribeToPresence,
  setAppSwitcherCovered,
  runSystemPrompt,
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  copyText,
};
