import { useEffect } from 'react';

import { useServices } from '@/app/data/services';
import { startIndexCompaction } from '@/core/search/indexCompaction';
import { startBackgroundEmbedding } from '@/core/search/meaning/backgroundEmbedding';

/** Does the work on the search indexes that a commit leaves for later. Call it once, at the root. */
export function useBackgroundIndexing(): void {
  const services = useServices();
  useEffect(() => startBackgroundEmbedding(services), [services]);
  useEffect(() => startIndexCompaction(services.database), [services]);
}
