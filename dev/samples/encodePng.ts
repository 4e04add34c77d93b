export type Rgb = readonly [number, number, number];

/** `pixels` holds one index into `palette` for each pixel, row by row. */
export type IndexedImage = { width: number; height: number; palette: Rgb[]; pixels: Uint8Array };

const SIGNATURE = [137, 80, 78, 71, 13, 10, 26, 10];
// Bit depth 8, indexed colour, and the default compression, filter and interlace methods.
const FORMAT = [8, 3, 0, 0, 0];
const ZLIB_HEADER = [0x78, 0x01];
const ADLER_MODULUS = 65521;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

function concatBytes(parts: ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function computeAdler32(bytes: Uint8Array): number {
  let low = 1;
  let high = 0;
  bytes.forEach((byte) => {
    low = (low + byte) % ADLER_MODULUS;
    high = (high + low) % ADLER_MODULUS;
  });
  return (high << 16) | low;
}

function encodeChunk(type: string, parts: ArrayLike<number>[]): Uint8Array {
  const body = concatBytes([new TextEncoder().encode(type), ...parts]);
  const crc = ~body.reduce((sum, byte) => (CRC_TABLE[(sum ^ byte) & 255] ?? 0) ^ (sum >>> 8), -1);
  return concatBytes([encodeUint32(body.length - type.length), body, encodeUint32(crc)]);
}

function encodeStoredBlock(bytes: Uint8Array, isFinal: boolean): Uint8Array {
  const { length } = bytes;
  return concatBytes([[Number(isFinal), length, length >> 8, ~length, ~length >> 8], bytes]);
}

/** Encodes a PNG without compression, so that it runs alike in Node, a browser and Hermes. */
export function encodePng({ width, height, palette, pixels }: IndexedImage): Uint8Array {
  const scanlines = Array.from({ length: height }, (_, y) =>
    concatBytes([[0], pixels.subarray(y * width, (y + 1) * width)]),
  );
  const blocks = scanlines.map((scanline, y) => encodeStoredBlock(scanline, y === height - 1));
  const checksum = encodeUint32(computeAdler32(concatBytes(scanlines)));
  return concatBytes([
    SIGNATURE,
    encodeChunk('IHDR', [encodeUint32(width), encodeUint32(height), FORMAT]),
    encodeChunk('PLTE', palette),
    encodeChunk('IDAT', [ZLIB_HEADER, ...blocks, checksum]),
    encodeChunk('IEND', []),
  ]);
}
