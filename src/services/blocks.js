import {getBlockId} from '../../functions/shared/collections.js';

export function blockMember(session, {userId, displayName}) {
  session.createRecord('blocks', {
    id: getBlockId(session.userId, userId),
    blockedId: userId,
    blockedName: displayName,
    active: true,
    createdAt: new Date().toISOString(),
  });
}

export function unblockMember(session, userId) {
  session.updateRecord('blocks', getBlockId(session.userId, userId), {active: false});
}
