import { parse as parseUuid, v7 as createTimeUuid } from 'uuid';

import type { ChecklistItemRow } from '@/core/database/schema/checklists';
import type { EntryRow } from '@/core/database/schema/entries';
import type { ReplyRow } from '@/core/database/schema/replies';
import { findLabelError, getTagPrefix, normalizeTagLabel } from '@/core/tags/tagLabel';
import { deriveUuid } from '@/core/text/deriveUuid';
import type { DateOrder } from '@/core/time/parseDate';
import type { DishProperties, TableProperties } from '@/core/transfer/entryProperties';
import type { ProblemLog } from '@/core/transfer/problemLog';

import { getBaseName, type SourceFile, type SourceTree } from './sourceFiles';

export type ImportedFile = {
  attachmentId: string;
  name: string;
  mimeType: string;
  source: SourceFile;
};

/** What every reader produces. Its ids depend only on the source, so a repeat can be detected. */
export type ImportedEntry = {
  /** Names the entry in the list of what was skipped. */
  sourceName: string;
  entry: EntryRow;
  /** Another id under which an earlier import may have saved the entry. */
  alternateId?: string;
  labels: string[];
  files: ImportedFile[];
  checklistItems?: ChecklistItemRow[];
  replies?: ReplyRow[];
  dishes?: DishProperties[];
  table?: TableProperties;
};

export type ReaderContext = {
  tree: SourceTree;
  problemLog: ProblemLog;
  now: number;
  /** The user's answer for dates such as `02-01-2024`. */
  dateOrder: DateOrder | undefined;
  /** The sizes of the files of each Markdown note read so far that has any, by entry id. */
  fileSizesByNoteId: Map<string, string>;
};

export const MISSING_FILE_REASON = 'An entry links to this file, but it was not included.';

const IMPORT_NAMESPACE = parseUuid('4e9b7d20-63c1-4f5a-b8d4-0a7c2e61f3b9');
// The timestamp of a UUID.
const SHARED_PREFIX_LENGTH = 13;

const DOCUMENT_MIME_TYPES: [pattern: RegExp, mimeType: string][] = [
  [/\.pdf$/i, 'application/pdf'],
  [/\.m4a$/i, 'audio/mp4'],
  [/\.mp3$/i, 'audio/mpeg'],
];

/**
 * `sourceKey` identifies the entry in the app that it came from. Like all ids, the result sorts by
 * time. Neither argument may depend on the device, its time zone or the time of the import.
 */
export function deriveEntryId(sourceKey: string, sortTime: number): string {
  return createTimeUuid({
    msecs: Math.max(sortTime, 0),
    random: parseUuid(deriveUuid(sourceKey, IMPORT_NAMESPACE)),
  });
}

/** The id begins like `entryId`, so the rows of one entry are written to the same index pages. */
export function derivePartId(entryId: string, partKey: string): string {
  const uniqueSuffix = deriveUuid(`${entryId}/${partKey}`, IMPORT_NAMESPACE).slice(
    SHARED_PREFIX_LENGTH,
  );
  return entryId.slice(0, SHARED_PREFIX_LENGTH) + uniqueSuffix;
}

export function createItemIdGenerator(entryId: string): () => string {
  let itemCount = 0;
  return () => derivePartId(entryId, `item/${itemCount++}`);
}

/**
 * One attachment for each distinct file of `sources`. Photos and videos are typed on saving. A file
 * that was not included is `undefined`, so that the others get the same ids with and without it.
 */
export function toImportedFiles(
  entryId: string,
  sources: readonly (SourceFile | undefined)[],
): ImportedFile[] {
  return sources
    .filter((source, index) => !source || sources.indexOf(source) === index)
    .flatMap((source, index) =>
      source ? toImportedFile(derivePartId(entryId, `attachment/${index}`), source) : [],
    );
}

export function toImportedFile(attachmentId: string, source: SourceFile): ImportedFile {
  const mimeType = DOCUMENT_MIME_TYPES.find(([pattern]) => pattern.test(source.path))?.[1] ?? '';
  return { attachmentId, name: getBaseName(source.path), mimeType, source };
}

/**
 * Other apps treat the tag `work` and a typed `#work` as one, so a name becomes a topic where text
 * could hold it, and otherwise a plain tag.
 */
export function toTagLabel(name: string): string {
  const label = normalizeTagLabel(name);
  const prefixedLabel = getTagPrefix(label) === '' ? `#${label}` : label;
  if (findLabelError(prefixedLabel) === null) return prefixedLabel;
  return normalizeTagLabel(name.replace(/^[\s#@!]+/, ''));
}

/** Keeps the indentation of the first line, which can make it a code block. */
export function trimBlankLines(text: string): string {
  return text.replace(/^\s*\n/, '').trimEnd();
}
