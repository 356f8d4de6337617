import '../backend/environment.js';
import {UNKNOWN_NETWORK} from '../../functions/auth/callerNetwork.js';
import {
  computeKeyedHash,
  getSignInCodeRef,
  storeSignInCode,
} from '../../functions/auth/signInCodes.js';
import {CALLER_RATE_LIMIT, EMAIL_RATE_LIMIT} from '../../functions/auth/signInRateLimits.js';
import {getRateLimitRef} from '../../functions/common/rateLimits.js';
import {createDocumentId} from './documents.js';

export function createEmail(domain = 'example.com') {
  return `${createDocumentId().toLowerCase()}@${domain}`;
}

/** Stores a sign-in code without sending mail or counting against a rate limit. Returns `{email, code}`. */
export async function seedSignInCode({email = createEmail(), code = '482913', expiresAt} = {}) {
  await storeSignInCode(email, code);
  if (expiresAt) {
    await getSignInCodeRef(email).update({expiresAt});
  }
  return {email, code};
}

/** Lets `email` request another code at once. */
export async function resetEmailRateLimit(email) {
  await getRateLimitRef(EMAIL_RATE_LIMIT, computeKeyedHash(email)).delete();
}

/** Resets the one per-caller counter that all clients of the emulator share. */
export async function resetCallerRateLimit() {
  await getRateLimitRef(CALLER_RATE_LIMIT, computeKeyedHash(UNKNOWN_NETWORK)).delete();
}
