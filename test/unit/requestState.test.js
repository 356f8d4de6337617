import {
  canConfirmPartially,
  getAnswer,
  getParticipantIds,
  getProposalExpiryMs,
  getRequestState,
} from '../../functions/shared/requests.js';

const START = '2027-03-10T18:00:00.000Z';
const START_MS = Date.parse(START);
const RESCHEDULING_FIELDS = {confirmedProposalId: 'request_first', attendeeIds: ['maya', 'priya']};

function buildRequest(fields) {
  return {
    state: 'open',
    creatorId: 'maya',
    inviteeIds: ['jonas', 'priya'],
    attendeeIds: [],
    answers: {},
    currentProposal: {authorId: 'maya', allDay: false, start: START, timeZone: 'UTC'},
    ...fields,
  };
}

test('the participants are the creator and the invitees', () => {
  expect(getParticipantIds(buildRequest())).toEqual(['maya', 'jonas', 'priya']);
});

test('only the attendees take part in rescheduling', () => {
  expect(getParticipantIds(buildRequest(RESCHEDULING_FIELDS))).toEqual(['maya', 'priya']);
});

test.each([
  ["the proposal's author", 'maya', 'confirm'],
  ['an invitee who declined', 'jonas', 'decline'],
  ['an invitee who has not answered', 'priya', 'pending'],
])('returns the answer of %s', (_, userId, expectedAnswer) => {
  expect(getAnswer(buildRequest({answers: {jonas: 'decline'}}), userId)).toBe(expectedAnswer);
});

test('an all-day proposal expires when its first day ends in its own zone', () => {
  const proposal = {allDay: true, start: '2027-03-14', timeZone: 'America/Los_Angeles'};

  expect(getProposalExpiryMs(proposal)).toBe(Date.parse('2027-03-15T07:00:00.000Z'));
});

test.each([
  ['an open request before its start', {}, START_MS - 1, 'open'],
  ['an open request at its start', {}, START_MS, 'expired'],
  ['a plan whose proposed new time has passed', RESCHEDULING_FIELDS, START_MS, 'confirmed'],
  ['a declined request after its start', {state: 'declined'}, START_MS + 1, 'declined'],
])('returns the state of %s', (_, fields, nowMs, expectedState) => {
  expect(getRequestState(buildRequest(fields), nowMs)).toBe(expectedState);
});

test('two confirmations allow a partial confirmation', () => {
  expect(canConfirmPartially(buildRequest({answers: {priya: 'confirm'}}))).toBe(true);
});

test.each([
  ['only the author has confirmed', {answers: {}}],
  ['the request is cancelled', {state: 'cancelled'}],
  ['the plan is being rescheduled', RESCHEDULING_FIELDS],
])('a partial confirmation is not possible when %s', (_, fields) => {
  expect(canConfirmPartially(buildRequest({answers: {priya: 'confirm'}, ...fields}))).toBe(false);
});
