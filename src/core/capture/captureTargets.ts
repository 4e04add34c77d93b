import { validate as isUuid } from 'uuid';

import { UNRESTRICTED_VIEWER, type Reader } from '@/core/database/transaction';
import { getEntry, selectOpenEntries } from '@/core/entries/entryAccess';
import { listTokens } from '@/core/search/foldText';
import { listTables, type Table } from '@/core/tables/tables';

import type { CaptureRequest } from './captureRequest';

export type ChecklistTarget = { id: string; name: string; createdAt: number };

/** Without letter case, accents or punctuation, none of which dictation reproduces. */
function foldName(name: string): string {
  return listTokens(name).join(' ');
}

export function filterByName<Target extends { name: string }>(targets: Target[], text: string) {
  const foldedText = foldName(text);
  if (foldedText === '') return targets;
  return targets.filter(({ name }) => foldName(name).includes(foldedText));
}

/** The checklists that are open to the viewer, newest first. `limit` keeps the latest in the feed. */
export async function listChecklistTargets(
  reader: Reader,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<ChecklistTarget[]> {
  const checklists = selectOpenEntries(reader)
    .select(['entry.id', 'entry.title as name', 'entry.createdAt'])
    .where('entry.contentKind', '=', 'checklist')
    .limit(limit);
  // Each half has its own partial index.
  const dated = await checklists
    .where('entry.startAt', 'is', null)
    .orderBy('entry.day', 'desc')
    .orderBy('entry.time', 'desc')
    .execute();
  const blocks = await checklists
    .where('entry.startAt', 'is not', null)
    .orderBy('entry.startAt', 'desc')
    .execute();
  return [...dated, ...blocks].sort((left, right) => right.createdAt - left.createdAt);
}

/** `reference` is the id of any checklist, or the name of one that is open to the viewer. */
export async function findChecklistId(reader: Reader, reference = ''): Promise<string | undefined> {
  const entry = await getEntry({ ...reader, viewer: UNRESTRICTED_VIEWER }, reference);
  if (entry?.contentKind === 'checklist') return entry.id;
  return findByName(await listChecklistTargets(reader), reference)?.id;
}

/** `reference` is the id or the name of a table. */
export async function findTable(reader: Reader, reference = ''): Promise<Table | undefined> {
  const tables = await listTables(reader);
  return tables.find(({ id }) => id === reference) ?? findByName(tables, reference);
}

/** Where `request` adds its content, for use inside a sentence: "“Groceries”" or "the feed". */
export async function describeTarget(
  reader: Reader,
  { action, parameters: { checklist = '', table = '' } }: CaptureRequest,
): Promise<string> {
  if (action === 'items') {
    const entryId = await findChecklistId(reader, checklist);
    const name = entryId ? (await getEntry(reader, entryId))?.title : checklist;
    return quoteName(name) ?? 'a checklist';
  }
  if (action === 'row') {
    return quoteName((await findTable(reader, table))?.name ?? table) ?? 'a table';
  }
  return 'the feed';
}

export function describeMissingTarget(noun: 'checklist' | 'table', reference = ''): string {
  if (reference.trim() === '') return `The request does not say which ${noun}.`;
  const name = quoteName(reference);
  return name ? `There is no ${noun} named ${name}.` : `That ${noun} no longer exists.`;
}

function quoteName(name = ''): string | null {
  return name.trim() === '' || isUuid(name) ? null : `“${name.trim()}”`;
}

function findByName<Target extends { name: string }>(targets: readonly Target[], name: string) {
  const foldedName = foldName(name);
  if (foldedName === '') return undefined;
  return (
    targets.find((target) => target.name.toLowerCase() === name.toLowerCase()) ??
    targets.find((target) => foldName(target.name) === foldedName)
  );
}
