import fc from 'fast-check';

import { formatItems } from '@/core/checklists/formatItems';
import { parseItems } from '@/core/checklists/parseItems';

import { createItems } from '../../support/checklists';
import { PROPERTY_OPTIONS } from '../../support/properties';

function parseDepths(text) {
  return parseItems(text).map((item) => item.depth);
}

const OPEN_PREFIXES = ['', '- ', '* ', '+ ', '– ', '•', '◦\t', 'o\t', '[ ] ', '[]', '- [ ] ', '☐ '];
const NUMBER_PREFIXES = ['1. ', '12) ', '(3) ', '2.1. ', 'a. ', 'B) ', 'iv. '];

test.each([...OPEN_PREFIXES, ...NUMBER_PREFIXES])('the prefix %j gives an open item', (prefix) => {
  expect(parseItems(`${prefix}Milk`)).toEqual([{ text: 'Milk', depth: 0, isCompleted: false }]);
});

test.each(['[x] ', '[X]', '- [x] ', '-[x] ', '1. [x] ', '✓ ', '☑️ ', '✅'])(
  'the prefix %j gives a completed item',
  (prefix) => {
    expect(parseItems(`${prefix}Milk`)).toEqual([{ text: 'Milk', depth: 0, isCompleted: true }]);
  },
);

test.each([
  '2 eggs',
  '1.5 kg flour',
  '-5 degrees tonight',
  '#home repairs',
  'E. coli results',
  '*urgent* call',
  '[x](https://example.com)',
  '10:30 dentist',
])('%j is kept whole', (line) => {
  expect(parseItems(line)).toEqual([{ text: line, depth: 0, isCompleted: false }]);
});

test('blank lines, rules and bare markers give no items', () => {
  expect(parseItems('\n  \n---\n- \n- [ ]\n')).toEqual([]);
});

test('depth does not depend on the indent unit, the margin or the line ending', () => {
  const depths = [0, 1, 2, 2, 1, 0, 1];
  const unitArbitrary = fc.constantFrom(' ', '  ', '    ', '\t', '\u00A0\u00A0');
  const endingArbitrary = fc.constantFrom('\n', '\r\n', '\r', '\n\n', '\u2028');
  fc.assert(
    fc.property(unitArbitrary, fc.nat(3), endingArbitrary, (unit, margin, lineEnding) => {
      const text = depths.map((depth) => `${unit.repeat(margin + depth)}- Item`).join(lineEnding);
      expect(parseDepths(text)).toEqual(depths);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a large indent adds only one level', () => {
  expect(parseDepths('A\n            B\n  C')).toEqual([0, 1, 1]);
});

test('a Markdown heading is the parent of the lines below it', () => {
  expect(parseDepths('# Shop\n## Dairy\n- Milk\n## Fruit\n- Pears')).toEqual([0, 1, 2, 1, 2]);
});

test('formatted items parse back to the same outline', () => {
  const lines = ['Pack', '  [x] Socks', '    Wool', 'Leave'];

  expect(parseItems(formatItems(createItems(lines)))).toEqual(parseItems(lines.join('\n')));
});
