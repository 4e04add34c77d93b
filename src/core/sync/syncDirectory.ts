import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { Bytes } from '@/core/files/file';

import {
  FILES_DIRECTORY_NAME,
  getKeyMarkerName,
  parseDirectoryIndex,
  type DirectoryIndex,
} from './directoryIndex';
import { deriveKey } from './recoveryKey';
import { SyncError } from './syncError';
import type { ServerLogin, SyncPlatform } from './syncTarget';

export type SyncCredentials = ServerLogin & { recoveryKey: string };

/** A `SyncTarget` with the keys that encrypt its objects and their names. */
export type SyncDirectory = Awaited<ReturnType<typeof openSyncDirectory>>;

const NAME_BYTE_COUNT = 16;

export async function openSyncDirectory(
  syncPlatform: SyncPlatform,
  { recoveryKey, ...login }: SyncCredentials,
) {
  const target = await syncPlatform.openTarget(login);
  const cipher = await syncPlatform.createCipher(deriveKey(recoveryKey, 'content'));
  const namesKey = deriveKey(recoveryKey, 'names');
  const keyId = formatName(deriveKey(recoveryKey, 'id'));

  /** Rejects if the directory was set up with another key. */
  async function readIndex(): Promise<DirectoryIndex> {
    const index = parseDirectoryIndex(await target.listNames());
    if (index.keyIds.length > 0 && !index.keyIds.includes(keyId)) throw new SyncError('wrongKey');
    return index;
  }

  /** Creates what an empty directory lacks. */
  async function createLayout({ names, keyIds }: DirectoryIndex): Promise<void> {
    if (keyIds.length === 0) {
      await target.createDirectory('');
      await createMarker(getKeyMarkerName(keyId));
    }
    if (!names.includes(FILES_DIRECTORY_NAME)) await target.createDirectory(FILES_DIRECTORY_NAME);
  }

  async function createMarker(name: string): Promise<void> {
    await target.pushObject(name, new Uint8Array());
  }

  /** `path` is authenticated with the content, so an object cannot be passed off as another. */
  async function pushEncrypted(path: string, plaintext: Bytes): Promise<boolean> {
    return target.pushObject(path, await cipher.encryptBytes(plaintext, encodeText(path)));
  }

  /** Rejects with `damaged` if the object is missing or altered. */
  async function pullDecrypted(path: string): Promise<Bytes> {
    const sealed = await target.pullObject(path);
    if (!sealed) throw new SyncError('damaged');
    return cipher.decryptBytes(sealed, encodeText(path)).catch((cause: unknown) => {
      throw new SyncError('damaged', cause);
    });
  }

  return {
    target,
    readIndex,
    createLayout,
    createMarker,
    pushEncrypted,
    pullDecrypted,
    pushJson: (path: string, value: unknown) =>
      pushEncrypted(path, encodeText(JSON.stringify(value))),
    pullJson: async (path: string): Promise<unknown> =>
      JSON.parse(new TextDecoder().decode(await pullDecrypted(path))),
    hashName: (name: string) => formatName(hmac(sha256, namesKey, encodeText(name))),
  };
}

function encodeText(text: string): Bytes {
  return new TextEncoder().encode(text);
}

function formatName(digest: Uint8Array): string {
  return bytesToHex(digest.subarray(0, NAME_BYTE_COUNT));
}
