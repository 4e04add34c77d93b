import { hashKey, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { Reader } from '@/core/database/transaction';

import { runTrackedRead } from './queryCache';
import { useServices } from './services';

/** The arguments of `useRead`, for a read that is also prefetched. */
export type ReadDefinition<Data> = { key: QueryKey; read: (reader: Reader) => Promise<Data> };

const PREFETCH_DELAY_MS = 250;

/** Returns a function that caches a read without subscribing to it. */
export function usePrefetcher() {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return ({ key, read }: ReadDefinition<unknown>) =>
    queryClient.prefetchQuery({
      queryKey: key,
      queryFn: (context) => runTrackedRead(database, context, read),
    });
}

/** Caches the reads that the next tap is likely to need, once the current screen has painted. */
export function usePrefetch(definitions: readonly ReadDefinition<unknown>[]): void {
  const prefetchRead = usePrefetcher();
  const keyHash = hashKey(definitions.map(({ key }) => key));

  const prefetchReads = useEffectEvent(async () => {
    for (const definition of definitions) await prefetchRead(definition);
  });

  useEffect(() => {
    const timer = setTimeout(() => void prefetchReads(), PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [keyHash]);
}
