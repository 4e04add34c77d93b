export const VIDEO_LOAD_TIMEOUT_MS = 10_000;

const POSTER_TIME_SECONDS = 0.5;

/** The time of the frame for a thumbnail. The very first frame of a video is often black. */
export function getPosterTime(durationSeconds: number): number {
  return Math.min(POSTER_TIME_SECONDS, durationSeconds / 2);
}

/** Some recordings do not state their duration. */
export function toDurationMs(durationSeconds: number): number | null {
  const isKnown = Number.isFinite(durationSeconds) && durationSeconds > 0;
  return isKnown ? Math.round(durationSeconds * 1000) : null;
}
