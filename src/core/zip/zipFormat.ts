// The records of a zip file, as section 4.3 of PKWARE's APPNOTE defines them.
import type { Bytes } from '@/core/files/file';

/** The little-endian fields that follow `signature`, in order, with the byte count of each. */
type RecordLayout<Field extends string> = { signature: number; fields: Record<Field, number> };

export const METHOD_STORED = 0;
export const METHOD_DEFLATED = 8;

export const FLAG_ENCRYPTED = 0x1;
export const FLAG_DATA_DESCRIPTOR = 0x8;
export const FLAG_UTF8_PATH = 0x800;

/** A field with its maximum value is continued in a Zip64 record. */
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;

export const ZIP64_EXTRA_FIELD_ID = 1;

const SIGNATURE_LENGTH = 4;
const CONTENT_FIELDS = { checksum: 4, compressedByteCount: 4, byteCount: 4 };
const HEADER_FIELDS = {
  readerVersion: 2,
  flags: 2,
  method: 2,
  dosTime: 2,
  dosDate: 2,
  ...CONTENT_FIELDS,
  pathLength: 2,
  extraLength: 2,
};

export const LOCAL_HEADER = { signature: 0x04034b50, fields: HEADER_FIELDS };

export const DATA_DESCRIPTOR = { signature: 0x08074b50, fields: CONTENT_FIELDS };

export const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  fields: {
    writerVersion: 2,
    ...HEADER_FIELDS,
    commentLength: 2,
    diskNumber: 2,
    internalAttributes: 2,
    externalAttributes: 4,
    headerOffset: 4,
  },
};

export const ZIP64_END_RECORD = {
  signature: 0x06064b50,
  fields: {
    remainingLength: 8,
    writerVersion: 2,
    readerVersion: 2,
    diskNumber: 4,
    directoryDiskNumber: 4,
    diskEntryCount: 8,
    entryCount: 8,
    directoryLength: 8,
    directoryOffset: 8,
  },
};

export const ZIP64_LOCATOR = {
  signature: 0x07064b50,
  fields: { diskNumber: 4, endRecordOffset: 8, diskCount: 4 },
};

export const END_RECORD = {
  signature: 0x06054b50,
  fields: {
    diskNumber: 2,
    directoryDiskNumber: 2,
    diskEntryCount: 2,
    entryCount: 2,
    directoryLength: 4,
    directoryOffset: 4,
    commentLength: 2,
  },
};

export function getRecordLength({ fields }: RecordLayout<string>): number {
  return Object.values(fields).reduce((sum, length) => sum + length, SIGNATURE_LENGTH);
}

export function encodeInteger(value: number, length: number): number[] {
  const bytes = [];
  for (let rest = value; bytes.length < length; rest = Math.floor(rest / 256)) {
    bytes.push(rest % 256);
  }
  return bytes;
}

export function decodeInteger(bytes: Uint8Array, offset: number, length: number): number {
  let value = 0;
  for (let index = offset + length - 1; index >= offset; index--) {
    value = value * 256 + (bytes[index] ?? 0);
  }
  return value;
}

/** Fields that are absent from `values` are 0. */
export function encodeRecord<Field extends string>(
  { signature, fields }: RecordLayout<Field>,
  values: Partial<Record<NoInfer<Field>, number>>,
): Bytes {
  const bytes = encodeInteger(signature, SIGNATURE_LENGTH);
  for (const field in fields) bytes.push(...encodeInteger(values[field] ?? 0, fields[field]));
  return new Uint8Array(bytes);
}

/** Returns `null` unless a whole record of `layout` starts at `offset`. */
export function decodeRecord<Field extends string>(
  { signature, fields }: RecordLayout<Field>,
  bytes: Uint8Array,
  offset = 0,
): Record<Field, number> | null {
  if (decodeInteger(bytes, offset, SIGNATURE_LENGTH) !== signature) return null;
  const values = { ...fields };
  let fieldOffset = offset + SIGNATURE_LENGTH;
  for (const field in fields) {
    values[field] = decodeInteger(bytes, fieldOffset, fields[field]);
    fieldOffset += fields[field];
  }
  return fieldOffset <= bytes.length ? values : null;
}

type DosDateTime = { dosDate: number; dosTime: number };

const FIRST_DOS_YEAR = 1980;
const MAX_DOS_YEAR_OFFSET = 127;

/** A zip file stores local time, in steps of two seconds. */
export function toDosDateTime(instant: number): DosDateTime {
  const date = new Date(instant);
  const year = Math.min(Math.max(date.getFullYear() - FIRST_DOS_YEAR, 0), MAX_DOS_YEAR_OFFSET);
  return {
    dosDate: (year << 9) | ((date.getMonth() + 1) << 5) | date.getDate(),
    dosTime: (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1),
  };
}

/** Returns `null` for 1980, which programs write when they have no date. */
export function fromDosDateTime({ dosDate, dosTime }: DosDateTime): number | null {
  const year = FIRST_DOS_YEAR + (dosDate >> 9);
  if (year === FIRST_DOS_YEAR) return null;
  const date = new Date(year, ((dosDate >> 5) & 0xf) - 1, dosDate & 0x1f);
  return date.setHours(dosTime >> 11, (dosTime >> 5) & 0x3f, (dosTime & 0x1f) * 2);
}
