import type { Database } from '@/core/database/database';
import { UNRESTRICTED_VIEWER } from '@/core/database/transaction';
import type { Embedder, EmbedderLoader } from '@/core/embeddings/embedder';
import { encodeRecord } from '@/core/embeddings/signatures';
import { createTimeSlicer } from '@/core/time/timeSlicer';

import { getEntryTexts } from '../entryTexts';
import { listPendingEmbeddings, storeEmbeddings } from './embeddingStore';
import { listEntryPassages } from './entryPassages';

export type EmbeddingServices = { database: Database; loadEmbedder: EmbedderLoader };

type PendingEmbedding = { id: number; entryId: string };

const ENTRIES_PER_BATCH = 100;
const STARTUP_DELAY_MS = 2_000;
/** Each write restarts this delay, so embedding also waits for an import to finish. */
const WRITE_DELAY_MS = 1_000;
const BATCH_DELAY_MS = 20;

/** Works through the queue, which is stored and so survives a restart. Returns a stop function. */
export function startBackgroundEmbedding(services: EmbeddingServices): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleBatch(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      timer = undefined;
      // A failed batch stays queued, and is retried after the next write or start.
      embedNextBatch(services).catch(() => undefined);
    }, delayMs);
  }

  const unsubscribe = services.database.subscribe(({ tableNames, changes }) => {
    if (!tableNames.includes('embeddings')) return;
    // A commit without journal changes is that of a batch, and schedules the next.
    if (changes.length > 0) scheduleBatch(WRITE_DELAY_MS);
    else if (timer === undefined) scheduleBatch(BATCH_DELAY_MS);
  });
  scheduleBatch(STARTUP_DELAY_MS);

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Returns the number of entries embedded: 0 if none is queued or the model is unavailable. */
export async function embedNextBatch({ database, loadEmbedder }: EmbeddingServices) {
  const embeddings = await database.read((reader) =>
    listPendingEmbeddings(reader, ENTRIES_PER_BATCH),
  );
  const embedder = embeddings.length > 0 ? await loadEmbedder() : null;
  if (!embedder) return 0;

  const records = await createRecords(database, embedder, embeddings);
  await database.write((writer) => storeEmbeddings(writer, embedder.modelId, records));
  return embeddings.length;
}

/** Embeds outside any transaction and in time slices, so that neither saving nor typing waits. */
async function createRecords(
  database: Database,
  embedder: Embedder,
  embeddings: readonly PendingEmbedding[],
): Promise<Map<number, Uint8Array[]>> {
  const entryIds = embeddings.map((embedding) => embedding.entryId);
  const texts = await database.read((reader) => getEntryTexts(reader, entryIds), {
    viewer: UNRESTRICTED_VIEWER,
  });
  const yieldIfDue = createTimeSlicer();
  const recordsByEmbeddingId = new Map<number, Uint8Array[]>();

  for (const { id: embeddingId, entryId } of embeddings) {
    const text = texts.get(entryId);
    const passages = text ? listEntryPassages(text) : [];
    const records: Uint8Array[] = [];
    for (const [passageIndex, { embeddedText }] of passages.entries()) {
      const vector = embedder.embed(embeddedText);
      if (vector) records.push(encodeRecord({ embeddingId, passageIndex }, vector));
      await yieldIfDue();
    }
    recordsByEmbeddingId.set(embeddingId, records);
  }
  return recordsByEmbeddingId;
}
