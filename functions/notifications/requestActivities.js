import {isDeepStrictEqual} from 'node:util';
import {getAnswer, getParticipantIds, getParticipantIdsByAnswer} from '../shared/requests.js';

/** Returns the values that tell one action on a request from the next. */
function getActionSignature({lastAction, currentProposalId, answers, lastResponseReminderAt}) {
  return [lastAction, currentProposalId, answers[lastAction.userId], lastResponseReminderAt];
}

function hasNewAction(before, after) {
  if (!after) {
    return false;
  }
  // An account purge replaces a user ID throughout the request, which is nobody's action.
  if (!isDeepStrictEqual(before?.anonymizedAt, after.anonymizedAt)) {
    return false;
  }
  return !before || !isDeepStrictEqual(getActionSignature(before), getActionSignature(after));
}

/** Returns the `{type, recipientIds}` of the last action on a request, or null if it notifies nobody. */
function describeLastAction(before, after) {
  const participantIds = getParticipantIds(after);
  const nonDeclinedIds = participantIds.filter(userId => getAnswer(after, userId) !== 'decline');
  const wasPlan = Boolean(before?.confirmedProposalId);

  switch (after.lastAction.type) {
    case 'created':
      return {type: 'requestCreated', recipientIds: after.inviteeIds};
    case 'answered': {
      const hasConfirmed = getAnswer(after, after.lastAction.userId) === 'confirm';
      const proposerIds = [after.creatorId, after.currentProposal.authorId];
      return {
        type: hasConfirmed ? 'answerConfirmed' : 'answerDeclined',
        recipientIds: participantIds.filter(userId => proposerIds.includes(userId)),
      };
    }
    case 'countered':
      return {type: 'counterProposed', recipientIds: participantIds};
    case 'reminded':
      return {type: 'responseReminder', recipientIds: getParticipantIdsByAnswer(after, 'pending')};
    case 'confirmed':
      return {type: wasPlan ? 'planMoved' : 'planConfirmed', recipientIds: after.attendeeIds};
    case 'declined':
      return wasPlan
        ? {type: 'planChangeDeclined', recipientIds: after.attendeeIds}
        : {type: 'requestDeclined', recipientIds: [...nonDeclinedIds, after.creatorId]};
    case 'cancelled':
      return wasPlan
        ? {type: 'planCancelled', recipientIds: after.attendeeIds}
        : {type: 'requestCancelled', recipientIds: nonDeclinedIds};
    default:
      return null;
  }
}

/** A withdrawal can decide a proposed new time, and `lastAction.type` then names only that outcome. */
function describeWithdrawal(before, after) {
  const {type, userId} = after.lastAction;
  const hasLeftPlan = before?.attendeeIds.includes(userId) && !after.attendeeIds.includes(userId);
  return hasLeftPlan && type !== 'participant-left'
    ? {type: 'planWithdrawn', recipientIds: after.attendeeIds}
    : null;
}

/** Returns the activities, for `notifyMembers`, of a request's change. A missing or deleted record is null. */
export function listRequestActivities(before, after) {
  if (!hasNewAction(before, after)) {
    return [];
  }
  return [describeWithdrawal(before, after), describeLastAction(before, after)]
    .filter(Boolean)
    .map(description => ({
      ...description,
      actorId: after.lastAction.userId,
      ownerId: after.creatorId,
      circleId: after.circleId,
      targetId: after.id,
      title: after.title,
    }));
}
