import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';

import { SectionBackButton } from '@/app/routing/SectionBackButton';
import { IconButton } from '@/components/common/Button';
import { FieldError } from '@/components/common/FieldError';
import { Screen } from '@/components/common/Screen';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { isFilterActive, type SearchFilter } from '@/core/search/searchFilter';
import { MAX_QUERY_LENGTH } from '@/core/search/searchTerms';
import { useViewerStore } from '@/stores/viewer';

import { FilterChips } from './FilterChips';
import { SearchField } from './SearchField';
import { SearchFilterDialog } from './SearchFilterDialog';
import { SearchResults } from './SearchResults';
import { useSearchWarmUp } from './useSearchWarmUp';

export function SearchScreen() {
  // The query and the tag filter can quote an entry that is no longer shown.
  const generation = useViewerStore((viewer) => viewer.generation);
  useSearchWarmUp();
  return <SearchSession key={generation} />;
}

function SearchSession() {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SearchFilter>({});
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const { isNarrow } = useWindowLayout();
  const isTooLong = query.length > MAX_QUERY_LENGTH;

  return (
    <Screen
      footer={
        <>
          {isFilterActive(filter) && <FilterChips filter={filter} onChange={setFilter} />}
          {isTooLong && <FieldError message={`Search for up to ${MAX_QUERY_LENGTH} characters.`} />}
        </>
      }
      actions={
        <>
          {(!isNarrow || query === '') && <SectionBackButton />}
          <SearchField query={query} onChange={setQuery} />
          <IconButton
            icon={ListFilter}
            label="Filter results"
            isActive={isFilterActive(filter)}
            onPress={() => setIsFilterOpen(true)}
          />
        </>
      }
    >
      <SearchResults request={{ query: isTooLong ? '' : query.trim(), filter }} />
      {isFilterOpen && (
        <SearchFilterDialog
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}
