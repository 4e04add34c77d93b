/**
 * Wraps `label` into one or two lines of about `lineLength` characters. It breaks after the
 * separator nearest the middle if both lines then fit, and otherwise favours the tag's own name.
 */
export function wrapBubbleLabel(label: string, lineLength: number): string[] {
  const characters = [...label];
  if (characters.length <= lineLength) return [label];

  const splitAt = (index: number) =>
    [characters.slice(0, index), characters.slice(index)].map((line) => line.join('').trim());
  const getLongerLength = (index: number) => Math.max(index, characters.length - index);
  const [balancedIndex] = characters
    .flatMap((character, index) => (/[-_/ ]/.test(character) ? [index + 1] : []))
    .filter((index) => getLongerLength(index) <= lineLength)
    .sort((left, right) => getLongerLength(left) - getLongerLength(right));

  const nameIndex = characters.lastIndexOf('/') + 1;
  const middleIndex = Math.min(lineLength - 1, Math.ceil(characters.length / 2));
  return splitAt(balancedIndex ?? (nameIndex > 0 ? nameIndex : middleIndex));
}
