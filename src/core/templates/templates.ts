import type { TemplateRow } from '@/core/database/schema/routines';
import type { Reader } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { buildAccessExpression } from '@/core/entries/entryAccess';
import { parseDocument } from '@/core/entries/parseDocument';

import { resolveDocument, type ResolvedDocument } from './resolveTemplate';

export type OpenTemplate = ResolvedDocument & { status: 'open'; id: string; name: string };

/** A template as one viewer may see it. */
export type Template =
  | OpenTemplate
  | { status: 'unreadable'; id: string; name: string }
  | { status: 'blurred'; id: string };

/** The query that every read of templates starts from. Its caller must honour `access`. */
export function selectTemplatesIncludingPrivate({ db, viewer }: Reader) {
  return db
    .selectFrom('templates')
    .selectAll()
    .select(buildAccessExpression(viewer, 'templates.id').as('access'));
}

/** The templates that are not private, by name and then the blurred ones. Defaults to all. */
export async function listTemplates(
  reader: Reader,
  templateIds?: readonly string[],
): Promise<Template[]> {
  const query = selectTemplatesIncludingPrivate(reader)
    .orderBy('isBlurred')
    .orderBy('name', (order) => order.collate('nocase'))
    .orderBy('id');
  const rows = await (
    templateIds ? query.where('id', 'in', toValueList(templateIds)) : query
  ).execute();

  const templates: Template[] = [];
  for (const row of rows) {
    if (row.access === 'blurred') templates.push({ status: 'blurred', id: row.id });
    if (row.access === 'open') templates.push(await readTemplate(reader, row));
  }
  return templates;
}

/** Returns `null` for a deleted and a private template alike, so a link reveals neither. */
export async function getTemplate(reader: Reader, templateId: string): Promise<Template | null> {
  const [template] = await listTemplates(reader, [templateId]);
  return template ?? null;
}

/** True for a private template too, which a new template must not overwrite. */
export async function hasTemplate({ db }: Reader, templateId: string): Promise<boolean> {
  const query = db.selectFrom('templates').select('id').where('id', '=', templateId);
  return (await query.executeTakeFirst()) !== undefined;
}

async function readTemplate(reader: Reader, row: TemplateRow): Promise<Template> {
  const { id, name, isBlurred, isHidden } = row;
  const document = parseDocument(row.document);
  if (!document) return { status: 'unreadable', id, name };
  // A sync merges each column separately, so the document's own flags can be out of date.
  const entry = { ...document.entry, isBlurred, isHidden };
  return { status: 'open', id, name, ...(await resolveDocument(reader, { ...document, entry })) };
}
