import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { EditCommand, EditorSnapshot } from '@/core/markdown/editing/editCommand';
import { getTagQuery } from '@/core/markdown/editing/tagCompletion';

/** What the text input of each platform offers to the format bar. */
export type EditorInput = {
  runCommand: (command: EditCommand) => void;
  undoEdit: () => void;
  redoEdit: () => void;
};

type EditorState = {
  input: EditorInput | null;
  /** `null` while the input does not have the focus. */
  snapshot: EditorSnapshot | null;
  /** The part of a tag that was just typed, such as `#wo`. */
  tagQuery: string | null;
};

const INITIAL_STATE: EditorState = { input: null, snapshot: null, tagQuery: null };

export type EditorStore = StoreApi<EditorState>;

export type MarkdownInputProps = {
  editor: EditorStore;
  /** The accessible name. */
  label: string;
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
};

/** Connects a `MarkdownEditor` with its `FormatBar`. A moving caret does not render the caller. */
export function useMarkdownEditor(): EditorStore {
  const [editor] = useState(() => createStore(() => INITIAL_STATE));
  return editor;
}

/** Tags are completed as they are typed, and not when the caret merely moves into one. */
export function publishSnapshot(editor: EditorStore, snapshot: EditorSnapshot | null): void {
  editor.setState(({ snapshot: previous, tagQuery }) => {
    if (!snapshot || !previous) return { snapshot, tagQuery: null };
    if (snapshot.text !== previous.text) return { snapshot, tagQuery: getTagQuery(snapshot) };
    return { snapshot, tagQuery: getTagQuery(snapshot) === tagQuery ? tagQuery : null };
  });
}
