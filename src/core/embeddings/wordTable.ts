/**
 * The word table's file is used in place, so loading it parses nothing. Integers are little-endian.
 *
 * | Section  | Content                                                                    |
 * | -------- | -------------------------------------------------------------------------- |
 * | header   | 3 uint32: checksum of the vectors, form count, byte count of the text      |
 * | formEnds | 1 uint32 per form: the offset in the text at which it ends                 |
 * | formRows | 1 uint32 per form: its row in the vectors, shared with its other inflections |
 * | text     | The ASCII of all word forms, sorted and without separators                 |
 * | vectors  | `DIMENSION_COUNT` int8 per row. A vector's length is its word's weight     |
 */
import { DIMENSION_COUNT } from './embedder';

export type WordTable = { checksum: number; findVector: (form: string) => Int8Array | null };

type WordTableContent = { checksum: number; rowByForm: Map<string, number>; vectors: Int8Array };

const HEADER_LENGTH = 3;

/** Returns the sections of the file, in order. */
export function encodeWordTable({ checksum, rowByForm, vectors }: WordTableContent): Uint8Array[] {
  const forms = [...rowByForm.keys()].sort();
  const text = new TextEncoder().encode(forms.join(''));
  const header = Uint32Array.of(checksum, forms.length, text.length);
  let offset = 0;
  const formEnds = Uint32Array.from(forms, (form) => (offset += form.length));
  const formRows = Uint32Array.from(forms, (form) => rowByForm.get(form) ?? 0);
  return [header, formEnds, formRows, text, vectors].map(({ buffer }) => new Uint8Array(buffer));
}

export function openWordTable(buffer: ArrayBuffer): WordTable {
  const header = new Uint32Array(buffer, 0, HEADER_LENGTH);
  const [checksum = 0, formCount = 0, textByteCount = 0] = header;
  const formEnds = new Uint32Array(buffer, getEndOffset(header), formCount);
  const formRows = new Uint32Array(buffer, getEndOffset(formEnds), formCount);
  const text = new Uint8Array(buffer, getEndOffset(formRows), textByteCount);
  const vectors = new Int8Array(buffer, getEndOffset(text));

  function compareWithForm(form: string, formIndex: number): number {
    const start = formEnds[formIndex - 1] ?? 0;
    const length = (formEnds[formIndex] ?? 0) - start;
    for (let index = 0; index < length && index < form.length; index++) {
      const difference = form.charCodeAt(index) - (text[start + index] ?? 0);
      if (difference !== 0) return difference;
    }
    return form.length - length;
  }

  function findVector(form: string): Int8Array | null {
    let low = 0;
    let high = formCount - 1;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (compareWithForm(form, middle) > 0) low = middle + 1;
      else high = middle;
    }
    if (compareWithForm(form, low) !== 0) return null;
    const start = (formRows[low] ?? 0) * DIMENSION_COUNT;
    return vectors.subarray(start, start + DIMENSION_COUNT);
  }

  return { checksum, findVector };
}

function getEndOffset({ byteOffset, byteLength }: ArrayBufferView): number {
  return byteOffset + byteLength;
}
