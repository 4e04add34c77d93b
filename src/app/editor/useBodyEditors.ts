import { useEffect, useState } from 'react';

import { useMarkdownEditor } from '@/app/writing/useMarkdownEditor';

export type BodyEditors = ReturnType<typeof useBodyEditors>;

/**
 * A guided question splits the body into two inputs. `activeEditor` is the one that had the focus
 * last, which the format bar acts on.
 */
export function useBodyEditors({ hasAnswerInput }: { hasAnswerInput: boolean }) {
  const bodyEditor = useMarkdownEditor();
  const answerEditor = useMarkdownEditor();
  const [focusedEditor, setFocusedEditor] = useState(bodyEditor);

  useEffect(() => {
    const subscriptions = [bodyEditor, answerEditor].map((editor) =>
      editor.subscribe((state, previousState) => {
        const hasGainedFocus = state.snapshot !== null && previousState.snapshot === null;
        if (hasGainedFocus) setFocusedEditor(editor);
      }),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [bodyEditor, answerEditor]);

  return { bodyEditor, answerEditor, activeEditor: hasAnswerInput ? focusedEditor : bodyEditor };
}
