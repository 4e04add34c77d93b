import type { TimeRange } from '@/core/time/clock';

import { OverlapNotice } from './OverlapNotice';
import { useRescheduleBlock } from './queries';

type SavedOverlapNoticeProps = { entryId: string; range: TimeRange };

/** The `OverlapNotice` of a saved block. Its button moves the block at once, with Undo. */
export function SavedOverlapNotice(props: SavedOverlapNoticeProps) {
  const reschedule = useRescheduleBlock();
  return (
    <OverlapNotice
      {...props}
      onMove={(range) => reschedule.mutate({ entryId: props.entryId, getRange: () => range })}
    />
  );
}
