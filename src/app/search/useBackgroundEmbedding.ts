import { useEffect } from 'react';

import { useServices } from '@/app/data/services';
import { startBackgroundEmbedding } from '@/core/search/meaning/backgroundEmbedding';

/** Keeps search by meaning current. Call it once, at the root. */
export function useBackgroundEmbedding(): void {
  const services = useServices();
  useEffect(() => startBackgroundEmbedding(services), [services]);
}
