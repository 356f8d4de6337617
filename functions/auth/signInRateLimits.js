import {HOUR_MS} from '../shared/dates.js';
import {SIGN_IN_CODE_RESEND_SECONDS} from '../shared/limits.js';

export const EMAIL_RATE_LIMIT = {
  scope: 'signInEmail',
  windows: [
    {durationMs: SIGN_IN_CODE_RESEND_SECONDS * 1000, maxCount: 1},
    {durationMs: HOUR_MS, maxCount: 5},
  ],
};

/** A mobile carrier puts many users behind one IPv4 address. */
export const CALLER_RATE_LIMIT = {
  scope: 'signInCaller',
  windows: [{durationMs: HOUR_MS, maxCount: 100}],
};
