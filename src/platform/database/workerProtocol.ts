import type { SqlValue } from '@/core/database/sqlDriver';

export type WorkerRequest = { sql: string; parameters: readonly SqlValue[] };

/** The worker answers requests in the order in which they were sent. */
export type WorkerResponse = { rows: unknown[] } | { errorMessage: string; isUserError?: boolean };
