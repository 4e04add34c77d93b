import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { FONTS } from '@/constants/typography';
import type { TableBlock } from '@/core/markdown/blocks';
import { joinSpans } from '@/core/markdown/spans';
import { createThemedStyles } from '@/stores/theme';

import { Spans, type SpanActions } from './Spans';

const CHARACTER_WIDTH = 9;
const MAX_COLUMN_LENGTH = 20;

export function MarkdownTable({ table, actions }: { table: TableBlock; actions: SpanActions }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const columnStyles = table.alignments.map((textAlign, columnIndex) => {
    const textWidth = getColumnLength(table, columnIndex) * CHARACTER_WIDTH;
    const width = (textWidth + 2 * SPACING.large) * fontScale;
    return { textAlign, width, flexGrow: width };
  });

  return (
    <ScrollView horizontal tabIndex={0} style={styles.frame} contentContainerStyle={styles.table}>
      <View role="table" style={styles.table}>
        {table.rows.map((cells, rowIndex) => (
          <View key={rowIndex} role="row" style={rowIndex === 0 ? styles.header : styles.row}>
            {cells.map((spans, columnIndex) => (
              <Text
                key={columnIndex}
                role={rowIndex === 0 ? 'columnheader' : 'cell'}
                variant="prose"
                selectable
                style={[
                  styles.cell,
                  rowIndex === 0 && styles.headerCell,
                  columnStyles[columnIndex],
                ]}
              >
                <Spans spans={spans} actions={actions} />
              </Text>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

/** Rows are laid out apart, so a column's width is estimated from its longest text. */
function getColumnLength({ rows }: TableBlock, columnIndex: number): number {
  const maxLength = rows.reduce(
    (length, cells) => Math.max(length, joinSpans(cells[columnIndex] ?? []).length),
    0,
  );
  return Math.min(maxLength, MAX_COLUMN_LENGTH);
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flexGrow: 0, borderWidth: 1, borderColor: colors.hairline, borderRadius: RADIUS },
  table: { flexGrow: 1 },
  header: { flexDirection: 'row', backgroundColor: colors.field },
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.hairline },
  cell: { paddingHorizontal: SPACING.medium, paddingVertical: 7 },
  headerCell: { fontFamily: FONTS.proseBold },
}));
