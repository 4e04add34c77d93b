import { createEntryRow } from '@/core/entries/entry';
import { createDocument } from '@/core/entries/entryDocument';
import { CONTEXT_TOKEN_COUNT, MAX_RESPONSE_TOKEN_COUNT } from '@/core/guided/guidedModel';
import { addQuestion, startSession, updateBodyParts } from '@/core/guided/guidedSession';
import { buildQuestionPrompt, buildStepsPrompt } from '@/core/guided/prompts';
import { MODEL_TIMEOUT_MS, requestResponse } from '@/core/guided/requestResponse';
import { parseQuestion, parseSteps } from '@/core/guided/responses';
import { truncateToTokens } from '@/core/guided/tokenBudget';

function startDecision(values) {
  return startSession(createDocument(createEntryRow('entry', 0, values)), 'decision');
}

describe('prompts', () => {
  test('a question responds to the title, the text and the last answer', () => {
    const asked = addQuestion(startDecision({ title: 'The role', body: 'An offer.' }), 'Why?', 1);
    const document = updateBodyParts(asked, { answer: 'Money.' });

    expect(buildQuestionPrompt(document, document.guidedSession, 2).input).toContain(
      'The role\n\nAn offer.\n\n> Why?\n\nMoney.',
    );
  });

  test('a skipped question is named as one to avoid', () => {
    const document = addQuestion(startDecision({}), 'Why now?', 1);

    expect(buildQuestionPrompt(document, document.guidedSession, 2).input).toMatch(
      /different:\nWhy now\?/,
    );
  });

  test('a long entry keeps its opening and its ending', () => {
    const document = startDecision({ body: `First. ${'word '.repeat(20_000)}Last.` });

    expect(buildStepsPrompt(document, 'decision').input).toMatch(/First\.[^]*\[…][^]*Last\./);
  });

  test.each(['word ', '仕事', '😟', '12 '])('a long entry of %j fits the context', (pattern) => {
    const document = startDecision({ body: pattern.repeat(50_000) });
    const session = { flowName: 'decision', questions: Array(30).fill(pattern.repeat(80)) };
    const { instructions, input } = buildQuestionPrompt(document, session, 6);

    const prompt = instructions + input;
    expect(truncateToTokens(prompt, CONTEXT_TOKEN_COUNT - MAX_RESPONSE_TOKEN_COUNT)).toBe(prompt);
  });
});

describe('responses', () => {
  test.each([
    ['What would it cost?', 'What would it cost?'],
    ['**Question 2:** "What would\nit cost?"\n', 'What would it cost?'],
    ['> What would it cost? Take your time.', 'What would it cost?'],
    ['I’m sorry it hurts. What do you need?', 'I’m sorry it hurts. What do you need?'],
    ['You wrote "I can\'t". What stops you?', 'You wrote "I can\'t". What stops you?'],
  ])('%j is the question %j', (response, expected) => {
    expect(parseQuestion(response)).toBe(expected);
  });

  test.each([
    '',
    '???',
    'Think about the money.',
    "I'm sorry, but I can't help with that. Is there anything else?",
    `${'and '.repeat(200)}why?`,
  ])('%j is not a question', (response) => {
    expect(parseQuestion(response)).toBeNull();
  });

  test('steps are the list items, without markup or repeats', () => {
    const response =
      'Here you go:\n\n1. **Call** Anna\n* Count the nights\n- Call Anna\nGood luck!';

    expect(parseSteps(response)).toEqual(['Call Anna', 'Count the nights']);
  });

  test.each(['', 'No list here.', 'I cannot help with that.\n- Call a helpline'])(
    '%j has no steps',
    (response) => {
      expect(parseSteps(response)).toBeNull();
    },
  );
});

describe('requests', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  const createHangingMock = () => jest.fn(() => new Promise(() => undefined));

  function requestQuestion(generateText, signal = new AbortController().signal) {
    const request = { prompt: { instructions: '', input: '' }, parseResponse: parseQuestion };
    return requestResponse({ generateText }, request, signal);
  }

  test('an error of the model is reported without its text', async () => {
    const request = requestQuestion(() => Promise.reject(new Error('guardrailViolation')));

    await expect(request).rejects.toThrow('The on-device AI could not respond to this.');
  });

  test('a malformed response is a failure', async () => {
    await expect(requestQuestion(async () => '{}')).rejects.toThrow('could not respond');
  });

  test('a model that does not respond times out', async () => {
    const request = requestQuestion(createHangingMock());
    jest.advanceTimersByTime(MODEL_TIMEOUT_MS);

    await expect(request).rejects.toThrow('took too long');
  });

  test('aborting a request aborts the model', () => {
    const generateText = createHangingMock();
    const controller = new AbortController();
    void requestQuestion(generateText, controller.signal);
    controller.abort();

    expect(generateText.mock.calls[0][1].aborted).toBe(true);
  });
});
