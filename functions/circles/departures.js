// The clean-up after a membership has ended. The transaction that ends it stores a pending departure, which is deleted
// only after the last step, so that `resumeDepartures` finds an interrupted run.
import {onSchedule} from 'firebase-functions/v2/scheduler';
import {firestore} from '../common/admin.js';
import {buildFieldUpdate} from '../common/documents.js';
import {writeQueryResults} from '../common/pagedWrites.js';
import {processQueryResults} from '../common/processQueryResults.js';
import {removeBlockedNotes} from '../requests/removeBlockedNotes.js';
import {removeMemberFromRequests} from '../requests/removeMemberFromRequests.js';
import {getMembershipId} from '../shared/collections.js';

export function getPendingDepartureRef(circleId, userId) {
  return firestore.doc(`pendingDepartures/${getMembershipId(circleId, userId)}`);
}

async function unassignListItems(circleId, userId) {
  const lists = await firestore
    .collection('lists')
    .where('boundCircleId', '==', circleId)
    .select()
    .get();
  const listIds = new Set(lists.docs.map(list => list.id));
  const assignedItems = firestore.collection('listItems').where('assigneeId', '==', userId);
  await writeQueryResults(assignedItems, (transaction, snapshot) => {
    if (listIds.has(snapshot.get('listId'))) {
      transaction.update(snapshot.ref, buildFieldUpdate(snapshot, {assigneeId: null}));
    }
  });
}

/** Each step can be repeated. */
export async function completeDeparture({circleId, userId}) {
  await unassignListItems(circleId, userId);
  await removeMemberFromRequests(circleId, userId);
  await removeBlockedNotes({circleId, userId});
  await getPendingDepartureRef(circleId, userId).delete();
}

export function resumeDepartures() {
  return processQueryResults(firestore.collection('pendingDepartures'), snapshot =>
    completeDeparture(snapshot.data()),
  );
}

export const resumeDeparturesOnSchedule = onSchedule(
  {schedule: 'every 5 minutes', timeoutSeconds: 300},
  resumeDepartures,
);
