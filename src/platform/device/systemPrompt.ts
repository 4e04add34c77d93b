let openPromptCount = 0;

export function isSystemPromptOpen(): boolean {
  return openPromptCount > 0;
}

/** See `Device.runSystemPrompt`. */
export async function runSystemPrompt<Result>(openPrompt: () => Promise<Result>): Promise<Result> {
  openPromptCount++;
  try {
    return await openPrompt();
  } finally {
    openPromptCount--;
  }
}
