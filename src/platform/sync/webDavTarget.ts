import { DomUtils, parseDocument } from 'htmlparser2';

import type { Bytes } from '@/core/files/file';
import { SyncError } from '@/core/sync/syncError';
import { ROOT_DIRECTORY_NAME, type ServerLogin, type SyncTarget } from '@/core/sync/syncTarget';

import { sendWebDavRequest, type WebDavRequest } from './webDavRequest';

type WebDavOptions = { generateId: () => string; isCorsEnforced: boolean };

const MULTI_STATUS = 207;
const NOT_FOUND = 404;
const METHOD_NOT_ALLOWED = 405;
const PRECONDITION_FAILED = 412;

const PROPFIND_BODY =
  '<?xml version="1.0" encoding="utf-8"?><propfind xmlns="DAV:"><prop><resourcetype/></prop></propfind>';

export function createWebDavTarget(
  login: ServerLogin,
  { generateId, isCorsEnforced }: WebDavOptions,
): SyncTarget {
  const rootUrl = `${login.url}${ROOT_DIRECTORY_NAME}/`;

  function sendRequest(
    method: WebDavRequest['method'],
    path: string,
    options: Omit<WebDavRequest, 'method' | 'url'>,
  ) {
    return sendWebDavRequest(
      { ...options, method, url: rootUrl + path },
      { login, isCorsEnforced },
    );
  }

  async function putObject(path: string, body: Bytes): Promise<void> {
    await sendRequest('PUT', path, {
      body,
      headers: { 'Content-Type': 'application/octet-stream' },
    });
  }

  async function removeObject(path: string): Promise<void> {
    await sendRequest('DELETE', path, { expectedStatuses: [NOT_FOUND] });
  }

  // Some servers ignore `If-None-Match` on PUT or show a partial upload, so this moves a complete one.
  async function pushObject(path: string, bytes: Bytes): Promise<boolean> {
    if (bytes.length === 0) {
      await putObject(path, bytes);
      return true;
    }
    const temporaryPath = `${path}.${generateId()}.tmp`;
    let isMoved = false;
    try {
      await putObject(temporaryPath, bytes);
      const { status } = await sendRequest('MOVE', temporaryPath, {
        headers: { Destination: rootUrl + path, Overwrite: 'F' },
        expectedStatuses: [PRECONDITION_FAILED],
      });
      isMoved = status !== PRECONDITION_FAILED;
      return isMoved;
    } finally {
      if (!isMoved) await removeObject(temporaryPath).catch(() => undefined);
    }
  }

  async function pullObject(path: string): Promise<Bytes | null> {
    const { status, bytes } = await sendRequest('GET', path, { expectedStatuses: [NOT_FOUND] });
    return status === NOT_FOUND ? null : bytes;
  }

  async function hasObject(path: string): Promise<boolean> {
    const { status } = await sendRequest('HEAD', path, { expectedStatuses: [NOT_FOUND] });
    return status !== NOT_FOUND;
  }

  async function listNames(): Promise<string[]> {
    const { status, bytes } = await sendRequest('PROPFIND', '', {
      body: PROPFIND_BODY,
      headers: { Depth: '1', 'Content-Type': 'application/xml' },
      expectedStatuses: [NOT_FOUND],
    });
    if (status === NOT_FOUND) return [];
    if (status !== MULTI_STATUS) throw new SyncError('notWebDav');
    return parseNames(new TextDecoder().decode(bytes));
  }

  async function createDirectory(name: string): Promise<void> {
    const path = name === '' ? '' : `${name}/`;
    await sendRequest('MKCOL', path, { expectedStatuses: [METHOD_NOT_ALLOWED] });
  }

  return { pushObject, pullObject, hasObject, removeObject, listNames, createDirectory };
}

function parseNames(multiStatusXml: string): string[] {
  const { children } = parseDocument(multiStatusXml, { xmlMode: true });
  // Each server chooses its own prefix for the DAV namespace.
  return DomUtils.findAll((element) => /^(.+:)?href$/.test(element.name), children)
    .flatMap((href) => DomUtils.textContent(href).trim().split('/').filter(Boolean).slice(-1))
    .filter((name) => name !== ROOT_DIRECTORY_NAME);
}
