import { toInstant, type Day, type LocalTime } from '@/core/time/days';

/** A Thursday. */
export const TEST_DAY = '2027-01-07';
export const TEST_TIME = '12:45';

/** A clock that moves only when it is set. */
export function createFakeClock() {
  let currentInstant = toInstant(TEST_DAY, TEST_TIME);
  return {
    now: () => currentInstant,
    setTime(day: Day, time: LocalTime): void {
      currentInstant = toInstant(day, time);
    },
    advanceTime(durationMs: number): void {
      currentInstant += durationMs;
    },
  };
}
