import {requireMembership} from '../common/access.js';
import {createRefusal} from '../common/callable.js';
import {getProposalExpiryMs} from '../shared/requests.js';
import {getProposalRef, readRequest} from './requestDocuments.js';

/** Returns the request, if it exists and `userId` is an active member of its circle. */
export async function requireRequest(transaction, requestId, userId) {
  const request = await readRequest(transaction, requestId);
  if (!request) {
    throw createRefusal('not-found', 'request-not-found');
  }
  await requireMembership(transaction, request.circleId, userId);
  return request;
}

export function requireCreator(request, userId) {
  if (request.creatorId !== userId) {
    throw createRefusal('permission-denied', 'not-creator');
  }
}

export function requireParticipant(participantIds, userId) {
  if (!participantIds.includes(userId)) {
    throw createRefusal('permission-denied', 'not-participant');
  }
}

export function requireOpenState({state}) {
  if (state !== 'open') {
    const reason = state === 'expired' ? 'request-expired' : 'request-closed';
    throw createRefusal('failed-precondition', reason, {state});
  }
}

export function requireConfirmedPlan({confirmedProposalId, state}) {
  if (!confirmedProposalId || state === 'cancelled') {
    throw createRefusal('failed-precondition', 'plan-not-confirmed', {state});
  }
}

export function requireCurrentProposal(request, proposalId) {
  if (request.currentProposalId !== proposalId) {
    throw createRefusal('failed-precondition', 'proposal-replaced');
  }
}

export function requireFutureProposal(proposal) {
  if (getProposalExpiryMs(proposal) <= Date.now()) {
    throw createRefusal('failed-precondition', 'proposal-past');
  }
}

/** Returns whether `userId` already stored the proposal, and refuses the call if another user's has its ID. */
export async function checkProposalReplay(transaction, {requestId, proposalId, userId}) {
  const snapshot = await transaction.get(getProposalRef(requestId, proposalId));
  if (snapshot.exists && snapshot.get('authorId') !== userId) {
    throw createRefusal('already-exists', 'id-conflict');
  }
  return snapshot.exists;
}
