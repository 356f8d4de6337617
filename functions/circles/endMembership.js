import {getMembershipRef, listActiveMemberships} from '../common/access.js';
import {firestore} from '../common/admin.js';
import {addUpdatedAt, buildFieldUpdate, toRecord} from '../common/documents.js';
import {unshareDocument} from '../common/unshareDocument.js';
import {revokePendingInvites} from '../invites/pendingInvites.js';
import {getMembershipId} from '../shared/collections.js';
import {deleteCircle} from './deleteCircle.js';
import {completeDeparture, getPendingDepartureRef} from './departures.js';

function transferOwnership(transaction, circleRef, remainingMemberships) {
  const [earliestMembership] = remainingMemberships.toSorted(
    (first, second) => first.joinedAt.toMillis() - second.joinedAt.toMillis(),
  );
  if (earliestMembership) {
    const ownerId = earliestMembership.userId;
    transaction.update(getMembershipRef(circleRef.id, ownerId), addUpdatedAt({role: 'owner'}));
    transaction.update(circleRef, addUpdatedAt({ownerId}));
  }
}

/** Revokes the access of `userId` if it is still active. Returns the number of members that remain. */
async function deactivateMembership(transaction, {circleId, userId, status}) {
  const [circleSnapshot, userSnapshot, availabilitySnapshot] = await transaction.getAll(
    firestore.doc(`circles/${circleId}`),
    firestore.doc(`users/${userId}`),
    firestore.doc(`availability/${getMembershipId(circleId, userId)}`),
  );
  const memberships = await listActiveMemberships(transaction, circleId);
  const remainingMemberships = memberships.filter(membership => membership.userId !== userId);
  const memberCount = remainingMemberships.length;
  if (memberCount === memberships.length) {
    return memberCount;
  }

  if (circleSnapshot.get('ownerId') === userId) {
    await revokePendingInvites(transaction, circleId);
    transferOwnership(transaction, circleSnapshot.ref, remainingMemberships);
  }
  transaction.update(circleSnapshot.ref, addUpdatedAt({memberCount}));
  transaction.update(
    getMembershipRef(circleId, userId),
    addUpdatedAt({status, role: 'member', circleName: circleSnapshot.get('name')}),
  );
  transaction.set(getPendingDepartureRef(circleId, userId), {circleId, userId});
  if (userSnapshot.get('defaultCircleId') === circleId) {
    const defaults = {defaultVisibility: 'private', defaultCircleId: null};
    transaction.update(userSnapshot.ref, buildFieldUpdate(userSnapshot, defaults));
  }
  if (toRecord(availabilitySnapshot)) {
    unshareDocument(transaction, availabilitySnapshot);
  }
  return memberCount;
}

/**
 * Ends a membership with `status`, which is `left` or `removed`. Access ends in the first transaction. A schedule or a
 * repeated call resumes the steps that follow it.
 */
export async function endMembership({circleId, userId, status}) {
  const memberCount = await firestore.runTransaction(transaction =>
    deactivateMembership(transaction, {circleId, userId, status}),
  );
  await completeDeparture({circleId, userId});
  if (memberCount === 0) {
    await deleteCircle(circleId);
  }
}
