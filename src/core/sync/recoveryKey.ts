import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { Device } from '@/core/device/device';
import { UserError } from '@/core/errors/userError';
import type { Bytes } from '@/core/files/file';
import {
  formatRecoveryCode,
  generateRecoveryCode,
  normalizeRecoveryCode,
} from '@/core/lock/recoveryCode';

/** 260 random bits. */
const KEY_LENGTH = 52;

const KEY_PATTERN = /[A-Z2-9]{4}(-[A-Z2-9]{4}){12}/;

export function generateRecoveryKey(device: Pick<Device, 'getRandomBytes'>): string {
  return generateRecoveryCode(device, KEY_LENGTH);
}

/** Accepts any letter case and separators, or the key inside other text, such as its saved file. */
export function parseRecoveryKey(text: string): string {
  const characters = normalizeRecoveryCode(KEY_PATTERN.exec(text)?.[0] ?? text);
  if (characters.length !== KEY_LENGTH) {
    const message =
      characters === ''
        ? 'Enter the recovery key.'
        : `A recovery key has ${KEY_LENGTH} letters and digits. This has ${characters.length}.`;
    throw new UserError(message, { field: 'recoveryKey' });
  }
  return formatRecoveryCode(characters);
}

/** Derives an independent 256-bit key for each `purpose`. */
export function deriveKey(recoveryKey: string, purpose: 'content' | 'names' | 'id'): Bytes {
  const secret = utf8ToBytes(normalizeRecoveryCode(recoveryKey));
  return new Uint8Array(
    hkdf(sha256, secret, undefined, utf8ToBytes(`daystrand-sync/${purpose}`), 32),
  );
}
