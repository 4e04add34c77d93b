/** An expected failure whose `message` is written for the user. `field` names the invalid input. */
export class UserError extends Error {
  readonly field: string | undefined;

  constructor(message: string, options: { field?: string; cause?: unknown } = {}) {
    super(message, { cause: options.cause });
    this.name = 'UserError';
    this.field = options.field;
  }
}

// In a browser, SQLite reports an exceeded quota as an I/O error.
const STORAGE_FULL_PATTERN =
  /SQLITE_FULL|SQLITE_IOERR|disk is full|QuotaExceeded|ENOSPC|no space left|enough space|out of space/i;

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(error));
}

/** Converts any thrown value to a sentence that is safe to show to the user. */
export function describeError(error: unknown): string {
  if (error instanceof UserError) return error.message;
  if (isStorageFullError(error)) {
    return 'Not saved: this device seems to be out of storage. Free some space and try again.';
  }
  return 'That did not work, and nothing was changed. Please try again.';
}

/** `describeError` for work that may be partly done, so it does not say that nothing changed. */
export function describeCause(error: unknown, fallbackMessage: string): string {
  if (error instanceof UserError) return error.message;
  return isStorageFullError(error)
    ? 'This device is out of storage. Free some space and try again.'
    : fallbackMessage;
}

/** Returns the message of `error` if it is a `UserError` about `field`. */
export function getFieldError(error: unknown, field: string): string | undefined {
  return error instanceof UserError && error.field === field ? error.message : undefined;
}
