import {seedRequest} from '../../../dev/factories/requests.js';
import {expectIdempotentCall, expectRefusal, leaveCircle} from '../../helpers/circleCallables.js';
import {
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
} from './fixtures.js';

test('drops an invitee who leaves, with their answer', async () => {
  const {circle, maya, jonas, priya, request} = await seedOpenRequest();
  await sendAnswer(priya, request, 'confirm');

  await leaveCircle(priya, circle);

  const {answers, ...fields} = await readRequest(request);
  expect(answers).toEqual({[maya.id]: 'confirm'});
  expect(fields).toMatchObject({
    state: 'open',
    inviteeIds: [jonas.id],
    lastAction: {type: 'participant-left', userId: priya.id},
  });
});

test('confirms the request when everyone who remains has confirmed', async () => {
  const {circle, maya, jonas, priya, request} = await seedOpenRequest();
  await sendAnswer(jonas, request, 'confirm');

  await leaveCircle(priya, circle);

  expect(await readEventStarts(request)).toEqual(
    mapUserIds([maya, jonas], request.currentProposal.start),
  );
});

test('declines the request when every remaining invitee has declined', async () => {
  const {circle, jonas, priya, request} = await seedOpenRequest();
  await sendAnswer(jonas, request, 'decline');

  await leaveCircle(priya, circle);

  expect(await readRequest(request)).toMatchObject({state: 'declined'});
});

test('cancels the request when no invitee remains', async () => {
  const {circle, jonas, priya, request} = await seedOpenRequest();

  await leaveCircle(jonas, circle);
  await leaveCircle(priya, circle);

  expect(await readRequest(request)).toMatchObject({state: 'cancelled'});
});

test('cancels an open request when its creator leaves', async () => {
  const {circle, maya, request} = await seedOpenRequest();

  await leaveCircle(maya, circle);

  expect(await readRequest(request)).toMatchObject({state: 'cancelled'});
});

test('keeps a confirmed plan for the others when its creator leaves', async () => {
  const {circle, maya, jonas, priya, plan} = await seedPlan();

  await leaveCircle(maya, circle);

  expect(await readRequest(plan)).toMatchObject({
    state: 'confirmed',
    attendeeIds: [jonas.id, priya.id],
  });
});

test('leaves a past plan unchanged', async () => {
  const {circle, priya, plan} = await seedPlan({proposal: {start: PAST_START}});

  await leaveCircle(priya, circle);

  expect(await readRequest(plan)).toMatchObject({attendeeIds: plan.attendeeIds});
});

test.each([
  ['an upcoming', {}],
  ['a past', {start: PAST_START}],
])('moving %s plan does not tell a former member the new time', async (_, proposal) => {
  const {circle, maya, jonas, priya, plan} = await seedPlan({proposal});
  await leaveCircle(priya, circle);

  await sendAnswer(maya, await proposeNewTime(jonas, plan), 'confirm');

  expect(await readEventStarts(plan)).toEqual(mapUserIds([maya, jonas], NEW_START));
  expect(await readPlanEvent(plan, priya)).toMatchObject({
    start: plan.currentProposal.start,
    visibility: 'private',
  });
});

test("cancelling a plan also deletes a former member's shared event", async () => {
  const {circle, maya, priya, plan} = await seedPlan();
  await leaveCircle(priya, circle);

  await cancelRequest(maya, plan);

  expect(await readPlanEvent(plan, priya)).toMatchObject({deleted: true});
});

test('a replayed departure changes no request', async () => {
  const {circle, maya, jonas, priya} = await seedPlan();
  await seedRequest({circle, creator: jonas, invitees: [maya, priya]});

  await expectIdempotentCall(circle, () => leaveCircle(maya, circle));
});

test('refuses the answer of a former member', async () => {
  const {circle, priya, request} = await seedOpenRequest();
  await leaveCircle(priya, circle);

  await expectRefusal(circle, 'not-member', () => sendAnswer(priya, request, 'confirm'));
});
