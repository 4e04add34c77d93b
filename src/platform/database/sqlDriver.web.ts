import type { SqlDriver } from '@/core/database/sqlDriver';
import { UserError } from '@/core/errors/userError';

import type { WorkerRequest, WorkerResponse } from './workerProtocol';

const WORKER_URL = '/generated/sqlite.worker.js';

export function openSqlDriver(fileName: string): Promise<SqlDriver> {
  // Without this, a browser that is short of disk space may evict the journal.
  void navigator.storage.persist();

  const worker = new Worker(WORKER_URL, { type: 'module', name: fileName });
  const responseHandlers: ((response: WorkerResponse) => void)[] = [];
  worker.onmessage = (event: MessageEvent<WorkerResponse>) =>
    responseHandlers.shift()?.(event.data);
  worker.onerror = () => {
    const response = { errorMessage: `The worker at ${WORKER_URL} failed.` };
    for (const handleResponse of responseHandlers.splice(0)) handleResponse(response);
  };

  return Promise.resolve({
    async execute(sql, parameters = []) {
      const response = await new Promise<WorkerResponse>((resolve) => {
        worker.postMessage({ sql, parameters } satisfies WorkerRequest);
        responseHandlers.push(resolve);
      });
      if ('rows' in response) return response.rows;
      if (response.isUserError) throw new UserError(response.errorMessage);
      throw new Error(response.errorMessage);
    },
  });
}
