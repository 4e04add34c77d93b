/** SQLite has no boolean type. */
export type Flag = 0 | 1;

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

/**
 * A foreign key that is checked at commit, so rows can be written in any order. It does not
 * cascade, because each deleted row needs its own tombstone.
 */
export function referenceTable(tableName: string): string {
  return `references ${tableName} (id) deferrable initially deferred`;
}
