/** Seeded mutations. `random` returns uniform numbers in [0, 1). */

const MAX_MUTATION_COUNT = 3;
const MAX_SPAN_LENGTH = 40;
const MAX_REPEATED_SPAN_LENGTH = 6;

const NUMBER_TEXTS = '0 -1 00 13 32 61 0000 9999 1/0 1e999 99999999999999999999'.split(' ');
const TOKENS = [
  ...'"\'\\/<>[]{}()&%#@!*_`~|:;,=-. \t\r\n\0\u202e\ufeff\ud800',
  ...['__proto__', 'constructor', '%E0%A4', '&#xD800;', '---\n', '💥', 'İ'],
];
const JSON_VALUES = [
  ...[undefined, null, true, 0, -1, 0.5, 1e15, 1e308, '', [], [null], [[]], {}, { toString: 1 }],
  ...['constructor', '0000-00-00', '9999-12-31T23:59:59-12:00', '0001-01-01T00:00:00Z'],
];

const drawIndex = (random, length) => Math.floor(random() * length);
const drawItem = (random, items) => items[drawIndex(random, items.length)];

function applyMutations(random, input, mutateInput) {
  const mutationCount = 1 + drawIndex(random, MAX_MUTATION_COUNT);
  let output = input;
  for (let index = 0; index < mutationCount; index++) output = mutateInput(random, output);
  return output;
}

function replaceMatch(random, text, pattern, replacement) {
  const match = drawItem(random, [...text.matchAll(pattern)]);
  if (!match) return text;
  return text.slice(0, match.index) + replacement + text.slice(match.index + match[0].length);
}

function mutateText(random, text) {
  const start = drawIndex(random, text.length);
  const end = start + drawIndex(random, MAX_SPAN_LENGTH);
  return drawItem(random, [
    text.slice(0, start),
    text.slice(0, start) + text.slice(end),
    text.slice(0, end) + text.slice(start),
    text.slice(0, start) + drawItem(random, TOKENS) + text.slice(start),
    replaceMatch(random, text, /[a-z]+/gi, drawItem(random, TOKENS)),
    replaceMatch(random, text, /\d+/g, drawItem(random, NUMBER_TEXTS)),
    replaceMatch(random, text, /\d/g, drawIndex(random, 10)),
  ]);
}

function mutateJson(random, value) {
  const keys = typeof value === 'object' && value !== null ? Object.keys(value) : [];
  if (keys.length > 0 && random() < 0.92) {
    const key = drawItem(random, keys);
    const copy = Array.isArray(value) ? [...value] : { ...value };
    copy[key] = mutateJson(random, value[key]);
    return copy;
  }
  if (typeof value === 'string' && random() < 0.6) return mutateText(random, value);
  return drawItem(random, JSON_VALUES);
}

function mutateBytes(random, bytes) {
  const start = drawIndex(random, bytes.length);
  return drawItem(random, [
    bytes.slice(0, start),
    bytes.slice().fill(0, start, start + 4),
    bytes.slice().fill(0xff, start, start + 4),
    bytes.slice().fill(drawIndex(random, 256), start, start + 1),
  ]);
}

export function damageText(random, text) {
  return applyMutations(random, text, mutateText);
}

/** Usually keeps the syntax valid and damages the values, which reaches further into a reader. */
export function damageJson(random, json) {
  if (random() < 0.2) return damageText(random, json);
  return JSON.stringify(applyMutations(random, JSON.parse(json), mutateJson)) ?? '';
}

export function damageBytes(random, bytes) {
  return applyMutations(random, bytes, mutateBytes);
}

/** Repeats a short span of `text` to `length` characters, which exposes backtracking and recursion. */
export function repeatSpan(random, text, length) {
  const start = drawIndex(random, text.length);
  const span = drawItem(random, [
    text.slice(start, start + 1 + drawIndex(random, MAX_REPEATED_SPAN_LENGTH)),
    drawItem(random, TOKENS),
  ]);
  return text.slice(0, start) + ''.padEnd(length, span) + text.slice(start);
}
