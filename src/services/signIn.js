import {
  GoogleAuthProvider,
  OAuthProvider,
  reauthenticateWithCredential,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import {callFunction} from '../sync/callables.js';
import {createReasonError, getErrorReason} from '../utils/errors.js';
import {recordSignIn} from './notifications.js';

const PROVIDER_IDS = {apple: 'apple.com', google: 'google.com'};

// Set before a platform sign-in, so that quitting the app right after it cannot prevent its notification.
const UNRECORDED_SIGN_IN_STORAGE_KEY = 'device/hasUnrecordedSignIn';

export function requestSignInCode(firebase, email) {
  return callFunction(firebase, 'requestCode', {email});
}

/** Returns whether `requestSignInCode` failed with an `error` after which the user can still have a valid code. */
export function canHaveValidCode(error) {
  return Boolean(error) && ['rate-limited', 'timeout'].includes(getErrorReason(error));
}

/** Resolves to the signed-in Auth user. `birthDate` is needed only if `email` has no account yet. */
export async function signInWithCode({firebase}, {email, code, birthDate, timeZone}) {
  const {token} = await callFunction(firebase, 'verifyCode', {
    email,
    code,
    timeZone,
    ...(birthDate && {birthDate}),
  });
  return (await signInWithCustomToken(firebase.auth, token)).user;
}

/** Opens Apple's or Google's sheet. Resolves to `{credential, displayName, authorizationCode}`, or null if cancelled. */
export async function requestProviderCredential({platformSignIn}) {
  const {status, idToken, rawNonce, ...details} = await platformSignIn.requestCredential();
  if (status === 'cancelled') {
    return null;
  }
  if (status !== 'success') {
    throw createReasonError('provider-unavailable');
  }
  const credential =
    platformSignIn.provider === 'apple'
      ? new OAuthProvider(PROVIDER_IDS.apple).credential({idToken, rawNonce})
      : GoogleAuthProvider.credential(idToken);
  return {credential, ...details};
}

export async function signInWithProvider({firebase, storage}, credential) {
  await storage.setItem(UNRECORDED_SIGN_IN_STORAGE_KEY, 'true');
  await signInWithCredential(firebase.auth, credential);
}

/** Records the platform sign-in that opened `session`, unless an earlier launch has. `verifyCode` records its own. */
export async function recordPendingSignIn(session, {storage}) {
  if (await storage.getItem(UNRECORDED_SIGN_IN_STORAGE_KEY)) {
    recordSignIn(session);
    await session.flushCache();
    await storage.removeItem(UNRECORDED_SIGN_IN_STORAGE_KEY);
  }
}

/** Returns whether the signed-in user has ever signed in through this phone's provider. */
export function isProviderLinked({firebase, platformSignIn}) {
  const linkedProviders = firebase.auth.currentUser?.providerData ?? [];
  return linkedProviders.some(
    ({providerId}) => providerId === PROVIDER_IDS[platformSignIn.provider],
  );
}

/** Renews the sign-in time of the session's user. The session stays open. */
export async function reauthenticateWithCode(session, {email, code, timeZone}) {
  const user = await signInWithCode(session, {email, code, timeZone});
  if (user.uid !== session.userId) {
    await signOut(session.firebase.auth);
    throw createReasonError('user-mismatch');
  }
}

export async function reauthenticateWithProvider({firebase}, credential) {
  try {
    await reauthenticateWithCredential(firebase.auth.currentUser, credential);
  } catch (error) {
    throw error.code === 'auth/user-mismatch' ? createReasonError('user-mismatch') : error;
  }
}
