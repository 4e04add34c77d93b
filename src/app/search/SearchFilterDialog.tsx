import Rows3 from 'lucide-react-native/icons/rows-3';

import { ShowHiddenSwitch } from '@/app/lock/ShowHiddenSwitch';
import { Button } from '@/components/common/Button';
import { DateField } from '@/components/common/DateTimeField';
import { Dialog } from '@/components/common/Dialog';
import { FormRow } from '@/components/common/FormRow';
import { Select } from '@/components/common/Select';
import { ENTRY_KIND_OPTIONS } from '@/constants/entryKinds';
import { isFilterActive, type SearchFilter } from '@/core/search/searchFilter';

import type { FilterProps } from './FilterChips';
import { TagFilterField } from './TagFilterField';

const KIND_OPTIONS = [
  { value: undefined, label: 'Everything', icon: Rows3 },
  ...ENTRY_KIND_OPTIONS,
];

export function SearchFilterDialog({
  filter,
  onChange,
  onClose,
}: FilterProps & { onClose: () => void }) {
  const { kind, tagId, firstDay = null, lastDay = null } = filter;
  const isPeriodReversed = firstDay !== null && lastDay !== null && lastDay < firstDay;
  const updateFilter = (values: SearchFilter) => onChange({ ...filter, ...values });

  return (
    <Dialog
      title="Filter results"
      onClose={onClose}
      actions={
        <>
          <Button
            label="Clear filters"
            isDisabled={!isFilterActive(filter)}
            onPress={() => onChange({})}
          />
          <Button label="Done" variant="primary" onPress={onClose} />
        </>
      }
    >
      <FormRow label="Kind">
        <Select
          label="Kind"
          options={KIND_OPTIONS}
          value={kind}
          onChange={(value) => updateFilter({ kind: value })}
        />
      </FormRow>
      <FormRow label="Tag">
        <TagFilterField tagId={tagId} onChange={(value) => updateFilter({ tagId: value })} />
      </FormRow>
      <FormRow label="From">
        <DateField
          label="From"
          value={firstDay}
          onChange={(day) => updateFilter({ firstDay: day })}
        />
      </FormRow>
      <FormRow label="Until" error={isPeriodReversed ? 'This is before the first day.' : undefined}>
        <DateField
          label="Until"
          value={lastDay}
          onChange={(day) => updateFilter({ lastDay: day })}
        />
      </FormRow>
      <ShowHiddenSwitch />
    </Dialog>
  );
}
