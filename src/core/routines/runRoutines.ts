import type { Database } from '@/core/database/database';
import type { RoutineRow } from '@/core/database/schema/routines';
import { UNRESTRICTED_VIEWER, type Reader, type Writer } from '@/core/database/transaction';
import {
  insertDocuments,
  PART_TABLE_NAMES,
  type EntryDocument,
} from '@/core/entries/entryDocument';
import { isPullIncomplete } from '@/core/sync/syncState';
import { toPendingRow } from '@/core/tables/rowDocument';
import { canInstantiate } from '@/core/templates/resolveTemplate';
import { instantiateDocument } from '@/core/templates/templateDocument';
import { getTemplate } from '@/core/templates/templates';

import { getRoutineRow, isRowLeftPending, listActiveRoutines } from './routines';
import { filterPendingRuns, listLatestRuns, type Run } from './runs';

const MAX_MISSED_RUN_COUNT = 31;

// Keeps each transaction short, so that saving never waits for a backlog.
const ROWS_PER_SLICE = 1_000;

/**
 * Makes the entries that routines owe. It is idempotent, so any window or task may call it at any
 * time. If a routine fails, the others still run, and then the first error is thrown.
 */
export async function runRoutines({ database }: { database: Database }): Promise<void> {
  // Partway through a pull, the journal can hold routines that were deleted long ago.
  if (await database.read(isPullIncomplete)) return;
  const errors: unknown[] = [];
  for (const routineId of await database.read(listDueRoutineIds)) {
    await runRoutine(database, routineId).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}

/** Runs are made oldest first, so a routine owes nothing once its latest run is made. */
async function listDueRoutineIds(reader: Reader): Promise<string[]> {
  const latestRuns = (await listActiveRoutines(reader)).flatMap((routine) =>
    listLatestRuns(routine, reader.now, 1).map((run) => ({ ...run, routineId: routine.id })),
  );
  return (await filterPendingRuns(reader, latestRuns)).map((run) => run.routineId);
}

async function runRoutine(database: Database, routineId: string): Promise<void> {
  const options = { viewer: UNRESTRICTED_VIEWER };
  let remainingCount: number;
  do {
    remainingCount = await database.write((writer) => insertNextSlice(writer, routineId), options);
  } while (remainingCount > 0);
}

/** Returns the number of runs still due. It reads its inputs anew: another window may have run. */
async function insertNextSlice(writer: Writer, routineId: string): Promise<number> {
  const routine = await getRoutineRow(writer, routineId);
  if (!routine || routine.isPaused) return 0;
  const template = await getTemplate(writer, routine.templateId);
  if (template?.status !== 'open' || !canInstantiate(template)) return 0;

  const latestRuns = listLatestRuns(routine, writer.now, MAX_MISSED_RUN_COUNT);
  const dueRuns = await filterPendingRuns(writer, latestRuns);
  const documents = dueRuns
    .slice(0, Math.ceil(ROWS_PER_SLICE / countRows(template.document)))
    .map((run) => createRunDocument(routine, template.document, run));
  await insertDocuments(writer.withLowestClock(), documents);
  return dueRuns.length - documents.length;
}

function countRows(document: EntryDocument): number {
  return PART_TABLE_NAMES.reduce((count, tableName) => count + document[tableName].length, 1);
}

function createRunDocument(routine: RoutineRow, source: EntryDocument, run: Run): EntryDocument {
  const document = instantiateDocument(source, {
    entryId: run.entryId,
    day: run.day,
    time: routine.time,
    createdAt: run.runAt,
  });
  return isRowLeftPending(routine, document) ? toPendingRow(document) : document;
}
