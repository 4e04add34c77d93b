import type { Kysely } from 'kysely';

import type { Schema } from './schema/tables';

/** A hybrid logical clock: hex milliseconds, hex counter, device id. It sorts as text. */
export type HybridClock = string;

const TIME_LENGTH = 12;
const COUNTER_LENGTH = 4;
const COUNTER_LIMIT = 16 ** COUNTER_LENGTH;

/** Loses to every real edit and deletion. */
export const LOWEST_CLOCK: HybridClock = '0';

const CLOCK_PATTERN = /^(0|[0-7][0-9a-f]{27})$/;

export function isValidClock(text: string): boolean {
  return CLOCK_PATTERN.test(text);
}

export function getClockDeviceId(clock: HybridClock): string {
  return clock.slice(TIME_LENGTH + COUNTER_LENGTH);
}

export function joinClocks(clocks: readonly HybridClock[]): string {
  return clocks.join(' ');
}

export function splitClocks(joinedClocks: string): HybridClock[] {
  return joinedClocks === '' ? [] : joinedClocks.split(' ');
}

/** Returns a clock greater than `lastClock`, even if `now` has moved backwards. */
export function getNextClock(lastClock: HybridClock, now: number, deviceId: string): HybridClock {
  const lastTime = parseHex(lastClock.slice(0, TIME_LENGTH));
  if (now > lastTime) return formatClock(now, 0, deviceId);

  const counter = parseHex(lastClock.slice(TIME_LENGTH, TIME_LENGTH + COUNTER_LENGTH)) + 1;
  return counter < COUNTER_LIMIT
    ? formatClock(lastTime, counter, deviceId)
    : formatClock(lastTime + 1, 0, deviceId);
}

/** Advances the device's clock. It is stored in the database so that all windows share it. */
export async function advanceDeviceClock(db: Kysely<Schema>, now: number): Promise<HybridClock> {
  const state = await db.selectFrom('deviceState').selectAll().executeTakeFirstOrThrow();
  const lastClock = getNextClock(state.lastClock, now, state.deviceId);
  await db.updateTable('deviceState').set({ lastClock }).execute();
  return lastClock;
}

function parseHex(digits: string): number {
  return digits === '' ? 0 : parseInt(digits, 16);
}

function formatClock(time: number, counter: number, deviceId: string): HybridClock {
  return (
    time.toString(16).padStart(TIME_LENGTH, '0') +
    counter.toString(16).padStart(COUNTER_LENGTH, '0') +
    deviceId
  );
}
