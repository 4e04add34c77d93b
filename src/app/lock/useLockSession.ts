import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/app/data/services';
import { watchAbsence } from '@/core/lock/absence';
import { showErrorToast } from '@/stores/toast';
import {
  isShowingSensitiveEntries,
  lockViewer,
  resetViewer,
  unlockViewer,
  useViewerStore,
} from '@/stores/viewer';

import { useLockSettings } from './queries';

type SessionMessage = { type: 'windowOpened' } | { type: 'unlocked'; canSeeHidden: boolean };

/** Locks, blurs and hides when the app is left. Returns the function that unlocks every window. */
export function useLockSession(): () => void {
  const services = useServices();
  const { isLockOn, lockDelayMs, showsHidden } = useLockSettings();
  const [channel] = useState(() => services.device.openWindowChannel<SessionMessage>('lock'));
  const isSensitive = useViewerStore(isShowingSensitiveEntries) || isLockOn === 1;

  useEffect(() => watchAbsence(services, 0, resetViewer), [services]);

  // Another window may have turned "Show hidden" off.
  useEffect(() => {
    if (!showsHidden) resetViewer();
  }, [showsHidden]);

  useEffect(() => {
    if (isLockOn) return watchAbsence(services, lockDelayMs, lockViewer);
  }, [services, isLockOn, lockDelayMs]);

  // Android can destroy the activity and keep the process, and then nothing times the absence.
  const endSession = useEffectEvent(() => (isLockOn ? lockViewer() : resetViewer()));
  useEffect(() => () => endSession(), []);

  useEffect(() => {
    services.device.setAppSwitcherCovered(isSensitive).catch(showErrorToast);
  }, [services, isSensitive]);

  useEffect(() => {
    channel.postMessage({ type: 'windowOpened' });
    return channel.subscribe((message) => {
      const { isLocked, canSeeHidden } = useViewerStore.getState();
      if (message.type === 'unlocked' && isLocked) unlockViewer(message);
      if (message.type === 'windowOpened' && !isLocked)
        channel.postMessage({ type: 'unlocked', canSeeHidden });
    });
  }, [channel]);

  return () => {
    const canSeeHidden = showsHidden === 1;
    unlockViewer({ canSeeHidden });
    channel.postMessage({ type: 'unlocked', canSeeHidden });
  };
}
