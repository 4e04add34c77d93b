import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

import { toPercent } from './gridMetrics';
import type { GridTile } from './gridTiles';

const HORIZONTAL_GAP = 2;
const VERTICAL_GAP = 1;

type TileBounds = Pick<GridTile, 'start' | 'end' | 'left' | 'width' | 'pixelWidth'>;

export function getTilePosition(tile: TileBounds, minuteHeight: number) {
  return {
    top: tile.start * minuteHeight,
    height: (tile.end - tile.start) * minuteHeight - VERTICAL_GAP,
    left: toPercent(tile.left),
    width: toPercent(tile.width * (1 - HORIZONTAL_GAP / tile.pixelWidth)),
  };
}

export const useTileStyles = createThemedStyles((colors) => ({
  tile: {
    position: 'absolute',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    // Opaque, so that hour lines do not run through the text.
    backgroundColor: colors.backgroundEnd,
  },
  tinted: { backgroundColor: colors.field },
  outlined: { borderStyle: 'dashed', backgroundColor: colors.backgroundStart },
  overlapping: {
    borderLeftWidth: 4,
    borderColor: colors.red.mark,
    backgroundColor: colors.red.fill,
  },
  lifted: { opacity: 0.4 },
}));
