export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. Statements run in the order in which they are passed. */
export type SqlDriver = {
  execute: (sql: string, parameters?: readonly SqlValue[]) => Promise<unknown[]>;
};

/** Drivers run these on every open. `secure_delete` overwrites deleted text in the file. */
export const CONNECTION_PRAGMAS = 'pragma foreign_keys = on; pragma secure_delete = on;';
