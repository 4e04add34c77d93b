import { sortAttachments } from '@/core/attachments/attachments';
import { chunkArray, getIds, groupByKey } from '@/core/collections/arrays';
import type { Reader, Viewer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { getLocalDateTime } from '@/core/entries/entry';
import { selectOpenEntries } from '@/core/entries/entryAccess';
import { getDocuments, type EntryDocument } from '@/core/entries/entryDocument';
import { createFileNameAllocator } from '@/core/files/fileNames';
import { getMealName } from '@/core/meals/mealParts';
import { listPersons } from '@/core/persons/persons';
import { selectReplies } from '@/core/replies/replies';
import { buildThread } from '@/core/replies/thread';
import type { Services } from '@/core/services/services';
import { getRowSummaries } from '@/core/tables/rowValues';
import { toDay } from '@/core/time/days';
import { streamZip, ZIP_MIME_TYPE, type ZipWriter } from '@/core/zip/writeZip';

import { buildEntryProperties, type ExportedEntry } from './buildProperties';
import { formatEntryMarkdown } from './entryMarkdown';
import { RESOURCE_DIRECTORY, type AttachmentProperties } from './entryProperties';
import { startPhase, type TransferOptions } from './progress';
import { addStoredFiles, type StoredFile } from './storedFiles';

/** `isOwnerVerified` permits hidden entries to leave the app. */
export type ExportOptions = TransferOptions & { isOwnerVerified: boolean };

/** `missingFileCount` counts the attachments that sync has not brought to this device yet. */
export type ExportResult = { fileName: string; entryCount: number; missingFileCount: number };

const ENTRIES_PER_READ = 500;
const MAX_NAME_LENGTH = 60;

/** Saves a zip file of Markdown. Returns `null` if the user dismisses the system's dialog. */
export async function exportMarkdown(
  services: Services,
  options: ExportOptions,
): Promise<ExportResult | null> {
  const fileName = `Daystrand export ${toDay(services.clock.now())}.zip`;
  const result = { fileName, entryCount: 0, missingFileCount: 0 };
  const content = streamZip(async (zip) => {
    const { entryCount, files } = await addEntries(services, zip, options);
    result.entryCount = entryCount;
    result.missingFileCount = await addStoredFiles(services, zip, files, options);
  });
  const file = { name: fileName, mimeType: ZIP_MIME_TYPE, content };
  return (await services.fileDialogs.saveFile(file)) ? result : null;
}

/** Adds a Markdown file for each entry. Returns the files that they link to. */
async function addEntries({ database }: Services, zip: ZipWriter, options: ExportOptions) {
  const viewer: Viewer = { canSeeHidden: options.isOwnerVerified, revealedEntryIds: 'all' };
  const entryIds = await database.read(listEntryIds, { viewer });
  const advanceProgress = startPhase(options, 'entries', entryIds.length);
  const allocateName = createFileNameAllocator();
  const filesById = new Map<string, StoredFile>();

  function linkAttachments({ entry, attachments }: EntryDocument): AttachmentProperties[] {
    return sortAttachments(attachments).map(({ id, fileId, fileName, mimeType }) => {
      const path =
        filesById.get(fileId)?.path ??
        `${RESOURCE_DIRECTORY}/${allocateName(`${getLocalDateTime(entry).day} ${fileName}`)}`;
      filesById.set(fileId, { fileId, path });
      return { name: fileName, type: mimeType, path: `../${path}`, id };
    });
  }

  let entryCount = 0;
  for (const pageIds of chunkArray(entryIds, ENTRIES_PER_READ)) {
    const page = await database.read((reader) => getExportedEntries(reader, pageIds), { viewer });
    for (const exported of page) {
      const { entry } = exported.document;
      const { day } = getLocalDateTime(entry);
      const path = `${day.slice(0, 4)}/${allocateName(`${day} ${getEntryName(exported)}.md`)}`;
      const properties = buildEntryProperties(exported, linkAttachments(exported.document));
      await zip.addText(path, formatEntryMarkdown(properties, entry.body), entry.updatedAt);
    }
    entryCount += page.length;
    advanceProgress(pageIds.length);
  }
  return { entryCount, files: [...filesById.values()] };
}

async function listEntryIds(reader: Reader): Promise<string[]> {
  return getIds(await selectOpenEntries(reader).select('entry.id').orderBy('entry.id').execute());
}

async function getExportedEntries(reader: Reader, entryIds: string[]): Promise<ExportedEntry[]> {
  const documents = await getDocuments(reader, entryIds);
  const replies = await selectReplies(reader)
    .selectAll('replies')
    .where('entry.id', 'in', toValueList(entryIds))
    .execute();
  const repliesByEntry = groupByKey(replies, (reply) => reply.entryId);
  const persons = await listPersons(reader);
  const rowsByEntry = await getRowSummaries(
    reader,
    documents.map(({ entry }) => ({ id: entry.id, tableId: entry.tableId, access: 'open' })),
  );
  return documents.map((document) => ({
    document,
    replies: buildThread(repliesByEntry.get(document.entry.id) ?? []),
    persons,
    row: rowsByEntry.get(document.entry.id),
  }));
}

function getEntryName({ document: { entry, dishes }, row }: ExportedEntry): string {
  const time = getLocalDateTime(entry).time.replace(':', '.');
  const name =
    getMealName(entry.title, dishes) || `${time} ${row?.table.name ?? entry.contentKind}`;
  return [...name].slice(0, MAX_NAME_LENGTH).join('');
}
