import {getNextEditTime} from '../../functions/shared/collections.js';
import {getParticipantIdsByAnswer, getPlanEventId} from '../../functions/shared/requests.js';
import {selectCurrentResponse} from '../store/requests.js';
import {createId} from '../utils/ids.js';

/** Queues the callable `name` for `request`, and shows `expectedFields` on it until the server answers. */
function queueRequestCall(
  session,
  request,
  {name, data, expectedFields, editTimes, otherChanges = []},
) {
  return session.queueCall({
    name,
    data: {requestId: request.id, ...data},
    circleId: request.circleId,
    expectedChanges: [
      {
        collection: 'planRequests',
        id: request.id,
        type: 'update',
        fields: expectedFields,
        editTimes,
      },
      ...otherChanges,
    ],
  });
}

/** Returns the callable's input for a new proposal, and the changes that the server will make for it. */
function buildProposalChanges({userId}, {id: requestId, circleId}, proposal) {
  const id = `${requestId}_${createId()}`;
  const currentProposal = {...proposal, authorId: userId};
  return {
    input: {...proposal, id},
    requestFields: {
      state: 'open',
      currentProposalId: id,
      currentProposal,
      answers: {[userId]: 'confirm'},
    },
    proposalChange: {
      collection: 'proposals',
      id,
      type: 'create',
      fields: {...currentProposal, requestId, circleId, createdAt: Date.now()},
    },
  };
}

/** Sends a plan request and returns its ID. */
export function createRequest(session, {circleId, title, inviteeIds, ...proposal}) {
  const requestId = createId();
  const {input, requestFields, proposalChange} = buildProposalChanges(
    session,
    {id: requestId, circleId},
    proposal,
  );
  const fields = {
    ...requestFields,
    circleId,
    title,
    inviteeIds,
    creatorId: session.userId,
    attendeeIds: [],
    createdAt: Date.now(),
  };
  session.queueCall({
    name: 'createRequest',
    data: {requestId, circleId, title, inviteeIds, proposal: input},
    circleId,
    expectedChanges: [
      {collection: 'planRequests', id: requestId, type: 'create', fields},
      proposalChange,
    ],
  });
  return requestId;
}

function getAnswerField({userId}) {
  return `answers/${userId}`;
}

/** Returns an edit time that wins over the user's stored answer and over a queued one, which is only on `request`. */
function getAnswerEditTime(session, request) {
  const response = selectCurrentResponse(session.store.getState(), request, session.userId);
  return Math.max(
    getNextEditTime(response, ['answer'], Date.now()),
    getNextEditTime(request, [getAnswerField(session)], Date.now()),
  );
}

/** `answer` is confirm or decline. */
export function answerRequest(session, request, {answer, reason = null}) {
  const editTimeMs = getAnswerEditTime(session, request);
  queueRequestCall(session, request, {
    name: 'respondToRequest',
    data: {proposalId: request.currentProposalId, answer, reason, editTimeMs},
    expectedFields: {[getAnswerField(session)]: answer},
    editTimes: {[getAnswerField(session)]: editTimeMs},
  });
}

export function sendCounterProposal(session, request, proposal) {
  const {input, requestFields, proposalChange} = buildProposalChanges(session, request, proposal);
  queueRequestCall(session, request, {
    name: 'respondToRequest',
    data: {
      proposalId: request.currentProposalId,
      answer: 'counter',
      counterProposal: input,
      editTimeMs: getAnswerEditTime(session, request),
    },
    expectedFields: requestFields,
    otherChanges: [proposalChange],
  });
}

/** Asks the attendees of a confirmed plan to move it. */
export function proposeNewTime(session, request, proposal) {
  const {input, requestFields, proposalChange} = buildProposalChanges(session, request, proposal);
  queueRequestCall(session, request, {
    name: 'proposeNewTime',
    data: {proposalId: request.currentProposalId, proposal: input},
    expectedFields: requestFields,
    otherChanges: [proposalChange],
  });
}

function buildPlanEventDeletion({userId}, request) {
  return {collection: 'events', id: getPlanEventId(request.id, userId), type: 'delete'};
}

/** Cancels an open request, or a confirmed plan for all its attendees. */
export function cancelRequest(session, request) {
  queueRequestCall(session, request, {
    name: 'cancelRequest',
    expectedFields: {state: 'cancelled'},
    otherChanges: [buildPlanEventDeletion(session, request)],
  });
}

/** Takes the user off a confirmed plan. It needs only the `id`, `circleId` and `attendeeIds` of `request`. */
export function withdrawFromPlan(session, request) {
  queueRequestCall(session, request, {
    name: 'withdrawFromPlan',
    expectedFields: {
      attendeeIds: request.attendeeIds.filter(userId => userId !== session.userId),
      [getAnswerField(session)]: 'decline',
    },
    otherChanges: [buildPlanEventDeletion(session, request)],
  });
}

export function confirmPartialRequest(session, request) {
  queueRequestCall(session, request, {
    name: 'confirmPartialRequest',
    data: {proposalId: request.currentProposalId},
    expectedFields: {
      state: 'confirmed',
      confirmedProposalId: request.currentProposalId,
      attendeeIds: getParticipantIdsByAnswer(request, 'confirm'),
    },
  });
}

export function sendResponseReminder(session, request) {
  queueRequestCall(session, request, {
    name: 'sendResponseReminder',
    expectedFields: {lastResponseReminderAt: Date.now()},
  });
}
