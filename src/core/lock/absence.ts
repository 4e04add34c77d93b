import type { Device } from '@/core/device/device';
import { MINUTE_MS, type Clock } from '@/core/time/clock';

// A picker that stays open this long has probably been abandoned.
export const SYSTEM_PROMPT_TIMEOUT_MS = 5 * MINUTE_MS;

/** Calls `onTimeout` whenever the app has been left for `timeoutMs`. Returns the unsubscribe function. */
export function watchAbsence(
  { clock, device }: { clock: Clock; device: Pick<Device, 'subscribeToPresence'> },
  timeoutMs: number,
  onTimeout: () => void,
): () => void {
  let absence: { leftAt: number; deadline: number } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleLeave(delayMs: number): void {
    if (delayMs === 0) return onTimeout();
    if (absence) return;
    absence = { leftAt: clock.now(), deadline: clock.now() + delayMs };
    timer = setTimeout(onTimeout, delayMs);
  }

  // Timers do not run in a suspended app. A clock that was set back counts as a timeout.
  function handleReturn(): void {
    clearTimeout(timer);
    if (absence && (clock.now() >= absence.deadline || clock.now() < absence.leftAt)) onTimeout();
    absence = null;
  }

  const unsubscribe = device.subscribeToPresence((presence) => {
    if (presence === 'present') handleReturn();
    else
      handleLeave(presence === 'away' ? timeoutMs : Math.max(timeoutMs, SYSTEM_PROMPT_TIMEOUT_MS));
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
