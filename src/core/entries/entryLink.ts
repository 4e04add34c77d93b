export const APP_LINK_PREFIX = 'daystrand://';

export function getEntryLink(entryId: string, prefix = APP_LINK_PREFIX): string {
  return `${prefix}entry/${entryId}`;
}
