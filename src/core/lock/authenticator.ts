export type AuthenticatorSupport = {
  hasBiometrics: boolean;
  /** Whether the system itself falls back to the device's passcode. If not, the app needs its own. */
  hasDevicePasscode: boolean;
};

/** `removed` means that the device's screen lock was turned off, which takes its passcode. */
export type VerificationResult = 'passed' | 'failed' | 'removed';

/** The device's own check of its owner. */
export type Authenticator = {
  getSupport: () => Promise<AuthenticatorSupport>;
  /** Prompts once, and returns the credential's id, or `null` if the prompt did not pass. */
  enrollOwner: () => Promise<string | null>;
  verifyOwner: (credentialId: string) => Promise<VerificationResult>;
};
