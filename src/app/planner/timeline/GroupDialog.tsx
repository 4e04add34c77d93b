import { Dialog } from '@/components/common/Dialog';
import { ListRow } from '@/components/common/ListRow';
import { isPrivateItem, type PlannerItem } from '@/core/planner/plannerItems';
import { useLocale } from '@/stores/locale';

import type { GridTile } from './gridTiles';
import { formatItemTime, getItemName } from '../itemLabels';

type GroupDialogProps = {
  tile: GridTile;
  onOpenItem: (item: PlannerItem) => void;
  onClose: () => void;
};

export function GroupDialog({ tile, onOpenItem, onClose }: GroupDialogProps) {
  const locale = useLocale();
  return (
    <Dialog title={locale.formatDayHeading(tile.day)} onClose={onClose}>
      {tile.items.map((item) => (
        <ListRow
          key={item.id}
          label={getItemName(item)}
          description={formatItemTime(item, tile.day, locale)}
          isDisabled={isPrivateItem(item)}
          onPress={() => {
            onClose();
            onOpenItem(item);
          }}
        />
      ))}
    </Dialog>
  );
}
