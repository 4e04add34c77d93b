import { sha1 } from '@noble/hashes/legacy.js';
import { parse as parseUuid, stringify as formatUuid } from 'uuid';

const VERSION_BYTE_INDEX = 6;
const VARIANT_BYTE_INDEX = 8;

const textEncoder = new TextEncoder();

/** The version 5 UUID of `text`. The SHA-1 in `uuid` is several times slower, which imports feel. */
export function deriveUuid(text: string, namespace: string | Uint8Array): string {
  const namespaceBytes = typeof namespace === 'string' ? parseUuid(namespace) : namespace;
  const bytes = sha1.create().update(namespaceBytes).update(textEncoder.encode(text)).digest();
  bytes[VERSION_BYTE_INDEX] = ((bytes[VERSION_BYTE_INDEX] ?? 0) & 0x0f) | 0x50;
  bytes[VARIANT_BYTE_INDEX] = ((bytes[VARIANT_BYTE_INDEX] ?? 0) & 0x3f) | 0x80;
  return formatUuid(bytes);
}
