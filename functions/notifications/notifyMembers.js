import {hasBlocked, listActiveMemberships} from '../common/access.js';
import {firestore} from '../common/admin.js';
import {toRecord} from '../common/documents.js';
import {storeNotification} from './notificationDocuments.js';
import {sendPush} from './push.js';

/** Returns the profile of `userId` if that user may be told about `activity`, else null. */
async function readRecipient(transaction, userId, {actorId, ownerId = actorId}) {
  const [userSnapshot, ...blocks] = await Promise.all([
    transaction.get(firestore.doc(`users/${userId}`)),
    ...[...new Set([actorId, ownerId])].map(otherId => hasBlocked(transaction, userId, otherId)),
  ]);
  const user = toRecord(userSnapshot);
  return user?.deletionState === 'active' && !blocks.includes(true) ? user : null;
}

async function readAudience(transaction, activity) {
  const {actorId, circleId, recipientIds} = activity;
  const circle = toRecord(await transaction.get(firestore.doc(`circles/${circleId}`)));
  const memberships = circle ? await listActiveMemberships(transaction, circleId) : [];
  const recipients = await Promise.all(
    memberships
      .filter(({userId}) => userId !== actorId && (!recipientIds || recipientIds.includes(userId)))
      .map(({userId}) => readRecipient(transaction, userId, activity)),
  );
  return {
    circle,
    actor: memberships.find(({userId}) => userId === actorId),
    recipients: recipients.filter(Boolean),
  };
}

/**
 * Stores and pushes one notification per recipient of `activity`, which is `{type, key, createdAt, actorId, circleId,
 * targetId?, title?, recipientIds?, ownerId?}`. Without `recipientIds` it concerns the whole circle. `ownerId` owns the
 * target, which is hidden from whoever has blocked that user. `pushSender` can be null.
 */
export async function notifyMembers(activity, pushSender) {
  const {circle, actor, recipients} = await firestore.runTransaction(
    transaction => readAudience(transaction, activity),
    {readOnly: true},
  );
  await Promise.all(
    recipients.map(async user => {
      const notificationId = await storeNotification({
        ...activity,
        userId: user.id,
        // An actor who has left can be deleting their account, and their ID must not outlive the purge.
        actorId: actor?.userId,
      });
      if (notificationId && pushSender) {
        await sendPush(pushSender, user, {
          notificationId,
          type: activity.type,
          title: activity.title ?? circle.name,
          actorName: actor?.displayName ?? 'A former member',
        });
      }
    }),
  );
}
