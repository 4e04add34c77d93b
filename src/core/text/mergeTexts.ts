export const CONFLICT_SEPARATOR = '\n\n---\n\n*Edited in two places. The other version:*\n\n';

/**
 * Combines two concurrent edits of one text so that neither is lost. Either may be a combination
 * already, and a version that both contain appears once.
 */
export function mergeTexts(newer: string, older: string, separator = CONFLICT_SEPARATOR): string {
  if (older.includes(newer)) return older;
  const missingVersions = older.split(separator).filter((version) => !newer.includes(version));
  return [newer, ...missingVersions].join(separator);
}
