import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { Chip } from '@/components/common/Chip';
import { EmptyState } from '@/components/common/EmptyState';
import { LoadFailure } from '@/components/common/QueryView';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Column } from '@/components/common/Stack';
import { MAX_MATCH_COUNT } from '@/core/search/keywordSearch';
import { isFilterActive, type SearchRequest } from '@/core/search/searchFilter';
import { formatCount } from '@/core/text/formatCount';
import { joinLabels } from '@/core/text/joinLabels';

import { useKeywordPages, useRelatedResults } from './queries';
import { ResultList } from './ResultList';

/** Below this many matches, the related entries are a short scroll away. */
const RELATED_SHORTCUT_MATCH_COUNT = 8;

const INTRODUCTION =
  'Type a word, a “quoted phrase”, or what an entry was about, such as money worries.';

export function SearchResults({ request }: { request: SearchRequest }) {
  const [relatedOnlyQuery, setRelatedOnlyQuery] = useState<string | null>(null);
  const { data, isError, isPlaceholderData, refetch, fetchNextPage } = useKeywordPages(request);
  const related = useRelatedResults(request);

  const matchCount = data?.pages[0]?.matchCount ?? 0;
  const matches = data?.pages.flatMap((page) => page.results) ?? [];
  // Until they reload, the related results are those of the previous query, and may now match.
  const matchedIds = new Set(matches.map(({ entry }) => entry.id));
  const relatedResults = related.results.filter(({ entry }) => !matchedIds.has(entry.id));

  const hasShortcut = matchCount >= RELATED_SHORTCUT_MATCH_COUNT && relatedResults.length > 0;
  const isRelatedOnly = hasShortcut && relatedOnlyQuery === request.query;
  const results = isRelatedOnly ? relatedResults : [...matches];
  if (!isRelatedOnly && !data?.pages.at(-1)?.nextCursor) results.push(...relatedResults);
  const isLoading = isPlaceholderData || related.isLoading;
  const hasQuery = request.query !== '';

  const summary = joinLabels(
    formatMatchCount(matchCount),
    relatedResults.length > 0 && `${relatedResults.length} related`,
    related.isIncomplete && 'Still reading entries for meaning',
  );

  function renderContent() {
    if (isError) return <LoadFailure onRetry={() => void refetch()} />;
    if (!hasQuery) return <Message icon={Search} message={INTRODUCTION} />;
    if (results.length === 0) {
      const advice = isFilterActive(request.filter) ? 'Try without a filter.' : 'Try other words.';
      return !isLoading && <Message icon={SearchX} message={`Nothing found. ${advice}`} />;
    }
    return (
      <ResultList
        results={results}
        resetKey={JSON.stringify([request, isRelatedOnly])}
        onEndReached={() => void fetchNextPage({ cancelRefetch: false })}
      />
    );
  }

  return (
    <Column gap="medium" isFlexible>
      <ScreenHeader
        title="Search"
        subtitle={
          <Caption aria-live="polite">{hasQuery ? summary : 'By word and by meaning'}</Caption>
        }
        trailing={
          hasQuery &&
          hasShortcut && (
            <Chip
              text={isRelatedOnly ? 'Show matches' : 'Show related'}
              onPress={() => setRelatedOnlyQuery(isRelatedOnly ? null : request.query)}
            />
          )
        }
      />
      <Column
        role="region"
        aria-label="Search results"
        aria-busy={hasQuery && isLoading}
        isFlexible
      >
        {renderContent()}
      </Column>
    </Column>
  );
}

/** Scrolls, since the keyboard leaves a small phone less height than the drawing needs. */
function Message(props: Parameters<typeof EmptyState>[0]) {
  return (
    <ScrollView contentContainerStyle={styles.message}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

function formatMatchCount(matchCount: number): string {
  if (matchCount === 0) return 'No exact matches';
  if (matchCount === MAX_MATCH_COUNT) return `${MAX_MATCH_COUNT}+ matches`;
  return formatCount(matchCount, 'match', 'matches');
}

const styles = StyleSheet.create({ message: { flexGrow: 1 } });
