import {HOUR_MS} from '../../../functions/shared/dates.js';
import {callAs, expectIdempotentCall, expectRefusal} from '../../helpers/circleCallables.js';
import {
  cancelRequest,
  mapUserIds,
  proposeNewTime,
  readEventStarts,
  readPlanEvent,
  readRequest,
  seedOpenRequest,
  seedPlan,
  sendAnswer,
  sendCounterProposal,
} from './fixtures.js';

describe('cancelRequest', () => {
  test('cancels an open request', async () => {
    const {maya, request} = await seedOpenRequest();

    await cancelRequest(maya, request);

    expect(await readRequest(request)).toMatchObject({
      state: 'cancelled',
      lastAction: {type: 'cancelled', userId: maya.id},
    });
  });

  test('tombstones every event of a confirmed plan', async () => {
    const {maya, jonas, priya, plan} = await seedPlan();

    await cancelRequest(maya, plan);

    for (const user of [maya, jonas, priya]) {
      expect(await readPlanEvent(plan, user)).toEqual({
        id: expect.any(String),
        ownerId: user.id,
        deleted: true,
        updatedAt: expect.anything(),
      });
    }
  });

  test('deletes the events of a plan that is being rescheduled', async () => {
    const {maya, jonas, plan} = await seedPlan();
    await proposeNewTime(jonas, plan);

    await cancelRequest(maya, plan);

    expect(await readEventStarts(plan)).toEqual({});
  });

  test('a replay changes nothing', async () => {
    const {circle, maya, plan} = await seedPlan();

    await expectIdempotentCall(circle, () => cancelRequest(maya, plan));
  });

  test('refuses a declined request', async () => {
    const {circle, maya, request} = await seedOpenRequest({state: 'declined'});

    await expectRefusal(circle, 'request-closed', () => cancelRequest(maya, request));
  });

  test('refuses an unknown request', async () => {
    const {circle, maya} = await seedOpenRequest();

    await expectRefusal(circle, 'request-not-found', () => cancelRequest(maya, {id: 'unknown'}));
  });

  test('refuses an invitee', async () => {
    const {circle, jonas, plan} = await seedPlan();

    await expectRefusal(circle, 'not-creator', () => cancelRequest(jonas, plan));
  });
});

describe('confirmPartialRequest', () => {
  function confirmPartialRequest(user, request) {
    return callAs(user, 'confirmPartialRequest', {
      requestId: request.id,
      proposalId: request.currentProposalId,
    });
  }

  test('confirms the request for those who have confirmed', async () => {
    const {maya, jonas, request} = await seedOpenRequest();
    await sendAnswer(jonas, request, 'confirm');

    await confirmPartialRequest(maya, request);

    expect(await readRequest(request)).toMatchObject({
      state: 'confirmed',
      attendeeIds: [maya.id, jonas.id],
    });
    expect(await readEventStarts(request)).toEqual(
      mapUserIds([maya, jonas], request.currentProposal.start),
    );
  });

  test('a replay changes nothing', async () => {
    const {circle, maya, jonas, request} = await seedOpenRequest();
    await sendAnswer(jonas, request, 'confirm');

    await expectIdempotentCall(circle, () => confirmPartialRequest(maya, request));
  });

  test('refuses with fewer than two confirmations', async () => {
    const {circle, maya, request} = await seedOpenRequest();

    await expectRefusal(circle, 'too-few-confirmations', () =>
      confirmPartialRequest(maya, request),
    );
  });

  test('refuses to move a plan without every attendee', async () => {
    const {circle, maya, jonas, plan} = await seedPlan();
    const reopened = await proposeNewTime(maya, plan);
    await sendAnswer(jonas, reopened, 'confirm');

    await expectRefusal(circle, 'too-few-confirmations', () =>
      confirmPartialRequest(maya, reopened),
    );
  });

  test('refuses a replaced proposal', async () => {
    const {circle, maya, jonas, priya, request} = await seedOpenRequest();
    await sendAnswer(jonas, await sendCounterProposal(priya, request), 'confirm');

    await expectRefusal(circle, 'proposal-replaced', () => confirmPartialRequest(maya, request));
  });

  test('refuses an invitee', async () => {
    const {circle, jonas, request} = await seedOpenRequest();
    await sendAnswer(jonas, request, 'confirm');

    await expectRefusal(circle, 'not-creator', () => confirmPartialRequest(jonas, request));
  });
});

describe('sendResponseReminder', () => {
  function sendResponseReminder(user, request) {
    return callAs(user, 'sendResponseReminder', {requestId: request.id});
  }

  test('records the reminder on the request', async () => {
    const {maya, request} = await seedOpenRequest();

    await sendResponseReminder(maya, request);

    const {lastAction, lastResponseReminderAt, updatedAt} = await readRequest(request);
    expect(lastAction).toEqual({type: 'reminded', userId: maya.id});
    expect(lastResponseReminderAt).toEqual(updatedAt);
  });

  test.each([
    [23, false],
    [25, true],
  ])('%i hours after the last reminder, isSent is %p', async (ageHours, isSent) => {
    const {maya, request} = await seedOpenRequest({
      lastResponseReminderAt: new Date(Date.now() - ageHours * HOUR_MS),
    });

    expect(await sendResponseReminder(maya, request)).toEqual({isSent});
  });

  test('a replay changes nothing', async () => {
    const {circle, maya, request} = await seedOpenRequest();

    await expectIdempotentCall(circle, () => sendResponseReminder(maya, request));
  });

  test('refuses a confirmed plan', async () => {
    const {circle, maya, plan} = await seedPlan();

    await expectRefusal(circle, 'request-closed', () => sendResponseReminder(maya, plan));
  });

  test('refuses an invitee', async () => {
    const {circle, jonas, request} = await seedOpenRequest();

    await expectRefusal(circle, 'not-creator', () => sendResponseReminder(jonas, request));
  });
});
