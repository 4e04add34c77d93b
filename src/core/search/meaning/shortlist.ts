import type { Embedder } from '@/core/embeddings/embedder';
import { embedQuery } from '@/core/embeddings/embedQuery';
import { createRecordScanner, type PassageCandidate } from '@/core/embeddings/signatures';
import { createTimeSlicer } from '@/core/time/timeSlicer';

import { parseSearchTerms } from '../searchTerms';
import type { SignatureIndex } from './signatureIndex';

type EmbeddedQuery = { embedder: Embedder; queryVector: Float32Array };

/** The passages that may be related to a query, best first. It holds no text and ignores access. */
export type Shortlist = EmbeddedQuery & { candidates: PassageCandidate[] };

/** Far more than are shown, so that enough remain after a filter. */
const MAX_CANDIDATE_COUNT = 3_000;

/** An estimate has a standard error of 0.07, so this is well below the exact threshold. */
const MIN_ESTIMATED_SIMILARITY = 0.05;

/** Returns `null` for unknown words, for a query with a phrase, and once `signal` is aborted. */
export async function createShortlist(
  { embedder, blocks }: SignatureIndex,
  query: string,
  signal?: AbortSignal,
): Promise<Shortlist | null> {
  const queryVector = embedQuery(embedder, query);
  if (!queryVector || parseSearchTerms(query).some((term) => term.isQuoted)) return null;

  const scanRecords = createRecordScanner(queryVector);
  const yieldIfDue = createTimeSlicer();
  let candidates: PassageCandidate[] = [];
  let minSimilarity = MIN_ESTIMATED_SIMILARITY;
  for (const { records } of blocks) {
    if (signal?.aborted) return null;
    for (const candidate of scanRecords(records, minSimilarity)) candidates.push(candidate);
    if (candidates.length > 2 * MAX_CANDIDATE_COUNT) {
      candidates = pickClosest(candidates);
      minSimilarity = candidates.at(-1)?.estimatedSimilarity ?? minSimilarity;
    }
    await yieldIfDue();
  }
  return { embedder, queryVector, candidates: moveRepeatsLast(pickClosest(candidates)) };
}

function pickClosest(candidates: PassageCandidate[]): PassageCandidate[] {
  return candidates
    .sort((left, right) => right.estimatedSimilarity - left.estimatedSimilarity)
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** Equal estimates come from equal texts, and a daily routine's would otherwise fill the list. */
function moveRepeatsLast(candidates: readonly PassageCandidate[]): PassageCandidate[] {
  const firstOccurrences = candidates.filter(
    (candidate, index) =>
      candidate.estimatedSimilarity !== candidates[index - 1]?.estimatedSimilarity,
  );
  return [...new Set([...firstOccurrences, ...candidates])];
}
