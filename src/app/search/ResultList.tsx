import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { ListCell } from '@/components/common/ListCell';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import type { SearchResult } from '@/core/search/searchResult';

import { ResultCard } from './ResultCard';

type ResultListProps = {
  /** Keyword matches, then matches by meaning. */
  results: SearchResult[];
  /** The list returns to its top when this changes. */
  resetKey: string;
  onEndReached: () => void;
};

export function ResultList({ results, resetKey, onEndReached }: ResultListProps) {
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const firstRelated = results.find((result) => result.matchType === 'meaning');

  useEffect(() => listRef.current?.scrollToTop(), [resetKey]);

  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={({ entry }) => entry.id}
      renderItem={({ item }) => (
        <Column style={styles.row}>
          {item === firstRelated && (
            <Text variant="heading" role="heading" aria-level={2} style={styles.heading}>
              Related by meaning
            </Text>
          )}
          <ResultCard result={item} />
        </Column>
      )}
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      // In a browser this would blur the field on any scroll, including that of `resetKey`.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.medium },
  heading: { paddingTop: SPACING.small },
});
