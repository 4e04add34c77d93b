const VULGAR_FRACTION = '[¼-¾⅐-⅞]';
const FRACTION = String.raw`(?:\d+/\d+|${VULGAR_FRACTION})`;

/** The source of a pattern for one number in a normalized line: "1 1/2", "1½", "¾" or "0.5". */
export const NUMBER = String.raw`(?:\d+ ${FRACTION}|\d*${FRACTION}|\d*\.\d+|\d+)`;

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** Applied in order. */
const REWRITES: [pattern: RegExp, replacement: string][] = [
  [/⁄/g, '/'],
  // Before g or ml, three digits are thousands ("1,000 g"). Any other comma is decimal ("1,5 kg").
  [/\b([1-9])[.,](\d{3})(?= ?(?:g|gr|gra?m\w*|ml)\b)/gi, '$1$2'],
  [/\b([1-9]) 000\b/g, '$1000'],
  // "1 500 g" is grouped digits, unless a container follows. "2 400 g" stays a count and a size.
  [
    /^1 (\d{3})(?= ?(?:g|ml)\b(?! (?:bag|block|bottle|box|can|carton|jar|pack\w*|pot|tin|tub)\b))/i,
    '1$1',
  ],
  [/(\d),(\d)/g, '$1.$2'],
  // Mixed numbers: "1-1/2" and "1 and 1/2", but not the range "1/4-1/2".
  [new RegExp(String.raw`(?<![\d/.])(\d+) ?(?:-|and|&|\+) ?(${FRACTION})`, 'gi'), '$1 $2'],
  // "200g" and "14-oz"
  [new RegExp(String.raw`(\d|${VULGAR_FRACTION})-?(?=\p{L})`, 'gu'), '$1 '],
  // "2x400 g"
  [/(\d) ?[x×] ?(?=\d)/gi, '$1 x '],
  // "200 g/7 oz"
  [new RegExp(String.raw`([\p{L}.]) ?/ ?(?=${NUMBER})`, 'gu'), '$1 / '],
  [/^half (?:of )?an? /i, '½ '],
  [/^an? (?!few|little|couple|bit|lot)/i, '1 '],
  // A count and a size: "2 14 oz cans" and "400 g can".
  [/^(\d+) ([\d.]+ \p{L})/u, '$1 x $2'],
  [/^([\d.]+ (?:g|ml|oz\.?|ounces?) (?:can|tin|jar|pack|packet|package) )/i, '1 x $1'],
];

/** Rewrites the amounts in `line` to the spellings that parse-ingredient reads correctly. */
export function normalizeAmounts(line: string): string {
  const text = line
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^[a-z]+(?= (?!spice))/i, (word) => {
      const index = NUMBER_WORDS.indexOf(word.toLowerCase());
      return index === -1 ? word : String(index + 1);
    });
  return REWRITES.reduce((result, [pattern, value]) => result.replace(pattern, value), text);
}
