import { buf as updateChecksum } from 'crc-32';
import { Inflate, inflateSync } from 'fflate';

import { UserError } from '@/core/errors/userError';
import type { FileContent, ReadableFile, WriteChunk } from '@/core/files/file';

import {
  decodeInteger,
  decodeRecord,
  DIRECTORY_HEADER,
  END_RECORD,
  FLAG_ENCRYPTED,
  fromDosDateTime,
  getRecordLength,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  METHOD_DEFLATED,
  METHOD_STORED,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
} from './zipFormat';

export type ZipEntry = {
  path: string;
  byteCount: number;
  modifiedAt: number | null;
  /** Rejects with a `UserError` unless the bytes match `byteCount` and the checksum. */
  content: FileContent;
};

type EntryHeader = Record<keyof typeof DIRECTORY_HEADER.fields, number>;
type ReadRange = (start: number, end: number) => Promise<Uint8Array>;
type ChunkDecoder = (chunk: Uint8Array) => Uint8Array;

const READ_AHEAD_BYTE_COUNT = 1024 * 1024;
// Deflate expands at most 1,032 times, so this bounds the memory of one step.
const INFLATE_STEP_BYTE_COUNT = 128 * 1024;
const MAX_DIRECTORY_BYTE_COUNT = 200e6;

const LOCAL_HEADER_LENGTH = getRecordLength(LOCAL_HEADER);
const DIRECTORY_HEADER_LENGTH = getRecordLength(DIRECTORY_HEADER);
const DAMAGED_ENTRY_MESSAGE = 'The file is damaged.';

/** Also true for a zip file whose end is cut off. */
export async function hasZipSignature(file: ReadableFile): Promise<boolean> {
  return decodeRecord(LOCAL_HEADER, await file.readRange(0, LOCAL_HEADER_LENGTH)) !== null;
}

/**
 * Lists the files in `file`, in stored order. It reads the central directory, because a scan for
 * headers would also find those inside a stored .docx.
 */
export async function listZipEntries(file: ReadableFile): Promise<ZipEntry[]> {
  const directory = await readDirectory(file);
  const readRange = createBufferedReader(file);
  const textDecoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < directory.length;) {
    const header = decodeRecord(DIRECTORY_HEADER, directory, offset);
    if (!header) throw createCutOffError(file);
    if (header.flags & FLAG_ENCRYPTED) {
      throw new UserError(`“${file.name}” has a password. Zip its files again without one.`);
    }

    const pathOffset = offset + DIRECTORY_HEADER_LENGTH;
    const extraOffset = pathOffset + header.pathLength;
    applyZip64Field(header, directory.subarray(extraOffset, extraOffset + header.extraLength));
    entries.push({
      path: textDecoder.decode(directory.subarray(pathOffset, extraOffset)).replaceAll('\\', '/'),
      byteCount: header.byteCount,
      modifiedAt: fromDosDateTime(header),
      content: (writeChunk) => streamEntry(readRange, header, writeChunk),
    });
    offset = extraOffset + header.extraLength + header.commentLength;
  }
  return entries.filter(({ path }) => !path.endsWith('/'));
}

export function createCutOffError({ name }: ReadableFile, cause?: unknown): UserError {
  return new UserError(`“${name}” is cut off or damaged. Copy or download it again.`, { cause });
}

async function readDirectory(file: ReadableFile): Promise<Uint8Array> {
  const endRecord = await readEndRecord(file);
  if (!endRecord) throw createCutOffError(file);
  const { directoryOffset, directoryLength, recordOffset } = endRecord;
  // In a cut-off archive, the last end record can be that of a stored zip file.
  if (directoryOffset + directoryLength !== recordOffset) throw createCutOffError(file);
  if (directoryLength > MAX_DIRECTORY_BYTE_COUNT) {
    throw new UserError(`“${file.name}” holds too many files. Split it into smaller zip files.`);
  }
  return file.readRange(directoryOffset, recordOffset);
}

