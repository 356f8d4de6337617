import {object} from 'yup';
import {getMembershipRef} from '../common/access.js';
import {createRefusal, defineCallable} from '../common/callable.js';
import {idSchema} from '../shared/fieldSchemas.js';
import {CIRCLE_DELETION_TIMEOUT_SECONDS} from './deleteCircle.js';
import {endMembership} from './endMembership.js';

const schema = object({circleId: idSchema});

export const leaveCircle = defineCallable(
  {schema, timeoutSeconds: CIRCLE_DELETION_TIMEOUT_SECONDS},
  async ({input: {circleId}, user}) => {
    // An ended membership passes, so that a repeated call succeeds.
    if (!(await getMembershipRef(circleId, user.id).get()).exists) {
      throw createRefusal('permission-denied', 'not-member');
    }
    await endMembership({circleId, userId: user.id, status: 'left'});
  },
);
