import type { KyselyPlugin } from 'kysely';

import type { Clock } from '@/core/time/clock';

import { advanceDeviceClock, LOWEST_CLOCK, type HybridClock } from './hybridClock';
import { createQueryBuilder } from './queryBuilder';
import type { RowChange } from './rowChange';
import { createRowWriter } from './rowWriter';
import { runMigrations } from './runMigrations';
import type { SqlDriver } from './sqlDriver';
import { trackReadTables, trackWrittenTables } from './tableTracking';
import {
  DEFAULT_VIEWER,
  type CommitHook,
  type Reader,
  type Viewer,
  type Writer,
} from './transaction';

export type Commit = { tableNames: string[]; changes: readonly RowChange[] };

/** Transactions run one at a time, so awaiting one inside another deadlocks. */
export type Database = {
  /** Adds the tables that `run` reads to `options.tableNames`. */
  read: <Result>(
    run: (reader: Reader) => Promise<Result>,
    options?: { viewer?: Viewer; tableNames?: Set<string> },
  ) => Promise<Result>;
  write: <Result>(
    run: (writer: Writer) => Promise<Result>,
    options?: { viewer?: Viewer },
  ) => Promise<Result>;
  /** Calls `listener` after each commit in this window. Returns the unsubscribe function. */
  subscribe: (listener: (commit: Commit) => void) => () => void;
};

export type DatabaseOptions = {
  sqlDriver: SqlDriver;
  clock: Clock;
  generateId: () => string;
  /** Run in order at the end of each write, to derive data from `writer.changes`. */
  beforeCommitHooks: readonly CommitHook[];
};

export async function openDatabase(options: DatabaseOptions): Promise<Database> {
  const { sqlDriver, clock, generateId, beforeCommitHooks } = options;
  const queryBuilder = createQueryBuilder(sqlDriver);
  const listeners = new Set<(commit: Commit) => void>();
  await runMigrations(queryBuilder);

  const createTransaction = (plugin: KyselyPlugin) => queryBuilder.withPlugin(plugin).transaction();

  return {
    read(run, { viewer = DEFAULT_VIEWER, tableNames = new Set<string>() } = {}) {
      return createTransaction(trackReadTables(tableNames))
        .setAccessMode('read only')
        .execute((db) => run({ db: db.$omitTables<'entries'>(), viewer, now: clock.now() }));
    },

    async write(run, { viewer = DEFAULT_VIEWER } = {}) {
      const tableNames = new Set<string>();
      const changes: RowChange[] = [];

      const result = await createTransaction(trackWrittenTables(tableNames)).execute(async (db) => {
        const now = clock.now();
        let transactionClock: Promise<HybridClock> | undefined;
        const getClock = () => (transactionClock ??= advanceDeviceClock(db, now));
        const writer: Writer = {
          ...createRowWriter(db, getClock, changes),
          db: db.$omitTables<'entries'>(),
          viewer,
          now,
          withLowestClock: () => ({
            ...writer,
            ...createRowWriter(db, () => Promise.resolve(LOWEST_CLOCK), changes),
          }),
          generateId,
          changes,
          logMergedChanges(mergedChanges) {
            for (const change of mergedChanges) changes.push({ ...change, isMerged: true });
          },
        };
        const runResult = await run(writer);
        for (const runHook of beforeCommitHooks) await runHook(writer);
        return runResult;
      });

      if (tableNames.size > 0) {
        for (const listener of listeners) listener({ tableNames: [...tableNames], changes });
      }
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
