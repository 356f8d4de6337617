import {Timestamp} from 'firebase-admin/firestore';
import {firestore} from '../common/admin.js';
import {readRequest, saveTransition} from './requestDocuments.js';
import {applyDeparture} from './transitions.js';

function isAffectedByDeparture(
  {state, creatorId, inviteeIds, attendeeIds, confirmedProposalId},
  userId,
) {
  if (state !== 'open' && state !== 'confirmed') {
    return false;
  }
  const isOpenRequestCreator = creatorId === userId && !confirmedProposalId;
  return isOpenRequestCreator || inviteeIds.includes(userId) || attendeeIds.includes(userId);
}

/** Drops a former member from the circle's open requests and upcoming plans. Past ones stay as they were. */
export async function removeMemberFromRequests(circleId, userId) {
  const {docs} = await firestore
    .collection('planRequests')
    .where('circleId', '==', circleId)
    .where('expiresAt', '>', Timestamp.now())
    .select()
    .get();
  for (const {id} of docs) {
    await firestore.runTransaction(async transaction => {
      const request = await readRequest(transaction, id);
      if (request && isAffectedByDeparture(request, userId)) {
        await saveTransition(transaction, request, applyDeparture(request, userId));
      }
    });
  }
}
