import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListRestart from 'lucide-react-native/icons/list-restart';
import ListX from 'lucide-react-native/icons/list-x';
import { useState } from 'react';

import { useServices } from '@/app/data/services';
import { Button } from '@/components/common/Button';
import { MenuDialog, type MenuItem } from '@/components/common/MenuDialog';
import { formatItems } from '@/core/checklists/formatItems';
import { getItemIds } from '@/core/checklists/itemTree';
import { getProgress, isBranchCompleted } from '@/core/checklists/outlineRows';
import { formatCount } from '@/core/text/formatCount';
import { showErrorToast, showToast } from '@/stores/toast';

import { updateOutlineView } from './outlineViews';
import type { Outline } from './useOutline';

/** The buttons that act on the whole checklist, for use in a row. */
export function ViewControls({ outline }: { outline: Outline }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { entryId } = outline;
  const { isHidingCompleted } = outline.view;
  return (
    <>
      <Button
        label={isHidingCompleted ? 'Show done' : 'Hide done'}
        icon={isHidingCompleted ? Eye : EyeOff}
        variant="plain"
        isActive={isHidingCompleted}
        onPress={() => updateOutlineView(entryId, { isHidingCompleted: !isHidingCompleted })}
      />
      <Button
        label="All items"
        icon={ListChecks}
        variant="plain"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && <AllItemsMenu outline={outline} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

function AllItemsMenu({ outline, onClose }: { outline: Outline; onClose: () => void }) {
  const { device } = useServices();
  const { entryId, items, tree, rows, applyEdits } = outline;
  const nodes = [...tree.nodesById.values()];
  const parentIds = getItemIds(nodes.filter((node) => node.children.length > 0));
  const removableIds = getItemIds(nodes.filter(isBranchCompleted));

  function reopenItems() {
    const itemIds = getItemIds(tree.roots);
    applyEdits([{ type: 'setCompletion', itemIds, completedAt: null }], 'Unticked all items');
  }

  function removeCompletedItems() {
    const undoMessage = `Removed ${formatCount(removableIds.length, 'item')}`;
    applyEdits([{ type: 'remove', itemIds: removableIds }], undoMessage);
  }

  function copyItems() {
    device
      .copyText(formatItems(items))
      .then(() => showToast({ message: 'Items copied' }), showErrorToast);
  }

  const menuItems: (MenuItem | false)[] = [
    rows.some((row) => row.totalCount > 0 && !row.isCollapsed) && {
      label: 'Collapse all',
      icon: ChevronsDownUp,
      onPress: () => updateOutlineView(entryId, { collapsedItemIds: parentIds }),
    },
    rows.some((row) => row.isCollapsed) && {
      label: 'Expand all',
      icon: ChevronsUpDown,
      onPress: () => updateOutlineView(entryId, { collapsedItemIds: [] }),
    },
    { label: 'Copy as text', icon: Copy, onPress: copyItems },
    getProgress(nodes).completedCount > 0 && {
      label: 'Untick all',
      icon: ListRestart,
      onPress: reopenItems,
    },
    removableIds.length > 0 && {
      label: 'Remove done items',
      icon: ListX,
      isDestructive: true,
      onPress: removeCompletedItems,
    },
  ];

  return (
    <MenuDialog
      title="All items"
      items={menuItems.filter((item) => item !== false)}
      onClose={onClose}
    />
  );
}
