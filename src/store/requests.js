import {createSelector} from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy.js';
import {
  getAnswer,
  getParticipantIds,
  getRequestState,
  restoreConfirmedProposal,
} from '../../functions/shared/requests.js';
import {getSupportedTimeZone} from '../../functions/shared/timeZones.js';
import {getSpanInstants} from '../domain/timeSpans.js';
import {selectRecord, selectRecordsWhere} from './records.js';
import {selectUserId} from './users.js';

export function canAnswerRequest(request, userId, nowMs) {
  return getRequestState(request, nowMs) === 'open' && getParticipantIds(request).includes(userId);
}

export function isAwaitingAnswer(request, userId, nowMs) {
  return canAnswerRequest(request, userId, nowMs) && getAnswer(request, userId) === 'pending';
}

/** Returns whether the confirmed plan `request` goes ahead without `userId`, who was asked. */
export function isAbsentFromPlan(request, userId) {
  return getParticipantIds(request).includes(userId) && !request.attendeeIds.includes(userId);
}

/** Open requests that the user has not answered, or whose answer is still unsent, soonest first. */
export const selectRequestsToAnswer = createSelector(
  [
    state => selectRecordsWhere(state, 'planRequests', 'state', 'open'),
    selectUserId,
    (state, nowMs) => nowMs,
  ],
  (requests, userId, nowMs) => {
    const hasUnsentAnswer = request =>
      request.isUnsent && request.currentProposal.authorId !== userId;
    return orderBy(
      requests.filter(
        request => isAwaitingAnswer(request, userId, nowMs) || hasUnsentAnswer(request),
      ),
      'currentProposal.start',
    );
  },
);

function getRequestGroup(request, nowMs) {
  const state = getRequestState(request, nowMs);
  const proposal = request.currentProposal;
  const {end} = getSpanInstants(proposal, getSupportedTimeZone(proposal.timeZone));
  if (state === 'confirmed' && Date.parse(end) > nowMs) {
    return 'upcoming';
  }
  return state === 'open' ? 'open' : 'past';
}

/** The requests of `circleId` as `{open, upcoming, past}`. */
export const selectGroupedRequests = createSelector(
  [
    (state, circleId) => selectRecordsWhere(state, 'planRequests', 'circleId', circleId),
    (state, circleId, nowMs) => nowMs,
  ],
  (requests, nowMs) => {
    const groups = {open: [], upcoming: [], past: []};
    orderBy(requests, 'currentProposal.start').forEach(request =>
      groups[getRequestGroup(request, nowMs)].push(request),
    );
    groups.past.reverse();
    return groups;
  },
);

/** The proposals of `requestId`, newest first. */
export const selectProposals = createSelector(
  [(state, requestId) => selectRecordsWhere(state, 'proposals', 'requestId', requestId)],
  proposals => orderBy(proposals, 'createdAt', 'desc'),
);

/** The stored response of `userId` to the current proposal of `request`, or undefined. */
export function selectCurrentResponse(state, request, userId) {
  return selectRecordsWhere(state, 'responses', 'requestId', request.id).find(
    response => response.userId === userId && response.proposalId === request.currentProposalId,
  );
}

/** The responses to any proposal of `requestId` that decline it with a reason. */
export const selectExplainedDeclines = createSelector(
  [(state, requestId) => selectRecordsWhere(state, 'responses', 'requestId', requestId)],
  responses => responses.filter(({answer, reason}) => answer === 'decline' && reason),
);

/** The time and place that the attendees of `request` agreed on, or null. */
export function selectConfirmedProposal(state, request) {
  return selectRecord(state, 'proposals', request?.confirmedProposalId);
}

function selectStoredRequest(state, requestId) {
  return selectRecord(state, 'planRequests', requestId);
}

/**
 * `selectRequest(state, requestId, nowMs)` is the request, or null. If a new time for a confirmed plan has expired and
 * the server has not stored that yet, the result is already back at the confirmed time.
 */
export const selectRequest = createSelector(
  [
    selectStoredRequest,
    (state, requestId) => selectConfirmedProposal(state, selectStoredRequest(state, requestId)),
    (state, requestId, nowMs) => nowMs,
  ],
  (request, confirmedProposal, nowMs) => {
    if (!confirmedProposal || getRequestState(request, nowMs) === request.state) {
      return request;
    }
    return restoreConfirmedProposal({...request, confirmedProposal});
  },
);

/** The open requests that may still become plans of the user's. The result is not memoised. */
export function selectTentativeRequests(state, nowMs) {
  const userId = selectUserId(state);
  return selectRecordsWhere(state, 'planRequests', 'state', 'open').filter(
    request => canAnswerRequest(request, userId, nowMs) && getAnswer(request, userId) !== 'decline',
  );
}
