import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import { createBlock, rescheduleBlock } from '@/core/planner/blocks';
import { getOverlapReport, type Placement } from '@/core/planner/itemOverlaps';
import type { TimeRange } from '@/core/time/clock';
import { toDay } from '@/core/time/days';
import type { Formatter } from '@/core/time/formatter';
import { useLocale } from '@/stores/locale';

export function useOverlapReport(placement: Placement) {
  const { entryId, range } = placement;
  return useRead(
    ['overlapReport', entryId, range.startAt, range.endAt],
    (reader) => getOverlapReport(reader, placement),
    { keepsPreviousData: true },
  );
}

function formatDayAndRange(range: TimeRange, formatter: Formatter): string {
  return `${formatter.formatRelativeDay(toDay(range.startAt))}, ${formatter.formatTimeRange(range)}`;
}

export function useCreateBlock() {
  const locale = useLocale();
  return useWrite(createBlock, {
    getUndoMessage: ({ range }) => `Added for ${formatDayAndRange(range, locale)}`,
  });
}

export function useRescheduleBlock() {
  const locale = useLocale();
  return useWrite(rescheduleBlock, {
    getUndoMessage: (_change, range) => `Changed to ${formatDayAndRange(range, locale)}`,
  });
}
