import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { Database } from '@/core/database/database';
import type { Device } from '@/core/device/device';
import { UserError } from '@/core/errors/userError';
import { HOUR_MS, MINUTE_MS } from '@/core/time/clock';
import { formatDuration } from '@/core/time/formatter';

import { getLockSettings, updateLockSettings, type LockSettings } from './lockSettings';
import { normalizeRecoveryCode } from './recoveryCode';

type Dependencies = { database: Database; device: Pick<Device, 'getRandomBytes'> };

export const MIN_PASSCODE_LENGTH = 4;

const FREE_ATTEMPT_COUNT = 5;
// Hermes has no JIT, which limits the work that a phone can do while someone waits.
const HASH_ITERATIONS = 10_000;
const SALT_BYTE_COUNT = 16;

export function validateNewPasscode(passcode: string, repeatedPasscode: string): void {
  if (passcode.length < MIN_PASSCODE_LENGTH) {
    throw new UserError(`Use at least ${MIN_PASSCODE_LENGTH} characters.`, { field: 'passcode' });
  }
  if (passcode !== repeatedPasscode) {
    throw new UserError('The two passcodes are not the same.', { field: 'repeatedPasscode' });
  }
}

export async function savePasscode(
  { database, device }: Dependencies,
  { passcode, recoveryCode }: { passcode: string; recoveryCode: string },
): Promise<void> {
  const salt = bytesToHex(device.getRandomBytes(SALT_BYTE_COUNT));
  const values = {
    passcodeHash: await hashSecret(passcode, salt),
    recoveryCodeHash: await hashSecret(normalizeRecoveryCode(recoveryCode), salt),
    failedAttemptCount: 0,
  };
  await database.write((writer) => updateLockSettings(writer, values));
}

/** Throws unless `passcode` is correct. Repeated failures impose a delay that doubles. */
export async function verifyPasscode(database: Database, passcode: string): Promise<void> {
  const { settings, now } = await database.read(async (reader) => ({
    settings: await getLockSettings(reader),
    now: reader.now,
  }));
  const remainingMs = getRemainingDelayMs(settings, now);
  if (remainingMs > 0) {
    const delay = formatDuration(Math.ceil(remainingMs / MINUTE_MS) * MINUTE_MS);
    throw new UserError(`Too many tries. Try again in ${delay}, or use your recovery code.`);
  }

  const isCorrect = await matchesHash(passcode, settings.passcodeHash);
  const failedAttemptCount = isCorrect ? 0 : settings.failedAttemptCount + 1;
  if (failedAttemptCount !== settings.failedAttemptCount) {
    await database.write((writer) =>
      updateLockSettings(writer, { failedAttemptCount, lastFailedAt: now }),
    );
  }
  if (!isCorrect) throw new UserError('That is not the passcode.');
}

export async function verifyRecoveryCode(database: Database, recoveryCode: string): Promise<void> {
  const { recoveryCodeHash } = await database.read(getLockSettings);
  if (!(await matchesHash(normalizeRecoveryCode(recoveryCode), recoveryCodeHash))) {
    throw new UserError('That is not the recovery code.');
  }
}

function getRemainingDelayMs(
  { failedAttemptCount, lastFailedAt }: LockSettings,
  now: number,
): number {
  if (failedAttemptCount < FREE_ATTEMPT_COUNT) return 0;
  const delayMs = Math.min(MINUTE_MS * 2 ** (failedAttemptCount - FREE_ATTEMPT_COUNT), HOUR_MS);
  return lastFailedAt + delayMs - now;
}

async function hashSecret(secret: string, salt: string): Promise<string> {
  const digest = await pbkdf2Async(sha256, secret.normalize('NFKC'), salt, { c: HASH_ITERATIONS });
  return `${salt}:${bytesToHex(digest)}`;
}

async function matchesHash(secret: string, hash: string | null): Promise<boolean> {
  const salt = hash?.split(':')[0];
  return salt !== undefined && (await hashSecret(secret, salt)) === hash;
}
