import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EntryDraft } from '@/app/entries/useEntryDraft';
import { MarkdownInput } from '@/app/writing/MarkdownInput';
import type { EditorStore } from '@/app/writing/useMarkdownEditor';
import { useScrollIntoView } from '@/components/common/ScrollArea';
import {
  setSteps,
  splitBody,
  updateBodyParts,
  type GuidedSession,
} from '@/core/guided/guidedSession';

import { QuestionCard } from './QuestionCard';
import { StepsCard } from './StepsCard';

const MIN_ANSWER_HEIGHT = 66;

type GuidedSectionProps = {
  draft: EntryDraft;
  session: GuidedSession;
  answerEditor: EditorStore;
  onSave: () => void;
};

/** The end of a guided entry: the current question with its answer, or the next steps. */
export function GuidedSection({ draft, session, answerEditor, onSave }: GuidedSectionProps) {
  const { document, updateDocument } = draft;
  const { flowName, questions, steps } = session;
  const { answer } = splitBody(document);

  return (
    <>
      {steps ? (
        <StepsCard
          flowName={flowName}
          steps={steps}
          onChange={(editedSteps) => updateDocument((current) => setSteps(current, editedSteps))}
          onSave={onSave}
        />
      ) : (
        <QuestionCard draft={draft} session={session} onSave={onSave} />
      )}
      {/* Remounting gives each answer the focus and its own undo history. */}
      <View key={steps ? 'steps' : questions.length} style={styles.answer}>
        <ScrollAnchor />
        {answer !== null && (
          <MarkdownInput
            editor={answerEditor}
            label="Your answer"
            placeholder="Your answer"
            autoFocus
            value={answer}
            onChange={(text) =>
              updateDocument((current) => updateBodyParts(current, { answer: text }))
            }
          />
        )}
      </View>
    </>
  );
}

/** Scrolls the top of its parent into view when it mounts. */
function ScrollAnchor() {
  const anchorRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  return (
    <View
      ref={anchorRef}
      onLayout={() => anchorRef.current && scrollIntoView(anchorRef.current)}
      style={styles.anchor}
    />
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1, minHeight: MIN_ANSWER_HEIGHT },
  anchor: { position: 'absolute', width: 1, height: MIN_ANSWER_HEIGHT },
});
