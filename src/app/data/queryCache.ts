import {
  hashKey,
  QueryClient,
  type Query,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';
import { create } from 'zustand';

import type { Database } from '@/core/database/database';
import type { RowChange } from '@/core/database/rowChange';
import type { Reader } from '@/core/database/transaction';
import type { Services } from '@/core/services/services';
import { dismissToast } from '@/stores/toast';
import { useViewerStore, waitUntilUnlocked } from '@/stores/viewer';

/** The tables with `isHidden` and `isBlurred` columns. */
const VIEWER_DEPENDENT_TABLES = ['entries', 'drafts', 'templates'];

const tableNamesByQuery = new WeakMap<object, Set<string>>();
const lastRefetchByClient = new WeakMap<QueryClient, Promise<void>>();

/** Rises whenever cached data is dropped because the viewer may no longer see it. */
export const useWithdrawalCount = create(() => 0);

export function createQueryClient(): QueryClient {
  // The data is local: it is available offline, and stale only after a commit.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

type QueryContext = { client: QueryClient; queryKey: QueryKey };
type ReadContext = QueryContext & { signal: AbortSignal };

/** The tables that a query depends on. A read adds to the set, and a commit to one reruns it. */
export function getTrackedTables({ client, queryKey }: QueryContext): Set<string> {
  const query = client.getQueryCache().get(hashKey(queryKey)) ?? {};
  const tableNames = tableNamesByQuery.get(query) ?? new Set();
  tableNamesByQuery.set(query, tableNames);
  return tableNames;
}

/** Runs `read` as the current viewer. While the app is locked, it waits. */
export function runTrackedRead<Data>(
  database: Database,
  context: ReadContext,
  read: (reader: Reader) => Promise<Data>,
): Promise<Data> {
  const isRefetch = context.client.getQueryData(context.queryKey) !== undefined;
  if (!isRefetch) return readAsViewer(database, context, read);

  return enqueueRefetch(context.client, () => readAsViewer(database, context, read));
}

/** Refetches run one at a time, each in a new task, so a screen that is still blank overtakes them. */
function enqueueRefetch<Data>(client: QueryClient, refetch: () => Promise<Data>): Promise<Data> {
  const result = (lastRefetchByClient.get(client) ?? Promise.resolve())
    .then(() => new Promise((resolve) => setTimeout(resolve, 0)))
    .then(refetch);
  lastRefetchByClient.set(
    client,
    Promise.allSettled([result]).then(() => undefined),
  );
  return result;
}

async function readAsViewer<Data>(
  database: Database,
  context: ReadContext,
  read: (reader: Reader) => Promise<Data>,
): Promise<Data> {
  await waitUntilUnlocked();
  if (context.signal.aborted) throw new Error('The query was superseded before it ran.');
  const viewer = useViewerStore.getState();
  const data = await database.read(read, { viewer, tableNames: getTrackedTables(context) });
  // Invalidation does not restart a query's first fetch, so a change of viewer is checked here.
  return viewer === useViewerStore.getState() ? data : readAsViewer(database, context, read);
}

function filterByTables(tableNames: readonly string[]): QueryFilters {
  return {
    predicate: (query) => tableNames.some((name) => tableNamesByQuery.get(query)?.has(name)),
  };
}

function isUnobservedEntryQuery(query: Query): boolean {
  return query.getObserversCount() === 0 && tableNamesByQuery.get(query)?.has('entries') === true;
}

type CommitMessage = { tableNames: string[]; isConcealing: boolean };

function isConcealingChange(change: RowChange): boolean {
  return (
    change.type === 'update' && (change.values.isHidden === 1 || change.values.isBlurred === 1)
  );
}

/** Reruns queries after a commit in any window, and after a change of viewer. */
export function connectQueryClient(
  client: QueryClient,
  { database, device }: Services,
): () => void {
  const commitChannel = device.openWindowChannel<CommitMessage>('commits');

  function invalidateTables(tableNames: string[]): void {
    void client.invalidateQueries(filterByTables(tableNames));
  }

  function withdrawData(filters: QueryFilters): void {
    void client.resetQueries(filters);
    useWithdrawalCount.setState((count) => count + 1);
  }

  function handleCommit({ tableNames, isConcealing }: CommitMessage): void {
    // A covered screen would otherwise show the concealed text once more before it catches up.
    if (isConcealing) withdrawData({ predicate: isUnobservedEntryQuery });
    invalidateTables(tableNames);
  }

  const subscriptions = [
    commitChannel.subscribe(handleCommit),
    database.subscribe(({ tableNames, changes }) => {
      const message = { tableNames, isConcealing: changes.some(isConcealingChange) };
      handleCommit(message);
      commitChannel.postMessage(message);
    }),
    useViewerStore.subscribe((viewer, previousViewer) => {
      if (viewer.generation === previousViewer.generation)
        return invalidateTables(VIEWER_DEPENDENT_TABLES);
      withdrawData(filterByTables(VIEWER_DEPENDENT_TABLES));
      // A toast can quote an entry.
      dismissToast();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
