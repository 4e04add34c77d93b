import * as v from 'valibot';

import { createItemRows } from '@/core/checklists/createItemRows';
import { validateItemTexts } from '@/core/checklists/itemLimits';
import { getIds } from '@/core/collections/arrays';
import type { ChecklistItemRow } from '@/core/database/schema/checklists';
import { toFlag } from '@/core/database/schema/columns';
import type { ReplyRow } from '@/core/database/schema/replies';
import { createEntryRow, DEFAULT_BLOCK_DURATION_MS } from '@/core/entries/entry';
import { UserError } from '@/core/errors/userError';
import { extractEntryBody, joinParagraphs } from '@/core/transfer/entryMarkdown';
import {
  ENTRY_PROPERTIES_SCHEMA,
  MARKDOWN_FORMAT_VERSION,
  type EntryProperties,
  type ItemProperties,
  type ReplyProperties,
} from '@/core/transfer/entryProperties';

import type { FrontMatter } from './frontMatter';
import { MISSING_FILE_REASON, type ImportedEntry, type ReaderContext } from './importedEntry';
import { parseNoteDate } from './noteDates';
import { createPropertyReader } from './propertyReader';
import type { SourceFile } from './sourceFiles';

/** Reads a Markdown file that `exportMarkdown` wrote. The entry and its parts keep their ids. */
export function readExportedEntry(
  { tree, problemLog, dateOrder }: ReaderContext,
  file: SourceFile,
  frontMatter: FrontMatter,
  text: string,
): ImportedEntry {
  const properties = parseProperties(frontMatter);
  const { id, start, end, attachments = [], items = [], replies = [] } = properties;
  const date = parseNoteDate(properties.date, dateOrder);
  if (!date) throw createPropertyError('date');

  const entry = createEntryRow(id, Date.parse(properties.created), {
    contentKind: properties.kind,
    day: date.day,
    time: date.time,
    startAt: parseOptionalTimestamp(start),
    durationMs: start && end ? Date.parse(end) - Date.parse(start) : DEFAULT_BLOCK_DURATION_MS,
    mealSlot: properties.meal ?? null,
    isPending: toFlag(properties.pending ?? false),
    isBlurred: toFlag(properties.blurred ?? false),
    isHidden: toFlag(properties.hidden ?? false),
    updatedAt: Date.parse(properties.updated),
    title: properties.title ?? '',
    body: joinParagraphs(extractEntryBody(properties, text), formatAddedProperties(frontMatter)),
  });
  const files = attachments.flatMap(({ id: attachmentId, name, type, path }) => {
    const source = tree.findLinkedFile(file.path, path);
    if (!source) problemLog.addProblem(name, MISSING_FILE_REASON);
    return source ? [{ attachmentId, name, mimeType: type, source }] : [];
  });
  return {
    sourceName: file.path,
    entry,
    labels: properties.tags ?? [],
    files,
    checklistItems: buildItemRows(id, items),
    replies: buildReplyRows(id, replies),
    dishes: properties.dishes,
    table: properties.table,
  };
}

function parseProperties(frontMatter: FrontMatter): EntryProperties {
  if (Number(frontMatter.daystrand) > MARKDOWN_FORMAT_VERSION) {
    throw new UserError('A newer version of Daystrand exported it. Update the app first.');
  }
  const result = v.safeParse(ENTRY_PROPERTIES_SCHEMA, frontMatter);
  if (!result.success) throw createPropertyError(v.getDotPath(result.issues[0]) ?? 'daystrand');
  return result.output;
}

/** The properties that the user added in another app. */
function formatAddedProperties(frontMatter: FrontMatter): string {
  const added = Object.entries(frontMatter).filter(
    ([key]) => !(key in ENTRY_PROPERTIES_SCHEMA.entries),
  );
  return createPropertyReader(Object.fromEntries(added), undefined).formatRemaining();
}

function createPropertyError(propertyPath: string): UserError {
  return new UserError(`“${propertyPath}” in the front matter is missing or not valid.`);
}

function parseOptionalTimestamp(timestamp: string | undefined): number | null {
  return timestamp === undefined ? null : Date.parse(timestamp);
}

function buildItemRows(entryId: string, items: readonly ItemProperties[]): ChecklistItemRow[] {
  items.forEach(validateItemTexts);
  const itemIds = getIds(items).values();
  const positionedRows = createItemRows(
    { now: 0, generateId: () => itemIds.next().value ?? '' },
    entryId,
    items.map(({ text, depth = 0 }) => ({ text, depth, isCompleted: false })),
  );
  return items.flatMap(({ note = '', due = null, created, completed }, index) => {
    const row = positionedRows[index];
    const completedAt = parseOptionalTimestamp(completed);
    return row ? [{ ...row, note, dueDay: due, createdAt: Date.parse(created), completedAt }] : [];
  });
}

function buildReplyRows(entryId: string, replies: readonly ReplyProperties[]): ReplyRow[] {
  const lastIdByDepth: string[] = [];
  return replies.map(({ id, text, depth = 0, created, edited }) => {
    lastIdByDepth[depth] = id;
    return {
      id,
      entryId,
      parentReplyId: lastIdByDepth[depth - 1] ?? null,
      createdAt: Date.parse(created),
      editedAt: parseOptionalTimestamp(edited),
      body: text,
    };
  });
}
