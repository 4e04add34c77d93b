import { UserError } from '@/core/errors/userError';

/** Everything that was skipped for one reason. `names` holds only the first few. */
export type ProblemGroup = { reason: string; count: number; names: string[] };

export type ProblemLog = ReturnType<typeof createProblemLog>;

const MAX_LISTED_NAME_COUNT = 20;

export function createProblemLog() {
  const groupsByReason = new Map<string, ProblemGroup>();

  function addProblem(name: string, reason: string): void {
    const group = groupsByReason.get(reason) ?? { reason, count: 0, names: [] };
    groupsByReason.set(reason, group);
    group.count++;
    if (group.names.length < MAX_LISTED_NAME_COUNT) group.names.push(name);
  }

  /** If `run` throws a `UserError`, logs its message under `name` and returns `null`. */
  async function runOrSkip<Result>(name: string, run: () => Result | Promise<Result>) {
    try {
      return await run();
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      addProblem(name, error.message);
      return null;
    }
  }

  return { addProblem, runOrSkip, listGroups: () => [...groupsByReason.values()] };
}
