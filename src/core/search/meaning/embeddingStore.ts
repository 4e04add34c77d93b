import { sql } from 'kysely';

import type { SignatureBlockRow } from '@/core/database/schema/search';
import type { Reader, Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { concatRecords, omitRecords } from '@/core/embeddings/signatures';

/** A block takes no more records once it has this size. Each edit of an entry rewrites one block. */
const FULL_BLOCK_BYTE_COUNT = 32_000;

export async function queueEmbeddings({ db }: Writer, documentIds: readonly number[]) {
  await sql`
    insert into embeddings (documentId)
    select value from ${toValueList(documentIds)}`.execute(db);
}

/** The queued embeddings of the newest entries. */
export function listPendingEmbeddings({ db }: Reader, limit: number) {
  return db
    .selectFrom('embeddings')
    .innerJoin('searchDocuments', 'searchDocuments.id', 'embeddings.documentId')
    .select(['embeddings.id', 'entryId'])
    .where('blockId', 'is', null)
    .orderBy('documentId', 'desc')
    .limit(limit)
    .execute();
}

/** `lastId` changes whenever an entry is added or its text is edited. */
export type EmbeddingStatus = { lastId: number | null; hasPending: boolean };

export async function getEmbeddingStatus(reader: Reader): Promise<EmbeddingStatus> {
  const { lastId } = await reader.db
    .selectFrom('embeddings')
    .select(({ fn }) => fn.max<number | null>('id').as('lastId'))
    .executeTakeFirstOrThrow();
  return { lastId, hasPending: (await listPendingEmbeddings(reader, 1)).length > 0 };
}

/** Skips an embedding that is no longer pending: its entry changed, or another window stored it. */
export async function storeEmbeddings(
  { db }: Writer,
  modelId: string,
  recordsByEmbeddingId: ReadonlyMap<number, Uint8Array[]>,
): Promise<void> {
  const block = await getWritableBlock(db, modelId);
  const embeddings = await db
    .updateTable('embeddings')
    .set({ blockId: block.id })
    .where('id', 'in', toValueList([...recordsByEmbeddingId.keys()]))
    .where('blockId', 'is', null)
    .returning('id')
    .execute();
  const addedRecords = embeddings.flatMap(({ id }) => recordsByEmbeddingId.get(id) ?? []);
  await db
    .replaceInto('signatureBlocks')
    .values({ ...block, records: concatRecords([block.records, ...addedRecords]) })
    .execute();
}

/** Also erases the signatures, from which the subject of a deleted text could be guessed. */
export async function deleteEmbeddings({ db }: Writer, documentIds: readonly number[]) {
  const embeddings = await db
    .deleteFrom('embeddings')
    .where('documentId', 'in', toValueList(documentIds))
    .returning(['id', 'blockId'])
    .execute();
  const embeddingIds = new Set(embeddings.map(({ id }) => id));
  const blocks = await db
    .selectFrom('signatureBlocks')
    .selectAll()
    .where('id', 'in', toValueList(embeddings.flatMap(({ blockId }) => blockId ?? [])))
    .execute();

  for (const { id, records } of blocks) {
    await db
      .updateTable('signatureBlocks')
      .set({ records: omitRecords(records, embeddingIds) })
      .where('id', '=', id)
      .execute();
  }
}

/** Queues everything again that a model other than `modelId` embedded. */
export async function requeueOutdatedEmbeddings({ db }: Writer, modelId: string): Promise<void> {
  const blockIds = db.selectFrom('signatureBlocks').select('id').where('modelId', '!=', modelId);
  await db
    .updateTable('embeddings')
    .set({ blockId: null })
    .where('blockId', 'in', blockIds)
    .execute();
  await db.deleteFrom('signatureBlocks').where('id', 'in', blockIds).execute();
}

export function listSignatureBlocks({ db }: Reader, page: { afterId: number; limit: number }) {
  return db
    .selectFrom('signatureBlocks')
    .selectAll()
    .where('id', '>', page.afterId)
    .orderBy('id')
    .limit(page.limit)
    .execute();
}

async function getWritableBlock(db: Reader['db'], modelId: string): Promise<SignatureBlockRow> {
  const lastBlock = await db
    .selectFrom('signatureBlocks')
    .selectAll()
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  const isWritable =
    lastBlock?.modelId === modelId && lastBlock.records.length < FULL_BLOCK_BYTE_COUNT;
  return isWritable
    ? lastBlock
    : { id: (lastBlock?.id ?? 0) + 1, modelId, records: new Uint8Array() };
}
