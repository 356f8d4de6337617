// The state machine of a request. Each function is pure and returns the next request. A request that is being
// rescheduled also carries `confirmedProposal`, which `readRequest` loads and which is not stored.
import {
  getAnswer,
  getParticipantIds,
  getParticipantIdsByAnswer,
  isRescheduling,
  MIN_PARTICIPANT_COUNT,
  restoreConfirmedProposal,
} from '../shared/requests.js';

function excludeId(userIds, excludedId) {
  return userIds.filter(userId => userId !== excludedId);
}

function omitAnswers(answers, userIds) {
  return Object.fromEntries(
    Object.entries(answers).filter(([userId]) => !userIds.includes(userId)),
  );
}

function setLastAction(request, type, userId) {
  return {...request, lastAction: {type, userId}};
}

/** Ends the current proposal with `outcome`, which is `declined` or `expired`. A confirmed plan keeps its time. */
function closeProposal(request, outcome, userId) {
  const closedRequest = isRescheduling(request)
    ? restoreConfirmedProposal(request)
    : {...request, state: outcome};
  return setLastAction(closedRequest, outcome, userId);
}

function isProposalDeclined(request) {
  const respondentIds = excludeId(getParticipantIds(request), request.currentProposal.authorId);
  const hasDeclined = userId => getAnswer(request, userId) === 'decline';
  // A new time needs every attendee, so one decline decides it.
  return isRescheduling(request)
    ? respondentIds.some(hasDeclined)
    : respondentIds.every(hasDeclined);
}

/** Confirms or declines an open request if its answers decide it. */
function evaluateAnswers(request) {
  if (request.state !== 'open') {
    return request;
  }
  const actorId = request.lastAction.userId;
  if (getParticipantIds(request).every(userId => getAnswer(request, userId) === 'confirm')) {
    return applyConfirmation(request, actorId);
  }
  return isProposalDeclined(request) ? closeProposal(request, 'declined', actorId) : request;
}

/** Takes `userId` off a confirmed plan, together with a new time that they proposed. */
function removeAttendee(request, userId) {
  const nextRequest = {
    ...request,
    attendeeIds: excludeId(request.attendeeIds, userId),
    answers: {...request.answers, [userId]: 'decline'},
  };
  const hasProposedNewTime = isRescheduling(request) && request.currentProposal.authorId === userId;
  return hasProposedNewTime ? restoreConfirmedProposal(nextRequest) : nextRequest;
}

function removeInvitee(request, userId) {
  return {
    ...request,
    inviteeIds: excludeId(request.inviteeIds, userId),
    answers: omitAnswers(request.answers, [userId]),
  };
}

/** Confirms the current proposal for the participants who have confirmed it. */
export function applyConfirmation(request, userId) {
  return {
    ...setLastAction(request, 'confirmed', userId),
    state: 'confirmed',
    confirmedProposalId: request.currentProposalId,
    attendeeIds: getParticipantIdsByAnswer(request, 'confirm'),
  };
}

export function applyAnswer(request, userId, answer) {
  return evaluateAnswers({
    ...setLastAction(request, 'answered', userId),
    answers: {...request.answers, [userId]: answer},
  });
}

/** Makes `proposal` current and resets the answers of those whom it asks. */
export function applyProposal(request, userId, {id, ...proposal}) {
  const openRequest = {...setLastAction(request, 'countered', userId), state: 'open'};
  return evaluateAnswers({
    ...openRequest,
    currentProposalId: id,
    currentProposal: {authorId: userId, ...proposal},
    answers: {...omitAnswers(request.answers, getParticipantIds(openRequest)), [userId]: 'confirm'},
  });
}

export function applyCancellation(request, userId) {
  return {...setLastAction(request, 'cancelled', userId), state: 'cancelled'};
}

export function applyExpiry(request) {
  return closeProposal(request, 'expired', null);
}

export function applyWithdrawal(request, userId) {
  const nextRequest = setLastAction(removeAttendee(request, userId), 'withdrawn', userId);
  return nextRequest.attendeeIds.length === 0
    ? {...nextRequest, state: 'cancelled'}
    : evaluateAnswers(nextRequest);
}

/** Drops `userId`, who left the circle, from an open request or a confirmed plan. */
export function applyDeparture(request, userId) {
  const isCreator = userId === request.creatorId;
  const isPlan = Boolean(request.confirmedProposalId);
  if (isCreator && !isPlan) {
    return applyCancellation(request, userId);
  }
  let nextRequest = setLastAction(request, 'participant-left', userId);
  if (isPlan) {
    nextRequest = removeAttendee(nextRequest, userId);
  }
  if (!isCreator) {
    nextRequest = removeInvitee(nextRequest, userId);
  }
  if (!isPlan && getParticipantIds(nextRequest).length < MIN_PARTICIPANT_COUNT) {
    return {...nextRequest, state: 'cancelled'};
  }
  return evaluateAnswers(nextRequest);
}
