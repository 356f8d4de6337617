import {signInWithCustomToken} from 'firebase/auth';
import {callFunction} from '../sync/callables.js';

export function requestSignInCode(firebase, email) {
  return callFunction(firebase, 'requestCode', {email});
}

/** `birthDate` is needed only if `email` has no account yet. */
export async function signInWithCode(firebase, {email, code, birthDate, timeZone}) {
  const {token} = await callFunction(firebase, 'verifyCode', {
    email,
    code,
    timeZone,
    ...(birthDate && {birthDate}),
  });
  await signInWithCustomToken(firebase.auth, token);
}
