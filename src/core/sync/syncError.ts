import { UserError } from '@/core/errors/userError';

import { ROOT_DIRECTORY_NAME } from './syncTarget';

const MESSAGES = {
  unreachable: 'The server could not be reached. Check the address and your connection.',
  serverFailure: 'The server had a problem. Try again in a while.',
  missingCors:
    'The server is there, but sends no CORS headers for this app, so the browser may not use it. Add them in the server’s settings.',
  wrongPassword: 'The server did not accept this user name and password.',
  forbidden: 'This user may not read and write that folder. Check its permissions on the server.',
  notWebDav: 'There is no WebDAV folder at that address. Check it, or create the folder first.',
  redirected: 'That address leads on to another one. Enter the folder’s final address.',
  serverFull: 'The server is out of space. Free some there, and sync will carry on.',
  uploadLimit: 'The server refuses uploads of this size. Raise its limit to 20 MB.',
  wrongKey: 'This recovery key does not open the journal in that folder.',
  newerFormat: 'A newer version of Daystrand uses that folder. Update this app to sync.',
  damaged: `A file on the server is missing or was altered, so it was not applied. Restore it, or rename the “${ROOT_DIRECTORY_NAME}” folder there and your devices will fill a new one.`,
  missingSecrets: 'This device no longer has its sync login. Turn sync off and set it up again.',
  deviceFull: 'This device is out of storage. Free some space, and sync will carry on.',
  unexpected: 'Something went wrong while syncing.',
  turnedOff: 'Sync was turned off.',
};

export type SyncFailure = keyof typeof MESSAGES;

export class SyncError extends UserError {
  readonly failure: SyncFailure;

  constructor(failure: SyncFailure, cause?: unknown) {
    super(MESSAGES[failure], { cause });
    this.failure = failure;
  }
}

export function isSyncFailure(error: unknown, ...failures: SyncFailure[]): boolean {
  return error instanceof SyncError && failures.includes(error.failure);
}
