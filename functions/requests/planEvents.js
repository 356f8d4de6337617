// A confirmed plan is one event per attendee.
import {firestore} from '../common/admin.js';
import {addUpdatedAt, buildFieldUpdate, writeTombstone} from '../common/documents.js';
import {unshareDocument} from '../common/unshareDocument.js';
import {getSharingFields} from '../shared/collections.js';
import {getPlanEventId} from '../shared/requests.js';
import {isBlockedNote, readBlockedUserIds} from './blockedNotes.js';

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

export function readPlanEvent(transaction, request, ownerId) {
  return transaction.get(firestore.doc(`events/${getPlanEventId(request.id, ownerId)}`));
}

/** Returns a map from each of `ownerIds` to the snapshot of their event. */
async function readPlanEvents(transaction, request, ownerIds) {
  const snapshots = await Promise.all(
    ownerIds.map(ownerId => readPlanEvent(transaction, request, ownerId)),
  );
  return new Map(ownerIds.map((ownerId, index) => [ownerId, snapshots[index]]));
}

/** Returns the plan's events that former members still share with the circle. */
async function readFormerMemberEvents(transaction, request) {
  if (!request.confirmedProposalId) {
    return [];
  }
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

export function deletePlanEvent(transaction, request, snapshot) {
  if (isPlanEvent(snapshot, request)) {
    writeTombstone(transaction, snapshot);
  }
}

async function deletePlanEvents(transaction, request) {
  const attendeeEvents = await readPlanEvents(transaction, request, request.attendeeIds);
  const formerMemberEvents = await readFormerMemberEvents(transaction, request);
  for (const snapshot of [...attendeeEvents.values(), ...formerMemberEvents]) {
    deletePlanEvent(transaction, request, snapshot);
  }
}

/** Updates an event to the newly confirmed proposal. A changed note replaces all but one that its owner wrote. */
function movePlanEvent(transaction, snapshot, {request, nextRequest, isAuthorBlocked}) {
  const previousNote = (request.confirmedProposal ?? request.currentProposal).note;
  const hasOwnNote = Boolean(snapshot.get('note')) && snapshot.get('note') !== previousNote;
  const {note, ...timeAndPlace} = getProposedEventFields(nextRequest);
  const keepsNote = note === previousNote || hasOwnNote || isAuthorBlocked;
  const fields = keepsNote ? timeAndPlace : {...timeAndPlace, note};
  transaction.update(snapshot.ref, buildFieldUpdate(snapshot, fields));
}

/** Returns the IDs of the attendees who have blocked the author of the current proposal's note. */
async function readBlockerIds({id: requestId, attendeeIds, currentProposal: {note}}) {
  const results = await Promise.all(
    attendeeIds.map(async attendeeId =>
      isBlockedNote({requestId, note}, await readBlockedUserIds(attendeeId)),
    ),
  );
  return attendeeIds.filter((_, index) => results[index]);
}

async function upsertPlanEvents(transaction, request, nextRequest) {
  const attendeeEvents = await readPlanEvents(transaction, request, nextRequest.attendeeIds);
  const formerMemberEvents = await readFormerMemberEvents(transaction, request);
  const blockerIds = await readBlockerIds(nextRequest);

  for (const [ownerId, snapshot] of attendeeEvents) {
    const isAuthorBlocked = blockerIds.includes(ownerId);
    if (!snapshot.exists) {
      const event = {...buildPlanEvent(nextRequest, ownerId), ...(isAuthorBlocked && {note: null})};
      transaction.create(snapshot.ref, addUpdatedAt(event));
    } else if (isPlanEvent(snapshot, request)) {
      movePlanEvent(transaction, snapshot, {request, nextRequest, isAuthorBlocked});
    }
  }
  // A former member must not learn the new time and place, and the circle must not see the old ones.
  for (const snapshot of formerMemberEvents) {
    unshareDocument(transaction, snapshot);
  }
}

/** Creates, moves or deletes the events as the change from `request` to `nextRequest` requires. */
export async function updatePlanEvents(transaction, request, nextRequest) {
  if (nextRequest.state === 'cancelled') {
    await deletePlanEvents(transaction, request);
  } else if (nextRequest.confirmedProposalId !== request.confirmedProposalId) {
    await upsertPlanEvents(transaction, request, nextRequest);
  }
}
