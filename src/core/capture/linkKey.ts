import { bytesToHex } from '@noble/hashes/utils.js';

import type { Device } from '@/core/device/device';
import type { SecretStore } from '@/core/device/secretStore';

type KeyServices = { device: Device; secrets: SecretStore };

const SECRET_NAME = 'link-key';
const KEY_BYTE_COUNT = 12;

/** Stores a new key, which invalidates the previous one. */
export async function replaceLinkKey({ device, secrets }: KeyServices): Promise<string> {
  const key = bytesToHex(device.getRandomBytes(KEY_BYTE_COUNT));
  await secrets.setSecret(SECRET_NAME, key);
  return key;
}

export async function getOrCreateLinkKey(services: KeyServices): Promise<string> {
  return (await services.secrets.getSecret(SECRET_NAME)) ?? replaceLinkKey(services);
}

export async function isLinkKeyValid(secrets: SecretStore, key?: string): Promise<boolean> {
  return key !== undefined && key.trim() === (await secrets.getSecret(SECRET_NAME));
}
