import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type {
  Authenticator,
  AuthenticatorSupport,
  VerificationResult,
} from '@/core/lock/authenticator';
import { runSystemPrompt } from '@/platform/device/systemPrompt';

const ES256 = -7;
const RS256 = -257;
const FLAGS_OFFSET = 32;
const USER_VERIFIED_FLAG = 0b100;

function generateChallenge() {
  return crypto.getRandomValues(new Uint8Array(32));
}

/** WebAuthn rejects alike when a prompt is cancelled, fails or finds no credential. */
async function requestCredential(openPrompt: () => Promise<Credential | null>) {
  const credential = await runSystemPrompt(openPrompt).catch(() => null);
  return credential instanceof PublicKeyCredential ? credential : null;
}

async function getSupport(): Promise<AuthenticatorSupport> {
  return {
    hasBiometrics: await PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable(),
    hasDevicePasscode: false,
  };
}

async function enrollOwner(): Promise<string | null> {
  const publicKey: PublicKeyCredentialCreationOptions = {
    challenge: generateChallenge(),
    rp: { name: 'Daystrand' },
    user: {
      id: new TextEncoder().encode('owner'),
      name: 'Daystrand lock',
      displayName: 'Daystrand lock',
    },
    pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
    authenticatorSelection: { authenticatorAttachment: 'platform', userVerification: 'required' },
  };
  const credential = await requestCredential(() => navigator.credentials.create({ publicKey }));
  return credential && bytesToHex(new Uint8Array(credential.rawId));
}

async function verifyOwner(credentialId: string): Promise<VerificationResult> {
  const publicKey: PublicKeyCredentialRequestOptions = {
    challenge: generateChallenge(),
    allowCredentials: [
      {
        type: 'public-key',
        id: Uint8Array.from(hexToBytes(credentialId)),
        transports: ['internal'],
      },
    ],
    userVerification: 'required',
  };
  const response = (await requestCredential(() => navigator.credentials.get({ publicKey })))
    ?.response;
  if (!(response instanceof AuthenticatorAssertionResponse)) return 'failed';
  const flags = new DataView(response.authenticatorData).getUint8(FLAGS_OFFSET);
  return flags & USER_VERIFIED_FLAG ? 'passed' : 'failed';
}

export const authenticator: Authenticator = { getSupport, enrollOwner, verifyOwner };
