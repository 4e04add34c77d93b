import { hasValidCheckDigit, listBarcodeForms, parseBarcode } from '@/core/foods/barcode';

test.each([
  '036000291452',
  '0036000291452',
  '00036000291452',
  '0 36000 29145 2',
  ' 0-36000-29145-2\n',
  '０３６０００２９１４５２',
])('%j is the same barcode as its other forms', (input) => {
  expect(parseBarcode(input)).toBe('0036000291452');
});

test('an EAN-8 code keeps its eight digits', () => {
  expect(parseBarcode('96385074')).toBe('96385074');
});

test.each(['', '1234567', '123456789012345', '03600029145x', '../36000291452'])(
  '%j is not a barcode',
  (input) => {
    expect(parseBarcode(input)).toBeNull();
  },
);

test.each([
  ['04252614', '0042100005264'],
  ['01234531', '0012300000451'],
  ['01234543', '0012340000053'],
  ['01234565', '0012345000065'],
])('the UPC-E code %s expands to %s', (upcE, expected) => {
  expect(listBarcodeForms(upcE)).toEqual([upcE, expected]);
});

test('the check digit exposes one mistyped digit', () => {
  expect(hasValidCheckDigit('0036000291452')).toBe(true);
  expect(hasValidCheckDigit('0036000291552')).toBe(false);
});
