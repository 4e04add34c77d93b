import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Bytes } from '@/core/files/file';
import type { Cipher } from '@/core/sync/syncTarget';

export async function createCipher(keyBytes: Bytes): Promise<Cipher> {
  const key = await AESEncryptionKey.import(keyBytes);
  return {
    async encryptBytes(plaintext, additionalData) {
      const sealedData = await aesEncryptAsync(plaintext, key, { additionalData });
      return (await sealedData.combined()) as Bytes;
    },
    async decryptBytes(sealed, additionalData) {
      const sealedData = AESSealedData.fromCombined(sealed);
      return (await aesDecryptAsync(sealedData, key, { additionalData })) as Bytes;
    },
  };
}
