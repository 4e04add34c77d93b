import { usePagedRead, useRead } from '@/app/data/useRead';
import { listDrafts } from '@/core/drafts/drafts';
import { countOnThisDay, getFeedPage, type FeedPage, type FeedRequest } from '@/core/feed/feedPage';

export function useFeedPages(request: FeedRequest) {
  return usePagedRead<FeedPage>(
    ['feed', request],
    (reader, cursor) => getFeedPage(reader, request, cursor),
    {
      keepsPreviousData: true,
    },
  );
}

/** What the unfiltered feed shows above its entries. */
export function useFeedExtras() {
  return useRead(['feedExtras'], async (reader) => ({
    drafts: await listDrafts(reader),
    onThisDayCount: await countOnThisDay(reader),
  }));
}
