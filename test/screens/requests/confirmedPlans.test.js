import {readDocument, updateDocument} from '../../../dev/factories/documents.js';
import {
  buildProposal,
  createProposalId,
  seedConfirmedPlan,
} from '../../../dev/factories/requests.js';
import {getPlanEventId} from '../../../functions/shared/requests.js';
import {fillField, openCircle, pickDateTime, pressControl, screen} from '../../helpers/actions.js';
import {callAs} from '../../helpers/circleCallables.js';
import {launchApp} from '../../helpers/device.jsx';
import {seedParticipants, waitForStoredRequest} from '../../helpers/requests.js';

/** Seeds Tom and Maya's plan at 18:00, and opens its event on Tom's phone. */
async function openPlanAsCreator() {
  const {
    creator,
    circle,
    invitees: [invitee],
  } = await seedParticipants();
  const request = await seedConfirmedPlan({
    creator,
    circle,
    invitees: [invitee],
    proposal: {note: 'Bring wine'},
  });
  await launchApp({user: creator});
  await pressControl('Dinner');
  await screen.findByText('2 going');
  return {request, invitee, circle};
}

async function proposeStartTime(time) {
  await pressControl('Propose a new time');
  await pickDateTime(/^Start time/, time);
  await pressControl('Send proposal');
}

test('a new time that everyone confirms moves the event and keeps its note', async () => {
  const {request, invitee} = await openPlanAsCreator();
  await proposeStartTime('20:30');
  const {view} = await launchApp({user: invitee});
  await view.findByText(/^Instead of .*18:00/);

  await pressControl('Confirm', {view});

  expect(await view.findByText('20:30')).toBeOnTheScreen();
  expect(await readDocument(`events/${getPlanEventId(request.id, invitee.id)}`)).toMatchObject({
    note: 'Bring wine',
  });
});

test('a declined new time leaves the plan as it was', async () => {
  const {invitee} = await openPlanAsCreator();
  await proposeStartTime('20:30');
  const {view} = await launchApp({user: invitee});

  await pressControl('Decline', {view});
  await pressControl('Decline', {view});

  expect(await screen.findByText(/the plan stays as it was/)).toBeOnTheScreen();
  expect(await view.findByText('18:00')).toBeOnTheScreen();
});

test('the reason for declining a new time is shown to its author', async () => {
  const {invitee} = await openPlanAsCreator();
  await proposeStartTime('20:30');
  const {view} = await launchApp({user: invitee});

  await pressControl('Decline', {view});
  await fillField('Reason (optional)', 'Too late', {view});
  await pressControl('Decline', {view});

  expect(await screen.findByText('Maya declined: “Too late”')).toBeOnTheScreen();
});

test('the history quotes a note only under the member who wrote it', async () => {
  const {request, invitee} = await openPlanAsCreator();
  await pressControl('Request and history');

  await callAs(invitee, 'proposeNewTime', {
    requestId: request.id,
    proposalId: request.currentProposalId,
    proposal: {
      id: createProposalId(request.id),
      ...buildProposal({place: 'Lupa', note: 'Bring wine'}),
    },
  });

  await screen.findByText('2 proposals');
  expect(screen.getAllByText('“Bring wine”')).toHaveLength(1);
});

test('a new time that has passed shows the agreed time again', async () => {
  const {request, invitee} = await openPlanAsCreator();
  await pressControl('Request and history');

  await updateDocument(`planRequests/${request.id}`, {
    title: 'Late dinner',
    state: 'open',
    currentProposalId: createProposalId(request.id),
    currentProposal: {authorId: invitee.id, ...buildProposal({start: '2020-01-01T09:00:00.000Z'})},
  });

  await screen.findByText('Late dinner');
  expect(await screen.findByText('Propose a new time')).toBeOnTheScreen();
  expect(screen.queryByText(/2020/)).toBeNull();
});

test('Back after a proposal returns to the event that it was made from', async () => {
  await openPlanAsCreator();
  await proposeStartTime('20:30');
  await screen.findByText('Answers');

  await pressControl('Back');

  expect(await screen.findByText(/You proposed a new time/)).toBeOnTheScreen();
});

test('"Not going" takes the plan off the calendar although another copy remains', async () => {
  const {request, invitee} = await openPlanAsCreator();

  await pressControl('Not going');
  await pressControl('Not going');

  await waitForStoredRequest(request, {state: 'confirmed', attendeeIds: [invitee.id]});
  expect(await screen.findByText('Your week is wide open')).toBeOnTheScreen();
});

test('"Not going" on the request also closes the event that led to it', async () => {
  await openPlanAsCreator();
  await pressControl('Request and history');

  await pressControl('Not going');
  await pressControl('Not going');

  expect(await screen.findByText('Your week is wide open')).toBeOnTheScreen();
});

test('"Not going" is acknowledged', async () => {
  await openPlanAsCreator();

  await pressControl('Not going');
  await pressControl('Not going');

  expect(await screen.findByText('Taken off your calendar')).toBeOnTheScreen();
});

test('the circle’s plans mark a plan that the user withdrew from', async () => {
  const {circle} = await openPlanAsCreator();
  await pressControl('Not going');
  await pressControl('Not going');

  await openCircle(circle.name);

  expect(await screen.findByText("You're not going")).toBeOnTheScreen();
});

test('the last attendee is told that nobody else is going', async () => {
  const {request, invitee} = await openPlanAsCreator();
  await pressControl('Request and history');

  await callAs(invitee, 'withdrawFromPlan', {requestId: request.id});

  expect(await screen.findByText(/^Nobody else is going/)).toBeOnTheScreen();
});

test('the creator cancels a plan for everyone', async () => {
  const {invitee} = await openPlanAsCreator();
  const {view} = await launchApp({user: invitee});
  await view.findByText('Dinner');

  await pressControl('Cancel for everyone');
  await pressControl('Cancel for everyone');

  expect(await view.findByText('Your week is wide open')).toBeOnTheScreen();
});

test('a confirmed plan offers the circle’s default reminder', async () => {
  await openPlanAsCreator();

  expect(await screen.findByText(/1 hour before/)).toBeOnTheScreen();
});
