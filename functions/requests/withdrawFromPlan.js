import {object} from 'yup';
import {firestore} from '../common/admin.js';
import {defineCallable} from '../common/callable.js';
import {idSchema} from '../shared/fieldSchemas.js';
import {deletePlanEvent, readPlanEvent} from './planEvents.js';
import {requireConfirmedPlan, requireParticipant, requireRequest} from './preconditions.js';
import {saveTransition, writeResponse} from './requestDocuments.js';
import {applyWithdrawal} from './transitions.js';

const schema = object({requestId: idSchema});

export const withdrawFromPlan = defineCallable({schema}, ({input, user}) =>
  firestore.runTransaction(async transaction => {
    const request = await requireRequest(transaction, input.requestId, user.id);
    requireParticipant([request.creatorId, ...request.inviteeIds], user.id);
    if (request.state === 'cancelled') {
      return;
    }
    requireConfirmedPlan(request);
    if (!request.attendeeIds.includes(user.id)) {
      return;
    }
    const eventSnapshot = await readPlanEvent(transaction, request, user.id);
    await saveTransition(transaction, request, applyWithdrawal(request, user.id));
    deletePlanEvent(transaction, request, eventSnapshot);
    for (const proposalId of new Set([request.confirmedProposalId, request.currentProposalId])) {
      writeResponse(transaction, request, {proposalId, userId: user.id, answer: 'decline'});
    }
  }),
);
