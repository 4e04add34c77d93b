/** Wraps `label` into two lines if it is longer than `lineLength`. The view truncates each line. */
export function wrapBubbleLabel(label: string, lineLength: number): string[] {
  const characters = [...label];
  if (characters.length <= lineLength) return [label];
  const index = findBreakIndex(characters, lineLength);
  return [characters.slice(0, index), characters.slice(index)].map((line) => line.join('').trim());
}

function findBreakIndex(characters: readonly string[], lineLength: number): number {
  const getLongerLineLength = (index: number) => Math.max(index, characters.length - index);
  const [balancedIndex] = characters
    .flatMap((character, index) => (/[-_/ ]/.test(character) ? [index + 1] : []))
    .sort((left, right) => getLongerLineLength(left) - getLongerLineLength(right));

  if (balancedIndex === undefined) return Math.min(lineLength, Math.ceil(characters.length / 2));
  if (getLongerLineLength(balancedIndex) <= lineLength) return balancedIndex;
  // If something must be truncated, it is the path and not the tag's own name.
  return characters.includes('/') ? characters.lastIndexOf('/') + 1 : balancedIndex;
}
