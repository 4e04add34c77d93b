/** Matches one character of a token in folded text, as FTS5's `ascii` tokenizer defines it. */
export const TOKEN_CHARACTER = '[a-z0-9\\u0080-\\uffff]';
export const SEPARATOR_CHARACTER = '[^a-z0-9\\u0080-\\uffff]';

const TOKEN_PATTERN = new RegExp(`${TOKEN_CHARACTER}+`, 'g');
const NON_ASCII_OR_CONTROL = /[^ -~\n]/gu;
const WORD_CHARACTER = /[\p{L}\p{N}\p{M}]/u;

/** Latin, Greek and Cyrillic accents, Hebrew points, and Arabic vowel signs with the tatweel. */
const DIACRITICS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]|\u0640/g;

/** The soft hyphen, zero-width joiners, variation selectors and emoji skin tones. */
const IGNORED_CHARACTER = /\u00ad|\u200c|\u200d|[\ufe00-\ufe0f]|[\u{1f3fb}-\u{1f3ff}]/u;

/** Thai, Lao, Tibetan, Myanmar, Khmer, kana and Han, which are written without spaces. */
const SINGLE_CHARACTER_TOKENS =
  /[\u0e00-\u109f\u1780-\u17ff\u3005-\u30ff\u3400-\u9fff\u{20000}-\u{3ffff}]/gu;
const EMOJI = /[\u2600-\u27bf\u2b50\u{1f000}-\u{1faff}]/u;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Partial<Record<string, string>> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  þ: 'th',
};

const foldedCharacters = new Map<string, string>();

/**
 * The form in which text is indexed and queried: without letter case or accents, and with a space
 * around each character of a script that has none. Each character is folded on its own.
 */
export function foldText(text: string): string {
  return text.replace(NON_ASCII_OR_CONTROL, getFoldedCharacter).toLowerCase();
}

export function listTokens(text: string): string[] {
  return foldText(text).match(TOKEN_PATTERN) ?? [];
}

/** Maps each offset in `foldText(text)`, including its end, to the offset in `text`. */
export function listSourceOffsets(text: string): number[] {
  const sourceOffsets: number[] = [];
  let offset = 0;
  for (const character of text) {
    const foldedLength = getFoldedCharacter(character).length;
    for (let index = 0; index < foldedLength; index++) sourceOffsets.push(offset);
    offset += character.length;
  }
  sourceOffsets.push(offset);
  return sourceOffsets;
}

function getFoldedCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = foldCharacter(character);
    foldedCharacters.set(character, folded);
  }
  return folded;
}

function foldCharacter(character: string): string {
  if (IGNORED_CHARACTER.test(character)) return '';
  if (EMOJI.test(character)) return ` ${character} `;
  if (!WORD_CHARACTER.test(character)) return ' ';
  // The round trip through upper case turns ß into ss, ς into σ and ı into i.
  const lowerCase = character.normalize('NFKD').toLowerCase().toUpperCase().toLowerCase();
  const letters = lowerCase.replace(DIACRITICS, '');
  return BASE_LETTERS[letters] ?? letters.replace(SINGLE_CHARACTER_TOKENS, ' $& ');
}
