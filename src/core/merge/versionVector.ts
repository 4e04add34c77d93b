import { getClockDeviceId, LOWEST_CLOCK, type HybridClock } from '@/core/database/hybridClock';

/** The latest clock of each device, newest first. It covers that device's earlier clocks too. */
export type VersionVector = readonly HybridClock[];

export function createVersionVector(clocks: readonly HybridClock[]): VersionVector {
  const vector: HybridClock[] = [];
  for (const clock of [...clocks].sort().reverse()) {
    if (!coversClock(vector, clock)) vector.push(clock);
  }
  return vector;
}

export function coversClocks(vector: VersionVector, clocks: readonly HybridClock[]): boolean {
  return clocks.every((clock) => coversClock(vector, clock));
}

function coversClock(vector: VersionVector, clock: HybridClock): boolean {
  if (clock === LOWEST_CLOCK) return true;
  const deviceId = getClockDeviceId(clock);
  return vector.some((latest) => latest >= clock && getClockDeviceId(latest) === deviceId);
}
