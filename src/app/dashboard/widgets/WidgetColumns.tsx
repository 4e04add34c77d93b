import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from '@/components/common/Stack';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import type { WidgetData } from '@/core/dashboard/widgetData';

type WidgetColumnsProps = { widgets: WidgetData[]; children: (data: WidgetData) => ReactNode };

/** One widget, or two numbers side by side. */
type Line = [WidgetData, ...WidgetData[]];

const MAX_PAIRED_FONT_SCALE = 1.3;

/** Approximate heights in points, used only to balance the columns. */
const CARD_HEIGHTS = { missingField: 125, number: 140, count: 190, trend: 300 };
const BREAKDOWN_BAR_HEIGHT = 44;

function groupIntoLines(widgets: readonly WidgetData[], canPair: boolean): Line[] {
  const isNumber = ({ content }: WidgetData) => content.type === 'number';
  const lines: Line[] = [];
  for (const data of widgets) {
    const line = lines.at(-1);
    if (canPair && line?.length === 1 && isNumber(line[0]) && isNumber(data)) line.push(data);
    else lines.push([data]);
  }
  return lines;
}

/** Adds each line to the column that is shorter so far. */
function splitIntoColumns(lines: readonly Line[]): Line[][] {
  const left = { lines: [] as Line[], height: 0 };
  const right = { lines: [] as Line[], height: 0 };
  for (const line of lines) {
    const [{ content }] = line;
    const barCount = content.type === 'count' ? content.breakdown.length : 0;
    const column = right.height < left.height ? right : left;
    column.lines.push(line);
    column.height += CARD_HEIGHTS[content.type] + barCount * BREAKDOWN_BAR_HEIGHT;
  }
  return [left.lines, right.lines];
}

/** Lays the widgets out in one column, or in two where the window is wide enough. */
export function WidgetColumns({ widgets, children }: WidgetColumnsProps) {
  const { isWide, hasListPane } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const lines = groupIntoLines(widgets, fontScale <= MAX_PAIRED_FONT_SCALE);
  const gap = isWide ? 'medium' : 'small';
  return (
    <Row gap={gap} style={styles.stretched}>
      {(hasListPane ? splitIntoColumns(lines) : [lines]).map((column, columnIndex) => (
        <Column key={columnIndex} gap={gap} isFlexible>
          {column.map((line) => (
            <Row key={line[0].widget.id} gap={gap} style={styles.stretched}>
              {line.map(children)}
            </Row>
          ))}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ stretched: { alignItems: 'stretch' } });
