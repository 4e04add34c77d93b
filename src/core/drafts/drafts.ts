import { sql } from 'kysely';

import { indexById } from '@/core/collections/arrays';
import type { Reader, Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import type { Entry, EntryAccess } from '@/core/entries/entry';
import { buildAccessExpression, selectEntriesIncludingPrivate } from '@/core/entries/entryAccess';
import { getDocument, PART_TABLE_NAMES, type EntryDocument } from '@/core/entries/entryDocument';
import { saveEdit, type EntryEdit } from '@/core/entries/saveEdit';
import { UserError } from '@/core/errors/userError';

/**
 * One autosave. Each has a new `id` and replaces only the drafts that its own editor has seen, so
 * two windows that edit the same entry never overwrite each other.
 */
export type Draft = { id: string; replacedIds: string[]; edit: EntryEdit };

/** What an editor opens with. `draftId` is set if the edit resumes a draft. */
export type OpenEdit = { edit: EntryEdit; draftId: string | null; isNewEntry: boolean };

export type EditorSource =
  ({ status: 'open' } & OpenEdit) | { status: 'missing' | 'blurred' | 'private' | 'hiddenDraft' };

export type DraftSummary = { entry: Entry; isNewEntry: boolean; updatedAt: number };

function isDocumentEmpty(document: EntryDocument): boolean {
  const { title, body } = document.entry;
  const hasParts = PART_TABLE_NAMES.some((tableName) => document[tableName].length > 0);
  return title.trim() === '' && body.trim() === '' && !hasParts;
}

export function hasUnsavedContent({ base, document }: EntryEdit): boolean {
  if (isDocumentEmpty(base) && isDocumentEmpty(document)) return false;
  return JSON.stringify(base) !== JSON.stringify(document);
}

export async function deleteDrafts(writer: Writer, draftIds: readonly string[]): Promise<void> {
  await writer.db.deleteFrom('drafts').where('id', 'in', toValueList(draftIds)).execute();
}

/** Stores `draft`, unless it has no unsaved content. Storing it twice has no further effect. */
export async function storeDraft(writer: Writer, { id, replacedIds, edit }: Draft): Promise<void> {
  await deleteDrafts(writer, [id, ...replacedIds]);
  if (!hasUnsavedContent(edit)) return;

  const { id: entryId, isBlurred, isHidden } = edit.document.entry;
  await writer.db
    .insertInto('drafts')
    .values({ id, entryId, isBlurred, isHidden, updatedAt: writer.now, edit: JSON.stringify(edit) })
    .execute();
}

/** Saves the draft's edit to the journal and deletes the drafts that it replaces. */
export async function commitDraft(writer: Writer, draft: Omit<Draft, 'id'>): Promise<void> {
  const { document } = draft.edit;
  if (isDocumentEmpty(document) && document.entry.startAt === null) {
    throw new UserError('There is nothing to save yet.');
  }
  await saveEdit(writer, draft.edit);
  await deleteDrafts(writer, draft.replacedIds);
}

/** A commit hook. A draft that outlives its hidden or blurred entry takes over that privacy. */
export async function concealOrphanedDrafts({ db, changes }: Writer): Promise<void> {
  for (const flag of ['isHidden', 'isBlurred'] as const) {
    const entryIds = changes
      .filter(
        ({ tableName, type, row }) => tableName === 'entries' && type === 'delete' && row[flag],
      )
      .map(({ row }) => row.id);
    if (entryIds.length === 0) continue;
    await db
      .updateTable('drafts')
      .set(flag, 1)
      .set('edit', sql`json_set(edit, ${`$.document.entry.${flag}`}, 1)`)
      .where('entryId', 'in', toValueList(entryIds))
      .execute();
  }
}

/** The newest draft of `entryId` if it has one, and otherwise the stored entry. */
export async function getEditorSource(reader: Reader, entryId: string): Promise<EditorSource> {
  const draft = await selectDrafts(reader).where('entryId', '=', entryId).executeTakeFirst();
  const stored = (await getStoredAccess(reader, [entryId])).get(entryId);
  const access = getStrictestAccess(draft?.access, stored?.access);
  if (access === 'private' && stored?.access !== 'private') return { status: 'hiddenDraft' };
  if (access !== 'open') return { status: access };
  if (draft) {
    return { status: 'open', edit: parseEdit(draft.edit), draftId: draft.id, isNewEntry: !stored };
  }

  const document = await getDocument(reader, entryId);
  if (!document) return { status: 'missing' };
  return { status: 'open', edit: { base: document, document }, draftId: null, isNewEntry: false };
}

/** The newest draft of each entry, newest first. */
export async function listDrafts(reader: Reader): Promise<DraftSummary[]> {
  const drafts = await selectDrafts(reader).execute();
  if (drafts.length === 0) return [];
  const entryIds = drafts.map((draft) => draft.entryId);
  const storedEntries = await getStoredAccess(reader, entryIds);

  return drafts
    .filter((draft, index) => entryIds.indexOf(draft.entryId) === index)
    .map((draft): DraftSummary => {
      const stored = storedEntries.get(draft.entryId);
      const access = getStrictestAccess(draft.access, stored?.access);
      const { entry } = parseEdit(draft.edit).document;
      return {
        entry: access === 'open' ? { ...entry, access } : { ...entry, access, title: '', body: '' },
        isNewEntry: !stored,
        updatedAt: draft.updatedAt,
      };
    })
    .filter(({ entry }) => entry.access !== 'private');
}

function selectDrafts({ db, viewer }: Reader) {
  return db
    .selectFrom('drafts')
    .select(['id', 'entryId', 'updatedAt', 'edit'])
    .select(buildAccessExpression(viewer, 'drafts.entryId').as('access'))
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc');
}

async function getStoredAccess(reader: Reader, entryIds: readonly string[]) {
  const entries = await selectEntriesIncludingPrivate(reader)
    .select(['entry.id', 'entry.access'])
    .where('entry.id', 'in', toValueList(entryIds))
    .execute();
  return indexById(entries);
}

function getStrictestAccess(...accessLevels: (EntryAccess | undefined)[]): EntryAccess {
  if (accessLevels.includes('private')) return 'private';
  return accessLevels.includes('blurred') ? 'blurred' : 'open';
}

export function parseEdit(json: string): EntryEdit {
  return JSON.parse(json) as EntryEdit;
}
