import {seedBlock} from '../../../dev/factories/circles.js';
import {seedDocument} from '../../../dev/factories/documents.js';
import {seedEvent} from '../../../dev/factories/events.js';
import {seedRequest} from '../../../dev/factories/requests.js';
import {seedUser} from '../../../dev/factories/users.js';
import {getPlanEventId} from '../../../functions/shared/requests.js';
import {
  expectIdempotentCall,
  expectRefusal,
  seedThreeMemberCircle,
} from '../../helpers/circleCallables.js';
import {
  PAST_START,
  readEventStarts,
  readPlanEvent,
  readRequest,
  readSubcollection,
  seedOpenRequest,
  seedPlan,
  sendAnswer,
} from './fixtures.js';

test('stays open, with no event, until everyone has confirmed', async () => {
  const {jonas, request} = await seedOpenRequest();

  await sendAnswer(jonas, request, 'confirm');

  expect(await readRequest(request)).toMatchObject({
    state: 'open',
    answers: {[jonas.id]: 'confirm'},
    lastAction: {type: 'answered', userId: jonas.id},
  });
  expect(await readEventStarts(request)).toEqual({});
});

test('the last confirmation confirms the request', async () => {
  const {maya, jonas, priya, request} = await seedOpenRequest();
  await sendAnswer(jonas, request, 'confirm');

  await sendAnswer(priya, request, 'confirm');

  expect(await readRequest(request)).toMatchObject({
    state: 'confirmed',
    confirmedProposalId: request.currentProposalId,
    attendeeIds: [maya.id, jonas.id, priya.id],
    lastAction: {type: 'confirmed', userId: priya.id},
  });
});

test('each attendee gets an event that is shared to the circle', async () => {
  const {circle, maya, jonas, priya, request} = await seedOpenRequest({
    proposal: {place: 'Harbour'},
  });
  const {start, end} = request.currentProposal;

  await sendAnswer(jonas, request, 'confirm');
  await sendAnswer(priya, request, 'confirm');

  for (const user of [maya, jonas, priya]) {
    expect(await readPlanEvent(request, user)).toMatchObject({
      ownerId: user.id,
      visibility: 'circle',
      circleId: circle.id,
      title: request.title,
      start,
      end,
      lastEnd: end,
      place: 'Harbour',
      sourceRequestId: request.id,
    });
  }
});

test("confirming does not overwrite another user's event with the same ID", async () => {
  const {jonas, priya, request} = await seedOpenRequest();
  const event = await seedEvent({id: getPlanEventId(request.id, jonas.id), owner: priya});

  await sendAnswer(jonas, request, 'confirm');
  await sendAnswer(priya, request, 'confirm');

  expect(await readPlanEvent(request, jonas)).toMatchObject(event);
});

test('confirming does not revive a tombstone', async () => {
  const {jonas, priya, request} = await seedOpenRequest();
  await seedDocument('events', {
    id: getPlanEventId(request.id, jonas.id),
    ownerId: jonas.id,
    deleted: true,
  });
  const tombstone = await readPlanEvent(request, jonas);

  await sendAnswer(jonas, request, 'confirm');
  await sendAnswer(priya, request, 'confirm');

  expect(await readPlanEvent(request, jonas)).toEqual(tombstone);
});

test('stores the reason for a decline', async () => {
  const {jonas, request} = await seedOpenRequest();

  await sendAnswer(jonas, request, 'decline', {reason: ' Working late '});

  expect(await readSubcollection(request, 'responses')).toMatchObject([
    {
      proposalId: request.currentProposalId,
      userId: jonas.id,
      answer: 'decline',
      reason: 'Working late',
    },
  ]);
});

test('accepts null for the optional fields', async () => {
  const {jonas, request} = await seedOpenRequest();

  await sendAnswer(jonas, request, 'decline', {reason: null, counterProposal: null});

  expect(await readRequest(request)).toMatchObject({answers: {[jonas.id]: 'decline'}});
});

