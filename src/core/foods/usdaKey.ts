import type { SecretStore } from '@/core/device/secretStore';
import { UserError } from '@/core/errors/userError';

const SECRET_NAME = 'usdaApiKey';

/** The user's own key, or `null` if the demo key is in use. */
export function getUsdaKey(secrets: SecretStore): Promise<string | null> {
  return secrets.getSecret(SECRET_NAME);
}

export async function saveUsdaKey(secrets: SecretStore, input: string): Promise<void> {
  const key = input.replace(/\s/g, '');
  if (!/^[A-Za-z0-9]{40}$/.test(key)) {
    throw new UserError('A key has 40 letters and digits. Paste it from USDA’s email.', {
      field: 'usdaKey',
    });
  }
  await secrets.setSecret(SECRET_NAME, key);
}

export function deleteUsdaKey(secrets: SecretStore): Promise<void> {
  return secrets.deleteSecret(SECRET_NAME);
}
