import {object} from 'yup';
import {getMembershipRef, requireCircleOwner} from '../common/access.js';
import {firestore} from '../common/admin.js';
import {createRefusal, defineCallable} from '../common/callable.js';
import {idSchema} from '../shared/fieldSchemas.js';
import {endMembership} from './endMembership.js';

const schema = object({circleId: idSchema, userId: idSchema});

export const removeMember = defineCallable({schema}, async ({input: {circleId, userId}, user}) => {
  await firestore.runTransaction(transaction => requireCircleOwner(transaction, circleId, user.id));
  if (userId === user.id) {
    throw createRefusal('failed-precondition', 'cannot-remove-self');
  }
  // An ended membership passes, so that a repeated call succeeds.
  if (!(await getMembershipRef(circleId, userId).get()).exists) {
    throw createRefusal('not-found', 'member-not-found');
  }
  await endMembership({circleId, userId, status: 'removed'});
});
