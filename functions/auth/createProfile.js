import {FieldValue} from 'firebase-admin/firestore';
import {object} from 'yup';
import {auth, firestore} from '../common/admin.js';
import {createRefusal, definePublicCallable} from '../common/callable.js';
import {addUpdatedAt} from '../common/documents.js';
import {dateSchema, nameSchema, timeZoneSchema} from '../shared/fieldSchemas.js';
import {checkProfileExists, findAuthUser, isAdultToday} from './accounts.js';

const schema = object({displayName: nameSchema, birthDate: dateSchema, timeZone: timeZoneSchema});

function buildProfile(authUser, {displayName, birthDate}) {
  return addUpdatedAt({
    email: authUser.email,
    displayName,
    birthDate,
    ageConfirmedAt: FieldValue.serverTimestamp(),
    createdAt: FieldValue.serverTimestamp(),
    defaultVisibility: 'private',
    defaultCircleId: null,
    notifStyle: 'discreet',
    appLock: false,
    weekStartsOn: null,
    deletionState: 'active',
  });
}

// `defineCallable` requires the profile that this callable creates.
export const createProfile = definePublicCallable({schema}, async ({input, request}) => {
  const authUser = request.auth && (await findAuthUser({uid: request.auth.uid}));
  if (!authUser) {
    throw createRefusal('unauthenticated', 'sign-in-required');
  }
  // The address's real owner would otherwise sign in to this account by code.
  if (!authUser.emailVerified) {
    throw createRefusal('permission-denied', 'sign-in-unverified');
  }
  const hasProfile = await firestore.runTransaction(async transaction => {
    if (await checkProfileExists(transaction, authUser.uid)) {
      return true;
    }
    if (!isAdultToday(input)) {
      return false;
    }
    transaction.create(firestore.doc(`users/${authUser.uid}`), buildProfile(authUser, input));
    return true;
  });
  if (!hasProfile) {
    await auth.deleteUser(authUser.uid);
    throw createRefusal('failed-precondition', 'underage');
  }
});
