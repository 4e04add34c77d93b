import type { Authenticator, VerificationResult } from '@/core/lock/authenticator';

/** A phone with biometrics. `setResult` decides the outcome of its next prompts. */
export function createFakeAuthenticator() {
  let nextResult: VerificationResult = 'passed';
  const authenticator: Authenticator = {
    getSupport: async () => ({ hasBiometrics: true, hasDevicePasscode: true }),
    enrollOwner: async () => (nextResult === 'passed' ? 'device' : null),
    verifyOwner: async () => nextResult,
  };
  return {
    ...authenticator,
    setResult(result: VerificationResult): void {
      nextResult = result;
    },
  };
}
