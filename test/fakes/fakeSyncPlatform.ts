import type { Bytes } from '@/core/files/file';
import { SyncError } from '@/core/sync/syncError';
import type { Cipher, SyncPlatform, SyncTarget } from '@/core/sync/syncTarget';

export const FAKE_LOGIN = { url: 'https://dav.test/', userName: 'me', password: 'secret' };

const NONCE_BYTE_COUNT = 12;

/** A directory in memory. A directory is a path whose value is `null`. */
export function createFakeSyncTarget() {
  const objects = new Map<string, Bytes | null>();

  function addObject(path: string, content: Bytes | null): boolean {
    const parentPath = path.split('/').slice(0, -1).join('/');
    if (path !== '' && !objects.has(parentPath)) throw new SyncError('notWebDav');
    if (objects.has(path)) return false;
    objects.set(path, content);
    return true;
  }

  const target: SyncTarget = {
    pushObject: async (path, bytes) => addObject(path, bytes),
    pullObject: async (path) => objects.get(path) ?? null,
    hasObject: async (path) => objects.has(path),
    removeObject: async (path) => void objects.delete(path),
    listNames: async () => [...objects.keys()].filter((path) => /^[^/]+$/.test(path)),
    createDirectory: async (name) => void addObject(name, null),
  };
  return { ...target, objects };
}

async function createNodeCipher(keyBytes: Bytes): Promise<Cipher> {
  const name = 'AES-GCM';
  const key = await crypto.subtle.importKey('raw', keyBytes, name, false, ['encrypt', 'decrypt']);
  return {
    async encryptBytes(plaintext, additionalData) {
      const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
      const ciphertext = await crypto.subtle.encrypt({ name, iv, additionalData }, key, plaintext);
      return new Uint8Array(Buffer.concat([iv, new Uint8Array(ciphertext)]));
    },
    async decryptBytes(sealed, additionalData) {
      const options = { name, iv: sealed.subarray(0, NONCE_BYTE_COUNT), additionalData };
      const ciphertext = sealed.subarray(NONCE_BYTE_COUNT);
      return new Uint8Array(await crypto.subtle.decrypt(options, key, ciphertext));
    },
  };
}

/** Accepts the password of `FAKE_LOGIN`. Devices that are given the same `target` sync together. */
export function createFakeSyncPlatform(target: SyncTarget = createFakeSyncTarget()): SyncPlatform {
  return {
    async openTarget({ password }) {
      if (password !== FAKE_LOGIN.password) throw new SyncError('wrongPassword');
      return target;
    },
    createCipher: createNodeCipher,
    runExclusively: (task) => task(),
  };
}
