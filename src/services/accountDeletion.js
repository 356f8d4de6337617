import {SIGN_IN_OPTIONS} from '../config/deployment.js';
import {getErrorReason} from '../utils/errors.js';
import {applyTimeout} from '../utils/timing.js';

const REVOKE_TOKEN_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';
const REQUEST_TIMEOUT_MS = 10_000;

const deletedSessions = new WeakSet();

/**
 * Apple requires this on deletion. The JavaScript SDK revokes only access tokens, and Apple gives the app an
 * authorization code, so this calls Firebase Auth's REST API.
 */
export async function revokeAppleAuthorization({firebase}, authorizationCode) {
  const request = fetch(`${REVOKE_TOKEN_URL}?key=${firebase.app.options.apiKey}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Ios-Bundle-Identifier': SIGN_IN_OPTIONS.appleBundleId,
    },
    body: JSON.stringify({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: authorizationCode,
      idToken: await firebase.auth.currentUser.getIdToken(),
    }),
  });
  const response = await applyTimeout(request, REQUEST_TIMEOUT_MS);
  if (!response.ok) {
    throw new Error(`accounts:revokeToken failed with status ${response.status}`);
  }
}

/** Resolves to true only if the server confirms it, or has confirmed it before the session was signed out. */
export async function isAccountDeleted(session) {
  if (!deletedSessions.has(session)) {
    const reason = await session
      .callFunction('checkAccount', {}, {timeoutMs: REQUEST_TIMEOUT_MS})
      .catch(getErrorReason);
    if (reason === 'account-inactive') {
      deletedSessions.add(session);
    }
  }
  return deletedSessions.has(session);
}

/** Needs a sign-in within the last five minutes. */
export async function deleteAccount(session) {
  try {
    await session.callFunction('deleteAccount', {});
  } catch (error) {
    // The reply can be lost after the account was closed.
    if (!(await isAccountDeleted(session))) {
      throw error;
    }
  }
}
