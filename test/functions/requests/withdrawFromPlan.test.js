import {seedConfirmedPlan} from '../../../dev/factories/requests.js';
import {
  expectIdempotentCall,
  expectRefusal,
  seedThreeMemberCircle,
} from '../../helpers/circleCallables.js';
import {
  mapUserIds,
  NEW_START,
  proposeNewTime,
  readEventStarts,
  readPlanEvent,
  readRequest,
  seedOpenRequest,
  seedPlan,
  sendAnswer,
  withdrawFromPlan,
} from './fixtures.js';

test("tombstones only the caller's event", async () => {
  const {maya, jonas, priya, plan} = await seedPlan();

  await withdrawFromPlan(jonas, plan);

  expect(await readPlanEvent(plan, jonas)).toMatchObject({ownerId: jonas.id, deleted: true});
  expect(await readEventStarts(plan)).toEqual(
    mapUserIds([maya, priya], plan.currentProposal.start),
  );
});

test('records the caller as not going', async () => {
  const {maya, jonas, priya, plan} = await seedPlan();

  await withdrawFromPlan(jonas, plan);

  expect(await readRequest(plan)).toMatchObject({
    state: 'confirmed',
    attendeeIds: [maya.id, priya.id],
    answers: {[jonas.id]: 'decline'},
    lastAction: {type: 'withdrawn', userId: jonas.id},
  });
});

test('cancels the plan when its last attendee withdraws', async () => {
  const {maya, jonas, priya, plan} = await seedPlan();

  for (const user of [maya, jonas, priya]) {
    await withdrawFromPlan(user, plan);
  }

  expect(await readRequest(plan)).toMatchObject({state: 'cancelled', attendeeIds: []});
  expect(await readEventStarts(plan)).toEqual({});
});

test('moves the plan when the only attendee who has not confirmed a new time withdraws', async () => {
  const {maya, jonas, priya, plan} = await seedPlan();
  await sendAnswer(maya, await proposeNewTime(jonas, plan), 'confirm');

  await withdrawFromPlan(priya, plan);

  expect(await readEventStarts(plan)).toEqual(mapUserIds([maya, jonas], NEW_START));
});

test('drops a new time that the caller proposed', async () => {
  const {jonas, plan} = await seedPlan();
  await proposeNewTime(jonas, plan);

  await withdrawFromPlan(jonas, plan);

  expect(await readRequest(plan)).toMatchObject({
    state: 'confirmed',
    currentProposalId: plan.currentProposalId,
  });
});

test('a replay changes nothing', async () => {
  const {circle, jonas, plan} = await seedPlan();

  await expectIdempotentCall(circle, () => withdrawFromPlan(jonas, plan));
});

test('refuses a request that was never confirmed', async () => {
  const {circle, jonas, request} = await seedOpenRequest();

  await expectRefusal(circle, 'plan-not-confirmed', () => withdrawFromPlan(jonas, request));
});

test('refuses a member who was not invited', async () => {
  const {circle, maya, jonas, priya} = await seedThreeMemberCircle();
  const plan = await seedConfirmedPlan({circle, creator: maya, invitees: [jonas]});

  await expectRefusal(circle, 'not-participant', () => withdrawFromPlan(priya, plan));
});
