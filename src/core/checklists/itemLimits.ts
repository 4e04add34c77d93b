import type { ChecklistItemRow } from '@/core/database/schema/checklists';
import { UserError } from '@/core/errors/userError';
import { formatCount } from '@/core/text/formatCount';

export const MAX_ITEM_COUNT = 10_000;
export const MAX_LEVEL_COUNT = 16;
export const MAX_ITEM_TEXT_LENGTH = 10_000;
const MAX_ITEM_NOTE_LENGTH = 100_000;

export function validateItemCount(itemCount: number): void {
  if (itemCount <= MAX_ITEM_COUNT) return;
  throw new UserError(`A checklist can have up to ${formatCount(MAX_ITEM_COUNT, 'item')}.`);
}

export function validateDepth(depth: number): void {
  if (depth < MAX_LEVEL_COUNT) return;
  throw new UserError(`Items can nest up to ${MAX_LEVEL_COUNT} levels deep.`);
}

export function validateItemTexts({ text = '', note = '' }: Partial<ChecklistItemRow>): void {
  if (text.length > MAX_ITEM_TEXT_LENGTH) {
    const limit = formatCount(MAX_ITEM_TEXT_LENGTH, 'character');
    throw new UserError(`An item can have up to ${limit}. Put the rest in its note.`);
  }
  if (note.length > MAX_ITEM_NOTE_LENGTH) {
    throw new UserError(`A note can have up to ${formatCount(MAX_ITEM_NOTE_LENGTH, 'character')}.`);
  }
}
