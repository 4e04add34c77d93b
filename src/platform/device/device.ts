import { setStringAsync } from 'expo-clipboard';

import type { Device } from '@/core/device/device';

import { getLocaleSettings } from './localeSettings';
import { linkPrefix, openWindowChannel, subscribeToLifecycle } from './windows';

async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}

export const device: Device = {
  getLocaleSettings,
  linkPrefix,
  subscribeToLifecycle,
  openWindowChannel,
  copyText,
};
