import {object} from 'yup';
import {firestore} from '../common/admin.js';
import {createRefusal, defineCallable} from '../common/callable.js';
import {idSchema} from '../shared/fieldSchemas.js';
import {canConfirmPartially} from '../shared/requests.js';
import {
  requireCreator,
  requireCurrentProposal,
  requireOpenState,
  requireRequest,
} from './preconditions.js';
import {saveTransition} from './requestDocuments.js';
import {applyConfirmation} from './transitions.js';

const schema = object({requestId: idSchema, proposalId: idSchema});

export const confirmPartialRequest = defineCallable({schema}, ({input, user}) =>
  firestore.runTransaction(async transaction => {
    const request = await requireRequest(transaction, input.requestId, user.id);
    requireCreator(request, user.id);
    if (request.confirmedProposalId === input.proposalId) {
      return;
    }
    requireCurrentProposal(request, input.proposalId);
    requireOpenState(request);
    if (!canConfirmPartially(request)) {
      throw createRefusal('failed-precondition', 'too-few-confirmations');
    }
    await saveTransition(transaction, request, applyConfirmation(request, user.id));
  }),
);
