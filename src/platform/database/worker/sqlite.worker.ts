/**
 * Runs one window's SQL. Only one connection can have the file open, so the windows' workers take
 * turns: each holds a Web Lock while connected, and yields it between transactions.
 */
import { UserError } from '@/core/errors/userError';

import type { WorkerRequest, WorkerResponse } from '../workerProtocol';
import { openConnection, type Connection } from './connection';

// A window that the browser freezes could not yield, so an idle one disconnects first.
const IDLE_TIMEOUT_MS = 3_000;

const LOCK_NAME = 'database';

const lockRequests = new BroadcastChannel(LOCK_NAME);

let session: { connection: Connection; releaseLock: () => void } | undefined;
let isLockRequested = false;
let idleTimer: ReturnType<typeof setTimeout> | undefined;
let taskQueue = Promise.resolve();

function enqueueTask(task: () => void | Promise<void>): void {
  taskQueue = taskQueue.then(task);
}

function acquireLock(): Promise<() => void> {
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => new Promise<void>((release) => resolve(release)));
    // The query completes after the request is queued, so the holder cannot miss both signals.
    void navigator.locks.query().then(() => lockRequests.postMessage(null));
  });
}

async function startSession(fileName: string) {
  const releaseLock = await acquireLock();
  isLockRequested = false;
  try {
    const { pending = [] } = await navigator.locks.query();
    if (pending.some((lock) => lock.name === LOCK_NAME)) isLockRequested = true;
    return { connection: await openConnection(fileName), releaseLock };
  } catch (error) {
    releaseLock();
    throw error;
  }
}

function endSessionIfIdle(): void {
  if (!session || session.connection.isInTransaction()) return;
  session.connection.close();
  session.releaseLock();
  session = undefined;
}

async function executeRequest({
  fileName,
  sql,
  parameters,
}: WorkerRequest): Promise<WorkerResponse> {
  try {
    session ??= await startSession(fileName);
    return { rows: session.connection.execute(sql, parameters) };
  } catch (error) {
    if (error instanceof UserError) return { errorMessage: error.message, isUserError: true };
    return { errorMessage: String(error) };
  }
}

self.onmessage = ({ data }: MessageEvent<WorkerRequest>) => {
  enqueueTask(async () => {
    self.postMessage(await executeRequest(data));
    clearTimeout(idleTimer);
    if (isLockRequested) endSessionIfIdle();
    else idleTimer = setTimeout(() => enqueueTask(endSessionIfIdle), IDLE_TIMEOUT_MS);
  });
};

lockRequests.onmessage = () => {
  isLockRequested = true;
  enqueueTask(endSessionIfIdle);
};
