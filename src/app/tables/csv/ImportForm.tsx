import { StackActions, useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { useServices } from '@/app/data/services';
import { Button } from '@/components/common/Button';
import { FormRow } from '@/components/common/FormRow';
import { Notice } from '@/components/common/Notice';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { TextField } from '@/components/common/TextField';
import { BackButton } from '@/components/ui/BackButton';
import { describeError, getFieldError } from '@/core/errors/userError';
import { splitFileName } from '@/core/files/fileNames';
import { suggestMappings, type ColumnMapping } from '@/core/tables/csv/columns';
import { planImport, updateMapping } from '@/core/tables/csv/planImport';
import type { Sheet } from '@/core/tables/csv/readSheet';
import type { Table } from '@/core/tables/tables';
import { formatCount } from '@/core/text/formatCount';
import { joinLabels } from '@/core/text/joinLabels';

import { ColumnPanel } from './ColumnPanel';
import { PlanPreview } from './PlanPreview';
import { useRunImport } from './queries';

type ImportFormProps = { sheet: Sheet; table: Table; onCancel: () => void };

const RESUME_HINT = 'The rows added so far are kept. Importing again adds only the rest.';

export function ImportForm({ sheet, table, onCancel }: ImportFormProps) {
  const navigation = useNavigation();
  const { generateId } = useServices();
  const { mutate: runImport, isPending, error, progress } = useRunImport();
  const createPlan = (mappings: ColumnMapping[]) =>
    planImport({ sheet, table, mappings }, generateId);
  const [plan, setPlan] = useState(() => createPlan(suggestMappings(sheet, table)));
  const [name, setName] = useState(table.name || splitFileName(sheet.fileName).stem);
  const { columns, rows, unresolvedColumn } = plan;

  function startImport() {
    runImport(
      { table: { ...plan.table, name }, rows },
      { onSuccess: () => navigation.dispatch(StackActions.popTo('Table', { tableId: table.id })) },
    );
  }

  const subtitle = joinLabels(
    sheet.fileName,
    formatCount(sheet.records.length, 'row'),
    sheet.titleRowCount > 0 &&
      `${formatCount(sheet.titleRowCount, 'line')} above the header skipped`,
  );
  const importLabel = rows.length > 0 ? `Import ${formatCount(rows.length, 'row')}` : 'Import';

  return (
    <ScrollScreen
      header={<ScreenHeader title="Import CSV" subtitle={subtitle} />}
      footer={
        <>
          {unresolvedColumn && (
            <Notice
              tone="amber"
              message={`Choose how to read the column “${unresolvedColumn.header}”.`}
            />
          )}
          {error && (
            <Notice
              tone="red"
              icon={TriangleAlert}
              message={describeError(error)}
              detail={progress > 0 ? RESUME_HINT : undefined}
            />
          )}
        </>
      }
      actions={
        <>
          <BackButton />
          <Button label="Other file" isDisabled={isPending} onPress={onCancel} />
          <Button
            label={isPending ? `Importing ${Math.round(progress * 100)}%` : importLabel}
            variant="primary"
            isFlexible
            isDisabled={isPending || rows.length === 0}
            onPress={startImport}
          />
        </>
      }
    >
      <FormRow label="Table">
        <TextField
          label="Table name"
          value={name}
          error={getFieldError(error, 'name')}
          readOnly={table.name !== ''}
          isFlexible
          onChangeText={setName}
        />
      </FormRow>
      <Section title="Columns">
        {columns.map((column, index) => (
          <ColumnPanel
            key={index}
            table={table}
            column={column}
            onChange={(mapping) => setPlan(createPlan(updateMapping(columns, index, mapping)))}
          />
        ))}
      </Section>
      <PlanPreview plan={plan} />
    </ScrollScreen>
  );
}
