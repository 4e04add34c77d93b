import { history, historyKeymap, insertNewline, standardKeymap } from '@codemirror/commands';
import { defineLanguageFacet, Language, syntaxTree } from '@codemirror/language';
import { EditorState, type Extension } from '@codemirror/state';
import { EditorView, keymap, type KeyBinding } from '@codemirror/view';

import { SPACING } from '@/constants/layout';
import type { EditCommand, EditorSnapshot } from '@/core/markdown/editing/editCommand';
import { continueList } from '@/core/markdown/editing/listCommands';
import { markdownParser } from '@/core/markdown/grammar';

import { FORMAT_ACTIONS } from '../formatActions';

export function getSnapshot(state: EditorState): EditorSnapshot {
  const { from, to } = state.selection.main;
  return { text: state.doc.toString(), tree: syntaxTree(state), selection: { from, to } };
}

/** Returns whether `command` applied. */
export function runCommand(view: EditorView, command: EditCommand): boolean {
  const edit = command(getSnapshot(view.state));
  if (!edit) return false;
  const selection = { anchor: edit.selection.from, head: edit.selection.to };
  view.dispatch({ changes: edit.changes, selection, scrollIntoView: true, userEvent: 'input' });
  return true;
}

function bindKey(key: string, command: EditCommand): KeyBinding {
  return { key, run: (view) => runCommand(view, command), stopPropagation: true };
}

export const EDITING_EXTENSION: Extension = [
  new Language(defineLanguageFacet(), markdownParser).extension,
  history(),
  keymap.of([
    bindKey('Enter', continueList),

    // The standard binding would also change the spaces around the line break.
    { key: 'Enter', run: insertNewline, shift: insertNewline },
    ...FORMAT_ACTIONS.flatMap(({ shortcut, command }) =>
      shortcut ? [bindKey(shortcut, command)] : [],
    ),
    ...standardKeymap,
    ...historyKeymap,
  ]),
  // Keeps the carriage returns of imported text, which CodeMirror would otherwise remove.
  EditorState.lineSeparator.of('\n'),
  EditorView.clipboardInputFilter.of((text) => text.replace(/\r\n?/g, '\n')),
  EditorView.lineWrapping,
  EditorView.perLineTextDirection.of(true),
  EditorView.scrollMargins.of(() => ({ top: SPACING.large, bottom: SPACING.large })),
  // Files become attachments, so CodeMirror must not insert their content.
  EditorView.domEventHandlers({
    drop: ({ dataTransfer }) => Boolean(dataTransfer?.files.length),
    paste: ({ clipboardData }) =>
      Boolean(clipboardData?.files.length) && !clipboardData?.getData('text/plain'),
  }),
];
