import type { Formatter } from '@/core/time/formatter';

export type Band = 'green' | 'amber' | 'red';

/** One nutrient of a person's day, against its target. */
export type TargetProgress = {
  /** The rounded sum that screens show, or `null` if no dish has the nutrient. */
  total: number | null;
  /** 0 is no target. */
  target: number;
  /** Whether a part of the sum is unknown, which makes `total` a lower bound. */
  isLowerBound: boolean;
  band: Band | null;
};

const GREEN_LIMIT_PERCENT = 10;
const AMBER_LIMIT_PERCENT = 25;

/** Rounds `sum` and bands the result. A lower bound has a band only if it is already too high. */
export function compareWithTarget(
  sum: number | null,
  target: number,
  isLowerBound = false,
): TargetProgress {
  const total = sum === null ? null : Math.round(sum);
  const progress = { total, target, isLowerBound, band: null };
  if (total === null || target === 0) return progress;

  const band = getBand(getDeviationPercent(total, target));
  const isTooHigh = total > target && band !== 'green';
  return isLowerBound && !isTooHigh ? progress : { ...progress, band };
}

/** The band in words: "On target", "15% over", "40% under" or, if `isToday`, "520 left". */
export function describeProgress(
  { total, target, isLowerBound, band }: TargetProgress,
  { isToday, formatNumber }: { isToday: boolean } & Pick<Formatter, 'formatNumber'>,
): string {
  if (total === null) return 'Unknown';
  if (band === null) return isLowerBound ? 'Incomplete' : 'No target';
  if (isToday && total < target) return `${formatNumber(target - total, 1)} left`;
  if (band === 'green') return 'On target';

  const percent = formatNumber(roundWithinBand(getDeviationPercent(total, target)), 1);
  return `${percent}%${isLowerBound ? '+' : ''} ${total > target ? 'over' : 'under'}`;
}

/** "2,300", "2,300+" for a lower bound, or "?". */
export function formatTotal(
  { total, isLowerBound }: TargetProgress,
  formatNumber: Formatter['formatNumber'],
): string {
  return total === null ? '?' : `${formatNumber(total)}${isLowerBound ? '+' : ''}`;
}

/** 1 at the target, and 0 without one. */
export function getProgressRatio({ total, target }: TargetProgress): number {
  return total === null || target === 0 ? 0 : total / target;
}

function getDeviationPercent(total: number, target: number): number {
  return (Math.abs(total - target) * 100) / target;
}

function getBand(deviationPercent: number): Band {
  if (deviationPercent <= GREEN_LIMIT_PERCENT) return 'green';
  return deviationPercent <= AMBER_LIMIT_PERCENT ? 'amber' : 'red';
}

// 10.05% is amber, so it is shown as 10.1% and not as 10%, which is green.
function roundWithinBand(percent: number): number {
  const rounded = Math.round(percent);
  return getBand(rounded) === getBand(percent) ? rounded : Math.ceil(percent * 10) / 10;
}
