import {getMembershipId} from '../../functions/shared/collections.js';
import {selectProfile} from '../store/users.js';
import {createId} from '../utils/ids.js';

/** Creates a circle that the user owns, and returns its ID. */
export function createCircle(session, fields) {
  const {userId} = session;
  const {displayName} = selectProfile(session.store.getState());
  const circleId = createId();
  const nowMs = Date.now();
  session.queueCall({
    name: 'createCircle',
    data: {circleId, ...fields},
    expectedChanges: [
      {
        collection: 'circles',
        id: circleId,
        type: 'create',
        fields: {...fields, ownerId: userId, memberCount: 1, createdAt: nowMs},
      },
      {
        collection: 'memberships',
        id: getMembershipId(circleId, userId),
        type: 'create',
        fields: {circleId, userId, displayName, role: 'owner', status: 'active', joinedAt: nowMs},
      },
    ],
  });
  return circleId;
}

export function updateCircle(session, circleId, fields) {
  session.updateRecord('circles', circleId, fields);
}

// Ending a membership is not queued: the user must know whether access has really ended.

export function removeMember(session, {circleId, userId}) {
  return session.callFunction('removeMember', {circleId, userId});
}

export function leaveCircle(session, circleId) {
  return session.callFunction('leaveCircle', {circleId});
}
