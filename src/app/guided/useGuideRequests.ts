import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/app/data/services';
import type { EntryDraft } from '@/app/entries/useEntryDraft';
import { addQuestion, setSteps, type GuidedSession } from '@/core/guided/guidedSession';
import { buildQuestionPrompt, buildStepsPrompt } from '@/core/guided/prompts';
import { requestResponse } from '@/core/guided/requestResponse';
import { parseQuestion, parseSteps } from '@/core/guided/responses';

import { useAbortableTask } from './useAbortableTask';

type GuideRequest = { type: 'question'; questionNumber: number } | { type: 'steps' };

const FIRST_REQUEST: GuideRequest = { type: 'question', questionNumber: 1 };

/** Asks the model, and puts each response into `draft`. It asks the first question by itself. */
export function useGuideRequests({ document, updateDocument }: EntryDraft, session: GuidedSession) {
  const { guidedModel } = useServices();
  const { state, runTask } = useAbortableTask();
  const [lastRequest, setLastRequest] = useState(FIRST_REQUEST);

  function requestQuestion(questionNumber: number) {
    const prompt = buildQuestionPrompt(document, session, questionNumber);
    runTask(
      (signal) => requestResponse(guidedModel, { prompt, parseResponse: parseQuestion }, signal),
      (question) => {
        updateDocument((current) => addQuestion(current, question, questionNumber));
        AccessibilityInfo.announceForAccessibility(question);
      },
    );
  }

  function requestSteps() {
    const prompt = buildStepsPrompt(document, session.flowName);
    runTask(
      (signal) => requestResponse(guidedModel, { prompt, parseResponse: parseSteps }, signal),
      (steps) => updateDocument((current) => setSteps(current, steps)),
    );
  }

  function sendRequest(request: GuideRequest) {
    setLastRequest(request);
    if (request.type === 'steps') requestSteps();
    else requestQuestion(request.questionNumber);
  }

  const requestFirstQuestion = useEffectEvent(() => {
    if (session.questions.length === 0) requestQuestion(1);
  });
  useEffect(() => requestFirstQuestion(), []);

  return { state, lastRequest, sendRequest };
}
