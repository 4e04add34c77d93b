import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Dialog } from '@/components/common/Dialog';
import { FormRow } from '@/components/common/FormRow';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Select } from '@/components/common/Select';
import { EMPTY_FILTER_INPUT, type FilterInput } from '@/core/tables/filterInput';
import type { Table } from '@/core/tables/tables';

import { ConditionFields } from './ConditionFields';
import type { SortProps } from './RowGrid';
import { DayRangeFields } from '../controls/DayRangeFields';

type RowFilterDialogProps = SortProps & {
  table: Table;
  input: FilterInput;
  onChange: (input: FilterInput) => void;
  onClose: () => void;
};

const DIRECTION_OPTIONS = [
  { value: 'asc', label: 'Ascending' },
  { value: 'desc', label: 'Descending' },
] as const;

export function RowFilterDialog({
  table,
  sort,
  input,
  onSort,
  onChange,
  onClose,
}: RowFilterDialogProps) {
  const fieldOptions = table.fields.map(({ id, label }) => ({ value: id, label }));
  return (
    <Dialog
      title="Sort and filter"
      onClose={onClose}
      actions={
        <>
          <Button label="Clear filters" isFlexible onPress={() => onChange(EMPTY_FILTER_INPUT)} />
          <Button label="Done" variant="primary" isFlexible onPress={onClose} />
        </>
      }
    >
      <FormRow label="Sort by">
        <Select
          label="Sort by"
          options={[{ value: undefined, label: 'Date logged' }, ...fieldOptions]}
          value={sort.field?.id}
          onChange={(fieldId) =>
            onSort({ ...sort, field: table.fields.find(({ id }) => id === fieldId) })
          }
        />
      </FormRow>
      <FormRow label="Order">
        <SegmentedControl
          label="Order"
          options={DIRECTION_OPTIONS}
          value={sort.direction}
          onChange={(direction) => onSort({ ...sort, direction })}
        />
      </FormRow>
      <Caption>Show only the rows that match all of these</Caption>
      <DayRangeFields value={input} onChange={(range) => onChange({ ...input, ...range })} />
      {table.fields.map((field) => (
        <ConditionFields
          key={field.id}
          field={field}
          value={input.conditions[field.id] ?? {}}
          onChange={(condition) =>
            onChange({ ...input, conditions: { ...input.conditions, [field.id]: condition } })
          }
        />
      ))}
    </Dialog>
  );
}
