import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/app/data/services';
import { usePagedRead, useRead } from '@/app/data/useRead';
import { countKeywordMatches, getKeywordPage, type KeywordPage } from '@/core/search/keywordSearch';
import { getEmbeddingStatus, type EmbeddingStatus } from '@/core/search/meaning/embeddingStore';
import { listRelatedResults } from '@/core/search/meaning/relatedResults';
import { createShortlist } from '@/core/search/meaning/shortlist';
import { loadSignatureIndex } from '@/core/search/meaning/signatureIndex';
import type { SearchRequest } from '@/core/search/searchFilter';

type LoadedPage = KeywordPage & { request: SearchRequest };

/** Over one frame, so that the keyword results are painted before the scan starts. */
const MEANING_DELAY_MS = 20;

/** A cached or paused result could briefly show an entry that has since been hidden. */
const RESULT_OPTIONS = { keepsPreviousData: true, isAlwaysSubscribed: true, gcTime: 0 };

export function useKeywordResults(request: SearchRequest) {
  const { data, hasNextPage, isError, isPlaceholderData, refetch, loadNextPage } =
    usePagedRead<LoadedPage>(
      ['keywordResults', request],
      async (reader, cursor) => ({ ...(await getKeywordPage(reader, request, cursor)), request }),
      RESULT_OPTIONS,
    );
  const pages = data?.pages ?? [];

  // The first page is small, to be painted sooner, and may not fill the window.
  const isFirstPageOnly = pages.length === 1 && hasNextPage && !isPlaceholderData;
  useEffect(() => {
    if (isFirstPageOnly) loadNextPage();
  }, [isFirstPageOnly, loadNextPage]);

  return {
    /** The request that the results are for: the previous one until `request` has loaded. */
    loadedRequest: pages[0]?.request ?? request,
    results: pages.flatMap((page) => page.results),
    isComplete: !pages.at(-1)?.nextCursor,
    isError,
    loadNextPage,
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
  const { data: status } = useRead(['embeddingStatus'], getEmbeddingStatus);
  const { data: shortlist, dataUpdatedAt, isPending } = useShortlist(request.query, status);
  const related = useRead(
    ['relatedResults', request, dataUpdatedAt],
    async (reader) => (shortlist ? listRelatedResults(reader, request, shortlist) : []),
    { ...RESULT_OPTIONS, enabled: !isPending },
  );
  return {
    results: related.data ?? [],
    isLoading: related.isPending || related.isPlaceholderData,
    isIncomplete: Boolean(shortlist && status?.hasPending),
  };
}

function useShortlist(query: string, status: EmbeddingStatus | undefined) {
  const { data: index } = useSignatureIndex(status);
  return useQuery({
    queryKey: ['shortlist', query, status],
    async queryFn({ signal }) {
      await new Promise((resolve) => setTimeout(resolve, MEANING_DELAY_MS));
      return index ? createShortlist(index, query, signal) : null;
    },
    enabled: index !== undefined,
    structuralSharing: false,
    gcTime: 0,
  });
}

/** Loads again when `status` changes. A tracked read would restart after every batch. */
function useSignatureIndex(status: EmbeddingStatus | undefined) {
  const services = useServices();
  return useQuery({
    queryKey: ['signatureIndex', status],
    // If the signatures cannot be read, search is by keyword alone.
    queryFn: ({ signal }) => loadSignatureIndex(services, signal).catch(() => null),
    structuralSharing: false,
    gcTime: 0,
  });
}
