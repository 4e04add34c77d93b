/** `formatCount(2, 'reply', 'replies')` returns "2 replies". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}
