import type { Bytes } from '@/core/files/file';
import { SyncError, type SyncFailure } from '@/core/sync/syncError';
import type { ServerLogin } from '@/core/sync/syncTarget';

export type WebDavRequest = {
  method: 'GET' | 'HEAD' | 'PUT' | 'DELETE' | 'MOVE' | 'MKCOL' | 'PROPFIND';
  url: string;
  headers?: Record<string, string>;
  body?: Bytes | string;
  /** The statuses outside 2xx that are an answer, and not a failure. */
  expectedStatuses?: readonly number[];
};

type WebDavResponse = { status: number; bytes: Bytes };

const TIMEOUT_MS = 20_000;
// Enough for one file chunk at 50 kbit/s.
const TRANSFER_TIMEOUT_MS = 180_000;

const FAILURES_BY_STATUS: Record<number, SyncFailure> = {
  401: 'wrongPassword',
  403: 'forbidden',
  408: 'serverFailure',
  413: 'uploadLimit',
  423: 'serverFailure',
  429: 'serverFailure',
  501: 'notWebDav',
  507: 'serverFull',
};

/** Rejects with a `SyncError` that names the cause. */
export async function sendWebDavRequest(
  request: WebDavRequest,
  { login, isCorsEnforced }: { login: ServerLogin; isCorsEnforced: boolean },
): Promise<WebDavResponse> {
  // Phones ignore the `cache` option of `fetch`. In a browser, the header would need CORS approval.
  const cacheHeaders = isCorsEnforced ? undefined : { 'Cache-Control': 'no-cache, no-store' };
  const headers = {
    ...request.headers,
    ...cacheHeaders,
    Authorization: formatAuthorization(login),
  };
  const sendRequest = () =>
    fetchBytes(request.url, {
      method: request.method,
      headers,
      body: request.body,
      redirect: 'manual',
    });

  let response = await sendRequest();
  // A browser reports a CORS refusal and a lost connection alike. Only the refusal repeats while
  // the server answers a request that needs no CORS headers.
  if (!response && isCorsEnforced) {
    const isReachable = await fetchBytes(login.url, { method: 'HEAD', mode: 'no-cors' });
    response = isReachable && (await sendRequest());
    if (isReachable && !response) throw new SyncError('missingCors');
  }
  if (!response) throw new SyncError('unreachable');

  const { status } = response;
  if ((status >= 200 && status < 300) || request.expectedStatuses?.includes(status))
    return response;
  throw new SyncError(getFailure(status));
}

/**
 * Returns `null` if no complete response arrives. This uses `fetch` and not axios, because on a
 * phone Expo's `fetch` passes bytes natively, while XMLHttpRequest encodes them in JavaScript.
 */
async function fetchBytes(url: string, init: RequestInit): Promise<WebDavResponse | null> {
  const controller = new AbortController();
  const isTransfer = init.method === 'GET' || init.method === 'PUT';
  const timer = setTimeout(() => controller.abort(), isTransfer ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS);
  try {
    const { signal } = controller;
    const response = await fetch(url, { ...init, signal, credentials: 'omit', cache: 'no-store' });
    return { status: response.status, bytes: new Uint8Array(await response.arrayBuffer()) };
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

function formatAuthorization({ userName, password }: ServerLogin): string {
  const bytes = new TextEncoder().encode(`${userName}:${password}`);
  return `Basic ${btoa(String.fromCharCode(...bytes))}`;
}

function getFailure(status: number): SyncFailure {
  // A browser reports a redirect that it did not follow as status 0.
  if (status < 400) return 'redirected';
  return FAILURES_BY_STATUS[status] ?? (status < 500 ? 'notWebDav' : 'serverFailure');
}
