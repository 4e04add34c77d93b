import { useState, type RefCallback } from 'react';
import type { View } from 'react-native';

import type { Plan } from '@/core/planner/plan';
import type { Day } from '@/core/time/days';

import type { GridTile } from './gridTiles';
import { GroupDialog } from './GroupDialog';
import { GroupTile } from './GroupTile';
import { ItemTile, type ItemTileProps } from './ItemTile';
import { useItemOpener } from '../useItemOpener';

/** `ref` receives the tile of `itemId` once it is shown on `day`. */
export type FocusRequest = { itemId: string; day: Day; ref: RefCallback<View> };

type TileLayerProps = Pick<ItemTileProps, 'onAdjust'> & {
  tiles: readonly GridTile[];
  overlapsByItemId: Plan['overlapsByItemId'];
  liftedItemId?: string;
  focusRequest?: FocusRequest;
};

export function TileLayer({
  tiles,
  overlapsByItemId,
  liftedItemId,
  focusRequest,
  onAdjust,
}: TileLayerProps) {
  const { openItem, itemDialog } = useItemOpener();
  const [openGroup, setOpenGroup] = useState<GridTile | null>(null);

  return (
    <>
      {tiles.map((tile) => {
        const [item] = tile.items;
        const isFocusTarget = focusRequest?.day === tile.day && focusRequest.itemId === item?.id;
        return item && tile.items.length === 1 ? (
          <ItemTile
            key={tile.key}
            ref={isFocusTarget ? focusRequest.ref : undefined}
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
