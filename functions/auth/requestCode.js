import * as logger from 'firebase-functions/logger';
import {object} from 'yup';
import {firestore} from '../common/admin.js';
import {createRefusal, definePublicCallable} from '../common/callable.js';
import {checkRateLimit, recordAttempt, removeAttempt} from '../common/rateLimits.js';
import {emailSchema} from '../shared/accounts.js';
import {getCallerNetwork} from './callerNetwork.js';
import {
  computeKeyedHash,
  generateSignInCode,
  signInCodeKey,
  storeSignInCode,
} from './signInCodes.js';
import {sendSignInMail, smtpUrl} from './signInMail.js';
import {CALLER_RATE_LIMIT, EMAIL_RATE_LIMIT} from './signInRateLimits.js';

const schema = object({email: emailSchema});

/** Counts the call against both rate limits, and returns the attempt that counts against `email`. */
function recordCodeRequest(email, callerNetwork) {
  return firestore.runTransaction(async transaction => {
    const emailAttempt = await checkRateLimit(
      transaction,
      EMAIL_RATE_LIMIT,
      computeKeyedHash(email),
    );
    const callerAttempt = await checkRateLimit(
      transaction,
      CALLER_RATE_LIMIT,
      computeKeyedHash(callerNetwork),
    );
    recordAttempt(transaction, emailAttempt);
    recordAttempt(transaction, callerAttempt);
    return emailAttempt;
  });
}

// It never looks the account up, so neither its result nor its duration tells whether one exists.
export const requestCode = definePublicCallable(
  {schema, secrets: [signInCodeKey, smtpUrl]},
  async ({input: {email}, request}) => {
    const callerNetwork = getCallerNetwork(request.rawRequest.get('x-forwarded-for'));
    const emailAttempt = await recordCodeRequest(email, callerNetwork);
    const code = generateSignInCode();
    try {
      await sendSignInMail(email, code);
    } catch (error) {
      // The error's message can quote the recipient.
      logger.error('cannot send the sign-in mail', {
        errorCode: error.code,
        responseCode: error.responseCode,
      });
      await removeAttempt(emailAttempt);
      throw createRefusal('unavailable', 'mail-failed');
    }
    // Stored last, so that a failed resend leaves the earlier code valid.
    await storeSignInCode(email, code);
  },
);
