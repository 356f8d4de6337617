import {FieldValue} from 'firebase-admin/firestore';
import {object} from 'yup';
import {firestore} from '../common/admin.js';
import {createRefusal, defineCallable} from '../common/callable.js';
import {addUpdatedAt} from '../common/documents.js';
import {circleFields} from '../shared/circles.js';
import {idSchema} from '../shared/fieldSchemas.js';
import {NOTIFICATIONS_READ_SCOPE} from '../shared/notifications.js';
import {writeActiveMembership} from './memberships.js';

// Deleting a circle deletes every user's read marker whose scope is its ID.
const schema = object({circleId: idSchema.notOneOf([NOTIFICATIONS_READ_SCOPE]), ...circleFields});

/** Memberships outlast their circle. Reusing its ID would disclose them, and reopen the lists and albums bound to it. */
async function isCircleIdUsed(transaction, circleId) {
  const query = firestore.collection('memberships').where('circleId', '==', circleId).limit(1);
  return !(await transaction.get(query)).empty;
}

export const createCircle = defineCallable({schema}, async ({input, user}) => {
  const {circleId, ...fields} = input;
  await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(firestore.doc(`circles/${circleId}`));
    const isReplay = snapshot.get('ownerId') === user.id;
    if (isReplay) {
      return;
    }
    if (snapshot.exists || (await isCircleIdUsed(transaction, circleId))) {
      throw createRefusal('already-exists', 'id-conflict');
    }
    transaction.create(
      snapshot.ref,
      addUpdatedAt({
        ...fields,
        ownerId: user.id,
        memberCount: 1,
        pendingInviteExpiresAt: null,
        createdAt: FieldValue.serverTimestamp(),
      }),
    );
    writeActiveMembership(transaction, {circleId, user, role: 'owner'});
  });
  return {circleId};
});
