import type { Kysely } from 'kysely';

import type { RowChange } from './rowChange';
import type { RowWriter } from './rowWriter';
import type { Schema } from './schema/tables';

/** What the person at the screen is currently allowed to read. */
export type Viewer = {
  canSeeHidden: boolean;
  /** The blurred entries whose content is shown. */
  revealedEntryIds: readonly string[] | 'all';
};

export const DEFAULT_VIEWER: Viewer = { canSeeHidden: false, revealedEntryIds: [] };

/** For work whose result never reaches a screen, such as saving and indexing. */
export const UNRESTRICTED_VIEWER: Viewer = { canSeeHidden: true, revealedEntryIds: 'all' };

/** A read transaction: one consistent snapshot of the database. */
export type Reader = {
  /** Has no `entries` table, so that entries can only be read through `entryAccess`. */
  db: Kysely<Omit<Schema, 'entries'>>;
  viewer: Viewer;
  /** The start of the transaction, in epoch milliseconds. */
  now: number;
};

/** A write transaction. If its callback throws, nothing is written. */
export type Writer = Reader &
  RowWriter & {
    /** For rows that any device may generate, which must never override an edit or deletion. */
    withLowestClock: () => Writer;
    generateId: () => string;
    /** The journal rows written so far. */
    changes: readonly RowChange[];
    /** For `mergeRows`, which writes rows with the clocks that they already have. */
    logMergedChanges: (changes: readonly RowChange[]) => void;
  };

export type CommitHook = (writer: Writer) => Promise<void>;

/**
 * Wraps a commit hook that writes journal rows. The device that made a merged change has already
 * run the hook, and running it again would turn old values into new edits.
 */
export function skipMergedChanges(runHook: CommitHook): CommitHook {
  return (writer) =>
    runHook({ ...writer, changes: writer.changes.filter((change) => !change.isMerged) });
}
