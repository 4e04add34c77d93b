import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/app/data/services';
import { usePagedRead, useRead } from '@/app/data/useRead';
import { countKeywordMatches, getKeywordPage, type KeywordPage } from '@/core/search/keywordSearch';
import { listPendingEmbeddings } from '@/core/search/meaning/embeddingStore';
import { listRelatedResults } from '@/core/search/meaning/relatedResults';
import { createShortlist } from '@/core/search/meaning/shortlist';
import type { SearchRequest } from '@/core/search/searchFilter';

/** Over one frame, so that the keyword results are painted before the scan starts. */
const MEANING_DELAY_MS = 20;

/** A cached or paused result could briefly show an entry that has since been hidden. */
const RESULT_OPTIONS = { keepsPreviousData: true, isAlwaysSubscribed: true, gcTime: 0 };

export function useKeywordResults(request: SearchRequest) {
  const { data, isError, refetch, fetchNextPage } = usePagedRead<
    KeywordPage & { request: SearchRequest }
  >(
    ['keywordResults', request],
    async (reader, cursor) => ({ ...(await getKeywordPage(reader, request, cursor)), request }),
    RESULT_OPTIONS,
  );
  const pages = data?.pages ?? [];
  return {
    /** The request that the results are for: the previous one until `request` has loaded. */
    loadedRequest: pages[0]?.request ?? request,
    results: pages.flatMap((page) => page.results),
    hasNextPage: Boolean(pages.at(-1)?.nextCursor),
    isError,
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
    retryLoad: () => void refetch(),
  };
}

/** `null` for an empty query, and until the first count has loaded. */
export function useMatchCount(request: SearchRequest): number | null {
  const { data = null } = useRead(
    ['matchCount', request],
    async (reader) => (request.query === '' ? null : countKeywordMatches(reader, request)),
    RESULT_OPTIONS,
  );
  return data;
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
