import { extractContentWords } from './contentWords';
import { DIMENSION_COUNT, type Embedder } from './embedder';
import { normalizeVector } from './vectors';
import { openWordTable } from './wordTable';

/** Most of WordNet's shorter words are abbreviations and chemical symbols. */
const MIN_WORD_LENGTH = 3;

/** For the regular inflections that WordNet's own text does not contain. */
const SUFFIX_RULES = [
  [/ie[sd]$/, 'y'],
  [/s$/, ''],
  [/(ed|ing)$/, 'e'],
  [/(es|ed|ing|ly)$/, ''],
  [/(.)\1(ed|ing)$/, '$1'],
] as const;

/** Embeds a text as the sum of its words' vectors. `buffer` is the word table's file. */
export function createWordTableEmbedder(buffer: ArrayBuffer): Embedder {
  const table = openWordTable(buffer);

  function findVector(form: string): Int8Array | null {
    return form.length >= MIN_WORD_LENGTH ? table.findVector(form) : null;
  }

  function findStemVector(word: string): Int8Array | null {
    for (const [suffix, replacement] of SUFFIX_RULES) {
      const vector = suffix.test(word) && findVector(word.replace(suffix, replacement));
      if (vector) return vector;
    }
    return null;
  }

  function embed(text: string): Float32Array | null {
    let sum: Int32Array | undefined;
    for (const word of extractContentWords(text)) {
      const vector = findVector(word) ?? findStemVector(word);
      if (!vector) continue;
      sum ??= new Int32Array(DIMENSION_COUNT);
      for (let index = 0; index < vector.length; index++) {
        sum[index] = (sum[index] ?? 0) + (vector[index] ?? 0);
      }
    }
    return sum ? normalizeVector(new Float32Array(sum)) : null;
  }

  return { modelId: `wordnet-${table.checksum}`, embed };
}
