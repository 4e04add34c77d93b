import { useState } from 'react';

import type { Plan } from '@/core/planner/plan';

import type { GridTile } from './gridTiles';
import { GroupDialog } from './GroupDialog';
import { GroupTile } from './GroupTile';
import { ItemTile, type ItemTileProps } from './ItemTile';
import { useItemOpener } from '../useItemOpener';

type TileLayerProps = Pick<ItemTileProps, 'onAdjust'> & {
  tiles: readonly GridTile[];
  overlapsByItemId: Plan['overlapsByItemId'];
  liftedItemId?: string;
};

export function TileLayer({ tiles, overlapsByItemId, liftedItemId, onAdjust }: TileLayerProps) {
  const { openItem, itemDialog } = useItemOpener();
  const [openGroup, setOpenGroup] = useState<GridTile | null>(null);

  return (
    <>
      {tiles.map((tile) => {
        const [item] = tile.items;
        return item && tile.items.length === 1 ? (
          <ItemTile
            key={tile.key}
            tile={tile}
            item={item}
            overlaps={overlapsByItemId.get(item.id) ?? []}
            isLifted={item.id === liftedItemId}
            onOpen={openItem}
            onAdjust={onAdjust}
          />
        ) : (
          <GroupTile
            key={tile.key}
            tile={tile}
            hasOverlap={tile.items.some(({ id }) => overlapsByItemId.get(id)?.length)}
            onOpen={setOpenGroup}
          />
        );
      })}
      {openGroup && (
        <GroupDialog tile={openGroup} onOpenItem={openItem} onClose={() => setOpenGroup(null)} />
      )}
      {itemDialog}
    </>
  );
}
