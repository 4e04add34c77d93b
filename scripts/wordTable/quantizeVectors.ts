import { DIMENSION_COUNT } from '@/core/embeddings/embedder';
import { normalizeVector } from '@/core/embeddings/vectors';

import type { VocabularyWord } from './vocabulary';

/** A word that this many synsets mention counts half as much in a text as a rare word. */
const HALF_WEIGHT_FREQUENCY = 500;
const MAX_INT8 = 127;

/** Removes the direction that all words share, scales each by its weight, and rounds to int8. */
export function quantizeVectors(vocabulary: VocabularyWord[], vectors: Float32Array[]): Int8Array {
  const words = vectors.map((vector, index) => ({
    vector: normalizeVector(vector),
    frequency: vocabulary[index]?.frequency ?? 0,
  }));
  const totalFrequency = words.reduce((sum, { frequency }) => sum + frequency, 0);
  const mean = Array.from(
    { length: DIMENSION_COUNT },
    (_, dimension) =>
      words.reduce((sum, { vector, frequency }) => sum + (vector[dimension] ?? 0) * frequency, 0) /
      totalFrequency,
  );

  const values = words.flatMap(({ vector, frequency }) => {
    const centered = vector.map((value, dimension) => value - (mean[dimension] ?? 0));
    const weight = HALF_WEIGHT_FREQUENCY / (HALF_WEIGHT_FREQUENCY + frequency);
    return Array.from(normalizeVector(centered), (value) => value * weight);
  });
  const maxMagnitude = values.reduce((max, value) => Math.max(max, Math.abs(value)), 0);
  return Int8Array.from(values, (value) => Math.round((value / maxMagnitude) * MAX_INT8));
}
