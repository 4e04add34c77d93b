import type { Embedder } from '@/core/embeddings/embedder';

/** No word table is bundled yet, so search is by keyword. */
export function loadEmbedder(): Promise<Embedder | null> {
  return Promise.resolve(null);
}
