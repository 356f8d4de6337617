import {GrpcStatus} from 'firebase-admin/firestore';
import {firestore} from '../common/admin.js';
import {addUpdatedAt, getHashedId} from '../common/documents.js';

const CONFLICT_CODES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

/**
 * Stores the notification that `key` identifies for `userId`, and returns its ID. It replaces one with an earlier
 * `createdAt`. Otherwise it returns null, so a retried trigger notifies once.
 */
export async function storeNotification(notification) {
  const {
    key,
    userId,
    type,
    createdAt,
    actorId = null,
    circleId = null,
    targetId = null,
  } = notification;
  // Push payloads contain the ID, so it must name no user, circle or item.
  const ref = firestore.doc(`notifications/${getHashedId(userId, key)}`);
  const snapshot = await ref.get();
  if (snapshot.get('deleted') || (snapshot.exists && snapshot.get('createdAt') >= createdAt)) {
    return null;
  }
  const fields = addUpdatedAt({userId, type, actorId, circleId, targetId, createdAt});
  try {
    // Preconditions take no lock, so the triggers of a burst of messages do not deadlock as transactions would.
    await (snapshot.exists
      ? ref.update(fields, {lastUpdateTime: snapshot.updateTime})
      : ref.create(fields));
    return ref.id;
  } catch (error) {
    if (!CONFLICT_CODES.includes(error.code)) {
      throw error;
    }
    return storeNotification(notification);
  }
}
