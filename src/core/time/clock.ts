export type Clock = {
  /** Epoch milliseconds. */
  now: () => number;
};

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** A duration of 24 hours, which every UTC day has. A local day can be shorter or longer. */
export const DAY_MS = 24 * HOUR_MS;

/** The latest instant that a file may name, which keeps years at four digits. */
export const LAST_INSTANT = Date.UTC(9999, 0);

/** A half-open interval of epoch milliseconds. */
export type TimeRange = { startAt: number; endAt: number };
