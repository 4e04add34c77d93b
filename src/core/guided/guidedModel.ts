export type ModelAvailability = 'available' | 'downloadable' | 'unavailable';

export type ModelPrompt = { instructions: string; input: string };

/** Apple's context window, which is the smallest. It includes the response. */
export const CONTEXT_TOKEN_COUNT = 4_096;
export const MAX_RESPONSE_TOKEN_COUNT = 300;

/** A language model that runs on this device. No implementation sends text anywhere. */
export type GuidedModel = {
  getAvailability: () => Promise<ModelAvailability>;
  /** Defined where the model can be `downloadable`. `onProgress` receives 0 to 1. */
  downloadModel?: (onProgress: (progress: number) => void, signal: AbortSignal) => Promise<void>;
  generateText: (prompt: ModelPrompt, signal: AbortSignal) => Promise<string>;
};
