import {readDocument, readDocumentsWhere} from '../../../dev/factories/documents.js';
import {
  buildProposal,
  createProposalId,
  seedConfirmedPlan,
  seedRequest,
} from '../../../dev/factories/requests.js';
import {DAY_MS, HOUR_MS, toInstant} from '../../../functions/shared/dates.js';
import {getPlanEventId} from '../../../functions/shared/requests.js';
import {callAs, seedThreeMemberCircle} from '../../helpers/circleCallables.js';

export const PAST_START = toInstant(Date.now() - HOUR_MS);
export const NEW_START = toInstant(Date.now() + 5 * DAY_MS);

/** Seeds Maya's open request to Jonas and Priya. */
export async function seedOpenRequest(options) {
  const {circle, maya, jonas, priya} = await seedThreeMemberCircle();
  const request = await seedRequest({circle, creator: maya, invitees: [jonas, priya], ...options});
  return {circle, maya, jonas, priya, request};
}

/** Seeds Maya's confirmed plan with Jonas and Priya. */
export async function seedPlan(options) {
  const {circle, maya, jonas, priya} = await seedThreeMemberCircle();
  const plan = await seedConfirmedPlan({
    circle,
    creator: maya,
    invitees: [jonas, priya],
    ...options,
  });
  return {circle, maya, jonas, priya, plan};
}

export function buildNewProposal(request, fields) {
  return {id: createProposalId(request.id), ...buildProposal({start: NEW_START, ...fields})};
}

/** Answers the proposal that is current in `request`, which can be older than the stored request. */
export function sendAnswer(user, request, answer, fields) {
  return callAs(user, 'respondToRequest', {
    requestId: request.id,
    proposalId: request.currentProposalId,
    answer,
    ...fields,
  });
}

/** Resolves to the stored request. */
export async function sendCounterProposal(
  user,
  request,
  counterProposal = buildNewProposal(request),
) {
  await sendAnswer(user, request, 'counter', {counterProposal});
  return readRequest(request);
}

/** Resolves to the stored request. */
export async function proposeNewTime(user, plan, proposal = buildNewProposal(plan)) {
  await callAs(user, 'proposeNewTime', {
    requestId: plan.id,
    proposalId: plan.currentProposalId,
    proposal,
  });
  return readRequest(plan);
}

export function cancelRequest(user, request) {
  return callAs(user, 'cancelRequest', {requestId: request.id});
}

export function withdrawFromPlan(user, plan) {
  return callAs(user, 'withdrawFromPlan', {requestId: plan.id});
}

export function readRequest(request) {
  return readDocument(`planRequests/${request.id}`);
}

export function readSubcollection(request, name) {
  return readDocumentsWhere(`planRequests/${request.id}/${name}`, 'requestId', request.id);
}

export function readPlanEvent(request, user) {
  return readDocument(`events/${getPlanEventId(request.id, user.id)}`);
}

/** Returns the start of each of the plan's events, by owner ID. */
export async function readEventStarts(request) {
  const events = await readDocumentsWhere('events', 'sourceRequestId', request.id);
  return Object.fromEntries(events.map(event => [event.ownerId, event.start]));
}

/** Returns an object that maps the ID of each of `users` to `value`. */
export function mapUserIds(users, value) {
  return Object.fromEntries(users.map(user => [user.id, value]));
}
