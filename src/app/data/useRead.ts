import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { use } from 'react';

import { ScreenFocusContext } from '@/components/common/screenFocus';
import type { Reader } from '@/core/database/transaction';

import { runTrackedRead, useWithdrawalCount } from './queryCache';
import { useServices } from './services';

type SharedOptions = {
  /** Shows the data of the previous key until the new key has loaded. */
  keepsPreviousData?: boolean;
  /** By default, a covered screen's queries pause and catch up when it is shown again. */
  isAlwaysSubscribed?: boolean;
  gcTime?: number;
};

function useSharedOptions(
  key: QueryKey,
  { keepsPreviousData, isAlwaysSubscribed = false, gcTime }: SharedOptions,
) {
  const isScreenFocused = use(ScreenFocusContext);
  // A covered screen ignores its queries, but must still render again to drop withdrawn data.
  useWithdrawalCount();
  return {
    queryKey: key,
    gcTime,
    subscribed: isScreenFocused || isAlwaysSubscribed,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  };
}

/** Runs `read`, and reruns it when a table that it reads changes. `key` must hold its inputs. */
export function useRead<Data>(
  key: QueryKey,
  read: (reader: Reader) => Promise<Data>,
  { enabled, ...options }: SharedOptions & Pick<UseQueryOptions<Data>, 'enabled'> = {},
) {
  const { database } = useServices();
  return useQuery<Data>({
    ...useSharedOptions(key, options),
    enabled,
    queryFn: (context) => runTrackedRead(database, context, read),
  });
}

/** `useRead` for keyset pages. `readPage` receives `null` for the first page. */
export function usePagedRead<Page extends { nextCursor: unknown }>(
  key: QueryKey,
  readPage: (reader: Reader, cursor: Page['nextCursor'] | null) => Promise<Page>,
  options: SharedOptions = {},
) {
  const { database } = useServices();
  const { data, isError, isPlaceholderData, hasNextPage, refetch, fetchNextPage } =
    useInfiniteQuery({
      ...useSharedOptions(key, options),
      initialPageParam: null as Page['nextCursor'] | null,
      queryFn: (context) =>
        runTrackedRead(database, context, (reader) => readPage(reader, context.pageParam)),
      getNextPageParam: (page: Page) => page.nextCursor,
    });

  function loadNextPage() {
    // Cancelling a refetch in progress would leave the earlier pages stale.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { data, isError, isPlaceholderData, hasNextPage, refetch, loadNextPage };
}
