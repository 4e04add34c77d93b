import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import type { Entry } from '@/core/entries/entry';
import { toPlainText } from '@/core/markdown/plainText';
import { formatCell } from '@/core/tables/formatCell';
import type { RowSort } from '@/core/tables/rowPages';
import type { Field, Table } from '@/core/tables/tables';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';
import { createThemedStyles } from '@/stores/theme';

import type { RowViewProps } from './RowCard';

export type SortProps = { sort: RowSort; onSort: (sort: RowSort) => void };

const DATE_COLUMN_WIDTH = 240;
const MIN_COLUMN_WIDTH = 160;
const NOTE_EXCERPT_LENGTH = 200;

/** The frame and header of the grid. It scrolls sideways if the columns do not fit. */
export function RowGrid({
  table,
  children,
  ...sortProps
}: SortProps & { table: Table; children: ReactNode }) {
  const styles = useStyles();
  const width = DATE_COLUMN_WIDTH + (table.fields.length + 1) * MIN_COLUMN_WIDTH;
  return (
    <ScrollView horizontal style={styles.frame} contentContainerStyle={[styles.content, { width }]}>
      <View role="table" aria-label={table.name} style={styles.table}>
        <View role="row" style={styles.header}>
          <HeaderCell {...sortProps} />
          {table.fields.map((field) => (
            <HeaderCell key={field.id} field={field} {...sortProps} />
          ))}
          <View role="columnheader" style={styles.text}>
            <Text variant="labelStrong" style={styles.value}>
              Note
            </Text>
          </View>
        </View>
        {children}
      </View>
    </ScrollView>
  );
}

function HeaderCell({ field, sort, onSort }: SortProps & { field?: Field }) {
  const styles = useStyles();
  const label = field?.label ?? 'Logged';
  const isSorted = sort.field?.id === field?.id;
  const isAscending = isSorted && sort.direction === 'asc';
  const sortLabel = isAscending ? ', ascending' : ', descending';
  return (
    <View role="columnheader" style={styles[getColumnStyleName(field)]}>
      <Touchable
        label={`Sort by ${label}${isSorted ? sortLabel : ''}`}
        onPress={() => onSort({ field, direction: isAscending ? 'desc' : 'asc' })}
        style={[styles.button, field?.type === 'number' && styles.numberHeader]}
      >
        <Text variant="labelStrong" numberOfLines={2} style={styles.headerLabel}>
          {label}
        </Text>
        {isSorted && <Icon icon={isAscending ? ArrowUp : ArrowDown} size={16} />}
      </Touchable>
    </View>
  );
}

/** The whole row responds to a press. Its date is the button for keyboards and screen readers. */
export function GridRow({ table, row: { entry, values }, onPress }: RowViewProps) {
  const styles = useStyles();
  const locale = useLocale();
  const day = locale.formatDay(entry.day);
  const time = locale.formatLocalTime(entry.time);
  const label = `${day}, ${time}`;
  return (
    <Touchable
      role="row"
      label={label}
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={styles.row}
    >
      <View role="cell" style={styles.date}>
        <Touchable
          label={`${entry.access === 'blurred' ? 'Show' : 'Open'} the row of ${label}`}
          onPress={onPress}
          style={styles.button}
        >
          <Text isFlexible>{day}</Text>
          <Text color="secondaryText">{time}</Text>
        </Touchable>
      </View>
      {table.fields.map((field) => {
        const value = values[field.id];
        return (
          <View key={field.id} role="cell" style={styles[getColumnStyleName(field)]}>
            <Text
              numberOfLines={2}
              style={[styles.value, field.type === 'number' && styles.number]}
            >
              {value === undefined ? '' : formatCell(field, value, locale)}
            </Text>
          </View>
        );
      })}
      <View role="cell" style={styles.text}>
        <Text variant="caption" color="secondaryText" numberOfLines={2} style={styles.value}>
          {formatNote(entry)}
        </Text>
      </View>
    </Touchable>
  );
}

function getColumnStyleName(field: Field | undefined) {
  if (!field) return 'date';
  return field.type === 'text' ? 'text' : 'short';
}

function formatNote({ access, isPending, isHidden, title, body }: Entry): string {
  if (access === 'blurred') return 'Blurred | Tap to show';
  const text = title.trim() || toPlainText(body.slice(0, NOTE_EXCERPT_LENGTH));
  return joinLabels(isPending === 1 && 'To be filled in', isHidden === 1 && 'Hidden', text);
}

const useStyles = createThemedStyles((colors) => {
  const cell = {
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderColor: colors.hairline,
  } as const;
  return {
    frame: { borderRadius: RADIUS, backgroundColor: colors.panel },
    content: { minWidth: '100%' },
    table: { flex: 1 },
    header: { flexDirection: 'row', backgroundColor: colors.field },
    row: {
      flexDirection: 'row',
      borderRadius: 0,
      borderBottomWidth: 1,
      borderColor: colors.hairline,
    },
    date: { width: DATE_COLUMN_WIDTH, justifyContent: 'center' },
    short: { ...cell, width: MIN_COLUMN_WIDTH },
    text: { ...cell, flex: 1 },
    button: {
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.small,
      paddingHorizontal: SPACING.medium,
    },
    numberHeader: { flexDirection: 'row-reverse' },
    headerLabel: { flexShrink: 1 },
    value: { paddingHorizontal: SPACING.medium },
    number: { textAlign: 'right' },
  };
});
