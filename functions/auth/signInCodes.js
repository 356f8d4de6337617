import {createHmac, randomInt, timingSafeEqual} from 'node:crypto';
import {Timestamp} from 'firebase-admin/firestore';
import {defineSecret} from 'firebase-functions/params';
import {firestore} from '../common/admin.js';
import {MINUTE_MS} from '../shared/dates.js';
import {SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_VALIDITY_MINUTES} from '../shared/limits.js';

export const signInCodeKey = defineSecret('SIGN_IN_CODE_KEY');

/** Codes and addresses are few enough to enumerate, so a hash without a key would not hide them. */
export function computeKeyedHash(text) {
  return createHmac('sha256', signInCodeKey.value()).update(text).digest('hex');
}

function hashSignInCode(email, code) {
  return computeKeyedHash(`${email} ${code}`);
}

export function getSignInCodeRef(email) {
  return firestore.doc(`signInCodes/${computeKeyedHash(email)}`);
}

export function generateSignInCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Replaces any earlier code of `email`. */
export async function storeSignInCode(email, code) {
  await getSignInCodeRef(email).set({
    codeHash: hashSignInCode(email, code),
    failedAttemptCount: 0,
    expiresAt: Timestamp.fromMillis(Date.now() + SIGN_IN_CODE_VALIDITY_MINUTES * MINUTE_MS),
  });
}

export function matchesCodeHash({email, code}, codeHash) {
  return timingSafeEqual(Buffer.from(hashSignInCode(email, code)), Buffer.from(codeHash));
}
