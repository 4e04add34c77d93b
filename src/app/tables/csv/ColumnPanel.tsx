import { StyleSheet } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { Panel } from '@/components/common/Panel';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Select, type Option } from '@/components/common/Select';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import {
  ENTRY_COLUMN_NAMES,
  ENTRY_HEADERS,
  type ColumnMapping,
  type ColumnTarget,
} from '@/core/tables/csv/columns';
import type { ImportColumn } from '@/core/tables/csv/parseRecord';
import { FIELD_TYPE_LABELS, FIELD_TYPES } from '@/core/tables/formatCell';
import type { Table } from '@/core/tables/tables';
import { formatNumberInput } from '@/core/text/parseNumber';
import { useLocale } from '@/stores/locale';

type ColumnPanelProps = {
  table: Table;
  column: ImportColumn;
  onChange: (mapping: ColumnMapping) => void;
};

function listTargetOptions({ fields }: Table): Option<ColumnTarget>[] {
  return [
    ...fields.map(({ id, label }) => ({ value: `field:${id}` as const, label })),
    ...ENTRY_COLUMN_NAMES.map((name) => ({ value: name, label: ENTRY_HEADERS[name] })),
    ...FIELD_TYPES.map((type) => ({
      value: `new:${type}` as const,
      label: `New ${FIELD_TYPE_LABELS[type].toLowerCase()} field`,
    })),
    { value: 'skip', label: 'Leave out' },
  ];
}

/** Where one column of the file goes, and how its ambiguous values are read. */
export function ColumnPanel({ table, column, onChange }: ColumnPanelProps) {
  const { formatDay, decimalSeparator } = useLocale();
  const { header, example, target, format, field, ambiguity } = column;
  const storedChoiceCount = table.fields.find(({ id }) => id === field?.id)?.choices.length ?? 0;
  const newChoices = field?.choices.slice(storedChoiceCount) ?? [];
  const formatReading = (value: string | number) =>
    typeof value === 'number'
      ? formatNumberInput(value, decimalSeparator)
      : formatDay(value, 'dayMonthAndYear');

  return (
    <Panel>
      <Row gap="medium">
        <Column gap="none" style={styles.source}>
          <Text variant="labelStrong" numberOfLines={2}>
            {header}
          </Text>
          <Caption numberOfLines={1}>{example || 'Empty'}</Caption>
        </Column>
        <Select
          label={`Column ${header}`}
          options={listTargetOptions(table)}
          value={target}
          onChange={(value) => onChange({ target: value })}
        />
      </Row>
      {newChoices.length > 0 && (
        <Caption numberOfLines={2}>
          New choices: {newChoices.map(({ label }) => label).join(', ')}
        </Caption>
      )}
      {ambiguity && (
        <>
          <Caption color={format ? 'secondaryText' : 'amber'}>
            What does {ambiguity.text} mean in this file?
          </Caption>
          <SegmentedControl
            label={`Meaning of ${ambiguity.text}`}
            options={ambiguity.readings.map((reading) => ({
              value: reading.format,
              label: formatReading(reading.value),
            }))}
            value={format}
            onChange={(value) => onChange({ target, format: value })}
          />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ source: { width: '36%' } });
