/**
 * A signature keeps only the sign of each value of a passage's vector. That is enough to shortlist
 * passages, which are then embedded again for their exact similarity.
 *
 * A record is a big-endian uint32 `embeddingId`, a uint32 `passageIndex`, and the signature.
 */
import { DIMENSION_COUNT } from './embedder';

export type PassageKey = { embeddingId: number; passageIndex: number };

export type PassageCandidate = PassageKey & { estimatedSimilarity: number };

const BITS_PER_BYTE = 8;
const BYTE_VALUE_COUNT = 256;
const PASSAGE_INDEX_OFFSET = 4;
const SIGNATURE_OFFSET = 8;
const SIGNATURE_SIZE = DIMENSION_COUNT / BITS_PER_BYTE;
const RECORD_SIZE = SIGNATURE_OFFSET + SIGNATURE_SIZE;

/** Makes a dot product with signs an unbiased estimate of the cosine, for normally spread values. */
const ESTIMATE_SCALE = Math.sqrt(Math.PI / 2 / DIMENSION_COUNT);

/** Estimates are summed as integers of this many steps per unit, which is nearly twice as fast. */
const FIXED_POINT_SCALE = 2 ** 24;

export function encodeRecord(key: PassageKey, vector: Float32Array): Uint8Array {
  const record = new Uint8Array(RECORD_SIZE);
  const view = createView(record);
  view.setUint32(0, key.embeddingId);
  view.setUint32(PASSAGE_INDEX_OFFSET, key.passageIndex);
  for (let byteIndex = 0; byteIndex < SIGNATURE_SIZE; byteIndex++) {
    let signs = 0;
    for (let bit = 0; bit < BITS_PER_BYTE; bit++) {
      if ((vector[byteIndex * BITS_PER_BYTE + bit] ?? 0) > 0) signs |= 1 << bit;
    }
    record[SIGNATURE_OFFSET + byteIndex] = signs;
  }
  return record;
}

export function concatRecords(chunks: readonly Uint8Array[]): Uint8Array {
  const records = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    records.set(chunk, offset);
    offset += chunk.length;
  }
  return records;
}

export function omitRecords(records: Uint8Array, embeddingIds: ReadonlySet<number>): Uint8Array {
  const view = createView(records);
  const keptRecords: Uint8Array[] = [];
  for (let offset = 0; offset < records.length; offset += RECORD_SIZE) {
    if (embeddingIds.has(view.getUint32(offset))) continue;
    keptRecords.push(records.subarray(offset, offset + RECORD_SIZE));
  }
  return concatRecords(keptRecords);
}

/** Returns a function that lists the records whose estimated similarity exceeds `minSimilarity`. */
export function createRecordScanner(queryVector: Float32Array) {
  const partialSums = computePartialSums(queryVector);

  return function scanRecords(records: Uint8Array, minSimilarity: number): PassageCandidate[] {
    const view = createView(records);
    const candidates: PassageCandidate[] = [];
    for (let offset = 0; offset < records.length; offset += RECORD_SIZE) {
      const estimatedSimilarity = estimateSimilarity(partialSums, records, offset);
      if (estimatedSimilarity <= minSimilarity) continue;
      const passageIndex = view.getUint32(offset + PASSAGE_INDEX_OFFSET);
      candidates.push({ embeddingId: view.getUint32(offset), passageIndex, estimatedSimilarity });
    }
    return candidates;
  };
}

function estimateSimilarity(partialSums: Int32Array, records: Uint8Array, offset: number): number {
  let sum = 0;
  let byteOffset = offset + SIGNATURE_OFFSET;
  for (let rowStart = 0; rowStart < partialSums.length; rowStart += BYTE_VALUE_COUNT) {
    sum += partialSums[rowStart + (records[byteOffset++] ?? 0)] ?? 0;
  }
  return sum / FIXED_POINT_SCALE;
}

/** What each possible value of each signature byte adds to the estimate. */
function computePartialSums(queryVector: Float32Array): Int32Array {
  return new Int32Array(SIGNATURE_SIZE * BYTE_VALUE_COUNT).map((_, index) => {
    const firstDimension = Math.floor(index / BYTE_VALUE_COUNT) * BITS_PER_BYTE;
    const signs = index % BYTE_VALUE_COUNT;
    let sum = 0;
    for (let bit = 0; bit < BITS_PER_BYTE; bit++) {
      sum += (queryVector[firstDimension + bit] ?? 0) * (signs & (1 << bit) ? 1 : -1);
    }
    return sum * ESTIMATE_SCALE * FIXED_POINT_SCALE;
  });
}

function createView({ buffer, byteOffset, byteLength }: Uint8Array): DataView {
  return new DataView(buffer, byteOffset, byteLength);
}
