import { buf as updateChecksum } from 'crc-32';
import { deflateSync } from 'fflate';

import {
  streamFile,
  type FileContent,
  type ReadableFile,
  type WriteChunk,
} from '@/core/files/file';

import {
  DATA_DESCRIPTOR,
  DIRECTORY_HEADER,
  encodeInteger,
  encodeRecord,
  END_RECORD,
  FLAG_DATA_DESCRIPTOR,
  FLAG_UTF8_PATH,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  METHOD_DEFLATED,
  METHOD_STORED,
  toDosDateTime,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
} from './zipFormat';

/** Await each call before making the next. */
export type ZipWriter = {
  addText: (path: string, text: string, modifiedAt: number) => Promise<void>;
  /** Streams `file` without compressing it, since photos and videos are compressed already. */
  addFile: (path: string, file: ReadableFile, modifiedAt: number) => Promise<void>;
};

type EntryName = { path: string; modifiedAt: number };
type EntryHeader = Record<keyof typeof DATA_DESCRIPTOR.fields | 'flags' | 'method', number>;
type WrittenEntry = EntryName & EntryHeader & { headerOffset: number };
type Output = ReturnType<typeof createBufferedOutput>;

export const ZIP_MIME_TYPE = 'application/zip';

const BUFFER_BYTE_COUNT = 1024 * 1024;
// Setting up the compressor costs more than it saves on a shorter text.
const MIN_DEFLATED_BYTE_COUNT = 4096;
const DEFLATE_VERSION = 20;
const ZIP64_VERSION = 45;
// Some readers ignore `FLAG_UTF8_PATH` in an archive that declares an MS-DOS origin.
const UNIX_WRITER_VERSION = 0x300 + ZIP64_VERSION;
const UNIX_FILE_ATTRIBUTES = 0o100644 * 0x10000;
const ZIP64_END_REMAINING_LENGTH = 44;

const textEncoder = new TextEncoder();

/** A zip file of any size, which holds what `addEntries` adds. */
export function streamZip(addEntries: (zip: ZipWriter) => Promise<void>): FileContent {
  return async (writeChunk) => {
    const output = createBufferedOutput(writeChunk);
    const entries: WrittenEntry[] = [];
    await addEntries({
      async addText(path, text, modifiedAt) {
        entries.push(await writeTextEntry(output, { path, modifiedAt }, text));
      },
      async addFile(path, file, modifiedAt) {
        entries.push(await writeFileEntry(output, { path, modifiedAt }, file));
      },
    });

    const directoryOffset = output.getOffset();
    for (const entry of entries) await writeDirectoryHeader(output, entry);
    await writeEndRecords(output, entries.length, directoryOffset);
    await output.flushBuffer();
  };
}

function createBufferedOutput(writeChunk: WriteChunk) {
  const buffer = new Uint8Array(BUFFER_BYTE_COUNT);
  let bufferedCount = 0;
  let offset = 0;

  async function flushBuffer(): Promise<void> {
    if (bufferedCount > 0) await writeChunk(buffer.slice(0, bufferedCount));
    bufferedCount = 0;
  }

  async function writeBytes(bytes: Uint8Array): Promise<void> {
    offset += bytes.length;
    if (bufferedCount + bytes.length > buffer.length) await flushBuffer();
    if (bytes.length > buffer.length) return writeChunk(bytes);
    buffer.set(bytes, bufferedCount);
    bufferedCount += bytes.length;
  }

  return { writeBytes, flushBuffer, getOffset: () => offset };
}

async function writeTextEntry(output: Output, name: EntryName, text: string) {
  const bytes = textEncoder.encode(text);
  const isDeflated = bytes.length >= MIN_DEFLATED_BYTE_COUNT;
  const data = isDeflated ? deflateSync(bytes, { level: 1 }) : bytes;
  const entry = await writeLocalHeader(output, name, {
    flags: FLAG_UTF8_PATH,
    method: isDeflated ? METHOD_DEFLATED : METHOD_STORED,
    checksum: updateChecksum(bytes) >>> 0,
    compressedByteCount: data.length,
    byteCount: bytes.length,
  });
  await output.writeBytes(data);
  return entry;
}

