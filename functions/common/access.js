import {getBlockId, getMembershipId} from '../shared/collections.js';
import {firestore} from './admin.js';
import {createRefusal} from './callable.js';
import {toRecord} from './documents.js';

export function getMembershipRef(circleId, userId) {
  return firestore.doc(`memberships/${getMembershipId(circleId, userId)}`);
}

/** Returns the membership of `userId` in `circleId` if it is active, else null. */
export async function getActiveMembership(transaction, circleId, userId) {
  const membership = toRecord(await transaction.get(getMembershipRef(circleId, userId)));
  return membership?.status === 'active' ? membership : null;
}

export async function requireMembership(transaction, circleId, userId) {
  const membership = await getActiveMembership(transaction, circleId, userId);
  if (!membership) {
    throw createRefusal('permission-denied', 'not-member');
  }
  return membership;
}

export async function requireCircleOwner(transaction, circleId, userId) {
  const membership = await requireMembership(transaction, circleId, userId);
  if (membership.role !== 'owner') {
    throw createRefusal('permission-denied', 'not-owner');
  }
  return membership;
}

export async function listActiveMemberships(transaction, circleId) {
  const query = firestore
    .collection('memberships')
    .where('circleId', '==', circleId)
    .where('status', '==', 'active');
  return (await transaction.get(query)).docs.map(toRecord);
}

export async function hasBlocked(transaction, blockerId, blockedId) {
  const snapshot = await transaction.get(
    firestore.doc(`blocks/${getBlockId(blockerId, blockedId)}`),
  );
  return snapshot.get('active') === true;
}
