import type { ModelAvailability, ModelPrompt } from '@/core/guided/guidedModel';

export const SCRIPTED_QUESTIONS = [
  'What is on your mind, in one or two sentences?',
  'Which part of that matters most to you, and what would it cost to let it go?',
  'What do you know for certain, and what are you only guessing?',
  'What would you say to a friend who wrote this?',
  'How do you expect to see it a year from now?',
  'What is the smallest thing you could do about it this week?',
];

export const SCRIPTED_STEPS = [
  'Write down what is still unknown',
  'Talk it over with someone you trust',
  'Choose a day to decide',
];

/** Answers a request for steps with `SCRIPTED_STEPS`, and any other with the next question. */
export function createFakeGuidedModel(availability: ModelAvailability = 'available') {
  let questionCount = 0;

  function getResponse({ instructions }: ModelPrompt): string {
    if (instructions.includes('next steps')) {
      return SCRIPTED_STEPS.map((step) => `- ${step}`).join('\n');
    }
    return SCRIPTED_QUESTIONS[questionCount++ % SCRIPTED_QUESTIONS.length] ?? '';
  }

  return {
    getAvailability: () => Promise.resolve(availability),
    generateText: (prompt: ModelPrompt) => Promise.resolve(getResponse(prompt)),
  };
}
