import { hashKey, QueryClient, type QueryKey } from '@tanstack/react-query';

import type { Database } from '@/core/database/database';
import type { Reader } from '@/core/database/transaction';
import type { Services } from '@/core/services/services';
import { useViewerStore } from '@/stores/viewer';

const tableNamesByQuery = new WeakMap<object, Set<string>>();

export function createQueryClient(): QueryClient {
  // The data is local: it is available offline, and stale only after a commit.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Runs `read` as the current viewer, and records the tables that the query depends on. */
export function runTrackedRead<Data>(
  database: Database,
  { client, queryKey }: { client: QueryClient; queryKey: QueryKey },
  read: (reader: Reader) => Promise<Data>,
): Promise<Data> {
  const query = client.getQueryCache().get(hashKey(queryKey)) ?? {};
  const tableNames = tableNamesByQuery.get(query) ?? new Set();
  tableNamesByQuery.set(query, tableNames);
  return database.read(read, { viewer: useViewerStore.getState(), tableNames });
}

/** Reruns queries after a commit in any window, and after a change of viewer. */
export function connectQueryClient(
  client: QueryClient,
  { database, device }: Services,
): () => void {
  const commitChannel = device.openWindowChannel<string[]>('commits');

  function invalidateTables(tableNames: string[]): void {
    void client.invalidateQueries({
      predicate: (query) => tableNames.some((name) => tableNamesByQuery.get(query)?.has(name)),
    });
  }

  const subscriptions = [
    commitChannel.subscribe(invalidateTables),
    database.subscribe(({ tableNames }) => {
      invalidateTables(tableNames);
      commitChannel.postMessage(tableNames);
    }),
    useViewerStore.subscribe((viewer, previousViewer) => {
      if (viewer.generation === previousViewer.generation) invalidateTables(['entries', 'drafts']);
      else client.removeQueries({ predicate: (query) => tableNamesByQuery.has(query) });
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
