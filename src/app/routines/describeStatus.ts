import { isRoutineStopped, type RoutineSummary } from '@/core/routines/routines';
import type { Formatter } from '@/core/time/formatter';

export function describeStatus(summary: RoutineSummary, { formatInstant }: Formatter): string {
  const { routine, template, nextRunAt } = summary;
  if (nextRunAt !== null) return `Next run ${formatInstant(nextRunAt)}`;
  return routine.isPaused && !isRoutineStopped(template) ? 'Paused' : 'Stopped';
}
