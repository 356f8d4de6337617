import {object} from 'yup';
import {listActiveMemberships} from '../common/access.js';
import {firestore} from '../common/admin.js';
import {defineCallable} from '../common/callable.js';
import {idSchema} from '../shared/fieldSchemas.js';
import {isRescheduling} from '../shared/requests.js';
import {
  checkProposalReplay,
  requireConfirmedPlan,
  requireCurrentProposal,
  requireFutureProposal,
  requireParticipant,
  requireRequest,
} from './preconditions.js';
import {proposalSchema} from './proposalSchema.js';
import {saveTransition, writeCurrentProposal} from './requestDocuments.js';
import {applyDeparture, applyProposal} from './transitions.js';

const schema = object({requestId: idSchema, proposalId: idSchema, proposal: proposalSchema});

/** A plan that has started keeps the attendees who leave the circle afterwards, and they cannot answer. */
async function dropFormerMembers(transaction, request) {
  const memberships = await listActiveMemberships(transaction, request.circleId);
  const memberIds = memberships.map(membership => membership.userId);
  return request.attendeeIds
    .filter(userId => !memberIds.includes(userId))
    .reduce((nextRequest, userId) => applyDeparture(nextRequest, userId), request);
}

export const proposeNewTime = defineCallable({schema}, ({input, user}) =>
  firestore.runTransaction(async transaction => {
    const {requestId, proposalId, proposal} = input;
    const request = await requireRequest(transaction, requestId, user.id);
    const isReplay = await checkProposalReplay(transaction, {
      requestId,
      proposalId: proposal.id,
      userId: user.id,
    });
    if (isReplay) {
      return;
    }
    requireConfirmedPlan(request);
    requireParticipant(request.attendeeIds, user.id);
    requireCurrentProposal(request, proposalId);
    requireFutureProposal(proposal);

    const plan = isRescheduling(request) ? request : await dropFormerMembers(transaction, request);
    const nextRequest = applyProposal(plan, user.id, proposal);
    await saveTransition(transaction, plan, nextRequest);
    writeCurrentProposal(transaction, nextRequest);
  }),
);
