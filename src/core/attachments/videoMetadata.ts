import type { ReadableFile } from '@/core/files/file';

/** A box of an MP4 or QuickTime file, as offsets into the file. */
type Box = { type: string; start: number; contentStart: number; end: number };

const CONTAINER_TYPES = ['moov', 'trak'];
// Android records the location in `udta`, iOS in `meta`, and editors copy it as XMP into `uuid`.
const METADATA_TYPES = ['udta', 'meta', 'uuid'];

const TYPE_OFFSET = 4;
const HEADER_LENGTH = 8;
const EXTENDED_HEADER_LENGTH = 16;
const SIZE_TO_END = 0;
const SIZE_EXTENDED = 1;

async function readBox(file: ReadableFile, start: number, limit: number): Promise<Box | null> {
  const header = await file.readRange(start, Math.min(start + EXTENDED_HEADER_LENGTH, limit));
  if (header.length < HEADER_LENGTH) return null;

  const view = new DataView(header.buffer, header.byteOffset, header.length);
  let size = view.getUint32(0);
  let headerLength = HEADER_LENGTH;
  if (size === SIZE_TO_END) {
    size = limit - start;
  } else if (size === SIZE_EXTENDED && header.length === EXTENDED_HEADER_LENGTH) {
    size = Number(view.getBigUint64(HEADER_LENGTH));
    headerLength = EXTENDED_HEADER_LENGTH;
  }
  if (size < headerLength) return null;

  const type = String.fromCharCode(...header.subarray(TYPE_OFFSET, HEADER_LENGTH));
  return { type, start, contentStart: start + headerLength, end: Math.min(start + size, limit) };
}

async function findMetadataBoxes(file: ReadableFile, start: number, end: number): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let box = await readBox(file, start, end); box; box = await readBox(file, box.end, end)) {
    if (METADATA_TYPES.includes(box.type)) boxes.push(box);
    if (CONTAINER_TYPES.includes(box.type)) {
      boxes.push(...(await findMetadataBoxes(file, box.contentStart, box.end)));
    }
  }
  return boxes;
}

/** Overwrites the part of `box` that lies in `chunk` with a zeroed `free` box. */
function eraseBox(chunk: Uint8Array, chunkStart: number, box: Box): void {
  const fillRange = (value: number, start: number, end: number) =>
    chunk.fill(value, Math.max(0, start - chunkStart), Math.max(0, end - chunkStart));

  [...'free'].forEach((character, index) => {
    const offset = box.start + TYPE_OFFSET + index;
    fillRange(character.charCodeAt(0), offset, offset + 1);
  });
  fillRange(0, box.contentStart, box.end);
}

/**
 * A view of an MP4 or QuickTime video without its metadata. Sizes are kept, so the offsets of the
 * frames stay valid. A file of another format is read unchanged.
 */
export async function eraseVideoMetadata(file: ReadableFile): Promise<ReadableFile> {
  const { name, mimeType, byteCount } = file;
  const boxes = await findMetadataBoxes(file, 0, byteCount);

  async function readRange(start: number, end: number) {
    const chunk = await file.readRange(start, end);
    for (const box of boxes) eraseBox(chunk, start, box);
    return chunk;
  }

  return { name, mimeType, byteCount, readRange };
}