async function writeFileEntry(output: Output, name: EntryName, file: ReadableFile) {
  if (file.byteCount >= MAX_UINT32) throw new Error(`file.byteCount must be under ${MAX_UINT32}.`);
  const entry = await writeLocalHeader(output, name, {
    flags: FLAG_UTF8_PATH | FLAG_DATA_DESCRIPTOR,
    method: METHOD_STORED,
    checksum: 0,
    compressedByteCount: file.byteCount,
    byteCount: file.byteCount,
  });
  await streamFile(file)((chunk) => {
    entry.checksum = updateChecksum(chunk, entry.checksum) >>> 0;
    return output.writeBytes(chunk);
  });
  await output.writeBytes(encodeRecord(DATA_DESCRIPTOR, entry));
  return entry;
}

function getHeaderValues(entry: WrittenEntry, pathLength: number) {
  return {
    ...entry,
    ...toDosDateTime(entry.modifiedAt),
    readerVersion: DEFLATE_VERSION,
    pathLength,
  };
}

async function writeLocalHeader(output: Output, name: EntryName, header: EntryHeader) {
  const entry: WrittenEntry = { ...name, ...header, headerOffset: output.getOffset() };
  const pathBytes = textEncoder.encode(entry.path);
  await output.writeBytes(encodeRecord(LOCAL_HEADER, getHeaderValues(entry, pathBytes.length)));
  await output.writeBytes(pathBytes);
  return entry;
}

async function writeDirectoryHeader(output: Output, entry: WrittenEntry): Promise<void> {
  const pathBytes = textEncoder.encode(entry.path);
  const extraField = entry.headerOffset < MAX_UINT32 ? [] : encodeZip64Offset(entry.headerOffset);
  await output.writeBytes(
    encodeRecord(DIRECTORY_HEADER, {
      ...getHeaderValues(entry, pathBytes.length),
      writerVersion: UNIX_WRITER_VERSION,
      externalAttributes: UNIX_FILE_ATTRIBUTES,
      extraLength: extraField.length,
      headerOffset: Math.min(entry.headerOffset, MAX_UINT32),
    }),
  );
  await output.writeBytes(pathBytes);
  await output.writeBytes(new Uint8Array(extraField));
}

function encodeZip64Offset(headerOffset: number): number[] {
  const data = encodeInteger(headerOffset, 8);
  return [...encodeInteger(ZIP64_EXTRA_FIELD_ID, 2), ...encodeInteger(data.length, 2), ...data];
}

async function writeEndRecords(output: Output, entryCount: number, directoryOffset: number) {
  const endRecordOffset = output.getOffset();
  const directoryLength = endRecordOffset - directoryOffset;
  if (entryCount >= MAX_UINT16 || endRecordOffset >= MAX_UINT32) {
    await output.writeBytes(
      encodeRecord(ZIP64_END_RECORD, {
        remainingLength: ZIP64_END_REMAINING_LENGTH,
        writerVersion: UNIX_WRITER_VERSION,
        readerVersion: ZIP64_VERSION,
        diskEntryCount: entryCount,
        entryCount,
        directoryLength,
        directoryOffset,
      }),
    );
    await output.writeBytes(encodeRecord(ZIP64_LOCATOR, { endRecordOffset, diskCount: 1 }));
  }
  await output.writeBytes(
    encodeRecord(END_RECORD, {
      diskEntryCount: Math.min(entryCount, MAX_UINT16),
      entryCount: Math.min(entryCount, MAX_UINT16),
      directoryLength,
      directoryOffset: Math.min(directoryOffset, MAX_UINT32),
    }),
  );
}
