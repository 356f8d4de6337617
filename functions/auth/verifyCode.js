import {lazy, mixed, object} from 'yup';
import {auth, firestore} from '../common/admin.js';
import {createRefusal, definePublicCallable} from '../common/callable.js';
import {storeSignInNotification} from '../notifications/recordSignIn.js';
import {emailSchema, signInCodeSchema} from '../shared/accounts.js';
import {dateSchema, timeZoneSchema} from '../shared/fieldSchemas.js';
import {MAX_SIGN_IN_CODE_ATTEMPTS} from '../shared/limits.js';
import {checkProfileExists, findAuthUser, isAdultToday} from './accounts.js';
import {getSignInCodeRef, matchesCodeHash, signInCodeKey} from './signInCodes.js';

const schema = object({
  email: emailSchema,
  code: signInCodeSchema,
  birthDate: lazy(birthDate => (birthDate ? dateSchema : mixed().nullable())),
  timeZone: timeZoneSchema,
});

async function readUsableCode(transaction, codeRef) {
  const storedCode = (await transaction.get(codeRef)).data();
  if (!storedCode || storedCode.expiresAt.toMillis() <= Date.now()) {
    throw createRefusal('failed-precondition', 'code-expired');
  }
  if (storedCode.failedAttemptCount >= MAX_SIGN_IN_CODE_ATTEMPTS) {
    throw createWrongCodeRefusal(storedCode.failedAttemptCount);
  }
  return storedCode;
}

function createWrongCodeRefusal(failedAttemptCount) {
  const remainingAttempts = MAX_SIGN_IN_CODE_ATTEMPTS - failedAttemptCount;
  return remainingAttempts > 0
    ? createRefusal('permission-denied', 'code-wrong', {remainingAttempts})
    : createRefusal('resource-exhausted', 'code-exhausted');
}

/** Deletes a correct code and returns `{authUser, hasProfile}` for its address. Counts and refuses a wrong code. */
async function consumeCode(input) {
  const codeRef = getSignInCodeRef(input.email);
  const {account, failedAttemptCount} = await firestore.runTransaction(async transaction => {
    const storedCode = await readUsableCode(transaction, codeRef);
    if (!matchesCodeHash(input, storedCode.codeHash)) {
      // Throwing here would roll the count back.
      const update = {failedAttemptCount: storedCode.failedAttemptCount + 1};
      transaction.update(codeRef, update);
      return update;
    }
    const authUser = await findAuthUser({email: input.email});
    const hasProfile = authUser !== null && (await checkProfileExists(transaction, authUser.uid));
    if (!hasProfile && !input.birthDate) {
      throw createRefusal('failed-precondition', 'birth-date-required');
    }
    transaction.delete(codeRef);
    return {account: {authUser, hasProfile}};
  });
  if (!account) {
    throw createWrongCodeRefusal(failedAttemptCount);
  }
  return account;
}

/** Returns the Auth user of a new account. `existingUser` is the one that an unfinished sign-up left, or null. */
async function registerAuthUser(input, existingUser) {
  const isOfAge = isAdultToday(input);
  if (isOfAge && existingUser?.emailVerified) {
    return existingUser;
  }
  // Someone else can have registered an unverified address, and their credential must not open the account.
  if (existingUser) {
    await auth.deleteUser(existingUser.uid);
  }
  if (!isOfAge) {
    throw createRefusal('failed-precondition', 'underage');
  }
  return auth.createUser({email: input.email, emailVerified: true});
}

export const verifyCode = definePublicCallable(
  {schema, secrets: [signInCodeKey]},
  async ({input}) => {
    const {authUser, hasProfile} = await consumeCode(input);
    const {uid} = hasProfile ? authUser : await registerAuthUser(input, authUser);
    if (hasProfile) {
      // The entry is stored before the token exists, so no client can sign in by code without leaving it.
      await storeSignInNotification({userId: uid, type: 'signIn', signInAtMs: Date.now()});
    }
    return {token: await auth.createCustomToken(uid)};
  },
);
