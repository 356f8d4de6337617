import '../backend/environment.js';
import {buildPlanEvent} from '../../functions/requests/planEvents.js';
import {getResponseRef} from '../../functions/requests/requestDocuments.js';
import {addDays, addMinutes, DAY_MS, toUtcDate} from '../../functions/shared/dates.js';
import {getPlanEventId, getProposalExpiryMs} from '../../functions/shared/requests.js';
import {createDocumentId, seedDocument, seedDocuments} from './documents.js';

export function createProposalId(requestId) {
  return `${requestId}_${createDocumentId()}`;
}

/** Returns a proposal's time span, place and note. By default it lasts two hours from 18:00 UTC in two days. */
export function buildProposal({
  allDay = false,
  start = `${toUtcDate(Date.now() + 2 * DAY_MS)}T18:00:00.000Z`,
  ...fields
} = {}) {
  return {
    allDay,
    start,
    end: allDay ? addDays(start, 1) : addMinutes(start, 120),
    timeZone: 'UTC',
    place: null,
    lat: null,
    lng: null,
    note: null,
    ...fields,
  };
}

/**
 * Seeds an open request with its first proposal. `proposal` holds options of `buildProposal`. `answers` and `reasons`
 * map an invitee's ID to their answer and to their reason for declining.
 */
export async function seedRequest({
  id = createDocumentId(),
  circle,
  creator,
  invitees,
  proposal,
  answers = {},
  reasons = {},
  createdAt = new Date(),
  ...fields
}) {
  const proposalId = createProposalId(id);
  const currentProposal = {authorId: creator.id, ...buildProposal(proposal)};
  const parentIds = {requestId: id, circleId: circle.id};
  await seedDocument(`planRequests/${id}/proposals`, {
    id: proposalId,
    ...parentIds,
    ...currentProposal,
    createdAt,
  });
  await seedDocuments(
    `planRequests/${id}/responses`,
    Object.entries(answers).map(([userId, answer]) => ({
      id: getResponseRef(id, proposalId, userId).id,
      ...parentIds,
      proposalId,
      userId,
      answer,
      reason: reasons[userId] ?? null,
      at: createdAt,
    })),
  );
  return seedDocument('planRequests', {
    id,
    circleId: circle.id,
    creatorId: creator.id,
    title: 'Dinner',
    inviteeIds: invitees.map(invitee => invitee.id),
    state: 'open',
    currentProposalId: proposalId,
    currentProposal,
    answers: {[creator.id]: 'confirm', ...answers},
    expiresAt: new Date(getProposalExpiryMs(currentProposal)),
    confirmedProposalId: null,
    attendeeIds: [],
    lastAction: {type: 'created', userId: creator.id},
    lastResponseReminderAt: null,
    createdAt,
    ...(fields.state === 'confirmed' && {confirmedProposalId: proposalId}),
    ...fields,
  });
}

/** Seeds a request that every invitee confirmed, with each attendee's event. Takes the options of `seedRequest`. */
export async function seedConfirmedPlan({creator, invitees, ...options}) {
  const attendeeIds = [creator, ...invitees].map(user => user.id);
  const request = await seedRequest({
    creator,
    invitees,
    state: 'confirmed',
    attendeeIds,
    answers: Object.fromEntries(invitees.map(invitee => [invitee.id, 'confirm'])),
    lastAction: {type: 'confirmed', userId: attendeeIds.at(-1)},
    ...options,
  });
  await seedDocuments(
    'events',
    request.attendeeIds.map(userId => ({
      id: getPlanEventId(request.id, userId),
      ...buildPlanEvent(request, userId),
    })),
  );
  return request;
}
