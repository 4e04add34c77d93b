export const FLOW_NAMES = ['feeling', 'overwhelm', 'decision'] as const;

export type FlowName = (typeof FLOW_NAMES)[number];

export const MAX_QUESTION_COUNT = 6;

type Flow = {
  /** Completes "You help someone…" in the model's instructions. */
  purpose: string;
  /** What each question explores. Small models circle on one subject without this. */
  questionTopics: readonly [string, string, string, string, string, string];
  hasNextSteps: boolean;
};

export const FLOWS: Record<FlowName, Flow> = {
  feeling: {
    purpose: 'understand a feeling',
    questionTopics: [
      'what they are feeling right now',
      'what set the feeling off',
      'the thoughts that come with it',
      'what it shows about what matters to them',
      'what they would say to a friend who felt this',
      'what they need now',
    ],
    hasNextSteps: false,
  },
  overwhelm: {
    purpose: 'untangle what is overwhelming them',
    questionTopics: [
      'everything that is on their mind',
      'which of these weighs the most',
      'what is within their control',
      'what can wait, shrink or be dropped',
      'who or what could help',
      'the smallest thing they could do first',
    ],
    hasNextSteps: true,
  },
  decision: {
    purpose: 'think through a decision',
    questionTopics: [
      'what they have to decide, and their options',
      'what matters most to them in it',
      'what each option would give and cost',
      'what they are afraid of or still do not know',
      'how each option might look in a year',
      'which way they lean, and what would settle it',
    ],
    hasNextSteps: true,
  },
};
