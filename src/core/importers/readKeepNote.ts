import * as v from 'valibot';

import { createItemRows } from '@/core/checklists/createItemRows';
import { createEntryRow } from '@/core/entries/entry';
import { UserError } from '@/core/errors/userError';
import { LAST_INSTANT } from '@/core/time/clock';
import { joinParagraphs } from '@/core/transfer/entryMarkdown';

import {
  createItemIdGenerator,
  deriveEntryId,
  MISSING_FILE_REASON,
  toImportedFiles,
  toTagLabel,
  type ImportedEntry,
  type ReaderContext,
} from './importedEntry';
import type { SourceFile } from './sourceFiles';

const optionalText = v.nullish(v.string(), '');
const microsecondTimestamp = v.nullish(
  v.pipe(
    v.union([v.number(), v.string()]),
    v.transform((microseconds) => Math.floor(Number(microseconds) / 1000)),
    v.minValue(0),
    v.maxValue(LAST_INSTANT),
  ),
  0,
);

const NOTE_SCHEMA = v.object({
  title: optionalText,
  textContent: optionalText,
  listContent: v.nullish(
    v.array(v.object({ text: optionalText, isChecked: v.nullish(v.boolean(), false) })),
  ),
  labels: v.nullish(v.array(v.object({ name: v.string() })), []),
  attachments: v.nullish(v.array(v.object({ filePath: v.string() })), []),
  annotations: v.nullish(v.array(v.object({ url: optionalText })), []),
  isTrashed: v.nullish(v.boolean()),
  isArchived: v.nullish(v.boolean()),
  createdTimestampUsec: microsecondTimestamp,
  userEditedTimestampUsec: microsecondTimestamp,
});

const DISTINCTIVE_FIELDS = ['userEditedTimestampUsec', 'createdTimestampUsec', 'isTrashed'];

/** A web address, which must stay whole, or a character that Markdown would hide. */
const MARKUP_PATTERN =
  /(https?:\/\/\S+)|[\\*`~]|(?<![\p{L}\p{N}])_|(?<=^ {0,3})(?:>|#(?=#{0,5}\s))/gmu;

/** Takeout translates its directory names, so a note is recognised by its fields. */
export function isKeepNote(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return DISTINCTIVE_FIELDS.some((field) => field in value);
}

export function readKeepNote(
  context: ReaderContext,
  { path, modifiedAt }: SourceFile,
  value: unknown,
): ImportedEntry {
  const { tree, problemLog, now } = context;
  const result = v.safeParse(NOTE_SCHEMA, value);
  if (!result.success) throw new UserError(`“${v.getDotPath(result.issues[0])}” is not valid.`);
  const note = result.output;
  if (note.isTrashed) throw new UserError('The note is in Google Keep’s bin.');

  const items = (note.listContent ?? [])
    .map(({ text, isChecked }) => ({ text: text.trim(), depth: 0, isCompleted: isChecked }))
    .filter(({ text }) => text !== '');
  const sources = note.attachments.map(({ filePath }) => {
    // `filePath` can end in `.jpeg` while the file ends in `.jpg`.
    const file = tree.findLinkedFile(path, filePath) ?? tree.listFilesByStem(filePath)[0];
    if (!file) problemLog.addProblem(filePath, MISSING_FILE_REASON);
    return file;
  });
  const urls = note.annotations
    .map(({ url }) => url)
    .filter((url) => !note.textContent.includes(url));
  const tagNames = [
    ...note.labels.map(({ name }) => name),
    ...(note.isArchived ? ['archived'] : []),
  ];

  const statedAt = note.createdTimestampUsec || note.userEditedTimestampUsec;
  const createdAt = statedAt || (modifiedAt ?? now);
  const id = deriveEntryId(
    ['keep', statedAt, note.title, note.textContent, ...items.map(({ text }) => text)].join('/'),
    statedAt,
  );
  const rowContext = { now: createdAt, generateId: createItemIdGenerator(id) };
  return {
    sourceName: path,
    entry: createEntryRow(id, createdAt, {
      contentKind: note.listContent ? 'checklist' : 'note',
      updatedAt: note.userEditedTimestampUsec || createdAt,
      title: note.title.replace(/\s+/g, ' ').trim(),
      body: joinParagraphs(escapeMarkdown(note.textContent.trim()), urls.join('\n')),
    }),
    labels: tagNames.map(toTagLabel),
    files: toImportedFiles(id, sources),
    checklistItems: createItemRows(rowContext, id, items),
  };
}

function escapeMarkdown(text: string): string {
  return text.replace(MARKUP_PATTERN, (match, url?: string) => url ?? `\\${match}`);
}
