import type { SqlValue } from '@/core/database/sqlDriver';

export type WorkerRequest = { fileName: string; sql: string; parameters: readonly SqlValue[] };

/** The worker answers requests in the order in which they were sent. */
export type WorkerResponse = { rows: unknown[] } | { errorMessage: string; isUserError?: boolean };

/** `failure` resolves if the worker does not load or stops with an error. */
type SqliteWorker = { worker: Worker; failure: Promise<WorkerResponse> };

declare global {
  interface Window {
    preloadedSqliteWorker?: SqliteWorker;
  }
}

const WORKER_URL = '/generated/sqlite.worker.js';

export function createSqliteWorker(): SqliteWorker {
  const worker = new Worker(WORKER_URL, { type: 'module' });
  const failure = new Promise<WorkerResponse>((resolve) => {
    worker.onerror = () => resolve({ errorMessage: `The worker at ${WORKER_URL} failed.` });
  });
  return { worker, failure };
}
