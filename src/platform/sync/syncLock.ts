let lastTask: Promise<unknown> = Promise.resolve();

/** The screens and the background task share one JavaScript runtime, so a promise chain suffices. */
export function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = lastTask.then(task);
  lastTask = result.catch(() => undefined);
  return result;
}
