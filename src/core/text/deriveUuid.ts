import { v5 as createNameUuid } from 'uuid';

/** The same UUID for the same `text`. It passes bytes, because `uuid` throws on a lone surrogate. */
export function deriveUuid(text: string, namespace: string | Uint8Array): string {
  return createNameUuid(new TextEncoder().encode(text), namespace);
}
