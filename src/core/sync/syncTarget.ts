import type { Bytes } from '@/core/files/file';

export type ServerLogin = { url: string; userName: string; password: string };

/** A remote directory of immutable objects. Each function rejects with a `SyncError`. */
export type SyncTarget = {
  /** Creates the object whole or not at all. Returns `false` if other content is already there. */
  pushObject: (path: string, bytes: Bytes) => Promise<boolean>;
  /** Returns `null` if the object does not exist. */
  pullObject: (path: string) => Promise<Bytes | null>;
  hasObject: (path: string) => Promise<boolean>;
  removeObject: (path: string) => Promise<void>;
  /** The names in the root directory. Empty if that does not exist. */
  listNames: () => Promise<string[]>;
  /** Does nothing if the directory exists. An empty `name` is the root directory. */
  createDirectory: (name: string) => Promise<void>;
};

/** AES-256-GCM. A sealed message is a 12-byte nonce, the ciphertext and a 16-byte tag. */
export type Cipher = {
  encryptBytes: (plaintext: Bytes, additionalData: Bytes) => Promise<Bytes>;
  /** Rejects unless the key, `sealed` and `additionalData` are those of the encryption. */
  decryptBytes: (sealed: Bytes, additionalData: Bytes) => Promise<Bytes>;
};

export type SyncPlatform = {
  openTarget: (login: ServerLogin) => Promise<SyncTarget>;
  createCipher: (key: Bytes) => Promise<Cipher>;
  /** Starts `task` once no other task is running, in any window. */
  runExclusively: <Result>(task: () => Promise<Result>) => Promise<Result>;
};

/** The name of the root directory inside the directory at `ServerLogin.url`. */
export const ROOT_DIRECTORY_NAME = 'daystrand-sync';
