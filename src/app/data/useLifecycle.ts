import { useEffect, useEffectEvent } from 'react';

import type { LifecycleState } from '@/core/device/device';

import { useServices } from './services';

/** Calls `listener` whenever the app leaves or returns to the foreground. */
export function useLifecycle(listener: (state: LifecycleState) => void): void {
  const { device } = useServices();
  const handleChange = useEffectEvent(listener);
  useEffect(() => device.subscribeToLifecycle((state) => handleChange(state)), [device]);
}
