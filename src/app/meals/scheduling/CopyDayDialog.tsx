import { useState } from 'react';

import type { Day } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

import { CopyDaysDialog, type CopyDialogProps } from './CopyDaysDialog';
import { DayPicker } from './DayPicker';
import { formatCopyLabel } from './formatDays';

export function CopyDayDialog({ day, ...props }: CopyDialogProps) {
  const { formatDay } = useLocale();
  const [targetDays, setTargetDays] = useState<Day[]>([]);
  return (
    <CopyDaysDialog
      {...props}
      title={`Copy ${formatDay(day)}`}
      submitLabel={formatCopyLabel(targetDays.length)}
      dayCopies={targetDays.map((targetDay) => ({ sourceDay: day, targetDay }))}
    >
      <DayPicker initialDay={day} selectedDays={targetDays} onChange={setTargetDays} />
    </CopyDaysDialog>
  );
}
