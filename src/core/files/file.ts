export type Bytes = Uint8Array<ArrayBuffer>;

/** A file of any size that is read in parts. */
export type ReadableFile = {
  name: string;
  /** Empty if unknown. */
  mimeType: string;
  byteCount: number;
  /** When a picked file was last changed, in epoch milliseconds. */
  modifiedAt?: number;
  /** Reads from `start` up to `end`, exclusive. The result is shorter at the end of the file. */
  readRange: (start: number, end: number) => Promise<Bytes>;
};

/** An address that an image or video view can load until `release` is called. */
export type UriHandle = { uri: string; release: () => void };

/** A file on this device. */
export type LocalFile = ReadableFile & { acquireUri: () => UriHandle };

/** A file that the user supplied. `dispose` deletes the temporary copy that a phone makes of it. */
export type PickedFile = LocalFile & { dispose: () => void };

export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

/** Produces the bytes of a file by awaiting `writeChunk` for each chunk in order. */
export type FileContent = (writeChunk: WriteChunk) => Promise<void>;

export const BINARY_MIME_TYPE = 'application/octet-stream';

const CHUNK_BYTE_COUNT = 2 * 1024 * 1024;

/** Reads all of `file` into memory. Check `file.byteCount` against a limit first. */
export function readBytes(file: ReadableFile): Promise<Bytes> {
  return file.readRange(0, file.byteCount);
}

/** Reads all of `file` as UTF-8. Check `file.byteCount` against a limit first. */
export async function readText(file: ReadableFile): Promise<string> {
  return new TextDecoder().decode(await readBytes(file));
}

/** Calls `run` with an address of `file`, which stays valid until `run` settles. */
export function withFileUri<Result>(
  file: LocalFile,
  run: (uri: string) => Promise<Result>,
): Promise<Result> {
  const { uri, release } = file.acquireUri();
  return run(uri).finally(release);
}

/** The bytes of `file`, with one chunk in memory at a time. */
export function streamFile(file: ReadableFile): FileContent {
  return async (writeChunk) => {
    for (let start = 0; start < file.byteCount; start += CHUNK_BYTE_COUNT) {
      const end = Math.min(start + CHUNK_BYTE_COUNT, file.byteCount);
      const chunk = await file.readRange(start, end);
      if (chunk.length !== end - start) {
        throw new Error(`readRange(${start}, ${end}) returned ${chunk.length} bytes.`);
      }
      await writeChunk(chunk);
    }
  };
}

/** The UTF-8 bytes of `text`. */
export function streamText(text: string): FileContent {
  return (writeChunk) => writeChunk(new TextEncoder().encode(text));
}
