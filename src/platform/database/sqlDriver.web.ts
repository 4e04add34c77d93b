import type { SqlDriver } from '@/core/database/sqlDriver';
import { UserError } from '@/core/errors/userError';

import { createSqliteWorker, type WorkerRequest, type WorkerResponse } from './workerProtocol';

export function openSqlDriver(fileName: string): Promise<SqlDriver> {
  // Without this, a browser that is short of disk space may evict the journal.
  void navigator.storage.persist();

  const { worker, failure } = window.preloadedSqliteWorker ?? createSqliteWorker();
  delete window.preloadedSqliteWorker;

  const responseHandlers: ((response: WorkerResponse) => void)[] = [];
  let failureResponse: WorkerResponse | undefined;
  worker.onmessage = ({ data }: MessageEvent<WorkerResponse>) => responseHandlers.shift()?.(data);
  void failure.then((response) => {
    failureResponse = response;
    for (const handleResponse of responseHandlers.splice(0)) handleResponse(response);
  });

  function sendRequest(request: WorkerRequest): Promise<WorkerResponse> {
    worker.postMessage(request);
    return new Promise((resolve) => responseHandlers.push(resolve));
  }

  return Promise.resolve({
    async execute(sql, parameters = []) {
      const response = failureResponse ?? (await sendRequest({ fileName, sql, parameters }));
      if ('rows' in response) return response.rows;
      if (response.isUserError) throw new UserError(response.errorMessage);
      throw new Error(response.errorMessage);
    },
  });
}
