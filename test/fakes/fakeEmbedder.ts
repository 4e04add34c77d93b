import { createHash } from 'node:crypto';

import { extractContentWords } from '@/core/embeddings/contentWords';
import { DIMENSION_COUNT, type Embedder } from '@/core/embeddings/embedder';
import { normalizeVector } from '@/core/embeddings/vectors';

/** A hashed bag of words: texts are similar only as far as they share words. */
export function createFakeEmbedder(modelId = 'bag-of-words'): Embedder {
  function embed(text: string): Float32Array | null {
    const hashes = extractContentWords(text).map((word) =>
      createHash('shake128', { outputLength: DIMENSION_COUNT }).update(word).digest(),
    );
    if (hashes.length === 0) return null;
    const vector = Float32Array.from({ length: DIMENSION_COUNT }, (_, index) =>
      hashes.reduce((sum, hash) => sum + hash.readInt8(index), 0),
    );
    return normalizeVector(vector);
  }
  return { modelId, embed };
}
