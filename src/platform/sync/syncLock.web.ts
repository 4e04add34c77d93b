export function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
  return navigator.locks.request('sync', task);
}
