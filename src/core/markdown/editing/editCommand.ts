import type { Tree } from '@lezer/common';

import type { TextChange, TextRange } from '../textChange';

/** What an editor holds. `tree` is the parse of `text`. */
export type EditorSnapshot = { text: string; tree: Tree; selection: TextRange };

/** `changes` are in text order. `selection` refers to the changed text. */
export type TextEdit = { changes: TextChange[]; selection: TextRange };

/** Returns `null` where the command does not apply. The editors of all platforms share these. */
export type EditCommand = (snapshot: EditorSnapshot) => TextEdit | null;
