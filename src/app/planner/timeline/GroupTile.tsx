import { StyleSheet } from 'react-native';

import { GridText } from '@/components/common/GridText';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/layout';
import { fromWallMinutes } from '@/core/time/wallClock';
import { useLocale } from '@/stores/locale';

import { useGridMetrics } from './gridMetrics';
import type { GridTile } from './gridTiles';
import { getTilePosition, useTileStyles } from './tileStyles';

type GroupTileProps = { tile: GridTile; hasOverlap: boolean; onOpen: (tile: GridTile) => void };

/** Stands for the items that do not fit side by side. */
export function GroupTile({ tile, hasOverlap, onOpen }: GroupTileProps) {
  const tileStyles = useTileStyles();
  const { formatTime } = useLocale();
  const { minuteHeight } = useGridMetrics();
  const itemCount = tile.items.length;
  return (
    <Touchable
      label={`${itemCount} more from ${formatTime(fromWallMinutes(tile.day, tile.start))}`}
      onPress={() => onOpen(tile)}
      style={[
        tileStyles.tile,
        hasOverlap && tileStyles.overlapping,
        styles.group,
        getTilePosition(tile, minuteHeight),
      ]}
    >
      <GridText variant="smallStrong" color={hasOverlap ? 'red' : 'text'} isCentered>
        +{itemCount}
      </GridText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ group: { borderLeftWidth: 1, paddingTop: SPACING.small / 2 } });
