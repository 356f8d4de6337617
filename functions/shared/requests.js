// These functions read no timestamp field, so they accept both a server document and a record of the app's store.
import {addDays, DAY_MS} from './dates.js';
import {placeAndNoteFields, timeSpanFields} from './fieldSchemas.js';
import {getDayStartInstant, getSupportedTimeZone} from './timeZones.js';

export const MIN_PARTICIPANT_COUNT = 2;
export const RESPONSE_REMINDER_INTERVAL_MS = DAY_MS;

export const proposalFields = {...timeSpanFields, ...placeAndNoteFields};

export function getPlanEventId(requestId, userId) {
  return `${requestId}_${userId}`;
}

/** Returns whether `request` is a confirmed plan for which a new time is proposed. */
export function isRescheduling(request) {
  return request.state === 'open' && Boolean(request.confirmedProposalId);
}

/** Returns the creator and the invitees, or only the attendees while a confirmed plan is being rescheduled. */
export function getParticipantIds(request) {
  return isRescheduling(request) ? request.attendeeIds : [request.creatorId, ...request.inviteeIds];
}

/** Returns `confirm`, `decline` or `pending` for the current proposal, whose author counts as having confirmed it. */
export function getAnswer(request, userId) {
  const defaultAnswer = userId === request.currentProposal.authorId ? 'confirm' : 'pending';
  return request.answers[userId] ?? defaultAnswer;
}

export function getParticipantIdsByAnswer(request, answer) {
  return getParticipantIds(request).filter(userId => getAnswer(request, userId) === answer);
}

/** A timed proposal expires at its start, and an all-day proposal at the end of its first day in its own zone. */
export function getProposalExpiryMs({allDay, start, timeZone}) {
  return Date.parse(
    allDay ? getDayStartInstant(addDays(start, 1), getSupportedTimeZone(timeZone)) : start,
  );
}

/** Returns the state at `nowMs`, including an expiry that the scheduled function has not stored yet. */
export function getRequestState(request, nowMs) {
  if (request.state !== 'open' || nowMs < getProposalExpiryMs(request.currentProposal)) {
    return request.state;
  }
  return request.confirmedProposalId ? 'confirmed' : 'expired';
}

/** Returns whether the creator can confirm `request` for those who have confirmed. A new time needs every attendee. */
export function canConfirmPartially(request) {
  return (
    request.state === 'open' &&
    !isRescheduling(request) &&
    getParticipantIdsByAnswer(request, 'confirm').length >= MIN_PARTICIPANT_COUNT
  );
}

/** Returns `request` back at its `confirmedProposal`, as after a new time that was declined or has expired. */
export function restoreConfirmedProposal(request) {
  const confirmations = Object.fromEntries(request.attendeeIds.map(userId => [userId, 'confirm']));
  return {
    ...request,
    state: 'confirmed',
    currentProposalId: request.confirmedProposalId,
    currentProposal: request.confirmedProposal,
    answers: {...request.answers, ...confirmations},
  };
}
