import * as v from 'valibot';

import type { ReadableFile } from '@/core/files/file';
import type { Services } from '@/core/services/services';
import type { DateOrder } from '@/core/time/parseDate';
import { createProblemLog, type ProblemGroup } from '@/core/transfer/problemLog';
import { startPhase, sumByteCounts, type TransferOptions } from '@/core/transfer/progress';
import { readJsonContent } from '@/core/transfer/readContent';

import { isNotePath, isResourcePath } from './fileLinks';
import type { ReaderContext } from './importedEntry';
import type { ImportCounts, ImportRun } from './importRun';
import { AMBIGUOUS_DATE_REASON } from './noteDates';
import { DAY_ONE_JOURNAL_SCHEMA, readDayOneEntries } from './readDayOne';
import { isKeepNote, readKeepNote } from './readKeepNote';
import { readMarkdownNote } from './readMarkdownNote';
import { createSaveQueue, type SaveQueue } from './saveQueue';
import { openSourceTrees, type SourceFile } from './sourceFiles';

/** The user's answers to the questions that an earlier import of the same files raised. */
export type ImportAnswers = { dateOrder?: DateOrder; restoresDeleted?: boolean };

export type ImportResult = ImportCounts & { needsDateOrder: boolean; problems: ProblemGroup[] };

/** The share of an entry's progress that reading it makes up. Saving it is the rest. */
const READING_SHARE = 0.25;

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
    counts: { importedCount: 0, duplicateCount: 0, addedFileCount: 0, deletedCount: 0 },
    advanceProgress: startPhase(options, 'entries', byteCount),
    fileIdsBySource: new Map(),
  };
  const queue = createSaveQueue(run);
  const context = {
    problemLog,
    dateOrder,
    now: services.clock.now(),
    fileSizesByNoteId: new Map(),
  };
  try {
    for (const tree of trees) await importTree({ ...context, tree }, queue, run);
  } finally {
    await queue.flushEntries();
  }

  const problems = problemLog.listGroups();
  const needsDateOrder = problems.some(({ reason }) => reason === AMBIGUOUS_DATE_REASON);
  return { ...run.counts, needsDateOrder, problems };
}

async function importTree(context: ReaderContext, queue: SaveQueue, run: ImportRun): Promise<void> {
  const { tree, problemLog } = context;
  const unusedFiles = new Set(tree.files);
  for (const file of tree.files.filter(canHoldEntries)) {
    const content = await problemLog.runOrSkip(file.path, () => readEntries(context, file));
    if (content === 'unrecognized') continue;
    unusedFiles.delete(file);
    if (!content) {
      run.advanceProgress(file.byteCount);
      continue;
    }

    const bytesPerEntry = file.byteCount / content.entryCount;
    for (const entry of content.entries) {
      for (const { source } of entry.files) unusedFiles.delete(source);
      run.advanceProgress(bytesPerEntry * READING_SHARE);
      await queue.addEntry({ ...entry, progressAmount: bytesPerEntry * (1 - READING_SHARE) });
    }
  }

  for (const { path } of unusedFiles) {
    if (!TAKEOUT_EXTRA_PATTERN.test(path)) problemLog.addProblem(path, UNUSED_FILE_REASON);
  }
}

function canHoldEntries({ path }: SourceFile): boolean {
  return isNotePath(path) || (/\.json$/i.test(path) && !isResourcePath(path));
}

async function readEntries(context: ReaderContext, file: SourceFile) {
  const { path } = file;
  if (isNotePath(path)) return { entries: [await readMarkdownNote(context, file)], entryCount: 1 };
  const json = await readJsonContent(file);
  if (isKeepNote(json)) return { entries: [readKeepNote(context, file, json)], entryCount: 1 };
  if (!v.is(DAY_ONE_JOURNAL_SCHEMA, json)) return 'unrecognized';
  return {
    entries: readDayOneEntries(context, path, json.entries),
    entryCount: json.entries.length,
  };
}
