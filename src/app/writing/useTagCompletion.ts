import { useStore } from 'zustand';

import { useTagSuggestions } from '@/app/tags/queries';
import { completeTag } from '@/core/markdown/editing/tagCompletion';
import type { Tag } from '@/core/tags/tagLabel';

import type { EditorStore } from './useMarkdownEditor';

/** The existing tags that complete the one that is being typed. */
export function useTagCompletion(editor: EditorStore) {
  const query = useStore(editor, (state) => state.tagQuery);
  const suggestions = useTagSuggestions(query, query === null ? [] : [query]);

  function acceptSuggestion({ label }: Tag) {
    editor.getState().input?.runCommand((snapshot) => completeTag(snapshot, label));
  }

  return { query, suggestions, acceptSuggestion };
}
