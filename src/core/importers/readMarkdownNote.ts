import { createItemRows } from '@/core/checklists/createItemRows';
import type { EntryRow } from '@/core/database/schema/entries';
import { createEntryRow } from '@/core/entries/entry';
import { UserError } from '@/core/errors/userError';
import { splitFileName } from '@/core/files/fileNames';
import { joinParagraphs } from '@/core/transfer/entryMarkdown';
import { readTextContent } from '@/core/transfer/readContent';

import { extractLinkedFiles } from './fileLinks';
import { splitFrontMatter, type FrontMatter } from './frontMatter';
import {
  createItemIdGenerator,
  toTagLabel,
  trimBlankLines,
  type ImportedEntry,
  type ReaderContext,
} from './importedEntry';
import { parsePathDate } from './noteDates';
import { deriveNoteIds } from './noteIds';
import { createPropertyReader, type PropertyReader } from './propertyReader';
import { readExportedEntry } from './readExportedEntry';
import { getBaseName, type SourceFile } from './sourceFiles';

const MAX_NOTE_MEGABYTES = 20;

const CREATED_KEYS = ['date', 'created', 'created_at', 'date created', 'creation date'];
const UPDATED_KEYS = ['updated', 'modified', 'lastmod', 'updated_at', 'date modified'];
const TAG_KEYS = ['tags', 'tag', 'keywords'];

const UNREADABLE_DATE_REASON =
  'The note was imported, but its date was not understood. It is dated by its file.';

/** Reads a Markdown file from Daystrand, Obsidian, Joplin or a text editor. */
export async function readMarkdownNote(
  context: ReaderContext,
  file: SourceFile,
): Promise<ImportedEntry> {
  const text = (await readTextContent(file, MAX_NOTE_MEGABYTES)).replace(/\r\n?/g, '\n');
  if (text.includes('\u0000')) throw new UserError('The file is not UTF-8 text.');
  const { frontMatter, body } = splitFrontMatter(text);
  const readEntry = 'daystrand' in frontMatter ? readExportedEntry : readForeignNote;
  return readEntry(context, file, frontMatter, body);
}

function readForeignNote(
  context: ReaderContext,
  file: SourceFile,
  frontMatter: FrontMatter,
  text: string,
): ImportedEntry {
  const properties = createPropertyReader(frontMatter, context.dateOrder);
  const statedDate = properties.takeDate(CREATED_KEYS);
  // With a stated date, the name only decides the kind, so its date order does not matter.
  const pathDate = parsePathDate(file.path, statedDate ? 'dmy' : context.dateOrder);
  const date = statedDate ?? pathDate;
  if (!statedDate && CREATED_KEYS.some((key) => key in frontMatter)) {
    context.problemLog.addProblem(file.path, UNREADABLE_DATE_REASON);
  }

  const name = splitFileName(getBaseName(file.path)).stem;
  const { body, links } = extractLinkedFiles(context, file.path, text);
  const [headingLine = '', heading] = /^# +(.*\S)/.exec(body) ?? [];
  const title = properties.takeText('title') ?? ((pathDate?.isDailyNote && heading) || name);

  const { id, alternateId, files } = deriveNoteIds(context, {
    keyParts: [name, pathDate?.text, frontMatter, text],
    sortTime: date?.sortTime ?? 0,
    links,
  });
  const createdAt = date?.instant ?? file.modifiedAt ?? context.now;
  const updatedAt = properties.takeDate(UPDATED_KEYS)?.instant ?? createdAt;
  const checklistItems = readToDoItems({ id, title, createdAt, updatedAt }, properties);
  const labels = properties.takeNames(TAG_KEYS).map(toTagLabel);
  const textKind = pathDate?.isDailyNote ? 'journal' : 'note';
  const entry = createEntryRow(id, createdAt, {
    ...(date && { day: date.day, time: date.time }),
    contentKind: checklistItems.length > 0 ? 'checklist' : textKind,
    updatedAt,
    title,
    body: joinParagraphs(
      heading === title ? trimBlankLines(body.slice(headingLine.length)) : body,
      properties.formatRemaining(),
    ),
  });
  return { sourceName: file.path, entry, alternateId, labels, files, checklistItems };
}

/** A Joplin to-do becomes a checklist of one item. */
function readToDoItems(
  { id, title, createdAt, updatedAt }: Pick<EntryRow, 'id' | 'title' | 'createdAt' | 'updatedAt'>,
  properties: PropertyReader,
) {
  const completedText = properties.takeText('completed?');
  if (completedText === undefined) return [];
  const item = { text: title, depth: 0, isCompleted: /^(yes|true)$/i.test(completedText) };
  const rowContext = { now: updatedAt, generateId: createItemIdGenerator(id) };
  const dueDay = properties.takeDate(['due'])?.day ?? null;
  return createItemRows(rowContext, id, [item]).map((row) => ({ ...row, createdAt, dueDay }));
}
