const CONFLICT_SEPARATOR = '\n\n---\n\n*Edited in two places. The other version:*\n\n';

/** Combines two concurrent edits of one text so that neither is lost. */
export function mergeTexts(newer: string, older: string, separator = CONFLICT_SEPARATOR): string {
  if (newer.includes(older)) return newer;
  if (older.includes(newer)) return older;
  return newer + separator + older;
}
