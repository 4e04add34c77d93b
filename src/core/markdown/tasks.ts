import { UserError } from '@/core/errors/userError';

import { applyTextChanges, getLineRange } from './textChange';

/** The `[ ]` or `[x]` at `offset`, and the rest of its line. */
export type Task = { offset: number; isChecked: boolean; lineText: string };

const MARKER_LENGTH = '[ ]'.length;

export function readTask(source: string, offset: number): Task | null {
  const marker = source.slice(offset, offset + MARKER_LENGTH);
  if (!/^\[[ x]\]$/i.test(marker)) return null;
  const lineText = source.slice(offset + MARKER_LENGTH, getLineRange(source, offset).to);
  return { offset, isChecked: marker !== '[ ]', lineText };
}

/** Writes `task.isChecked` to `source`. Throws if another line is now at the task's offset. */
export function writeTask(source: string, { offset, isChecked, lineText }: Task): string {
  if (readTask(source, offset)?.lineText !== lineText) {
    throw new UserError('This text was just changed elsewhere. Please try again.');
  }
  const insert = isChecked ? '[x]' : '[ ]';
  return applyTextChanges(source, [{ from: offset, to: offset + MARKER_LENGTH, insert }]);
}
