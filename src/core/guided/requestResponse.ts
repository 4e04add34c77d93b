import { UserError } from '@/core/errors/userError';

import type { GuidedModel, ModelPrompt } from './guidedModel';

// The first request also loads the model into memory.
export const MODEL_TIMEOUT_MS = 45_000;

const TIMEOUT_MESSAGE = 'The on-device AI took too long.';
const FAILURE_MESSAGE = 'The on-device AI could not respond to this.';

export type ModelRequest<Result> = {
  prompt: ModelPrompt;
  /** Returns `null` for a malformed response. */
  parseResponse: (response: string) => Result | null;
};

/** Rejects with a `UserError` on a refusal, a timeout or a malformed response. */
export async function requestResponse<Result>(
  model: GuidedModel,
  { prompt, parseResponse }: ModelRequest<Result>,
  signal: AbortSignal,
): Promise<Result> {
  const result = parseResponse(await generateWithTimeout(model, prompt, signal));
  if (result === null) throw new UserError(FAILURE_MESSAGE);
  return result;
}

function generateWithTimeout(model: GuidedModel, prompt: ModelPrompt, signal: AbortSignal) {
  const controller = new AbortController();
  signal.addEventListener('abort', () => controller.abort());

  return new Promise<string>((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new UserError(TIMEOUT_MESSAGE));
      controller.abort();
    }, MODEL_TIMEOUT_MS);
    void model
      .generateText(prompt, controller.signal)
      .then(resolve, (cause: unknown) => reject(new UserError(FAILURE_MESSAGE, { cause })))
      .finally(() => clearTimeout(timer));
  });
}
