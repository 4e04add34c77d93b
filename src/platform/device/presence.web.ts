import type { Presence } from '@/core/device/device';

import { isSystemPromptOpen } from './systemPrompt';
import { openWindowChannel } from './windows';

// Long enough for another of the app's windows to report that it took the focus.
const FOCUS_HANDOVER_MS = 250;

const channel = openWindowChannel<Presence | 'closed'>('presence');
const listeners = new Set<(presence: Presence) => void>();
// Only the window that had the focus last can tell that the user has left them all.
let wasFocusedLast = true;

function notifyListeners(presence: Presence): void {
  for (const listener of [...listeners]) listener(presence);
}

function announcePresence(presence: Presence): void {
  channel.postMessage(presence);
  notifyListeners(presence);
}

function hasFocus(): boolean {
  return document.visibilityState === 'visible' && document.hasFocus();
}

function handleFocusChange(): void {
  if (hasFocus()) {
    wasFocusedLast = true;
    return announcePresence('present');
  }
  const presence = isSystemPromptOpen() ? 'inSystemPrompt' : 'away';
  setTimeout(() => {
    if (wasFocusedLast && !hasFocus()) announcePresence(presence);
  }, FOCUS_HANDOVER_MS);
}

channel.subscribe((message) => {
  if (message === 'closed') {
    wasFocusedLast = true;
    return handleFocusChange();
  }
  if (message === 'present') wasFocusedLast = false;
  notifyListeners(message);
});
window.addEventListener('focus', handleFocusChange);
window.addEventListener('blur', handleFocusChange);
document.addEventListener('visibilitychange', handleFocusChange);
window.addEventListener('pagehide', () => wasFocusedLast && channel.postMessage('closed'));
if (hasFocus()) channel.postMessage('present');
else wasFocusedLast = false;

export function subscribeToPresence(listener: (presence: Presence) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
