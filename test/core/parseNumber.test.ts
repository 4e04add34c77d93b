import { parseNumber } from '@/core/text/parseNumber';

test.each([
  ['93.5', 93.5],
  ['93,5', 93.5],
  [' 93 ', 93],
  [',5', 0.5],
  ['0,125', 0.125],
  ['−4', -4],
  ['９３', 93],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1\u00a0234,5', 1234.5],
  ['1’234', 1234],
  ['1,234,567', 1234567],
])('%p is %p', (text, value) => {
  expect(parseNumber(text)).toEqual({ status: 'valid', value });
});

test.each(['93x', '1e3', '0x10', '1.2.3', '12 34', '-', 'Infinity', '9'.repeat(30)])(
  '%p is refused',
  (text) => {
    expect(parseNumber(text).status).toBe('invalid');
  },
);

test('three digits after a foreign separator are ambiguous', () => {
  expect(parseNumber('1,250', '.')).toEqual({
    status: 'invalid',
    message: '1,250 is unclear. Type 1250 or 1.250.',
  });
});

test('three digits after the locale’s own separator are decimals', () => {
  expect(parseNumber('1,250', ',')).toEqual({ status: 'valid', value: 1.25 });
});

test('blank text is empty, not zero', () => {
  expect(parseNumber('  ')).toEqual({ status: 'empty' });
});
