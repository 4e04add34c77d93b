import { AppState, Platform } from 'react-native';

import type { Presence } from '@/core/device/device';

import { isSystemPromptOpen } from './systemPrompt';

export function subscribeToPresence(listener: (presence: Presence) => void): () => void {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') listener('present');
    // Android's prompts are other activities, so they send the app to the background. iOS's do not.
    if (status === 'background') {
      listener(Platform.OS === 'android' && isSystemPromptOpen() ? 'inSystemPrompt' : 'away');
    }
  });
  return () => subscription.remove();
}
