import type { Database } from '@/core/database/database';
import type { SignatureBlockRow } from '@/core/database/schema/search';
import type { Embedder } from '@/core/embeddings/embedder';
import { embedQuery } from '@/core/embeddings/embedQuery';
import { createRecordScanner, type PassageCandidate } from '@/core/embeddings/signatures';

import { parseSearchTerms } from '../searchTerms';
import type { EmbeddingServices } from './backgroundEmbedding';
import { listSignatureBlocks, requeueOutdatedEmbeddings } from './embeddingStore';

type EmbeddedQuery = { embedder: Embedder; queryVector: Float32Array };

/** The passages that may be related to a query, best first. It holds no text and ignores access. */
export type Shortlist = EmbeddedQuery & { candidates: PassageCandidate[] };

/** Far more than are shown, so that enough remain after a filter. */
const MAX_CANDIDATE_COUNT = 3_000;

/** An estimate has a standard error of 0.07, so this is well below the exact threshold. */
const MIN_ESTIMATED_SIMILARITY = 0.05;

/** Each page is its own transaction, so a keyword search or a save waits for one at most. */
const BLOCKS_PER_PAGE = 25;

/** Returns `null` without the model, for unknown words, and for a query with an exact phrase. */
export async function createShortlist(
  { database, loadEmbedder }: EmbeddingServices,
  query: string,
  signal?: AbortSignal,
): Promise<Shortlist | null> {
  const embedder = await loadEmbedder();
  const queryVector = embedder && embedQuery(embedder, query);
  const hasPhrase = parseSearchTerms(query).some((term) => term.isQuoted);
  if (!embedder || !queryVector || hasPhrase) return null;

  const candidates = await scanBlocks(database, { embedder, queryVector }, signal);
  return { embedder, queryVector, candidates: moveRepeatsLast(candidates) };
}

/** Equal estimates come from equal texts, and a daily routine's would otherwise fill the list. */
function moveRepeatsLast(candidates: readonly PassageCandidate[]): PassageCandidate[] {
  const firstOccurrences = candidates.filter(
    (candidate, index) =>
      candidate.estimatedSimilarity !== candidates[index - 1]?.estimatedSimilarity,
  );
  return [...new Set([...firstOccurrences, ...candidates])];
}

async function scanBlocks(
  database: Database,
  { embedder: { modelId }, queryVector }: EmbeddedQuery,
  signal: AbortSignal | undefined,
): Promise<PassageCandidate[]> {
  const scanRecords = createRecordScanner(queryVector);
  let candidates: PassageCandidate[] = [];
  let afterId: number | undefined = 0;

  while (afterId !== undefined && !signal?.aborted) {
    const page = { afterId, limit: BLOCKS_PER_PAGE };
    const blocks: SignatureBlockRow[] = await database.read((reader) =>
      listSignatureBlocks(reader, page),
    );
    if (blocks.some((block) => block.modelId !== modelId)) {
      await database.write((writer) => requeueOutdatedEmbeddings(writer, modelId));
      continue;
    }

    const minSimilarity =
      candidates[MAX_CANDIDATE_COUNT - 1]?.estimatedSimilarity ?? MIN_ESTIMATED_SIMILARITY;
    candidates = [
      ...candidates,
      ...blocks.flatMap(({ records }) => scanRecords(records, minSimilarity)),
    ]
      .sort((left, right) => right.estimatedSimilarity - left.estimatedSimilarity)
      .slice(0, MAX_CANDIDATE_COUNT);
    afterId = blocks[BLOCKS_PER_PAGE - 1]?.id;
  }
  return candidates;
}
