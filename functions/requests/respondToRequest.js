import {mixed, object, string} from 'yup';
import {hasBlocked} from '../common/access.js';
import {firestore} from '../common/admin.js';
import {createRefusal, defineCallable} from '../common/callable.js';
import {editTimeSchema, isNewerEdit} from '../common/editTimes.js';
import {createOptionalTextSchema, idSchema} from '../shared/fieldSchemas.js';
import {MAX_DECLINE_REASON_LENGTH} from '../shared/limits.js';
import {getParticipantIds} from '../shared/requests.js';
import {
  checkProposalReplay,
  requireCurrentProposal,
  requireFutureProposal,
  requireOpenState,
  requireParticipant,
  requireRequest,
} from './preconditions.js';
import {proposalSchema} from './proposalSchema.js';
import {
  getResponseRef,
  saveTransition,
  writeCurrentProposal,
  writeResponse,
} from './requestDocuments.js';
import {applyAnswer, applyProposal} from './transitions.js';

const schema = object({
  requestId: idSchema,
  proposalId: idSchema,
  answer: string().oneOf(['confirm', 'decline', 'counter']).required(),
  reason: createOptionalTextSchema(MAX_DECLINE_REASON_LENGTH),
  editTimeMs: editTimeSchema.optional(),
  counterProposal: mixed().when('answer', ([answer]) =>
    answer === 'counter' ? proposalSchema : mixed().strip(),
  ),
});

/** Returns whether `response` is already stored, or is older than the user's stored answer. */
async function isResponseRedundant(transaction, response) {
  const {requestId, proposalId, userId, answer, reason, editTimeMs, counterProposal} = response;
  if (answer === 'counter') {
    return checkProposalReplay(transaction, {requestId, proposalId: counterProposal.id, userId});
  }
  const snapshot = await transaction.get(getResponseRef(requestId, proposalId, userId));
  const isStored = snapshot.get('answer') === answer && snapshot.get('reason') === reason;
  const isOutdated = editTimeMs !== undefined && !isNewerEdit(snapshot, 'answer', editTimeMs);
  return isStored || isOutdated;
}

async function saveCounterProposal(transaction, request, {userId, counterProposal}) {
  requireFutureProposal(counterProposal);
  const nextRequest = applyProposal(request, userId, counterProposal);
  await saveTransition(transaction, request, nextRequest);
  writeCurrentProposal(transaction, nextRequest);
}

async function saveAnswer(transaction, request, {userId, answer}) {
  if (answer === 'decline' && userId === request.currentProposal.authorId) {
    throw createRefusal('failed-precondition', 'own-proposal');
  }
  await saveTransition(transaction, request, applyAnswer(request, userId, answer));
}

export const respondToRequest = defineCallable({schema}, ({input, user}) =>
  firestore.runTransaction(async transaction => {
    const response = {...input, userId: user.id};
    const request = await requireRequest(transaction, input.requestId, user.id);
    if (await isResponseRedundant(transaction, response)) {
      return;
    }
    if (await hasBlocked(transaction, user.id, request.creatorId)) {
      throw createRefusal('not-found', 'request-not-found');
    }
    requireParticipant(getParticipantIds(request), user.id);
    requireCurrentProposal(request, input.proposalId);
    requireOpenState(request);

    if (input.answer === 'counter') {
      await saveCounterProposal(transaction, request, response);
    } else {
      await saveAnswer(transaction, request, response);
    }
    writeResponse(transaction, request, response);
  }),
);
