import {Timestamp} from 'firebase-admin/firestore';
import {onSchedule} from 'firebase-functions/v2/scheduler';
import {auth, firestore} from '../common/admin.js';
import {deleteQueryResults} from '../common/pagedWrites.js';
import {DAY_MS} from '../shared/dates.js';

const AUTH_PAGE_SIZE = 1_000;
const SIGN_UP_TIMEOUT_MS = DAY_MS;

function hasSignUpTimedOut({metadata}) {
  return (
    Date.parse(metadata.lastSignInTime ?? metadata.creationTime) + SIGN_UP_TIMEOUT_MS < Date.now()
  );
}

async function deleteUsersWithoutProfile(authUsers) {
  if (authUsers.length === 0) {
    return;
  }
  const profileRefs = authUsers.map(({uid}) => firestore.doc(`users/${uid}`));
  const profiles = await firestore.getAll(...profileRefs, {fieldMask: []});
  for (const {id} of profiles.filter(profile => !profile.exists)) {
    await auth.deleteUser(id);
  }
}

async function purgeUnfinishedSignUps() {
  let pageToken;
  do {
    const page = await auth.listUsers(AUTH_PAGE_SIZE, pageToken);
    await deleteUsersWithoutProfile(page.users.filter(hasSignUpTimedOut));
    pageToken = page.pageToken;
  } while (pageToken);
}

/** Deletes expired sign-in codes and rate-limit counters, and Auth users that have had no profile for a day. */
export async function purgeSignInData() {
  const now = Timestamp.now();
  await deleteQueryResults(firestore.collection('signInCodes').where('expiresAt', '<=', now));
  await deleteQueryResults(firestore.collection('rateLimits').where('expiresAt', '<=', now));
  await purgeUnfinishedSignUps();
}

export const purgeSignInDataOnSchedule = onSchedule(
  {schedule: 'every 24 hours', timeoutSeconds: 1_800},
  purgeSignInData,
);
