import type { Flag } from './columns';

/** The single row of lock settings. It belongs to the device. */
export type LockSettingsRow = {
  isLockOn: Flag;
  /** How long the app may be left before it locks. */
  lockDelayMs: number;
  /** Whether unlocking also shows hidden entries. */
  showsHidden: Flag;
  /** Set once the device's `Authenticator` is enrolled. */
  credentialId: string | null;
  passcodeHash: string | null;
  recoveryCodeHash: string | null;
  failedAttemptCount: number;
  lastFailedAt: number;
};

export type LockTables = { lockSettings: LockSettingsRow };

export const LOCK_SCHEMA = [
  `create table lockSettings (
    isLockOn integer not null default 0,
    lockDelayMs integer not null default 0,
    showsHidden integer not null default 0,
    credentialId text,
    passcodeHash text,
    recoveryCodeHash text,
    failedAttemptCount integer not null default 0,
    lastFailedAt integer not null default 0
  ) strict`,
  `insert into lockSettings default values`,
];
