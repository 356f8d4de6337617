import {updateDocument} from '../../../dev/factories/documents.js';
import {getSharingFields} from '../../../functions/shared/collections.js';
import {getPlanEventId} from '../../../functions/shared/requests.js';
import {expectIdempotentCall, expectRefusal} from '../../helpers/circleCallables.js';
import {
  buildNewProposal,
  cancelRequest,
  mapUserIds,
  NEW_START,
  PAST_START,
  proposeNewTime,
  readEventStarts,
  readPlanEvent,
  readRequest,
  seedOpenRequest,
  seedPlan,
  sendAnswer,
  sendCounterProposal,
  withdrawFromPlan,
} from './fixtures.js';

test('reopens the request and keeps the confirmed proposal', async () => {
  const {jonas, plan} = await seedPlan();

  const reopened = await proposeNewTime(jonas, plan);

  expect(reopened).toMatchObject({state: 'open', confirmedProposalId: plan.currentProposalId});
  expect(reopened.answers).toEqual({[jonas.id]: 'confirm'});
});

test('moves no event while an attendee has not confirmed', async () => {
  const {maya, jonas, priya, plan} = await seedPlan();

  await sendAnswer(maya, await proposeNewTime(jonas, plan), 'confirm');

  expect(await readEventStarts(plan)).toEqual(
    mapUserIds([maya, jonas, priya], plan.currentProposal.start),
  );
});

test('moves every event once all attendees confirm', async () => {
  const {maya, jonas, priya, plan} = await seedPlan({proposal: {place: 'Harbour'}});
  const proposal = buildNewProposal(plan, {place: 'Old town'});
  const reopened = await proposeNewTime(jonas, plan, proposal);

  await sendAnswer(maya, reopened, 'confirm');
  await sendAnswer(priya, reopened, 'confirm');

  for (const user of [maya, jonas, priya]) {
    expect(await readPlanEvent(plan, user)).toMatchObject({
      start: NEW_START,
      end: proposal.end,
      lastEnd: proposal.end,
      place: 'Old town',
    });
  }
});

test('a moved event stays private if its owner made it so', async () => {
  const {maya, jonas, priya, plan} = await seedPlan();
  await updateDocument(`events/${getPlanEventId(plan.id, priya.id)}`, getSharingFields(null));
  const reopened = await proposeNewTime(jonas, plan);

  await sendAnswer(maya, reopened, 'confirm');
  await sendAnswer(priya, reopened, 'confirm');

  expect(await readPlanEvent(plan, priya)).toMatchObject({start: NEW_START, visibility: 'private'});
});

test('a moved event takes the new note unless its owner edited the old one', async () => {
  const {maya, jonas, priya, plan} = await seedPlan();
  await updateDocument(`events/${getPlanEventId(plan.id, priya.id)}`, {note: 'Buy flowers'});
  const reopened = await proposeNewTime(jonas, plan, buildNewProposal(plan, {note: 'Upstairs'}));

  await sendAnswer(maya, reopened, 'confirm');
  await sendAnswer(priya, reopened, 'confirm');

  expect(await readPlanEvent(plan, maya)).toMatchObject({note: 'Upstairs'});
  expect(await readPlanEvent(plan, priya)).toMatchObject({note: 'Buy flowers'});
});

test('does not ask a participant who withdrew', async () => {
  const {maya, jonas, priya, plan} = await seedPlan();
  await withdrawFromPlan(priya, plan);

  await sendAnswer(maya, await proposeNewTime(jonas, plan), 'confirm');

  expect(await readEventStarts(plan)).toEqual(mapUserIds([maya, jonas], NEW_START));
});

test('the only attendee moves the plan at once', async () => {
  const {maya, jonas, priya, plan} = await seedPlan();
  await withdrawFromPlan(jonas, plan);
  await withdrawFromPlan(priya, plan);

  await proposeNewTime(maya, plan);

  expect(await readEventStarts(plan)).toEqual({[maya.id]: NEW_START});
});

test('a decline restores the confirmed proposal and its answers', async () => {
  const {maya, jonas, priya, plan} = await seedPlan();
  await withdrawFromPlan(priya, plan);
  const confirmed = await readRequest(plan);

  await sendAnswer(maya, await proposeNewTime(jonas, plan), 'decline');

  expect(await readRequest(plan)).toEqual({
    ...confirmed,
    lastAction: {type: 'declined', userId: maya.id},
    updatedAt: expect.anything(),
  });
});

test('declining a counter-proposal to the new time restores the original time', async () => {
  const {maya, jonas, priya, plan} = await seedPlan();
  const countered = await sendCounterProposal(priya, await proposeNewTime(jonas, plan));

  await sendAnswer(maya, countered, 'decline');

  expect(await readRequest(plan)).toMatchObject({
    state: 'confirmed',
    currentProposal: plan.currentProposal,
  });
});

test('a replay changes nothing', async () => {
  const {circle, jonas, plan} = await seedPlan();
  const proposal = buildNewProposal(plan);

  await expectIdempotentCall(circle, () => proposeNewTime(jonas, plan, proposal));
});

test('a replay of the decline changes nothing', async () => {
  const {circle, maya, jonas, plan} = await seedPlan();
  const reopened = await proposeNewTime(jonas, plan);

  await expectIdempotentCall(circle, () => sendAnswer(maya, reopened, 'decline'));
});

test('refuses when another new time was proposed first', async () => {
  const {circle, maya, jonas, plan} = await seedPlan();
  await proposeNewTime(jonas, plan);

  await expectRefusal(circle, 'proposal-replaced', () => proposeNewTime(maya, plan));
});

test('refuses a start that has passed', async () => {
  const {circle, jonas, plan} = await seedPlan();
  const proposal = buildNewProposal(plan, {start: PAST_START});

  await expectRefusal(circle, 'proposal-past', () => proposeNewTime(jonas, plan, proposal));
});

test('refuses a request that was never confirmed', async () => {
  const {circle, jonas, request} = await seedOpenRequest();

  await expectRefusal(circle, 'plan-not-confirmed', () => proposeNewTime(jonas, request));
});

test('refuses a cancelled plan', async () => {
  const {circle, maya, jonas, plan} = await seedPlan();
  await cancelRequest(maya, plan);

  await expectRefusal(circle, 'plan-not-confirmed', () => proposeNewTime(jonas, plan));
});

test('refuses a member who is not an attendee', async () => {
  const {circle, priya, plan} = await seedPlan();
  await withdrawFromPlan(priya, plan);

  await expectRefusal(circle, 'not-participant', () => proposeNewTime(priya, plan));
});
