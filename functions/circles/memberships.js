import {FieldValue} from 'firebase-admin/firestore';
import {getMembershipRef} from '../common/access.js';
import {addUpdatedAt} from '../common/documents.js';
import {getPendingDepartureRef} from './departures.js';

/** Replaces the ended membership of a returning member, who then counts as the latest to join. */
export function writeActiveMembership(transaction, {circleId, user, role}) {
  transaction.delete(getPendingDepartureRef(circleId, user.id));
  transaction.set(
    getMembershipRef(circleId, user.id),
    addUpdatedAt({
      circleId,
      userId: user.id,
      displayName: user.displayName,
      role,
      status: 'active',
      joinedAt: FieldValue.serverTimestamp(),
    }),
  );
}
