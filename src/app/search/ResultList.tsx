import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, Platform, StyleSheet } from 'react-native';

import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import type { SearchResult } from '@/core/search/searchResult';

import { ResultCard } from './ResultCard';

const INITIAL_ROW_COUNT = 7;

type ResultListProps = {
  /** Keyword matches, then matches by meaning. */
  results: SearchResult[];
  emptyState: ReactElement;
  /** The list returns to its top when this changes. */
  resetKey: string;
  onEndReached: () => void;
};

/** FlatList shows new results in one pass. FlashList measures them first, taking twice as long. */
export function ResultList({ results, emptyState, resetKey, onEndReached }: ResultListProps) {
  const listRef = useRef<FlatList<SearchResult>>(null);
  const firstRelated = results.find((result) => result.matchType === 'meaning');

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [resetKey]);

  return (
    <FlatList
      ref={listRef}
      role="region"
      aria-label="Search results"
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
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
      initialNumToRender={INITIAL_ROW_COUNT}
      keyboardShouldPersistTaps="handled"
      // In a browser this would blur the field on any scroll, including that of `resetKey`.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  row: { paddingBottom: SPACING.medium },
  heading: { paddingTop: SPACING.small },
});
