import {seedBlock} from '../../../dev/factories/circles.js';
import {DAY_MS, toInstant} from '../../../functions/shared/dates.js';
import {leaveCircle} from '../../helpers/circleCallables.js';
import {waitUntil} from '../../helpers/waitUntil.js';
import {
  buildNewProposal,
  proposeNewTime,
  readPlanEvent,
  readRequest,
  seedOpenRequest,
  seedPlan,
  sendAnswer,
  sendCounterProposal,
} from './fixtures.js';

test("a blocked member's proposal note is left out of the blocker's event only", async () => {
  const {maya, jonas, priya, request} = await seedOpenRequest();
  await seedBlock({blocker: jonas, blocked: priya});
  const proposal = buildNewProposal(request, {note: 'Call me'});
  const countered = await sendCounterProposal(priya, request, proposal);

  await sendAnswer(maya, countered, 'confirm');
  await sendAnswer(jonas, countered, 'confirm');

  expect(await readPlanEvent(request, jonas)).toMatchObject({note: null});
  expect(await readPlanEvent(request, maya)).toMatchObject({note: 'Call me'});
});

test("a note that a blocked member only repeats is copied into the blocker's event", async () => {
  const {maya, jonas, priya, request} = await seedOpenRequest({proposal: {note: 'Upstairs'}});
  await seedBlock({blocker: jonas, blocked: priya});
  const proposal = buildNewProposal(request, {note: 'Upstairs'});
  const countered = await sendCounterProposal(priya, request, proposal);

  await sendAnswer(maya, countered, 'confirm');
  await sendAnswer(jonas, countered, 'confirm');

  expect(await readPlanEvent(request, jonas)).toMatchObject({note: 'Upstairs'});
});

describe('moving a plan', () => {
  /** Proposes a new time with `note` as `author`, confirms it as each of `others`, and returns the plan. */
  async function movePlan(plan, {author, others, note}) {
    const start = toInstant(Date.parse(plan.currentProposal.start) + DAY_MS);
    const reopened = await proposeNewTime(author, plan, buildNewProposal(plan, {start, note}));
    for (const user of others) {
      await sendAnswer(user, reopened, 'confirm');
    }
    return readRequest(plan);
  }

  test("a blocked member's proposal leaves the note of the blocker's event as it is", async () => {
    const {maya, jonas, priya, plan} = await seedPlan();
    await seedBlock({blocker: jonas, blocked: priya});
    const moved = await movePlan(plan, {author: maya, others: [jonas, priya], note: 'Upstairs'});

    await movePlan(moved, {author: priya, others: [jonas, maya], note: 'Call me'});

    expect(await readPlanEvent(plan, jonas)).toMatchObject({note: 'Upstairs'});
  });

  test("the blocker's event takes a later note from another member", async () => {
    const {maya, jonas, priya, plan} = await seedPlan();
    await seedBlock({blocker: jonas, blocked: priya});
    const moved = await movePlan(plan, {author: priya, others: [jonas, maya], note: 'Call me'});

    await movePlan(moved, {author: maya, others: [jonas, priya], note: 'Upstairs'});

    expect(await readPlanEvent(plan, jonas)).toMatchObject({note: 'Upstairs'});
  });
});

describe("a former member's event", () => {
  test('loses the note of a member whom they blocked before leaving', async () => {
    const {circle, maya, jonas, plan} = await seedPlan({proposal: {note: 'Call me'}});
    await seedBlock({blocker: jonas, blocked: maya});

    await leaveCircle(jonas, circle);

    expect(await readPlanEvent(plan, jonas)).toMatchObject({note: null});
  });

  test('loses the note of a member whom they block afterwards', async () => {
    const {circle, maya, jonas, plan} = await seedPlan({proposal: {note: 'Call me'}});
    await leaveCircle(jonas, circle);

    await seedBlock({blocker: jonas, blocked: maya});

    await waitUntil(async () =>
      expect(await readPlanEvent(plan, jonas)).toMatchObject({note: null}),
    );
  });

  test('keeps a note that the blocked member only repeated', async () => {
    const {circle, jonas, priya, plan} = await seedPlan({proposal: {note: 'Upstairs'}});
    await proposeNewTime(priya, plan, buildNewProposal(plan, {note: 'Upstairs'}));
    await seedBlock({blocker: jonas, blocked: priya});

    await leaveCircle(jonas, circle);

    expect(await readPlanEvent(plan, jonas)).toMatchObject({note: 'Upstairs'});
  });
});
