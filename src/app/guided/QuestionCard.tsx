import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { EntryDraft } from '@/app/entries/useEntryDraft';
import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Chip } from '@/components/common/Chip';
import { Notice } from '@/components/common/Notice';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { describeError } from '@/core/errors/userError';
import { FLOWS, MAX_QUESTION_COUNT } from '@/core/guided/flows';
import {
  getWrittenText,
  setSteps,
  splitBody,
  type GuidedSession,
} from '@/core/guided/guidedSession';
import { useColors } from '@/stores/theme';

import { GuideCard } from './GuideCard';
import { useGuideRequests } from './useGuideRequests';

type QuestionCardProps = { draft: EntryDraft; session: GuidedSession; onSave: () => void };

export function QuestionCard({ draft, session, onSave }: QuestionCardProps) {
  const colors = useColors();
  const { state, lastRequest, sendRequest } = useGuideRequests(draft, session);
  const { flowName, questions, questionNumber } = session;
  const isRequestingSteps = lastRequest.type === 'steps';

  function finishQuestions() {
    const isStepListNeeded = FLOWS[flowName].hasNextSteps && getWrittenText(draft.document) !== '';
    if (!isStepListNeeded) return onSave();
    if (!isRequestingSteps) return sendRequest({ type: 'steps' });
    // The request for steps has failed, so the user writes their own.
    draft.updateDocument((current) => setSteps(current, ['']));
  }

  return (
    <GuideCard
      flowName={flowName}
      stageLabel={`Question ${Math.max(questionNumber, 1)} of ${MAX_QUESTION_COUNT}`}
      isFinishing={isRequestingSteps && state.status === 'pending'}
      onFinish={finishQuestions}
    >
      <Column aria-live="polite">
        {questions.length > 0 && <Text variant="prose">{questions.at(-1)}</Text>}
      </Column>
      {state.status === 'idle' && (
        <QuestionActions
          questionNumber={questionNumber}
          isAnswered={Boolean(splitBody(draft.document).answer?.trim())}
          onRequest={(number) => sendRequest({ type: 'question', questionNumber: number })}
        />
      )}
      {state.status === 'pending' && (
        <Row gap="medium" aria-busy style={styles.actions}>
          <ActivityIndicator aria-hidden color={colors.outline} />
          <Caption role="status" isFlexible>
            {isRequestingSteps ? 'Thinking of next steps' : 'Thinking of a question'}
          </Caption>
        </Row>
      )}
      {state.status === 'failed' && (
        <Column style={styles.failure}>
          <Notice
            tone="amber"
            message={describeError(state.error)}
            detail="Every word is kept. Try again, or finish."
            action={<Button label="Try again" onPress={() => sendRequest(lastRequest)} />}
          />
        </Column>
      )}
    </GuideCard>
  );
}

type QuestionActionsProps = {
  questionNumber: number;
  isAnswered: boolean;
  onRequest: (questionNumber: number) => void;
};

function QuestionActions({ questionNumber, isAnswered, onRequest }: QuestionActionsProps) {
  const isLast = questionNumber === MAX_QUESTION_COUNT;
  return (
    <Row isWrapping style={styles.actions}>
      {!isLast && (
        <Chip
          text={isAnswered ? 'Next question' : 'Skip'}
          trailingIcon={isAnswered ? ArrowRight : SkipForward}
          onPress={() => onRequest(questionNumber + 1)}
        />
      )}
      {!isAnswered && (
        <Chip
          text="Ask another"
          trailingIcon={RefreshCw}
          onPress={() => onRequest(questionNumber)}
        />
      )}
      {isLast && <Caption>Finish when you are ready.</Caption>}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { minHeight: CONTROL_HEIGHT, alignContent: 'center' },
  failure: { paddingVertical: SPACING.medium },
});
