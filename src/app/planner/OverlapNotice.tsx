import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import type { OverlapReport, Placement } from '@/core/planner/itemOverlaps';
import type { TimeRange } from '@/core/time/clock';
import { toDay } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

import { formatOverlaps } from './itemLabels';
import { useOverlapReport } from './queries';

type OverlapNoticeProps = Placement & { onMove: (freeRange: TimeRange) => void };

/** Names what `range` overlaps and offers the next free slot. Renders nothing if it is free. */
export function OverlapNotice({ entryId, range, onMove }: OverlapNoticeProps) {
  const report = useOverlapReport({ entryId, range }).data;
  if (!report || report.overlaps.length === 0) return null;
  return <OverlapReportNotice report={report} range={range} onMove={onMove} />;
}

type OverlapReportNoticeProps = Omit<OverlapNoticeProps, 'entryId'> & {
  report: OverlapReport;
  /** The block's name, for screens that show more than one block. */
  subjectName?: string;
};

export function OverlapReportNotice({
  report,
  range,
  subjectName,
  onMove,
}: OverlapReportNoticeProps) {
  const { formatTime, formatInstant } = useLocale();
  const { isCramped } = useWindowLayout();
  const { overlaps, freeRange } = report;
  const formatStart = ({ startAt }: TimeRange) =>
    toDay(startAt) === toDay(range.startAt) ? formatTime(startAt) : formatInstant(startAt);

  return (
    <Notice
      tone="red"
      message={formatOverlaps(overlaps, subjectName)}
      numberOfLines={isCramped && subjectName ? 2 : undefined}
      action={
        freeRange && (
          <Button label={`Move to ${formatStart(freeRange)}`} onPress={() => onMove(freeRange)} />
        )
      }
    />
  );
}
