import {Timestamp} from 'firebase-admin/firestore';
import {boolean, object} from 'yup';
import {defineCallable} from '../common/callable.js';
import {storeNotification} from './notificationDocuments.js';

const schema = object({isPinReset: boolean().default(false)});

/** Adds one entry of `type` to Updates for the sign-in of `userId` at `signInAtMs`. */
export function storeSignInNotification({userId, type, signInAtMs}) {
  return storeNotification({
    userId,
    type,
    key: `${type}/${signInAtMs}`,
    createdAt: Timestamp.fromMillis(signInAtMs),
  });
}

export const recordSignIn = defineCallable({schema}, async ({input, user, request}) => {
  const {token} = request.auth;
  const signIn = {userId: user.id, signInAtMs: token.auth_time * 1000};
  const isSignUp = signIn.signInAtMs <= user.createdAt.toMillis();
  // Only `verifyCode` issues custom tokens, and it records the sign-in itself.
  const isRecorded = token.firebase.sign_in_provider === 'custom';
  if (!isSignUp && !isRecorded) {
    await storeSignInNotification({...signIn, type: 'signIn'});
  }
  if (input.isPinReset) {
    await storeSignInNotification({...signIn, type: 'pinReset'});
  }
});
