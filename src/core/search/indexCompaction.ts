/** Work in bulk leaves erasing and merging in the keyword index to one compaction afterwards. */
import { sql } from 'kysely';

import type { Database } from '@/core/database/database';
import type { SearchIndexRow } from '@/core/database/schema/search';
import type { Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { MIN_BATCH_SIZE } from '@/core/database/writeInBatches';

const USUAL_OPTIONS = { 'secure-delete': 1, automerge: 4 };
const BULK_INSERT_COUNT = 200;
const PAGES_PER_MERGE_STEP = 100;

/** Each write in bulk restarts this delay, so that one compaction follows a whole job. */
const COMPACTION_DELAY_MS = 5_000;

/** FTS5 signals a merge step that found no work by changing fewer rows than this. */
const MIN_MERGE_CHANGE_COUNT = 2;

/** Erasing a document's words at once costs about 20 ms in a large index. */
export function deleteIndexRows(writer: Writer, documentIds: readonly number[]): Promise<unknown> {
  const query = writer.db.deleteFrom('searchIndex').where('rowid', 'in', toValueList(documentIds));
  return documentIds.length < MIN_BATCH_SIZE
    ? query.execute()
    : deferToCompaction(writer, 'secure-delete', query);
}

/** Merging segments after each batch of an import would rewrite the index several times over. */
export function insertIndexRows(writer: Writer, rows: readonly SearchIndexRow[]): Promise<unknown> {
  const query = writer.db.insertInto('searchIndex').values(rows);
  return rows.length < BULK_INSERT_COUNT
    ? query.execute()
    : deferToCompaction(writer, 'automerge', query);
}

/** Runs `query` with the FTS5 option `optionName` off, and leaves that option's work for later. */
async function deferToCompaction(
  writer: Writer,
  optionName: keyof typeof USUAL_OPTIONS,
  query: { execute: () => Promise<unknown> },
): Promise<void> {
  await runIndexCommand(writer, optionName, 0);
  await query.execute();
  await runIndexCommand(writer, optionName, USUAL_OPTIONS[optionName]);
  await writer.db.replaceInto('searchCompaction').values({ id: 1, isStarted: 0 }).execute();
}

async function runIndexCommand({ db }: Writer, command: string, value: number): Promise<void> {
  await sql`insert into searchIndex (searchIndex, rank) values (${command}, ${sql.lit(value)})`.execute(
    db,
  );
}

/**
 * If work was deferred, rewrites the index as one segment without deleted words, in short steps.
 * After `signal` aborts, the next call continues.
 */
export async function compactSearchIndex(database: Database, signal?: AbortSignal): Promise<void> {
  const pending = await database.read(({ db }) =>
    db.selectFrom('searchCompaction').select('id').execute(),
  );
  let isFinished = pending.length === 0;
  while (!isFinished && !signal?.aborted) isFinished = await database.write(runMergeStep);
}

/** Returns whether the compaction is finished. */
async function runMergeStep(writer: Writer): Promise<boolean> {
  const { db } = writer;
  const state = await db.selectFrom('searchCompaction').select('isStarted').executeTakeFirst();
  if (!state) return true;

  // A negative page count starts a merge of all segments, and a positive one continues it.
  const pageCount = state.isStarted ? PAGES_PER_MERGE_STEP : -PAGES_PER_MERGE_STEP;
  const previousChangeCount = await countTotalChanges(writer);
  await runIndexCommand(writer, 'merge', pageCount);
  const changeCount = (await countTotalChanges(writer)) - previousChangeCount;

  const isFinished = changeCount < MIN_MERGE_CHANGE_COUNT;
  if (isFinished) await db.deleteFrom('searchCompaction').execute();
  else if (!state.isStarted)
    await db.updateTable('searchCompaction').set({ isStarted: 1 }).execute();
  return isFinished;
}

async function countTotalChanges({ db }: Writer): Promise<number> {
  const query = db.selectNoFrom(sql<number>`total_changes()`.as('changeCount'));
  return (await query.executeTakeFirstOrThrow()).changeCount;
}

/** Compacts after each job in bulk, and at start in case one was interrupted. Returns a stop function. */
export function startIndexCompaction(database: Database): () => void {
  let cancelCompaction = scheduleCompaction(database);
  const unsubscribe = database.subscribe(({ tableNames, changes }) => {
    if (changes.length === 0 || !tableNames.includes('searchCompaction')) return;
    cancelCompaction();
    cancelCompaction = scheduleCompaction(database);
  });

  return () => {
    unsubscribe();
    cancelCompaction();
  };
}

/** Returns a cancel function. */
function scheduleCompaction(database: Database): () => void {
  const controller = new AbortController();
  const timer = setTimeout(() => {
    // A failed compaction stays pending, and is retried after the next job or start.
    compactSearchIndex(database, controller.signal).catch(() => undefined);
  }, COMPACTION_DELAY_MS);

  return () => {
    clearTimeout(timer);
    controller.abort();
  };
}
