import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Dialog } from '@/components/common/Dialog';
import { FormRow } from '@/components/common/FormRow';
import { Panel } from '@/components/common/Panel';
import { QueryView } from '@/components/common/QueryView';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Select, type Option } from '@/components/common/Select';
import { Text } from '@/components/common/Text';
import { listWidgetFields, normalizeWidget, type Widget } from '@/core/dashboard/widgets';
import type { WidgetPeriod } from '@/core/database/schema/customTables';
import type { Table } from '@/core/tables/tables';

import { formatWidgetTitle, OPERATION_LABELS } from '../labels';
import { useSaveWidget, useWidgetData } from '../queries';
import { WidgetBody } from './WidgetBody';

type WidgetDialogProps = {
  title: string;
  initialWidget: Widget;
  tables: Table[];
  onSaved?: () => void;
  onClose: () => void;
};

const OPERATIONS = ['count', 'sum', 'average', 'trend'] as const;
const OPERATION_OPTIONS = OPERATIONS.map((value) => ({ value, label: OPERATION_LABELS[value] }));

const PERIOD_OPTIONS: Option<WidgetPeriod>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

const STATISTIC_OPTIONS = [
  { value: 'average', label: 'Averages' },
  { value: 'sum', label: 'Sums' },
] as const;

export function WidgetDialog({
  title,
  initialWidget,
  tables,
  onSaved,
  onClose,
}: WidgetDialogProps) {
  const saveWidget = useSaveWidget();
  const [settings, setSettings] = useState(initialWidget);
  const table = tables.find(({ id }) => id === settings.tableId);
  if (!table) return null;

  const widget = normalizeWidget(settings, table);
  const isTrend = widget.operation === 'trend';
  const fieldOptions = listWidgetFields(table, widget.operation).map(({ id, label }) => ({
    value: id,
    label,
  }));
  const updateSettings = (values: Partial<Widget>) => setSettings({ ...settings, ...values });

  function handleSaved() {
    onClose();
    onSaved?.();
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <Button
          label="Save widget"
          variant="primary"
          isFlexible
          isDisabled={saveWidget.isPending}
          onPress={() => saveWidget.mutate(widget, { onSuccess: handleSaved })}
        />
      }
    >
      <WidgetPreview widget={widget} table={table} />
      <FormRow label="Table">
        <Select
          label="Table"
          options={tables.map(({ id, name }) => ({ value: id, label: name }))}
          value={table.id}
          onChange={(tableId) => updateSettings({ tableId })}
        />
      </FormRow>
      <FormRow label="Field">
        <Select
          label="Field"
          options={
            widget.operation === 'count'
              ? [{ value: null, label: 'All rows' }, ...fieldOptions]
              : fieldOptions
          }
          value={widget.fieldId}
          onChange={(fieldId) => updateSettings({ fieldId })}
        />
      </FormRow>
      {isTrend && (
        <FormRow label="Plot">
          <SegmentedControl
            label="Plot"
            options={STATISTIC_OPTIONS}
            value={widget.trendStatistic}
            onChange={(trendStatistic) => updateSettings({ trendStatistic })}
          />
        </FormRow>
      )}
      {listWidgetFields(table, 'sum').length > 0 ? (
        <SegmentedControl
          label="Show"
          options={OPERATION_OPTIONS}
          value={widget.operation}
          onChange={(operation) => updateSettings({ operation })}
        />
      ) : (
        <Caption>A sum, an average or a trend needs a number field in the table.</Caption>
      )}
      <SegmentedControl
        label="Period"
        options={
          isTrend
            ? PERIOD_OPTIONS
            : [{ value: 'all' as const, label: 'All time' }, ...PERIOD_OPTIONS]
        }
        value={widget.period}
        onChange={(period) => updateSettings({ period })}
      />
    </Dialog>
  );
}

function WidgetPreview({ widget, table }: { widget: Widget; table: Table }) {
  return (
    <Panel role="group" aria-label="Preview">
      <QueryView query={useWidgetData({ widget, table, offset: 0 })}>
        {(data) => (
          <>
            <Text variant="heading">{formatWidgetTitle(data)}</Text>
            <WidgetBody data={data} />
          </>
        )}
      </QueryView>
    </Panel>
  );
}