test('is declined when every invitee has declined', async () => {
  const {jonas, priya, request} = await seedOpenRequest();
  await sendAnswer(jonas, request, 'decline');

  await sendAnswer(priya, request, 'decline');

  expect(await readRequest(request)).toMatchObject({
    state: 'declined',
    lastAction: {type: 'declined', userId: priya.id},
  });
});

test('stays open with mixed answers', async () => {
  const {jonas, priya, request} = await seedOpenRequest();

  await sendAnswer(jonas, request, 'confirm');
  await sendAnswer(priya, request, 'decline');

  expect(await readRequest(request)).toMatchObject({state: 'open'});
});

test('accepts a changed answer to an open request', async () => {
  const {jonas, request} = await seedOpenRequest();
  await sendAnswer(jonas, request, 'decline', {reason: 'Working late'});

  await sendAnswer(jonas, request, 'confirm');

  expect(await readRequest(request)).toMatchObject({answers: {[jonas.id]: 'confirm'}});
  expect(await readSubcollection(request, 'responses')).toMatchObject([
    {answer: 'confirm', reason: null},
  ]);
});

test.each(['confirm', 'decline'])(
  'a replay of the %s that closed the request changes nothing',
  async answer => {
    const {circle, jonas, priya, request} = await seedOpenRequest();
    await sendAnswer(jonas, request, answer);

    await expectIdempotentCall(circle, () => sendAnswer(priya, request, answer));
  },
);

test('refuses an answer that is older than a repetition of the stored one', async () => {
  const {circle, jonas, request} = await seedOpenRequest();
  await sendAnswer(jonas, request, 'confirm', {editTimeMs: 100});
  await sendAnswer(jonas, request, 'confirm', {editTimeMs: 300});

  await expectRefusal(circle, 'answer-outdated', () =>
    sendAnswer(jonas, request, 'decline', {editTimeMs: 200}),
  );
});

test('accepts an answer without an edit time after one that has it', async () => {
  const {jonas, request} = await seedOpenRequest();
  await sendAnswer(jonas, request, 'confirm', {editTimeMs: 100});

  await sendAnswer(jonas, request, 'decline');

  expect(await readRequest(request)).toMatchObject({answers: {[jonas.id]: 'decline'}});
});

test('refuses to change an answer after confirmation', async () => {
  const {circle, jonas, plan} = await seedPlan();

  await expectRefusal(circle, 'request-closed', () => sendAnswer(jonas, plan, 'decline'));
});

test('refuses an answer after the start has passed', async () => {
  const {jonas, request} = await seedOpenRequest({proposal: {start: PAST_START}});

  await expect(sendAnswer(jonas, request, 'confirm')).rejects.toMatchObject({
    details: {reason: 'request-expired'},
  });
});

test("refuses a decline from the proposal's author", async () => {
  const {circle, maya, request} = await seedOpenRequest();

  await expectRefusal(circle, 'own-proposal', () => sendAnswer(maya, request, 'decline'));
});

test('refuses a member who was not invited', async () => {
  const {circle, maya, jonas, priya} = await seedThreeMemberCircle();
  const request = await seedRequest({circle, creator: maya, invitees: [jonas]});

  await expectRefusal(circle, 'not-participant', () => sendAnswer(priya, request, 'confirm'));
});

test('refuses a stranger', async () => {
  const {circle, request} = await seedOpenRequest();
  const stranger = await seedUser();

  await expectRefusal(circle, 'not-member', () => sendAnswer(stranger, request, 'confirm'));
});

test('hides the request from an invitee who has blocked its creator', async () => {
  const {circle, maya, jonas, request} = await seedOpenRequest();
  await seedBlock({blocker: jonas, blocked: maya});

  await expectRefusal(circle, 'request-not-found', () => sendAnswer(jonas, request, 'confirm'));
});

test.each([
  ['an unknown answer', 'maybe', {}],
  ['a counter without a proposal', 'counter', {}],
  ['a reason of 501 characters', 'decline', {reason: 'a'.repeat(501)}],
])('refuses %s', async (_, answer, fields) => {
  const {circle, jonas, request} = await seedOpenRequest();

  await expectRefusal(circle, 'invalid-input', () => sendAnswer(jonas, request, answer, fields));
});
