import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { Caption } from '@/components/common/Caption';
import { Chip } from '@/components/common/Chip';
import { EmptyState } from '@/components/common/EmptyState';
import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import { LoadFailure } from '@/components/common/QueryView';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Column } from '@/components/common/Stack';
import { MAX_MATCH_COUNT } from '@/core/search/keywordSearch';
import { isFilterActive, type SearchRequest } from '@/core/search/searchFilter';
import { formatCount } from '@/core/text/formatCount';
import { joinLabels } from '@/core/text/joinLabels';

import { useKeywordResults, useMatchCount, useRelatedResults } from './queries';
import { ResultList } from './ResultList';

/** Below this many matches, the related entries are a short scroll away. */
const RELATED_SHORTCUT_MATCH_COUNT = 8;

const INTRODUCTION =
  'Type a word, a “quoted phrase”, or what an entry was about, such as money worries.';

export function SearchResults({ request }: { request: SearchRequest }) {
  const [relatedOnlyQuery, setRelatedOnlyQuery] = useState<string | null>(null);
  const keyword = useKeywordResults(request);
  // These two start only once the keyword results have loaded, so they never delay them.
  const matchCount = useMatchCount(keyword.loadedRequest);
  const related = useRelatedResults(keyword.loadedRequest);
  const { query, filter } = keyword.loadedRequest;
  const hasQuery = query !== '';

  // Until they reload, the related results are those of the previous query, and may now match.
  const matchedIds = new Set(keyword.results.map(({ entry }) => entry.id));
  const relatedResults = related.results.filter(
    ({ entry }) => hasQuery && !matchedIds.has(entry.id),
  );
  const allResults = keyword.results.concat(keyword.isComplete ? relatedResults : []);
  const hasShortcut =
    keyword.results.length >= RELATED_SHORTCUT_MATCH_COUNT && relatedResults.length > 0;
  const isRelatedOnly = hasShortcut && relatedOnlyQuery === query;

  const summary =
    hasQuery &&
    matchCount !== null &&
    joinLabels(
      formatMatchCount(matchCount),
      relatedResults.length > 0 && `${relatedResults.length} related`,
      related.isIncomplete && 'Still reading for meaning',
    );

  function renderEmptyState() {
    if (keyword.isError) return <LoadFailure onRetry={keyword.retryLoad} />;
    if (!hasQuery) return <EmptyState icon={Search} message={INTRODUCTION} />;
    if (related.isLoading) return <LoadingIndicator />;
    if (related.isIncomplete) return <EmptyState icon={Search} message="Nothing found yet." />;
    const advice = isFilterActive(filter) ? 'Try without a filter.' : 'Try other words.';
    return <EmptyState icon={SearchX} message={`Nothing found. ${advice}`} />;
  }

  return (
    <Column gap="medium" isFlexible>
      <ScreenHeader
        title="Search"
        subtitle={<Caption aria-live="polite">{summary || 'By word and by meaning'}</Caption>}
        trailing={
          hasShortcut && (
            <Chip
              text={isRelatedOnly ? 'Show matches' : 'Show related'}
              onPress={() => setRelatedOnlyQuery(isRelatedOnly ? null : query)}
            />
          )
        }
      />

      <ResultList
        results={isRelatedOnly ? relatedResults : allResults}
        emptyState={renderEmptyState()}
        resetKey={JSON.stringify([query, filter, isRelatedOnly])}
        onEndReached={keyword.loadNextPage}
      />
    </Column>
  );
}

function formatMatchCount(matchCount: number): string {
  if (matchCount === 0) return 'No exact matches';
  if (matchCount === MAX_MATCH_COUNT) return `${MAX_MATCH_COUNT}+ matches`;
  return formatCount(matchCount, 'match', 'matches');
}
