import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { DateField } from '@/components/common/DateTimeField';
import { Dialog } from '@/components/common/Dialog';
import { FormRow } from '@/components/common/FormRow';
import type { Day } from '@/core/time/days';

type GoToDateDialogProps = { initialDay: Day; onSelect: (day: Day) => void; onClose: () => void };

export function GoToDateDialog({ initialDay, onSelect, onClose }: GoToDateDialogProps) {
  const [day, setDay] = useState(initialDay);

  function submitDay() {
    onClose();
    onSelect(day);
  }

  return (
    <Dialog
      title="Go to date"
      onClose={onClose}
      actions={<Button label="Go" variant="primary" isFlexible onPress={submitDay} />}
    >
      <FormRow label="Date">
        <DateField label="Date" value={day} onChange={setDay} />
      </FormRow>
    </Dialog>
  );
}
