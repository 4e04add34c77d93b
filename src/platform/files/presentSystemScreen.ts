import { Platform } from 'react-native';

import { runSystemPrompt } from '@/platform/device/systemPrompt';

const MODAL_DISMISSAL_DELAY_MS = 250;

/**
 * Opens a picker or share sheet. iOS drops one that is presented while a menu's `Modal` is being
 * dismissed, and a `Modal` that was unmounted does not report the end of its dismissal.
 */
export async function presentSystemScreen<Result>(
  openScreen: () => Promise<Result>,
): Promise<Result> {
  if (Platform.OS === 'ios') {
    await new Promise((resolve) => setTimeout(resolve, MODAL_DISMISSAL_DELAY_MS));
  }
  return runSystemPrompt(openScreen);
}
