import {FieldValue} from 'firebase-admin/firestore';
import {array, object} from 'yup';
import {getActiveMembership, requireMembership} from '../common/access.js';
import {firestore} from '../common/admin.js';
import {createRefusal, defineCallable} from '../common/callable.js';
import {idSchema, titleSchema} from '../shared/fieldSchemas.js';
import {MAX_CIRCLE_MEMBERS} from '../shared/limits.js';
import {requireFutureProposal} from './preconditions.js';
import {proposalSchema} from './proposalSchema.js';
import {readRequest, writeCurrentProposal, writeRequest} from './requestDocuments.js';

const schema = object({
  requestId: idSchema,
  circleId: idSchema,
  title: titleSchema,
  inviteeIds: array(idSchema)
    .required()
    .min(1)
    .max(MAX_CIRCLE_MEMBERS - 1)
    .test('unique', userIds => new Set(userIds).size === userIds?.length),
  proposal: proposalSchema,
});

async function requireInvitees(transaction, {circleId, creatorId, inviteeIds}) {
  const memberships = await Promise.all(
    inviteeIds.map(userId => getActiveMembership(transaction, circleId, userId)),
  );
  if (memberships.includes(null) || inviteeIds.includes(creatorId)) {
    throw createRefusal('failed-precondition', 'invitee-invalid');
  }
}

function buildRequest({requestId, circleId, title, inviteeIds, proposal}, creatorId) {
  const {id: currentProposalId, ...proposedFields} = proposal;
  return {
    id: requestId,
    circleId,
    creatorId,
    title,
    inviteeIds,
    state: 'open',
    currentProposalId,
    currentProposal: {authorId: creatorId, ...proposedFields},
    answers: {[creatorId]: 'confirm'},
    confirmedProposalId: null,
    attendeeIds: [],
    lastAction: {type: 'created', userId: creatorId},
    lastResponseReminderAt: null,
    createdAt: FieldValue.serverTimestamp(),
  };
}

export const createRequest = defineCallable({schema}, ({input, user}) =>
  firestore.runTransaction(async transaction => {
    await requireMembership(transaction, input.circleId, user.id);
    const existingRequest = await readRequest(transaction, input.requestId);
    const isReplay =
      existingRequest?.creatorId === user.id && existingRequest.circleId === input.circleId;
    if (isReplay) {
      return;
    }
    if (existingRequest) {
      throw createRefusal('already-exists', 'id-conflict');
    }
    const request = buildRequest(input, user.id);
    requireFutureProposal(input.proposal);
    await requireInvitees(transaction, request);
    writeRequest(transaction, request);
    writeCurrentProposal(transaction, request);
  }),
);
