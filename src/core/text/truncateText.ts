/** Cuts `text` to `maxLength` characters and an ellipsis, never inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  // A character is at most two UTF-16 units, so the rest of a long text need not be split.
  const characters = Array.from(text.slice(0, 2 * maxLength + 1));
  if (characters.length <= maxLength) return text;
  return `${characters.slice(0, maxLength).join('').trimEnd()}…`;
}
