const DEFAULT_START_MINUTE = 8 * 60;
const MARGIN_MINUTES = 30;

type ScrollContext = {
  /** The minute of the day at which each item starts. */
  startMinutes: readonly number[];
  /** `null` unless today is shown. */
  currentMinute: number | null;
  visibleMinutes: number;
};

/** The top of the window that shows the most item starts, and always `currentMinute`. */
export function getInitialScrollMinute({
  startMinutes,
  currentMinute,
  visibleMinutes,
}: ScrollContext): number {
  const usableMinutes = Math.max(visibleMinutes - 2 * MARGIN_MINUTES, 0);
  const includeCurrentMinute = (minute: number) =>
    currentMinute === null
      ? minute
      : Math.min(Math.max(minute, currentMinute - usableMinutes), currentMinute);
  const countVisibleStarts = (top: number) =>
    startMinutes.filter((minute) => minute >= top && minute <= top + usableMinutes).length;

  const [best] = [...new Set(startMinutes.map(includeCurrentMinute))]
    .map((top) => ({ top, startCount: countVisibleStarts(top) }))
    .filter(({ startCount }) => startCount > 0)
    .sort((left, right) => right.startCount - left.startCount || left.top - right.top);
  return Math.max((best?.top ?? currentMinute ?? DEFAULT_START_MINUTE) - MARGIN_MINUTES, 0);
}
