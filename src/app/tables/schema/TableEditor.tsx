import { StackActions, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';

import { useServices } from '@/app/data/services';
import { UnsavedChangesGuard } from '@/app/routing/UnsavedChangesGuard';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { FormRow } from '@/components/common/FormRow';
import { Notice } from '@/components/common/Notice';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { TextField } from '@/components/common/TextField';
import { BackButton } from '@/components/ui/BackButton';
import { describeError, getFieldError } from '@/core/errors/userError';
import type { ValueLoss } from '@/core/tables/saveTable';
import { createField, type Table } from '@/core/tables/tables';
import { formatCount } from '@/core/text/formatCount';
import { useLocale } from '@/stores/locale';

import { useSaveTable } from '../queries';
import type { TableEditorParams } from '../useTableNavigation';
import { FieldPanel } from './FieldPanel';

const LOSS_CAUSES: Record<ValueLoss['cause'], string> = {
  fieldDeleted: 'would go with the field.',
  choiceDeleted: 'would go with a deleted choice.',
  typeChanged: 'would not fit the new type.',
};

function formatLosses(losses: readonly ValueLoss[]): string {
  const lines = losses.map(
    ({ fieldLabel, valueCount, cause }) =>
      `${formatCount(valueCount, 'value')} in “${fieldLabel}” ${LOSS_CAUSES[cause]}`,
  );
  return [...lines, '', 'Hidden rows are included. This cannot be undone.'].join('\n');
}

export function TableEditor({ source, params }: { source: Table; params: TableEditorParams }) {
  const navigation = useNavigation();
  const { generateId } = useServices();
  const { decimalSeparator } = useLocale();
  const [initialTable] = useState(source);
  const [table, setTable] = useState(source);
  const { mutate: saveTable, reset: resetSave, data: result, error, isPending } = useSaveTable();
  const { tableId, starter, afterSave } = params;
  const isSaved = result?.status === 'saved';

  // An effect, so that `UnsavedChangesGuard` is already off when the screen closes.
  useEffect(() => {
    if (!isSaved) return;
    if (afterSave === 'back') navigation.goBack();
    else navigation.dispatch(StackActions.popTo('Table', { tableId }));
  }, [isSaved, afterSave, tableId, navigation]);

  function updateTable(values: Partial<Table>) {
    setTable({ ...table, ...values });
    resetSave();
  }

  return (
    <ScrollScreen
      header={
        starter ? (
          <ScreenHeader title="New table" subtitle="Every row also has a date and time" />
        ) : (
          <ScreenHeader title="Edit table" subtitle="Renaming and reordering keep all values" />
        )
      }
      footer={error && <Notice tone="red" icon={TriangleAlert} message={describeError(error)} />}
      actions={
        <>
          <BackButton />
          <Button
            label="Add field"
            icon={Plus}
            isFlexible
            onPress={() => updateTable({ fields: [...table.fields, createField(generateId())] })}
          />
          <Button
            label="Save"
            shortcut="save"
            variant="primary"
            isDisabled={isPending}
            onPress={() => saveTable({ table, decimalSeparator })}
          />
        </>
      }
    >
      <FormRow label="Name">
        <TextField
          label="Table name"
          autoFocus={initialTable.name === ''}
          value={table.name}
          error={getFieldError(error, 'name')}
          isFlexible
          onChangeText={(name) => updateTable({ name })}
        />
      </FormRow>
      {table.fields.map((field) => (
        <FieldPanel
          key={field.id}
          field={field}
          initialField={initialTable.fields.find(({ id }) => id === field.id)}
          fields={table.fields}
          error={error}
          onChange={(fields) => updateTable({ fields })}
        />
      ))}
      <UnsavedChangesGuard hasChanges={table !== initialTable && !isSaved} />
      {result?.status === 'needsConfirmation' && (
        <ConfirmDialog
          title={`Delete ${formatCount(result.lostCount, 'value')}?`}
          message={formatLosses(result.losses)}
          confirmLabel="Delete and save"
          onConfirm={() =>
            saveTable({ table, decimalSeparator, acceptedLostCount: result.lostCount })
          }
          onClose={resetSave}
        />
      )}
    </ScrollScreen>
  );
}
