import Table2 from 'lucide-react-native/icons/table-2';

import type { EntryDraft } from '@/app/entries/useEntryDraft';
import { DateField, TimeField } from '@/components/common/DateTimeField';
import { FormRow } from '@/components/common/FormRow';
import { QueryView } from '@/components/common/QueryView';
import { Section } from '@/components/common/Section';
import { OptionList, Select } from '@/components/common/Select';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import type { CellValue } from '@/core/database/schema/customTables';
import { setCellValue, setRowTable } from '@/core/tables/rowDocument';
import { toRowValues } from '@/core/tables/rowValues';
import type { Table } from '@/core/tables/tables';

import { NoTables } from '../NoTables';
import { CellInput } from './CellInput';
import { useTables } from './queries';

type RowFormProps = {
  draft: EntryDraft;
  /** Leave it unset for a saved row, which would lose its values. */
  canChangeTable?: boolean;
  /** Leaves out the date and time, which a template does not have. */
  isUndated?: boolean;
};

/** The table, values and date of a row in the entry editor. */
export function RowForm(props: RowFormProps) {
  return (
    <QueryView query={useTables()}>
      {(tables) =>
        tables.length > 0 ? <RowFields {...props} tables={tables} /> : <NoTables afterSave="back" />
      }
    </QueryView>
  );
}

function RowFields({
  draft,
  canChangeTable,
  isUndated,
  tables,
}: RowFormProps & { tables: Table[] }) {
  const { entry, cells } = draft.document;
  const isOnlyTable = tables.length === 1 && entry.tableId === null;
  const table = tables.find(({ id }) => isOnlyTable || id === entry.tableId);
  const values = toRowValues(cells);
  const pickerProps = {
    label: 'Table',
    options: tables.map(({ id, name }) => ({ value: id, label: name, icon: Table2 })),
    value: table?.id,
    onChange: (tableId: string) => draft.updateDocument((current) => setRowTable(current, tableId)),
  };

  if (!table) {
    return (
      <Section title="Choose a table">
        <OptionList {...pickerProps} />
      </Section>
    );
  }

  const changeValue = (fieldId: string, value: CellValue | null) =>
    draft.updateDocument((current) => setCellValue(setRowTable(current, table.id), fieldId, value));

  return (
    <Column>
      {canChangeTable ? (
        <FormRow label="Table">
          <Select {...pickerProps} />
        </FormRow>
      ) : (
        <Text variant="heading">{table.name}</Text>
      )}
      {table.fields.map((field, index) => (
        <CellInput
          key={field.id}
          field={field}
          value={values[field.id] ?? null}
          autoFocus={index === 0 && cells.length === 0}
          onChange={(value) => changeValue(field.id, value)}
        />
      ))}
      {!isUndated && (
        <FormRow label="Logged">
          <DateField
            label="Entry date"
            value={entry.day}
            onChange={(day) => draft.updateEntry({ day })}
          />
          <TimeField
            label="Entry time"
            value={entry.time}
            onChange={(time) => draft.updateEntry({ time })}
          />
        </FormRow>
      )}
    </Column>
  );
}
