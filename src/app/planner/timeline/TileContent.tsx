import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { GridText } from '@/components/common/GridText';
import { Icon } from '@/components/common/Icon';

import { useGridMetrics } from './gridMetrics';

const LINE_HEIGHT = 16;
const TOP_PADDING = 4;

/** Below this width there is room for the title and an icon only. */
const MIN_DETAIL_WIDTH = 100;

/** Below this width each word has a line of its own, since wrapping would break words apart. */
const MIN_WRAP_WIDTH = 72;

/** What a tile's gap, borders and padding take of its width. */
const FRAME_WIDTH = 7;
const AVERAGE_CHARACTER_WIDTH = 7.2;

/** From this width, an ellipsis leaves enough of a long word. */
const MIN_HORIZONTAL_WIDTH = 52;

type TileContentProps = {
  title: string;
  detail: string;
  overlapText: string | undefined;
  width: number;
  height: number;
  isMuted?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** One word a line. The last line takes the remaining words. */
function splitTitle(title: string, lineCount: number): string[] {
  const words = title.split(' ');
  const lastLine = words.slice(lineCount - 1).join(' ');
  return [...words.slice(0, lineCount - 1), lastLine].filter(Boolean);
}

function hasRoomForWords(title: string, width: number): boolean {
  const maxWordLength = (width - FRAME_WIDTH) / AVERAGE_CHARACTER_WIDTH;
  return (
    width >= MIN_HORIZONTAL_WIDTH || title.split(' ').every((word) => word.length <= maxWordLength)
  );
}

/** The text runs down a tile that is too narrow for its words and taller than it is wide. */
export function TileContent({ width, height, style, ...props }: TileContentProps) {
  const { fontScale } = useGridMetrics();
  const isVertical = height > width && !hasRoomForWords(props.title, width / fontScale);
  const size = isVertical ? { width: height, height: width - TOP_PADDING } : { width, height };
  return (
    <TileLines
      {...props}
      width={size.width / fontScale}
      height={size.height / fontScale}
      style={isVertical ? [style, styles.vertical, size] : style}
    />
  );
}

/** Shows as much as fits, in order of importance: the title, the overlap, the detail. */
function TileLines({
  title,
  detail,
  overlapText,
  width,
  height,
  isMuted,
  style,
}: TileContentProps) {
  const lineCount = Math.max(Math.floor((height - TOP_PADDING) / LINE_HEIGHT), 1);
  const hasDetailWidth = width >= MIN_DETAIL_WIDTH;
  const canWrap = width >= MIN_WRAP_WIDTH;
  const overlapLineCount = overlapText
    ? Math.min(lineCount - 1, hasDetailWidth && lineCount > 3 ? 2 : 1)
    : 0;
  const detailLineCount = hasDetailWidth
    ? Math.min(lineCount - overlapLineCount - 1, lineCount > 4 ? 2 : 1)
    : 0;
  const titleLineCount = lineCount - overlapLineCount - detailLineCount;
  const hasOverlapText = hasDetailWidth && overlapLineCount > 0;

  return (
    <View
      style={[
        styles.content,
        hasDetailWidth && styles.detailed,
        lineCount === 1 && styles.singleLine,
        style,
      ]}
    >
      {(canWrap ? [title] : splitTitle(title, titleLineCount)).map((text, index) => (
        <GridText
          key={index}
          variant={hasDetailWidth ? 'captionStrong' : 'smallStrong'}
          color={isMuted ? 'secondaryText' : 'text'}
          numberOfLines={canWrap ? titleLineCount : 1}
          style={styles.title}
        >
          {text}
          {hasDetailWidth && lineCount === 1 && (
            <GridText color="secondaryText">{`  ${detail}`}</GridText>
          )}
        </GridText>
      ))}
      {detailLineCount > 0 && (
        <GridText color="secondaryText" numberOfLines={detailLineCount}>
          {detail}
        </GridText>
      )}
      {hasOverlapText && (
        <GridText color="red" numberOfLines={overlapLineCount}>
          {overlapText}
        </GridText>
      )}
      {overlapText && !hasOverlapText ? <Icon icon={TriangleAlert} size={13} color="red" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingTop: TOP_PADDING, paddingHorizontal: 2 },
  vertical: {
    position: 'absolute',
    left: '100%',
    paddingHorizontal: 4,
    transformOrigin: 'top left',
    transform: [{ rotate: '90deg' }],
  },
  detailed: { paddingLeft: 7 },
  singleLine: { flexDirection: 'row', alignItems: 'center', gap: 3, paddingTop: 0 },
  title: { flexShrink: 1, lineHeight: LINE_HEIGHT },
});
