import { extractContentWords } from './contentWords';
import { DIMENSION_COUNT, type Embedder } from './embedder';
import { normalizeVector } from './vectors';

/**
 * Gives each word of `query` the same weight. `embed` favours rare words, which suits a passage but
 * would make "money worries" almost entirely about worry.
 */
export function embedQuery(embedder: Embedder, query: string): Float32Array | null {
  const wordVectors = extractContentWords(query)
    .map((word) => embedder.embed(word))
    .filter((vector) => vector !== null);
  if (wordVectors.length === 0) return null;

  const sums = Float32Array.from({ length: DIMENSION_COUNT }, (_, index) =>
    wordVectors.reduce((sum, vector) => sum + (vector[index] ?? 0), 0),
  );
  return normalizeVector(sums);
}
