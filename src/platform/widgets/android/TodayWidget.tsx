'use no memo';

import { PixelRatio } from 'react-native';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import { RADIUS } from '@/constants/layout';
import { joinLabels } from '@/core/text/joinLabels';
import type { TodayContent, WidgetColors, WidgetRow } from '@/core/widgets/homeWidgets';

import {
  FRAME_PADDING,
  getLinkProps,
  toHexColor,
  WidgetFrame,
  WidgetIcon,
  WidgetText,
} from './widgetParts';

type TodayWidgetProps = { content: TodayContent; colors: WidgetColors; height: number };

const GAP = 4;
const ROW_HEIGHT = 40;
const HEADER_AND_FOOTER_HEIGHT = 40;

const HEXAGON_PATH = 'M12 3l7.8 4.5v9L12 21l-7.8-4.5v-9z';
const MARKER_PATHS: Record<WidgetRow['marker'], string> = {
  block: HEXAGON_PATH,
  event: HEXAGON_PATH,
  overlap: 'M12 3l10 18H2zM12 10v4M12 17.5v.1',
  dueItem: 'M4 4h16v16H4z',
};

const LINE_STYLE: FlexWidgetStyle = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
};

export function TodayWidget({ content, colors, height }: TodayWidgetProps) {
  const { heading, summary, kcal } = content;
  const fontScale = PixelRatio.getFontScale();
  const rowHeight = Math.round(ROW_HEIGHT * fontScale);
  const listHeight = height - 2 * FRAME_PADDING - HEADER_AND_FOOTER_HEIGHT * fontScale;
  const rows = content.rows.slice(0, Math.max(1, Math.floor(listHeight / (rowHeight + GAP))));
  const omittedCount = content.totalRowCount - rows.length;
  const kcalText = joinLabels(kcal.total, kcal.status);

  return (
    <WidgetFrame
      colors={colors}
      direction="column"
      gap={GAP}
      {...getLinkProps(content.link, joinLabels(heading, summary))}
    >
      <FlexWidget style={{ ...LINE_STYLE, justifyContent: 'space-between' }}>
        <WidgetText text={heading} color={colors.text} size={15} isStrong />
        <WidgetText text={summary} color={colors.secondaryText} />
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', height: 0, flex: 1, flexGap: GAP }}>
        {rows.map((row, index) => (
          <TodayRow key={index} row={row} colors={colors} height={rowHeight} />
        ))}
        {rows.length === 0 && (
          <WidgetText text={content.emptyMessage} color={colors.secondaryText} size={13} />
        )}
      </FlexWidget>
      <FlexWidget style={LINE_STYLE}>
        {kcalText !== '' && (
          <FlexWidget {...getLinkProps(kcal.link, kcalText)}>
            <WidgetText text={kcalText} color={colors.tones[kcal.tone].text} isStrong />
          </FlexWidget>
        )}
        <FlexWidget style={{ flex: 1 }} />
        {omittedCount > 0 && (
          <WidgetText text={`${omittedCount} more`} color={colors.secondaryText} />
        )}
      </FlexWidget>
    </WidgetFrame>
  );
}

type TodayRowProps = { row: WidgetRow; colors: WidgetColors; height: number };

function TodayRow({ row, colors, height }: TodayRowProps) {
  const tone = colors.tones[row.tone];
  return (
    <FlexWidget
      {...getLinkProps(row.link, row.accessibilityLabel)}
      style={{
        ...LINE_STYLE,
        height,
        flexGap: 8,
        paddingHorizontal: 8,
        borderRadius: RADIUS,
        backgroundColor: toHexColor(tone.fill),
      }}
    >
      <WidgetIcon
        path={MARKER_PATHS[row.marker]}
        color={tone.text}
        size={14}
        isFilled={row.marker === 'block'}
      />
      <FlexWidget style={{ width: 0, flex: 1 }}>
        <WidgetText text={row.title} color={tone.text} size={13} isStrong />
        <WidgetText text={row.detail} color={tone.text} />
      </FlexWidget>
    </FlexWidget>
  );
}
