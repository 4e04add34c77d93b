export const INVALID_BARCODE_MESSAGE = 'Enter the 8 to 14 digits under the bars.';

const EAN_8_LENGTH = 8;
const EAN_13_LENGTH = 13;

/** Pads `digits` to 8 or 13, so that the UPC-A, EAN-13 and GTIN-14 forms of a code are equal. */
export function normalizeBarcode(digits: string): string {
  const significantDigits = digits.replace(/^0+/, '');
  const length = significantDigits.length <= EAN_8_LENGTH ? EAN_8_LENGTH : EAN_13_LENGTH;
  return significantDigits.padStart(length, '0');
}

/** Normalizes a scanned or typed code. Returns `null` if `input` is not a barcode. */
export function parseBarcode(input: string): string | null {
  const digits = input.normalize('NFKC').replace(/[\s\u200b-\u2015-]/g, '');
  return /^\d{8,14}$/.test(digits) ? normalizeBarcode(digits) : null;
}

/** `barcode`, followed by its expansion if it can be a UPC-E code. */
export function listBarcodeForms(barcode: string): string[] {
  if (!/^[01]\d{7}$/.test(barcode)) return [barcode];
  const upcA = expandUpcE(barcode);
  return matchesCheckDigit(upcA) ? [barcode, normalizeBarcode(upcA)] : [barcode];
}

/** Some products really carry a code that fails this test, so it is a hint and not a rule. */
export function hasValidCheckDigit(barcode: string): boolean {
  return listBarcodeForms(barcode).some(matchesCheckDigit);
}

function matchesCheckDigit(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/** The seventh digit of a UPC-E code says where the zeros of its UPC-A form were removed. */
function expandUpcE(upcE: string): string {
  const mode = Number(upcE[6]);
  const checkDigit = upcE.slice(7);
  if (mode <= 2) return `${upcE.slice(0, 3)}${mode}0000${upcE.slice(3, 6)}${checkDigit}`;
  if (mode <= 4) return `${upcE.slice(0, mode + 1)}00000${upcE.slice(mode + 1, 6)}${checkDigit}`;
  return `${upcE.slice(0, 6)}0000${mode}${checkDigit}`;
}
