import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';
import Sqlite from 'better-sqlite3';

/** A page of the app's origin that does not start the app. */
const STATIC_PAGE_PATH = '/icons/icon-192.png';

const DATABASE_NAME = 'journal.db';
const ROLLBACK_JOURNAL_NAME = 'journal.db-journal';

/**
 * Runs in the page. Returns the base64 of a file in SQLite's pool, or '' if there is none. The pool
 * stores each file after a header that starts with its path.
 */
function readPoolFile(fileName) {
  const headerLength = 4096;
  return navigator.locks.request('database', async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('.opfs-sahpool', { create: true });
    const directory = await pool.getDirectoryHandle('.opaque', { create: true });
    for await (const handle of directory.values()) {
      const file = await handle.getFile();
      const header = await file.slice(0, headerLength).text();
      if (!header.startsWith(`/${fileName}\0`)) continue;
      const reader = new FileReader();
      reader.readAsDataURL(file.slice(headerLength));
      await new Promise((onload, onerror) => Object.assign(reader, { onload, onerror }));
      return reader.result.split(',')[1] ?? '';
    }
    return '';
  });
}

/** Runs in the page. Returns the SHA-256 of each attachment by its file id, in base64. */
async function hashStoredFiles() {
  const root = await navigator.storage.getDirectory();
  const hashesByFileId = {};
  for await (const [fileId, handle] of await root.getDirectoryHandle('journal-files', {
    create: true,
  })) {
    const hash = await crypto.subtle.digest(
      'SHA-256',
      await (await handle.getFile()).arrayBuffer(),
    );
    hashesByFileId[fileId] = btoa(String.fromCharCode(...new Uint8Array(hash)));
  }
  return hashesByFileId;
}

function expectCleanDatabase(connection) {
  expect(connection.pragma('integrity_check', { simple: true })).toBe('ok');
  expect(connection.pragma('foreign_key_check')).toEqual([]);
  // FTS5 reports a mismatch between its index and its content by throwing.
  connection.exec(`insert into searchIndex (searchIndex, rank) values ('integrity-check', 1)`);
}

/** Leaves the app, and checks a copy of its storage for damage and against `ledger`. */
export async function verifyStoredJournal(page, ledger) {
  await page.goto(STATIC_PAGE_PATH);
  const directory = mkdtempSync(path.join(tmpdir(), 'daystrand-copy-'));
  for (const name of [DATABASE_NAME, ROLLBACK_JOURNAL_NAME]) {
    writeFileSync(path.join(directory, name), await page.evaluate(readPoolFile, name), 'base64');
  }

  const connection = new Sqlite(path.join(directory, DATABASE_NAME), { fileMustExist: true });
  try {
    expectCleanDatabase(connection);
    ledger.verifyJournal(connection, await page.evaluate(hashStoredFiles));
  } finally {
    connection.close();
    rmSync(directory, { recursive: true });
  }
}

/** Whether the app last stopped inside a write transaction. Call it before the app starts again. */
export async function hasOpenTransaction(page) {
  await page.goto(STATIC_PAGE_PATH);
  return (await page.evaluate(readPoolFile, ROLLBACK_JOURNAL_NAME)) !== '';
}

export async function clearStoredJournal(page) {
  await page.goto(STATIC_PAGE_PATH);
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
}
