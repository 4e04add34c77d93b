const OMISSION_MARK = '\n[…]\n';

/** The share of a truncated text that is taken from its start, which usually names the subject. */
const OPENING_RATIO = 0.25;

/** Shortens `text` to about `maxTokenCount` by omitting its middle. */
export function truncateToTokens(text: string, maxTokenCount: number): string {
  const characters = [...text];
  if (countFittingCharacters(characters, maxTokenCount) === characters.length) return text;

  const openingLength = countFittingCharacters(characters, maxTokenCount * OPENING_RATIO);
  const endingLength = countFittingCharacters(
    [...characters].reverse(),
    maxTokenCount * (1 - OPENING_RATIO),
  );
  const opening = characters.slice(0, openingLength).join('');
  return opening + OMISSION_MARK + characters.slice(characters.length - endingLength).join('');
}

function countFittingCharacters(characters: readonly string[], maxTokenCount: number): number {
  let tokenCount = 0;
  for (const [index, character] of characters.entries()) {
    tokenCount += estimateCharacterTokens(character);
    if (tokenCount > maxTokenCount) return index;
  }
  return characters.length;
}

/**
 * A high estimate, since neither platform's tokenizer is available before a request. English averages
 * four characters a token. Other text can take a token for each UTF-8 byte.
 */
function estimateCharacterTokens(character: string): number {
  return /[a-z ]/i.test(character) ? 1 / 3 : new TextEncoder().encode(character).length;
}
