import {mixed, object, string} from 'yup';
import {hasBlocked} from '../common/access.js';
import {firestore} from '../common/admin.js';
import {createRefusal, defineCallable} from '../common/callable.js';
import {editTimeSchema, isNewerEdit, writeFieldIfNewer} from '../common/editTimes.js';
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

async function checkResponseReplay(transaction, response, responseSnapshot) {
  const {requestId, userId, answer, reason, counterProposal} = response;
  if (answer === 'counter') {
    return checkProposalReplay(transaction, {requestId, proposalId: counterProposal.id, userId});
  }
  return responseSnapshot.get('answer') === answer && responseSnapshot.get('reason') === reason;
}

function requireNewerAnswer(responseSnapshot, editTimeMs) {
  if (editTimeMs !== undefined && !isNewerEdit(responseSnapshot, 'answer', editTimeMs)) {
    throw createRefusal('failed-precondition', 'answer-outdated');
  }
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
    const {requestId, proposalId, answer, editTimeMs} = input;
    const response = {...input, userId: user.id};
    const request = await requireRequest(transaction, requestId, user.id);
    const responseSnapshot = await transaction.get(getResponseRef(requestId, proposalId, user.id));
    if (await checkResponseReplay(transaction, response, responseSnapshot)) {
      // Another device can repeat the stored answer with a later edit time.
      writeFieldIfNewer(transaction, responseSnapshot, {
        field: 'answer',
        value: answer,
        editTimeMs,
      });
      return;
    }
    if (await hasBlocked(transaction, user.id, request.creatorId)) {
      throw createRefusal('not-found', 'request-not-found');
    }
    requireParticipant(getParticipantIds(request), user.id);
    requireCurrentProposal(request, proposalId);
    requireOpenState(request);
    requireNewerAnswer(responseSnapshot, editTimeMs);

    if (answer === 'counter') {
      await saveCounterProposal(transaction, request, response);
    } else {
      await saveAnswer(transaction, request, response);
    }
    writeResponse(transaction, request, response);
  }),
);
