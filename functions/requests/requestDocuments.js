import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import {firestore} from '../common/admin.js';
import {addUpdatedAt, getHashedId, toRecord} from '../common/documents.js';
import {
  getProposalExpiryMs,
  getRequestState,
  isRescheduling,
  proposalFields,
} from '../shared/requests.js';
import {updatePlanEvents} from './planEvents.js';
import {applyExpiry} from './transitions.js';

const CURRENT_PROPOSAL_FIELDS = ['authorId', ...Object.keys(proposalFields)];

export function getRequestRef(requestId) {
  return firestore.doc(`planRequests/${requestId}`);
}

export function getProposalRef(requestId, proposalId) {
  return getRequestRef(requestId).collection('proposals').doc(proposalId);
}

/** The ID is a hash, because a response's tombstone outlasts the purge of its user. */
export function getResponseRef(requestId, proposalId, userId) {
  return getRequestRef(requestId).collection('responses').doc(getHashedId(proposalId, userId));
}

/** Returns the request as stored, with `confirmedProposal` while it is being rescheduled, or null. */
export async function readStoredRequest(transaction, requestId) {
  const request = toRecord(await transaction.get(getRequestRef(requestId)));
  if (!request || !isRescheduling(request)) {
    return request;
  }
  const [proposalSnapshot] = await transaction.getAll(
    getProposalRef(requestId, request.confirmedProposalId),
    {
      fieldMask: CURRENT_PROPOSAL_FIELDS,
    },
  );
  return {...request, confirmedProposal: proposalSnapshot.data()};
}

export function isExpiryDue(request) {
  return getRequestState(request, Date.now()) !== request.state;
}

/** Returns the request, including an expiry that the scheduled function has not stored yet, or null. */
export async function readRequest(transaction, requestId) {
  const request = await readStoredRequest(transaction, requestId);
  return request && isExpiryDue(request) ? applyExpiry(request) : request;
}

export function writeRequest(transaction, {id, confirmedProposal, ...fields}) {
  const expiresAt = Timestamp.fromMillis(getProposalExpiryMs(fields.currentProposal));
  transaction.set(getRequestRef(id), addUpdatedAt({...fields, expiresAt}));
}

/** Stores `nextRequest` and updates the plan's events to match. It reads, so call it before any other write. */
export async function saveTransition(transaction, request, nextRequest) {
  await updatePlanEvents(transaction, request, nextRequest);
  writeRequest(transaction, nextRequest);
}

/** Adds the current proposal of `request` to its history. */
export function writeCurrentProposal(transaction, request) {
  transaction.create(
    getProposalRef(request.id, request.currentProposalId),
    addUpdatedAt({
      requestId: request.id,
      circleId: request.circleId,
      ...request.currentProposal,
      createdAt: FieldValue.serverTimestamp(),
    }),
  );
}

export function writeResponse(transaction, request, response) {
  const {proposalId, userId, answer, reason = null, editTimeMs = 0} = response;
  transaction.set(
    getResponseRef(request.id, proposalId, userId),
    addUpdatedAt({
      requestId: request.id,
      circleId: request.circleId,
      proposalId,
      userId,
      answer,
      reason,
      fieldUpdatedAt: {answer: editTimeMs},
      at: FieldValue.serverTimestamp(),
    }),
  );
}
