import type { OutlineView } from '@/core/checklists/outlineRows';
import { createPersistedStore } from '@/stores/persistedStore';

const DEFAULT_VIEW: OutlineView = { collapsedItemIds: [], isHidingCompleted: false };

const useViewsByEntryId = createPersistedStore<Partial<Record<string, OutlineView>>>(
  'outlineViews',
  {},
);

/** How this device shows a checklist. It survives a restart, and is not synced. */
export function useOutlineView(entryId: string): OutlineView {
  return useViewsByEntryId((views) => views[entryId] ?? DEFAULT_VIEW);
}

export function updateOutlineView(entryId: string, values: Partial<OutlineView>): void {
  useViewsByEntryId.setState((views) => ({
    [entryId]: { ...DEFAULT_VIEW, ...views[entryId], ...values },
  }));
}

export function setItemCollapsed(entryId: string, itemId: string, isCollapsed: boolean): void {
  const { collapsedItemIds } = useViewsByEntryId.getState()[entryId] ?? DEFAULT_VIEW;
  if (collapsedItemIds.includes(itemId) === isCollapsed) return;
  const otherIds = collapsedItemIds.filter((id) => id !== itemId);
  updateOutlineView(entryId, { collapsedItemIds: isCollapsed ? [...otherIds, itemId] : otherIds });
}
