export type Clock = {
  /** Epoch milliseconds. */
  now: () => number;
};

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** A half-open interval of epoch milliseconds. */
export type TimeRange = { startAt: number; endAt: number };
