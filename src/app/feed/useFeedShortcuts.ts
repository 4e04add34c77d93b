import {
  NavigationContainerRefContext,
  useNavigation,
  type NavigationProp,
} from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { use, type RefObject } from 'react';

import { useEntryNavigation } from '@/app/entries/useEntryNavigation';
import { useShortcut } from '@/components/common/useShortcut';
import { useWindowLayout } from '@/components/common/useWindowLayout';

import type { FeedParams } from './feedParams';
import type { FeedRow } from './feedRows';

export function useFeedShortcuts(
  rows: readonly FeedRow[],
  listRef: RefObject<FlashListRef<FeedRow> | null>,
): void {
  const navigation = useNavigation<NavigationProp<{ Feed: FeedParams }>>();
  const container = use(NavigationContainerRefContext);
  const { hasListPane } = useWindowLayout();
  const { openEntry } = useEntryNavigation();

  /** Opens the next entry beside the list or, without room for that, scrolls to it. */
  function stepThroughEntries(step: 1 | -1) {
    const list = listRef.current;
    const route = container?.getCurrentRoute();
    if (!list || (route?.name !== 'Feed' && route?.name !== 'Entry')) return;

    const openEntryId: unknown = Reflect.get(route.params ?? {}, 'entryId');
    let index =
      step +
      (hasListPane
        ? rows.findIndex((row) => row.key === openEntryId)
        : list.getFirstVisibleIndex());
    while (hasListPane && rows[index] && rows[index]?.type !== 'entry') index += step;

    const row = rows[index];
    if (!row) return;
    void list.scrollToIndex({ index, viewPosition: hasListPane ? 0.5 : 0, viewOffset: 1 });
    if (hasListPane) openEntry(row.key);
  }

  useShortcut('today', () => {
    navigation.setParams({ day: undefined });
    listRef.current?.scrollToTop();
  });
  useShortcut('olderEntry', () => stepThroughEntries(1));
  useShortcut('newerEntry', () => stepThroughEntries(-1));
}