async function readEndRecord(file: ReadableFile) {
  const locatorLength = getRecordLength(ZIP64_LOCATOR);
  // A comment of up to `MAX_UINT16` bytes can follow the end record.
  const tailLength = locatorLength + getRecordLength(END_RECORD) + MAX_UINT16;
  const tailOffset = Math.max(0, file.byteCount - tailLength);
  const tail = await file.readRange(tailOffset, file.byteCount);
  for (let index = tail.length - 1; index >= 0; index--) {
    const endRecord = decodeRecord(END_RECORD, tail, index);
    if (!endRecord) continue;
    const locator = decodeRecord(ZIP64_LOCATOR, tail, index - locatorLength);
    if (!locator) return { ...endRecord, recordOffset: tailOffset + index };

    const recordOffset = locator.endRecordOffset;
    const zip64Record = decodeRecord(ZIP64_END_RECORD, tail, recordOffset - tailOffset);
    return zip64Record && { ...zip64Record, recordOffset };
  }
  return null;
}

/** Replaces the overflowed fields of `header`. Each extra field is an id, a length and data. */
function applyZip64Field(header: EntryHeader, extraFields: Uint8Array): void {
  let offset = 0;
  while (decodeInteger(extraFields, offset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + decodeInteger(extraFields, offset + 2, 2);
    if (offset >= extraFields.length) return;
  }
  const overflowedFields = (['byteCount', 'compressedByteCount', 'headerOffset'] as const).filter(
    (field) => header[field] === MAX_UINT32,
  );
  for (const [index, field] of overflowedFields.entries()) {
    header[field] = decodeInteger(extraFields, offset + 4 + index * 8, 8);
  }
}

/** Serves consecutive small entries from one read of the disk. */
function createBufferedReader(file: ReadableFile): ReadRange {
  let buffer = { offset: 0, bytes: new Uint8Array() };
  return async (start, end) => {
    if (end > file.byteCount) throw new UserError(DAMAGED_ENTRY_MESSAGE);
    if (start < buffer.offset || end > buffer.offset + buffer.bytes.length) {
      const bufferEnd = Math.min(Math.max(end, start + READ_AHEAD_BYTE_COUNT), file.byteCount);
      buffer = { offset: start, bytes: await file.readRange(start, bufferEnd) };
    }
    return buffer.bytes.subarray(start - buffer.offset, end - buffer.offset);
  };
}

async function streamEntry(readRange: ReadRange, header: EntryHeader, writeChunk: WriteChunk) {
  const headerEnd = header.headerOffset + LOCAL_HEADER_LENGTH;
  const localHeader = decodeRecord(LOCAL_HEADER, await readRange(header.headerOffset, headerEnd));
  if (!localHeader) throw new UserError(DAMAGED_ENTRY_MESSAGE);

  const decodeChunk = createChunkDecoder(header);
  const step = header.method === METHOD_STORED ? READ_AHEAD_BYTE_COUNT : INFLATE_STEP_BYTE_COUNT;
  const start = headerEnd + localHeader.pathLength + localHeader.extraLength;
  const end = start + header.compressedByteCount;
  let byteCount = 0;
  let checksum = 0;
  for (let offset = start; offset < end; offset += step) {
    const chunk = decodeChunk(await readRange(offset, Math.min(offset + step, end)));
    byteCount += chunk.length;
    if (byteCount > header.byteCount) break;
    checksum = updateChecksum(chunk, checksum) >>> 0;
    await writeChunk(chunk);
  }
  if (byteCount !== header.byteCount || checksum !== header.checksum) {
    throw new UserError(DAMAGED_ENTRY_MESSAGE);
  }
}

function createChunkDecoder({ method, byteCount, compressedByteCount }: EntryHeader): ChunkDecoder {
  if (method === METHOD_STORED) return (chunk) => chunk;
  if (method !== METHOD_DEFLATED) {
    throw new UserError('The file has an unusual compression. Unpack it and zip it again.');
  }
  // A streaming inflater allocates about 200 KB, which dominates the time for a short note.
  const inflateChunk: ChunkDecoder =
    Math.max(byteCount, compressedByteCount) <= INFLATE_STEP_BYTE_COUNT
      ? (chunk) => inflateSync(chunk, { out: new Uint8Array(byteCount) })
      : createStreamingInflater();
  return (chunk) => {
    try {
      return inflateChunk(chunk);
    } catch (error) {
      throw new UserError(DAMAGED_ENTRY_MESSAGE, { cause: error });
    }
  };
}

function createStreamingInflater(): ChunkDecoder {
  let output: Uint8Array;
  // `push` calls the handler once, before it returns.
  const inflater = new Inflate((data) => (output = data));
  return (chunk) => {
    inflater.push(chunk);
    return output;
  };
}
