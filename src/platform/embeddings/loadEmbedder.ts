import type { Embedder } from '@/core/embeddings/embedder';
import { createWordTableEmbedder } from '@/core/embeddings/wordTableEmbedder';

import { readAsset } from './readAsset';
import wordTableAsset from '../../../assets/embeddings/wordTable.bin';

let cachedEmbedder: Promise<Embedder | null> | undefined;

/** Reads the bundled word table once. After a failure, the next call tries again. */
export function loadEmbedder(): Promise<Embedder | null> {
  cachedEmbedder ??= readAsset(wordTableAsset)
    .then(createWordTableEmbedder)
    .catch(() => {
      cachedEmbedder = undefined;
      return null;
    });
  return cachedEmbedder;
}
