import ListFilter from 'lucide-react-native/icons/list-filter';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import { LoadFailure } from '@/components/common/QueryView';
import { NEAREST_UPCOMING_COUNT } from '@/core/feed/feedPage';
import { useLocale } from '@/stores/locale';

import { isFeedFiltered, type FeedView } from './feedParams';
import { FeedRowList } from './FeedRowList';
import { buildDraftRows, buildEntryRows } from './feedRows';
import { FoldedRow } from './FoldedRow';
import { OnThisDayRow } from './OnThisDayRow';
import { useFeedExtras, useFeedPages } from './queries';

const UNFOLD_STEP = 50;

export function FeedList({ view }: { view: FeedView }) {
  const { formatDayHeading } = useLocale();
  const [unfoldedCount, setUnfoldedCount] = useState(0);
  const newerLimit = unfoldedCount + (view.startDay ? 0 : NEAREST_UPCOMING_COUNT);
  const extrasQuery = useFeedExtras();
  const { data, isError, refetch, loadNextPage } = useFeedPages({ ...view, newerLimit });
  if (!data) return isError ? <LoadFailure onRetry={() => void refetch()} /> : <LoadingIndicator />;

  const isFiltered = isFeedFiltered(view);
  const extras = isFiltered ? undefined : extrasQuery.data;
  const foldedCount = data.pages[0]?.foldedCount ?? 0;
  const items = data.pages.flatMap((page) => page.items);
  const rows = [
    ...buildDraftRows(extras?.drafts ?? []),
    ...buildEntryRows(items, formatDayHeading),
  ];

  if (rows.length === 0 && foldedCount === 0) {
    return isFiltered ? (
      <EmptyState icon={ListFilter} message="No entries match. Remove a filter to see more." />
    ) : (
      <EmptyState icon={PenLine} message="Nothing yet — tap + to write your first entry." />
    );
  }

  return (
    <FeedRowList
      rows={rows}
      header={
        <>
          <OnThisDayRow entryCount={extras?.onThisDayCount ?? 0} />
          <FoldedRow
            title={view.startDay ? 'Later' : 'Upcoming'}
            foldedCount={foldedCount}
            onUnfold={() => setUnfoldedCount(unfoldedCount + UNFOLD_STEP)}
            onFold={unfoldedCount > 0 ? () => setUnfoldedCount(0) : undefined}
          />
        </>
      }
      onEndReached={loadNextPage}
    />
  );
}
