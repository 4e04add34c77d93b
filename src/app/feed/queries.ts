import { usePagedRead, useRead } from '@/app/data/useRead';
import { listDrafts } from '@/core/drafts/drafts';
import { getFeedPage, type FeedPage, type FeedRequest } from '@/core/feed/feedPage';

export function useFeedPages(request: FeedRequest) {
  return usePagedRead<FeedPage>(
    ['feed', request],
    (reader, cursor) => getFeedPage(reader, request, cursor),
    {
      keepsPreviousData: true,
    },
  );
}

export function useDrafts() {
  return useRead(['drafts'], listDrafts);
}
