import { createAttachmentFile, MAX_FILE_BYTE_COUNT } from '@/core/attachments/attachFiles';
import { appendAttachment, type AttachmentFile } from '@/core/attachments/attachments';
import { createFileLease, type FileLease } from '@/core/attachments/fileCleanup';
import { getIds } from '@/core/collections/arrays';
import { UNRESTRICTED_VIEWER, type Writer } from '@/core/database/transaction';
import {
  createDocument,
  getDocument,
  insertDocuments,
  type EntryDocument,
} from '@/core/entries/entryDocument';
import { validateEntry } from '@/core/entries/validateEntry';
import { UserError } from '@/core/errors/userError';
import { deduplicateLabels, findLabelError, normalizeTagLabel } from '@/core/tags/tagLabel';
import type { ProblemLog } from '@/core/transfer/problemLog';
import { trackContent } from '@/core/transfer/progress';

import { derivePartId, type ImportedEntry, type ImportedFile } from './importedEntry';
import { createDishImporter } from './importMeal';
import type { ImportRun } from './importRun';
import { createRowImporter } from './importTableRow';
import { selectIncompleteEntries, selectNewEntries } from './selectNewEntries';

type StoredFiles = Map<ImportedFile, AttachmentFile | null>;

/** Stores the files of those of `batch` that are new, then inserts them in one transaction. */
export async function saveEntries(batch: readonly ImportedEntry[], run: ImportRun): Promise<void> {
  const { database } = run.services;
  const [candidates, incompleteEntries] = await selectCandidates(batch, run);

  const lease = createFileLease(run.services);
  try {
    const storedFiles: StoredFiles = new Map();
    for (const file of [...candidates, ...incompleteEntries].flatMap(({ files }) => files)) {
      const { path } = file.source;
      storedFiles.set(
        file,
        await run.problemLog.runOrSkip(path, () => storeFile(file, lease, run)),
      );
    }
    await database.write(async (writer) => {
      // Sync or another window can have added some of them meanwhile.
      const newEntries = await selectNewEntries(writer, candidates, run);
      // Another device can import the same file, which must not override edits made on this one.
      const entryWriter = run.restoresDeleted ? writer : writer.withLowestClock();
      await insertEntries(entryWriter, newEntries, storedFiles, run);
      for (const imported of await selectIncompleteEntries(writer, incompleteEntries)) {
        run.counts.addedFileCount += await addMissingFiles(entryWriter, imported, storedFiles);
      }
    });
  } finally {
    await lease.releaseFiles();
  }
}

/** The new and the incomplete entries, so that no other entry's files are stored. */
async function selectCandidates(batch: readonly ImportedEntry[], run: ImportRun) {
  if (batch.every(({ files }) => files.length === 0)) return [batch, []] as const;
  return run.services.database.read(async (reader) => {
    const newEntries = await selectNewEntries(reader, batch, run);
    const newEntriesById = new Map(newEntries.map((imported) => [imported.entry.id, imported]));
    // A second copy of a new entry can have files that the first lacks.
    const secondCopies = batch.filter(
      (imported) => (newEntriesById.get(imported.entry.id) ?? imported) !== imported,
    );
    const incompleteEntries = await selectIncompleteEntries(reader, batch);
    return [newEntries, [...incompleteEntries, ...secondCopies]] as const;
  });
}

async function storeFile(
  { name, mimeType, source }: ImportedFile,
  lease: FileLease,
  { services, fileIdsBySource, advanceProgress }: ImportRun,
): Promise<AttachmentFile> {
  const { byteCount, content } = source;
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new UserError(`The file is over ${MAX_FILE_BYTE_COUNT / 1e9} GB.`);
  }
  const file = createAttachmentFile(services.generateId(), { name, mimeType, byteCount });
  const fileId = fileIdsBySource.get(source) ?? file.fileId;
  fileIdsBySource.set(source, fileId);
  lease.addFiles([fileId]);
  await services.fileStore.writeFile(fileId, trackContent(content, advanceProgress));
  return { ...file, fileId };
}

async function insertEntries(
  writer: Writer,
  entries: readonly ImportedEntry[],
  storedFiles: StoredFiles,
  { counts, problemLog }: ImportRun,
): Promise<void> {
  const importDishes = createDishImporter(writer);
  const importRow = createRowImporter(writer);

  async function buildDocument(imported: ImportedEntry): Promise<EntryDocument> {
    const { entry, checklistItems = [], dishes, table } = imported;
    validateEntry(entry);
    const entryTags = buildChips(imported, problemLog);
    let document = appendFiles(
      createDocument(entry, { checklistItems, entryTags }),
      imported.files,
      storedFiles,
    );
    if (dishes) document = await importDishes(document, dishes);
    return table ? importRow(document, table) : document;
  }

  const documents = [];
  const replyLists = [];
  for (const imported of entries) {
    const document = await problemLog.runOrSkip(imported.sourceName, () => buildDocument(imported));
    if (!document) continue;
    documents.push(document);
    replyLists.push(imported.replies ?? []);
  }
  await insertDocuments(writer, documents);
  await writer.insertRows('replies', replyLists.flat());
  counts.importedCount += documents.length;
}

/** Returns how many files it attached to the stored entry. */
async function addMissingFiles(
  writer: Writer,
  { entry, files }: ImportedEntry,
  storedFiles: StoredFiles,
): Promise<number> {
  const stored = await getDocument({ ...writer, viewer: UNRESTRICTED_VIEWER }, entry.id);
  if (!stored) return 0;
  const storedIds = getIds(stored.attachments);
  const missingFiles = files.filter(({ attachmentId }) => !storedIds.includes(attachmentId));
  const rows = appendFiles(stored, missingFiles, storedFiles).attachments.slice(storedIds.length);
  await writer.insertRows('attachments', rows);
  return rows.length;
}

function appendFiles(
  document: EntryDocument,
  files: readonly ImportedFile[],
  storedFiles: StoredFiles,
): EntryDocument {
  return files.reduce((result, file) => {
    const storedFile = storedFiles.get(file);
    return storedFile ? appendAttachment(result, file.attachmentId, storedFile) : result;
  }, document);
}

function buildChips({ entry, labels }: ImportedEntry, problemLog: ProblemLog) {
  return deduplicateLabels(labels.map(normalizeTagLabel).filter(Boolean)).flatMap((label) => {
    const errorMessage = findLabelError(label);
    if (!errorMessage)
      return { id: derivePartId(entry.id, `tag/${label}`), entryId: entry.id, label };
    problemLog.addProblem(label, errorMessage);
    return [];
  });
}
