// Members cannot read invites, so each change here also updates the circle's `pendingInviteExpiresAt`.
// The async functions read before they write: call them before the transaction's other writes.
import {firestore} from '../common/admin.js';
import {addUpdatedAt, toRecord} from '../common/documents.js';

export function getInviteRef(inviteId) {
  return firestore.doc(`invites/${inviteId}`);
}

export function isRedeemable(invite) {
  return invite.state === 'pending' && invite.expiresAt.toMillis() > Date.now();
}

async function listPendingInvites(transaction, circleId) {
  const query = firestore
    .collection('invites')
    .where('circleId', '==', circleId)
    .where('state', '==', 'pending');
  return (await transaction.get(query)).docs.map(toRecord);
}

function writeLatestExpiry(transaction, circleId, invites) {
  const expiriesMs = invites.filter(isRedeemable).map(invite => invite.expiresAt.toMillis());
  const pendingInviteExpiresAt = expiriesMs.length > 0 ? new Date(Math.max(...expiriesMs)) : null;
  transaction.update(firestore.doc(`circles/${circleId}`), addUpdatedAt({pendingInviteExpiresAt}));
}

export function addPendingInvite(transaction, inviteId, invite) {
  transaction.create(getInviteRef(inviteId), addUpdatedAt(invite));
  // Every invite has the same validity, so the newest expires last.
  writeLatestExpiry(transaction, invite.circleId, [invite]);
}

/** Updates a pending `invite` with `fields`, which include its final `state`. */
export async function closeInvite(transaction, invite, fields) {
  const pendingInvites = await listPendingInvites(transaction, invite.circleId);
  const otherInvites = pendingInvites.filter(({id}) => id !== invite.id);
  transaction.update(getInviteRef(invite.id), addUpdatedAt(fields));
  writeLatestExpiry(transaction, invite.circleId, otherInvites);
}

export async function revokePendingInvites(transaction, circleId) {
  for (const {id} of await listPendingInvites(transaction, circleId)) {
    transaction.update(getInviteRef(id), addUpdatedAt({state: 'revoked'}));
  }
  writeLatestExpiry(transaction, circleId, []);
}
