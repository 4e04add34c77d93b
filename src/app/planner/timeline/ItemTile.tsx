import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { canMoveItem, isPrivateItem, type PlannerItem } from '@/core/planner/plannerItems';
import { useLocale } from '@/stores/locale';

import { getAdjustmentProps, type Adjustment } from './adjustments';
import { useGridMetrics } from './gridMetrics';
import type { GridTile } from './gridTiles';
import { TileContent } from './TileContent';
import { getTilePosition, useTileStyles } from './tileStyles';
import { formatItemTime, formatOverlaps, getItemName } from '../itemLabels';

/** The height of the strip at a block's top and bottom in which a mouse resizes it. */
export const MOUSE_EDGE_SIZE = 6;

export type ItemTileProps = {
  tile: GridTile;
  item: PlannerItem;
  overlaps: readonly PlannerItem[];
  isLifted: boolean;
  onOpen: (item: PlannerItem) => void;
  /** Absent where the timeline is read-only. */
  onAdjust?: (item: PlannerItem, adjustment: Adjustment) => void;
};

export function ItemTile({ tile, item, overlaps, isLifted, onOpen, onAdjust }: ItemTileProps) {
  const tileStyles = useTileStyles();
  const locale = useLocale();
  const { minuteHeight, fontScale } = useGridMetrics();

  const name = getItemName(item);
  const time = formatItemTime(item, tile.day, locale);
  const overlapText = overlaps.length > 0 ? formatOverlaps(overlaps) : undefined;
  const label = [name, time, overlapText].filter(Boolean).join(', ');
  const position = getTilePosition(tile, minuteHeight);
  const style = [
    tileStyles.tile,
    overlapText ? tileStyles.overlapping : item.type === 'event' && tileStyles.outlined,
    item.type === 'run' && tileStyles.outlined,
    isLifted && tileStyles.lifted,
    position,
  ];
  const content = (
    <TileContent
      title={name}
      detail={time}
      overlapText={overlapText}
      width={tile.pixelWidth / fontScale}
      height={position.height / fontScale}
      isMuted={!canMoveItem(item)}
      style={item.type === 'block' && !overlapText && tileStyles.tinted}
    />
  );

  if (isPrivateItem(item)) {
    return (
      <View accessible role="img" aria-label={label} style={style}>
        {content}
      </View>
    );
  }

  const isAdjustable = onAdjust && canMoveItem(item);
  return (
    <Touchable
      label={label}
      onPress={() => onOpen(item)}
      {...(isAdjustable && getAdjustmentProps((adjustment) => onAdjust(item, adjustment)))}
      style={style}
    >
      {content}
      {isAdjustable && Platform.OS === 'web' && (
        <>
          <View style={[styles.edge, styles.topEdge]} />
          <View style={[styles.edge, styles.bottomEdge]} />
        </>
      )}
    </Touchable>
  );
}

// React Native's types list only the cursors that iOS has.
const RESIZE_CURSOR = 'ns-resize' as ViewStyle['cursor'];

const styles = StyleSheet.create({
  edge: { position: 'absolute', left: 0, right: 0, height: MOUSE_EDGE_SIZE, cursor: RESIZE_CURSOR },
  topEdge: { top: 0 },
  bottomEdge: { bottom: 0 },
});
