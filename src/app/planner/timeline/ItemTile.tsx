import { useState, type Ref } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { canMoveItem, isPrivateItem, type PlannerItem } from '@/core/planner/plannerItems';
import { useLocale } from '@/stores/locale';

import { getAdjustmentProps, type Adjustment } from './adjustments';
import { useGridMetrics } from './gridMetrics';
import type { GridTile } from './gridTiles';
import { ResizeEdges, ResizeGrip } from './ResizeHandles';
import { TileContent } from './TileContent';
import { getTilePosition, useTileStyles } from './tileStyles';
import { formatItemTime, formatOverlaps, getItemName } from '../itemLabels';

/** A smaller tile needs all of its area for text. */
const MIN_GRIP_TILE_SIZE = { width: 160, height: 50 };

export type ItemTileProps = {
  ref?: Ref<View>;
  tile: GridTile;
  item: PlannerItem;
  overlaps: readonly PlannerItem[];
  isLifted: boolean;
  onOpen: (item: PlannerItem) => void;
  /** Absent where the timeline is read-only. */
  onAdjust?: (item: PlannerItem, adjustment: Adjustment) => void;
};

export function ItemTile({ ref, tile, item, overlaps, isLifted, onOpen, onAdjust }: ItemTileProps) {
  const tileStyles = useTileStyles();
  const locale = useLocale();
  const { minuteHeight } = useGridMetrics();
  const [isHovered, setIsHovered] = useState(false);

  // Each layout makes a new `tile`. Depending on its numbers lets an unchanged tile skip rendering.
  const { start, end, left, width, pixelWidth } = tile;
  const name = getItemName(item);
  const time = formatItemTime(item, tile.day, locale);
  const overlapText = overlaps.length > 0 ? formatOverlaps(overlaps) : undefined;
  const label = [name, time, overlapText].filter(Boolean).join(', ');
  const position = getTilePosition({ start, end, left, width, pixelWidth }, minuteHeight);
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
      width={pixelWidth}
      height={position.height}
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
  const hasGrip =
    pixelWidth >= MIN_GRIP_TILE_SIZE.width && position.height >= MIN_GRIP_TILE_SIZE.height;
  return (
    <Touchable
      ref={ref}
      label={label}
      onPress={() => onOpen(item)}
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      {...(isAdjustable && getAdjustmentProps((adjustment) => onAdjust(item, adjustment)))}
      style={style}
    >
      {content}
      {isAdjustable && hasGrip && <ResizeGrip />}
      {isAdjustable && isHovered && <ResizeEdges />}
    </Touchable>
  );
}
