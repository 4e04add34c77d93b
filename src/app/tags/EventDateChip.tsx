import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Chip } from '@/components/common/Chip';
import { DateField } from '@/components/common/DateTimeField';
import { Dialog } from '@/components/common/Dialog';
import { FormRow } from '@/components/common/FormRow';
import { getTagKind } from '@/core/tags/tagLabel';
import type { DatedTag } from '@/core/tags/tagQueries';
import type { Day } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

import { useSaveTag, useTag } from './queries';

/** Shows and changes the date of an event tag. Renders nothing for any other tag. */
export function EventDateChip({ tagId }: { tagId: string | undefined }) {
  const { formatDay } = useLocale();
  const { data: tag } = useTag(tagId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!tag || getTagKind(tag.label) !== 'event') return null;

  return (
    <>
      <Chip
        text={tag.day ? `On ${formatDay(tag.day)}` : 'Set a date'}
        trailingIcon={CalendarDays}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <EventDateDialog tag={tag} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

export function EventDateDialog({ tag, onClose }: { tag: DatedTag; onClose: () => void }) {
  const { today } = useLocale();
  const saveTag = useSaveTag();
  const [chosenDay, setChosenDay] = useState(tag.day ?? today);

  function saveDay(day: Day | null) {
    saveTag.mutate({ label: tag.label, day }, { onSuccess: onClose });
  }

  return (
    <Dialog
      title={`Date of ${tag.label}`}
      onClose={onClose}
      actions={
        <>
          {tag.day ? <Button label="Remove date" onPress={() => saveDay(null)} /> : null}
          <Button label="Save" variant="primary" onPress={() => saveDay(chosenDay)} />
        </>
      }
    >
      <FormRow label="Date">
        <DateField label="Event date" value={chosenDay} onChange={setChosenDay} />
      </FormRow>
      <Caption>Without a date, the planner shows an event on the days of its entries.</Caption>
    </Dialog>
  );
}
