import type { SignatureBlockRow } from '@/core/database/schema/search';
import type { Embedder } from '@/core/embeddings/embedder';

import type { EmbeddingServices } from './backgroundEmbedding';
import { listSignatureBlocks, requeueOutdatedEmbeddings } from './embeddingStore';

/** All the signatures in memory, about 200 bytes for each entry, with the model that made them. */
export type SignatureIndex = { embedder: Embedder; blocks: SignatureBlockRow[] };

/** Each page is its own transaction, so a keyword search or a save waits for one at most. */
const BLOCKS_PER_PAGE = 25;

/** Returns `null` without the model, and once `signal` is aborted. */
export async function loadSignatureIndex(
  { database, loadEmbedder }: EmbeddingServices,
  signal?: AbortSignal,
): Promise<SignatureIndex | null> {
  const embedder = await loadEmbedder();
  if (!embedder) return null;

  const storedBlocks: SignatureBlockRow[] = [];
  let pageBlocks: SignatureBlockRow[];
  do {
    if (signal?.aborted) return null;
    const page = { afterId: storedBlocks.at(-1)?.id ?? 0, limit: BLOCKS_PER_PAGE };
    pageBlocks = await database.read((reader) => listSignatureBlocks(reader, page));
    storedBlocks.push(...pageBlocks);
  } while (pageBlocks.length === BLOCKS_PER_PAGE);

  const blocks = storedBlocks.filter((block) => block.modelId === embedder.modelId);
  if (blocks.length < storedBlocks.length) {
    await database.write((writer) => requeueOutdatedEmbeddings(writer, embedder.modelId));
  }
  return { embedder, blocks };
}
