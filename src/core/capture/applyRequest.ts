import { appendItems } from '@/core/checklists/checklistItems';
import { createItemRowsFromText } from '@/core/checklists/createItemRows';
import type { Writer } from '@/core/database/transaction';
import { createEntryRow } from '@/core/entries/entry';
import { createDocument, insertDocuments } from '@/core/entries/entryDocument';
import { UserError } from '@/core/errors/userError';
import { parseRowDocument } from '@/core/tables/rowDocument';
import { formatCount } from '@/core/text/formatCount';

import { FIELD_PARAMETER_PREFIX, listFieldTexts, type CaptureRequest } from './captureRequest';
import {
  describeMissingTarget,
  describeTarget,
  findChecklistId,
  findTable,
} from './captureTargets';

export type ApplyOptions = {
  /** New entries take this time, which can be long before the app next opens. */
  receivedAt: number;
  decimalSeparator: string;
};

export type AppliedRequest = { entryId: string; message: string };

type Action = {
  isParameter: (name: string) => boolean;
  apply: (
    writer: Writer,
    request: CaptureRequest,
    options: ApplyOptions,
  ) => Promise<AppliedRequest>;
};

const ENTRY_KINDS = [
  { contentKind: 'note', message: 'Added a note' },
  { contentKind: 'journal', message: 'Added a journal entry' },
  { contentKind: 'checklist', message: 'Added a checklist' },
] as const;

const ACTIONS = new Map<string, Action>([
  ['entry', { apply: addEntry, isParameter: (name) => ['kind', 'title', 'text'].includes(name) }],
  ['items', { apply: addItems, isParameter: (name) => ['checklist', 'text'].includes(name) }],
  [
    'row',
    {
      apply: addRow,
      isParameter: (name) =>
        ['table', 'field', 'value'].includes(name) || name.startsWith(FIELD_PARAMETER_PREFIX),
    },
  ],
]);

/** Validates `request` and writes it to the journal. Throws a `UserError` that names the cause. */
export function applyRequest(
  writer: Writer,
  request: CaptureRequest,
  options: ApplyOptions,
): Promise<AppliedRequest> {
  const action = ACTIONS.get(request.action);
  if (!action) throw new UserError('A link must begin with add/entry, add/items or add/row.');
  const unknownName = Object.keys(request.parameters).find((name) => !action.isParameter(name));
  if (unknownName !== undefined) {
    throw new UserError(
      `“${unknownName.trim()}” is not a part of this kind of link. Inside a text, write & as %26.`,
    );
  }
  return action.apply(writer, request, options);
}

async function addEntry(
  writer: Writer,
  { parameters: { kind = 'note', title = '', text = '' } }: CaptureRequest,
  { receivedAt }: ApplyOptions,
): Promise<AppliedRequest> {
  const entryKind = ENTRY_KINDS.find(({ contentKind }) => contentKind === kind.toLowerCase());
  if (!entryKind) throw new UserError('The kind must be note, journal or checklist.');
  if ((title + text).trim() === '') throw new UserError('There is no text to add.');

  const { contentKind, message } = entryKind;
  const entryId = writer.generateId();
  const entry = createEntryRow(entryId, receivedAt, { contentKind, title: title.trim() });
  const document =
    contentKind === 'checklist'
      ? createDocument(entry, { checklistItems: createItemRowsFromText(writer, entryId, text) })
      : createDocument({ ...entry, body: text });
  await insertDocuments(writer, [document]);
  return { entryId, message };
}

async function addItems(writer: Writer, request: CaptureRequest): Promise<AppliedRequest> {
  const { checklist, text = '' } = request.parameters;
  const entryId = await findChecklistId(writer, checklist);
  if (!entryId) throw new UserError(describeMissingTarget('checklist', checklist));

  const itemCount = await appendItems(writer, { entryId, text });
  if (itemCount === 0) throw new UserError('There are no items to add.');
  const target = await describeTarget(writer, { ...request, parameters: { checklist: entryId } });
  return { entryId, message: `Added ${formatCount(itemCount, 'item')} to ${target}` };
}

async function addRow(
  writer: Writer,
  request: CaptureRequest,
  { receivedAt, decimalSeparator }: ApplyOptions,
): Promise<AppliedRequest> {
  const { table: reference, field = '', value } = request.parameters;
  const table = await findTable(writer, reference);
  if (!table) throw new UserError(describeMissingTarget('table', reference));

  const texts = Object.fromEntries(listFieldTexts(request));
  const defaultField = table.fields.find(({ type }) => type === 'number') ?? table.fields[0];
  const fieldName = field.trim() || defaultField?.key;
  if (fieldName && value !== undefined) texts[fieldName] = value;

  const entryId = writer.generateId();
  const document = parseRowDocument(table, texts, { entryId, now: receivedAt, decimalSeparator });
  await insertDocuments(writer, [document]);
  return { entryId, message: `Added a row to “${table.name}”` };
}
