import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Dialog } from '@/components/common/Dialog';
import { FieldError } from '@/components/common/FieldError';
import { SwitchRow } from '@/components/common/SwitchRow';
import { getFieldError } from '@/core/errors/userError';
import type { DayCopy } from '@/core/meals/copyMeals';
import type { Person } from '@/core/persons/persons';
import type { Day } from '@/core/time/days';

import { useCopyDays } from '../queries';

/** With `person`, the dialog offers to copy only their meals. */
export type CopyDialogProps = { day: Day; person: Person | undefined; onClose: () => void };

type CopyDaysDialogProps = Omit<CopyDialogProps, 'day'> & {
  title: string;
  submitLabel: string;
  dayCopies: readonly DayCopy[];
  /** The controls that choose `dayCopies`. */
  children: ReactNode;
};

export function CopyDaysDialog({
  title,
  submitLabel,
  dayCopies,
  person,
  onClose,
  children,
}: CopyDaysDialogProps) {
  const copyDays = useCopyDays();
  const [isPersonOnly, setIsPersonOnly] = useState(false);
  const personId = isPersonOnly ? person?.id : undefined;
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <Button
          label={submitLabel}
          variant="primary"
          isFlexible
          isDisabled={dayCopies.length === 0 || copyDays.isPending}
          onPress={() => copyDays.mutate({ dayCopies, personId }, { onSuccess: onClose })}
        />
      }
    >
      {children}
      {person && (
        <SwitchRow
          label={`Only for ${person.name}`}
          isOn={isPersonOnly}
          onChange={setIsPersonOnly}
        />
      )}
      <Caption>Meals already planned there stay, and none is added twice.</Caption>
      <FieldError message={getFieldError(copyDays.error, 'days')} />
    </Dialog>
  );
}
