import * as v from 'valibot';

import type { ReadableFile } from '@/core/files/file';
import type { Services } from '@/core/services/services';
import type { DateOrder } from '@/core/tables/parseDate';
import { createProblemLog, type ProblemGroup } from '@/core/transfer/problemLog';
import { startPhase, sumByteCounts, type TransferOptions } from '@/core/transfer/progress';
import { readJsonContent } from '@/core/transfer/readContent';

import { isNotePath, isResourcePath } from './fileLinks';
import type { ImportedEntry, ReaderContext } from './importedEntry';
import type { ImportCounts, ImportRun } from './importRun';
import { AMBIGUOUS_DATE_REASON } from './noteDates';
import { DAY_ONE_JOURNAL_SCHEMA, readDayOneEntries } from './readDayOne';
import { isKeepNote, readKeepNote } from './readKeepNote';
import { readMarkdownNote } from './readMarkdownNote';
import { saveEntries } from './saveEntries';
import { openSourceTrees, type SourceFile } from './sourceFiles';

/** The user's answers to the questions that an earlier import of the same files raised. */
export type ImportAnswers = { dateOrder?: DateOrder; restoresDeleted?: boolean };

export type ImportResult = ImportCounts & { needsDateOrder: boolean; problems: ProblemGroup[] };

const ENTRIES_PER_TRANSACTION = 500;
const CHARACTERS_PER_TRANSACTION = 1_000_000;
// Limits the copying that a cancelled import has to repeat.
const FILES_PER_TRANSACTION = 50;

/** What Google Takeout adds beside the notes. */
const TAKEOUT_EXTRA_PATTERN = /^Takeout\/.*\.(html|txt)$/;
const UNUSED_FILE_REASON =
  'Not a Markdown, Day One or Google Keep note, and no imported note links to it.';

/** Imports the notes in `pickedFiles`. Running it again adds only the entries that are missing. */
export async function importFiles(
  services: Services,
  pickedFiles: readonly ReadableFile[],
  { dateOrder, restoresDeleted = false, ...options }: TransferOptions & ImportAnswers = {},
): Promise<ImportResult> {
  const trees = await openSourceTrees(pickedFiles);
  const byteCount = sumByteCounts(trees.flatMap((tree) => tree.files));
  const problemLog = createProblemLog();
  const run: ImportRun = {
    services,
    restoresDeleted,
    problemLog,
    counts: { importedCount: 0, duplicateCount: 0, deletedCount: 0 },
    advanceProgress: startPhase(options, 'entries', byteCount),
    fileIdsBySource: new Map(),
  };
  for (const tree of trees) {
    await importTree({ tree, problemLog, dateOrder, now: services.clock.now() }, run);
  }

  const problems = problemLog.listGroups();
  const needsDateOrder = problems.some(({ reason }) => reason === AMBIGUOUS_DATE_REASON);
  return { ...run.counts, needsDateOrder, problems };
}

async function importTree(context: ReaderContext, run: ImportRun): Promise<void> {
  const { tree, problemLog } = context;
  const queue = createSaveQueue(run);
  const unusedFiles = new Set(tree.files);
  for (const file of tree.files.filter(canHoldEntries)) {
    const entries = await problemLog.runOrSkip(file.path, () => readEntries(context, file));
    run.advanceProgress(file.byteCount);
    if (entries === 'unrecognized') continue;

    unusedFiles.delete(file);
    for (const entry of entries ?? []) {
      for (const { source } of entry.files) unusedFiles.delete(source);
      await queue.addEntry(entry);
    }
  }
  await queue.flushEntries();

  for (const { path } of unusedFiles) {
    if (!TAKEOUT_EXTRA_PATTERN.test(path)) problemLog.addProblem(path, UNUSED_FILE_REASON);
  }
}

function canHoldEntries({ path }: SourceFile): boolean {
  return isNotePath(path) || (/\.json$/i.test(path) && !isResourcePath(path));
}

async function readEntries(context: ReaderContext, file: SourceFile) {
  if (isNotePath(file.path)) return [await readMarkdownNote(context, file)];
  const json = await readJsonContent(file);
  if (v.is(DAY_ONE_JOURNAL_SCHEMA, json))
    return readDayOneEntries(context, file.path, json.entries);
  return isKeepNote(json) ? [readKeepNote(context, file.path, json)] : 'unrecognized';
}

function createSaveQueue(run: ImportRun) {
  const createBatch = () => ({ entries: [] as ImportedEntry[], characterCount: 0, fileCount: 0 });
  let batch = createBatch();

  async function flushEntries(): Promise<void> {
    run.advanceProgress(0);
    await saveEntries(batch.entries, run);
    batch = createBatch();
  }

  async function addEntry(imported: ImportedEntry): Promise<void> {
    batch.entries.push(imported);
    batch.characterCount += imported.entry.body.length;
    batch.fileCount += imported.files.length;
    const isFull =
      batch.entries.length >= ENTRIES_PER_TRANSACTION ||
      batch.characterCount >= CHARACTERS_PER_TRANSACTION ||
      batch.fileCount >= FILES_PER_TRANSACTION;
    if (isFull) await flushEntries();
  }

  return { addEntry, flushEntries };
}
