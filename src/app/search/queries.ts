import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/app/data/services';
import { usePagedRead, useRead } from '@/app/data/useRead';
import { getKeywordPage, type KeywordPage } from '@/core/search/keywordSearch';
import { listPendingEmbeddings } from '@/core/search/meaning/embeddingStore';
import { listRelatedResults } from '@/core/search/meaning/relatedResults';
import { createShortlist } from '@/core/search/meaning/shortlist';
import type { SearchRequest } from '@/core/search/searchFilter';

/** Lets the keyword results paint first, and skips the scan between fast keystrokes. */
const MEANING_DELAY_MS = 60;

/** A cached or paused result could briefly show an entry that has since been hidden. */
const RESULT_OPTIONS = { keepsPreviousData: true, isAlwaysSubscribed: true, gcTime: 0 };

export function useKeywordPages(request: SearchRequest) {
  return usePagedRead<KeywordPage>(
    ['keywordResults', request],
    (reader, cursor) => getKeywordPage(reader, request, cursor),
    RESULT_OPTIONS,
  );
}

export function useRelatedResults(request: SearchRequest) {
  const hasPendingEmbeddings = useHasPendingEmbeddings();
  const {
    data: shortlist,
    dataUpdatedAt,
    isPending,
  } = useShortlist(request.query, hasPendingEmbeddings);
  const related = useRead(
    ['relatedResults', request, dataUpdatedAt],
    async (reader) => (shortlist ? listRelatedResults(reader, request, shortlist) : []),
    { ...RESULT_OPTIONS, enabled: !isPending },
  );
  return {
    results: related.data ?? [],
    isLoading: related.isPending || related.isPlaceholderData,
    isIncomplete: hasPendingEmbeddings && Boolean(shortlist),
  };
}

function useHasPendingEmbeddings(): boolean {
  const { data = false } = useRead(
    ['hasPendingEmbeddings'],
    async (reader) => (await listPendingEmbeddings(reader, 1)).length > 0,
  );
  return data;
}

/** Scans again when the embedding queue has emptied, and not after each of its batches. */
function useShortlist(query: string, hasPendingEmbeddings: boolean) {
  const services = useServices();
  return useQuery({
    queryKey: ['shortlist', query, hasPendingEmbeddings],
    async queryFn({ signal }) {
      await new Promise((resolve) => setTimeout(resolve, MEANING_DELAY_MS));
      return createShortlist(services, query, signal);
    },
    structuralSharing: false,
    gcTime: 0,
  });
}
