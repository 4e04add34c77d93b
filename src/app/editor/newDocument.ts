import type { NewEntryParams } from '@/app/entries/useEntryNavigation';
import { ENTRY_KIND_NAMES } from '@/constants/entryKinds';
import {
  createEntryRow,
  DEFAULT_BLOCK_DURATION_MS,
  getDefaultBlockStart,
} from '@/core/entries/entry';
import { createDocument, type EntryDocument } from '@/core/entries/entryDocument';
import { createMealDocument } from '@/core/meals/mealDocument';
import { createRowDocument } from '@/core/tables/rowDocument';
import { isValidDay, toDay } from '@/core/time/days';

/** The initial document of a new entry, or `null` if `params` name no kind. */
export function createNewDocument(
  entryId: string,
  now: number,
  params: NewEntryParams,
): EntryDocument | null {
  const kind = ENTRY_KIND_NAMES.find((name) => name === params.kind);
  if (!kind) return null;
  if (kind === 'meal') return createMealDocument(entryId, now, params);

  const day = params.day && isValidDay(params.day) ? params.day : toDay(now);
  if (kind === 'row')
    return createRowDocument(entryId, now, { tableId: params.tableId ?? null, day });
  if (kind !== 'block')
    return createDocument(createEntryRow(entryId, now, { contentKind: kind, day }));

  const startAt = parseInstant(params.startAt) ?? getDefaultBlockStart(day, now);
  const endAt = parseInstant(params.endAt) ?? startAt + DEFAULT_BLOCK_DURATION_MS;
  return createDocument(createEntryRow(entryId, now, { startAt, durationMs: endAt - startAt }));
}

function parseInstant(text = ''): number | undefined {
  return /^\d{1,13}$/.test(text) ? Number(text) : undefined;
}
