import {listRequestActivities} from '../../functions/notifications/requestActivities.js';
import {
  applyAnswer,
  applyCancellation,
  applyDeparture,
  applyExpiry,
  applyProposal,
  applyWithdrawal,
} from '../../functions/requests/transitions.js';

const open = {
  id: 'request',
  creatorId: 'maya',
  inviteeIds: ['jonas', 'priya'],
  state: 'open',
  currentProposalId: 'first',
  currentProposal: {authorId: 'maya'},
  answers: {maya: 'confirm'},
  attendeeIds: [],
  lastAction: {type: 'created', userId: 'maya'},
};
const confirmedByJonas = applyAnswer(open, 'jonas', 'confirm');
const declinedByJonas = applyAnswer(open, 'jonas', 'decline');
const plan = applyAnswer(confirmedByJonas, 'priya', 'confirm');
const rescheduling = {
  ...applyProposal(plan, 'jonas', {id: 'second'}),
  confirmedProposal: plan.currentProposal,
};
const awaitingPriya = applyAnswer(rescheduling, 'maya', 'confirm');

/** Returns the recipients besides the actor, by activity type. */
function listRecipients(before, after) {
  return Object.fromEntries(
    listRequestActivities(before, after).map(({type, actorId, recipientIds}) => [
      type,
      [...new Set(recipientIds)].filter(userId => userId !== actorId),
    ]),
  );
}

function applyReminder(request, sentAtMs) {
  return {
    ...request,
    lastAction: {type: 'reminded', userId: 'maya'},
    lastResponseReminderAt: sentAtMs,
  };
}

test('a new request notifies its invitees', () => {
  expect(listRecipients(null, open)).toEqual({requestCreated: ['jonas', 'priya']});
});

test('an answer notifies the creator', () => {
  expect(listRecipients(open, confirmedByJonas)).toEqual({answerConfirmed: ['maya']});
});

test('a changed answer notifies again', () => {
  expect(listRecipients(confirmedByJonas, declinedByJonas)).toEqual({answerDeclined: ['maya']});
});

test('an answer to a counter-proposal also notifies its author', () => {
  const countered = applyProposal(open, 'jonas', {id: 'second'});

  expect(listRecipients(countered, applyAnswer(countered, 'priya', 'confirm'))).toEqual({
    answerConfirmed: ['maya', 'jonas'],
  });
});

test('a counter-proposal notifies the other participants', () => {
  expect(listRecipients(plan, rescheduling)).toEqual({counterProposed: ['maya', 'priya']});
});

test('each response reminder notifies only those who have not answered', () => {
  const reminded = applyReminder(confirmedByJonas, 1);

  expect(listRecipients(reminded, applyReminder(reminded, 2))).toEqual({
    responseReminder: ['priya'],
  });
});

test('the last confirmation announces the plan', () => {
  expect(listRecipients(confirmedByJonas, plan)).toEqual({planConfirmed: ['maya', 'jonas']});
});

test('the last decline notifies the creator and no earlier decliner', () => {
  const declined = applyAnswer(declinedByJonas, 'priya', 'decline');

  expect(listRecipients(declinedByJonas, declined)).toEqual({requestDeclined: ['maya']});
});

test('a cancelled request skips those who declined it', () => {
  const cancelled = applyCancellation(declinedByJonas, 'maya');

  expect(listRecipients(declinedByJonas, cancelled)).toEqual({requestCancelled: ['priya']});
});

test('a cancelled plan notifies its attendees', () => {
  expect(listRecipients(plan, applyCancellation(plan, 'maya'))).toEqual({
    planCancelled: ['jonas', 'priya'],
  });
});

test('a declined new time tells the attendees that the plan stands', () => {
  const restored = applyAnswer(rescheduling, 'priya', 'decline');

  expect(listRecipients(rescheduling, restored)).toEqual({planChangeDeclined: ['maya', 'jonas']});
});

test('a withdrawal notifies the remaining attendees', () => {
  expect(listRecipients(plan, applyWithdrawal(plan, 'priya'))).toEqual({
    planWithdrawn: ['maya', 'jonas'],
  });
});

test('a withdrawal that decides a new time announces both', () => {
  expect(listRecipients(awaitingPriya, applyWithdrawal(awaitingPriya, 'priya'))).toEqual({
    planWithdrawn: ['maya', 'jonas'],
    planMoved: ['maya', 'jonas'],
  });
});

test.each([
  ['an expiry', open, applyExpiry(open)],
  ['a departure from the circle', plan, applyDeparture(plan, 'priya')],
  ['a write without an action', plan, {...plan, updatedAt: 2}],
  [
    'an account purge',
    plan,
    {...plan, anonymizedAt: 1, lastAction: {type: 'confirmed', userId: 'random'}},
  ],
  ['a deletion', plan, null],
])('%s notifies nobody', (_, before, after) => {
  expect(listRecipients(before, after)).toEqual({});
});
