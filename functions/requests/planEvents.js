// A confirmed plan is one event per attendee. Each function that takes a transaction reads before it writes.
import {firestore} from '../common/admin.js';
import {addUpdatedAt, buildFieldUpdate, writeTombstone} from '../common/documents.js';
import {getSharingFields} from '../shared/collections.js';
import {getPlanEventId} from '../shared/requests.js';

/** The fields that turn a plan's event into an ordinary private event. */
export const DETACHED_EVENT_FIELDS = {...getSharingFields(null), sourceRequestId: null};

function getProposedEventFields({currentProposal}) {
  const {authorId, ...proposedFields} = currentProposal;
  return {...proposedFields, lastEnd: currentProposal.end};
}

export function buildPlanEvent(request, ownerId) {
  return {
    ownerId,
    ...getSharingFields(request.circleId),
    title: request.title,
    ...getProposedEventFields(request),
    sourceRequestId: request.id,
  };
}

/** Returns one snapshot per attendee, in the order of `attendeeIds`. */
function readAttendeeEvents(transaction, request) {
  return transaction.getAll(
    ...request.attendeeIds.map(userId =>
      firestore.doc(`events/${getPlanEventId(request.id, userId)}`),
    ),
  );
}

/** Returns the plan's events that former members still share with the circle. */
async function readFormerMemberEvents(transaction, request) {
  const query = firestore
    .collection('events')
    .where('sourceRequestId', '==', request.id)
    .where('circleId', '==', request.circleId);
  const {docs} = await transaction.get(query);
  return docs.filter(snapshot => !request.attendeeIds.includes(snapshot.get('ownerId')));
}

/** False for a tombstone, and for an unrelated event that has the same ID. */
function isPlanEvent(snapshot, request) {
  return snapshot.get('sourceRequestId') === request.id;
}

/** Creates each attendee's event, or moves it to the current proposal. */
export async function savePlanEvents(transaction, request) {
  const attendeeEvents = await readAttendeeEvents(transaction, request);
  const formerMemberEvents = await readFormerMemberEvents(transaction, request);

  for (const [index, snapshot] of attendeeEvents.entries()) {
    if (!snapshot.exists) {
      const event = buildPlanEvent(request, request.attendeeIds[index]);
      transaction.create(snapshot.ref, addUpdatedAt(event));
    } else if (isPlanEvent(snapshot, request)) {
      transaction.update(snapshot.ref, buildFieldUpdate(snapshot, getProposedEventFields(request)));
    }
  }
  // A former member must not learn the new time and place, and the circle must not see the old ones.
  for (const snapshot of formerMemberEvents) {
    transaction.update(snapshot.ref, buildFieldUpdate(snapshot, DETACHED_EVENT_FIELDS));
  }
}

export async function deletePlanEvents(transaction, request) {
  const snapshots = [
    ...(await readAttendeeEvents(transaction, request)),
    ...(await readFormerMemberEvents(transaction, request)),
  ];
  for (const snapshot of snapshots.filter(candidate => isPlanEvent(candidate, request))) {
    writeTombstone(transaction, snapshot);
  }
}
