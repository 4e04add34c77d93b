import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type {
  Authenticator,
  AuthenticatorSupport,
  VerificationResult,
} from '@/core/lock/authenticator';
import { runSystemPrompt } from '@/platform/device/systemPrompt';

const CREDENTIAL_ID = 'device';

async function getSupport(): Promise<AuthenticatorSupport> {
  const level = await getEnrolledLevelAsync();
  return {
    hasBiometrics: level > SecurityLevel.SECRET,
    hasDevicePasscode: level !== SecurityLevel.NONE,
  };
}

async function verifyOwner(): Promise<VerificationResult> {
  if (!(await getSupport()).hasDevicePasscode) return 'removed';
  const { success } = await runSystemPrompt(() =>
    authenticateAsync({ promptMessage: 'Unlock Daystrand' }),
  );
  return success ? 'passed' : 'failed';
}

async function enrollOwner(): Promise<string | null> {
  return (await verifyOwner()) === 'passed' ? CREDENTIAL_ID : null;
}

export const authenticator: Authenticator = { getSupport, enrollOwner, verifyOwner };
