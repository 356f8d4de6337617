import {auth, firestore} from '../common/admin.js';
import {createRefusal} from '../common/callable.js';
import {isAdult} from '../shared/accounts.js';
import {toWallClock} from '../shared/timeZones.js';

/** Returns the Auth user for `identifier`, which is `{uid}` or `{email}`, or null. */
export async function findAuthUser(identifier) {
  const {users} = await auth.getUsers([identifier]);
  return users[0] ?? null;
}

/** Returns whether `userId` has a profile, and refuses the call if that account is being deleted. */
export async function checkProfileExists(transaction, userId) {
  const snapshot = await transaction.get(firestore.doc(`users/${userId}`));
  if (snapshot.exists && snapshot.get('deletionState') !== 'active') {
    throw createRefusal('failed-precondition', 'account-deleting');
  }
  return snapshot.exists;
}

export function isAdultToday({birthDate, timeZone}) {
  return isAdult(birthDate, toWallClock(Date.now(), timeZone).date);
}
