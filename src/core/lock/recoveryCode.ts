import type { Device } from '@/core/device/device';

// 32 characters, without the look-alikes 0, O, 1 and I.
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const DEFAULT_LENGTH = 16;

/** Each of the `length` characters carries five random bits. */
export function generateRecoveryCode(
  device: Pick<Device, 'getRandomBytes'>,
  length = DEFAULT_LENGTH,
): string {
  const characters = Array.from(device.getRandomBytes(length), (byte) =>
    ALPHABET.charAt(byte % ALPHABET.length),
  );
  return formatRecoveryCode(characters.join(''));
}

/** "ABCD-EFGH" */
export function formatRecoveryCode(characters: string): string {
  return characters.replace(/.{4}(?!$)/g, '$&-');
}

export function normalizeRecoveryCode(recoveryCode: string): string {
  return recoveryCode.toUpperCase().replace(/[^A-Z0-9]/g, '');
}
