import {seedCircle} from '../../../dev/factories/circles.js';
import {seedEvent} from '../../../dev/factories/events.js';
import {buildProposal, createProposalId, seedRequest} from '../../../dev/factories/requests.js';
import {seedUsers} from '../../../dev/factories/users.js';
import {HOUR_MS, toInstant} from '../../../functions/shared/dates.js';
import {fillField, openCircle, pressControl, screen} from '../../helpers/actions.js';
import {createSignedInClient} from '../../helpers/clients.js';
import {launchApp} from '../../helpers/device.jsx';
import {seedParticipants, waitForStoredRequest} from '../../helpers/requests.js';

async function openRequestAsCreator({creator, circle}) {
  const device = await launchApp({user: creator});
  await openCircle(circle.name);
  await pressControl('Dinner');
  return device;
}

async function sendCounterProposal(user, request) {
  const client = await createSignedInClient(user);
  await client.callFunction('respondToRequest', {
    requestId: request.id,
    proposalId: request.currentProposalId,
    answer: 'counter',
    counterProposal: {id: createProposalId(request.id), ...buildProposal({place: 'Lupa'})},
  });
}

test('a decline shows its reason to the creator', async () => {
  const participants = await seedParticipants();
  await seedRequest(participants);
  await openRequestAsCreator(participants);
  const {view} = await launchApp({user: participants.invitees[0]});

  await pressControl('Decline', {view});
  await fillField('Reason (optional)', 'I work late', {view});
  await pressControl('Decline', {view});

  expect(await screen.findByText('“I work late”')).toBeOnTheScreen();
});

test('the creator cancels an open request', async () => {
  const participants = await seedParticipants();
  const request = await seedRequest(participants);
  await openRequestAsCreator(participants);

  await pressControl('Cancel request');
  await pressControl('Cancel request');

  expect(await screen.findByText('This plan was cancelled.')).toBeOnTheScreen();
  await waitForStoredRequest(request, {state: 'cancelled'});
});

test('the creator goes ahead with those who confirmed', async () => {
  const participants = await seedParticipants();
  const [maya] = participants.invitees;
  const request = await seedRequest({...participants, answers: {[maya.id]: 'confirm'}});
  await openRequestAsCreator(participants);

  await pressControl('Go ahead');
  await pressControl('Go ahead');

  await waitForStoredRequest(request, {
    state: 'confirmed',
    attendeeIds: [participants.creator.id, maya.id],
  });
});

test('the creator can go ahead while a response reminder is unsent', async () => {
  const participants = await seedParticipants();
  const [maya] = participants.invitees;
  const request = await seedRequest({...participants, answers: {[maya.id]: 'confirm'}});
  const device = await openRequestAsCreator(participants);
  device.setOnline(false);
  await pressControl('Nudge');

  await pressControl('Go ahead');
  await pressControl('Go ahead');
  device.setOnline(true);

  await waitForStoredRequest(request, {state: 'confirmed'});
});

test('"Go ahead" is not offered while the last confirmation is unsent', async () => {
  const participants = await seedParticipants();
  const [maya] = participants.invitees;
  await sendCounterProposal(maya, await seedRequest({...participants, invitees: [maya]}));
  const device = await openRequestAsCreator(participants);
  await screen.findByLabelText('You: Pending');
  device.setOnline(false);

  await pressControl('Confirm');

  await screen.findByLabelText('You: Confirmed');
  expect(screen.queryByText('Go ahead')).toBeNull();
});

test('a request whose start has passed is expired and cannot be changed', async () => {
  const participants = await seedParticipants();
  await seedRequest({...participants, proposal: {start: toInstant(Date.now() - HOUR_MS)}});

  await openRequestAsCreator(participants);

  expect(await screen.findByText(/The proposed time passed/)).toBeOnTheScreen();
  expect(screen.queryByText(/Cancel request|Change time or place/)).toBeNull();
});

test('a closed request shows a missing answer as "No answer"', async () => {
  const participants = await seedParticipants();
  await seedRequest({...participants, state: 'cancelled'});

  await openRequestAsCreator(participants);

  expect(await screen.findByLabelText('Maya: No answer')).toBeOnTheScreen();
});

test('more than four participants are grouped by answer', async () => {
  const [creator, ...invitees] = await seedUsers('Tom', 'Maya', 'Jonas', 'Priya', 'Ana');
  const circle = await seedCircle({owner: creator, members: invitees});
  await seedRequest({circle, creator, invitees, answers: {[invitees[1].id]: 'confirm'}});

  await openRequestAsCreator({creator, circle});

  expect(await screen.findByText('Confirmed · 2')).toBeOnTheScreen();
  expect(await screen.findByText('You and Jonas')).toBeOnTheScreen();
});

test('a member who was not invited is told that there is nothing to answer', async () => {
  const {
    creator,
    circle,
    invitees: [maya, jonas],
  } = await seedParticipants();
  await seedRequest({circle, creator, invitees: [maya]});
  await launchApp({user: jonas});
  await openCircle(circle.name);

  await pressControl('Dinner');

  expect(await screen.findByText(/nothing for you to answer/)).toBeOnTheScreen();
});

test('an author who changes their own proposal keeps its note', async () => {
  const participants = await seedParticipants();
  const request = await seedRequest({...participants, proposal: {note: 'Bring wine'}});
  await openRequestAsCreator(participants);

  await pressControl('Change time or place');
  await fillField('Place', 'Lupa');
  await pressControl('Send change');

  await waitForStoredRequest(request, {currentProposal: {place: 'Lupa', note: 'Bring wine'}});
});

test("a counter-proposal keeps the plan's note", async () => {
  const participants = await seedParticipants();
  const request = await seedRequest({...participants, proposal: {note: 'Bring swimsuits'}});
  await launchApp({user: participants.invitees[0]});

  await pressControl('Counter-propose');
  await fillField('Place', 'The lake');
  await pressControl('Send counter-proposal');

  await waitForStoredRequest(request, {
    currentProposal: {place: 'The lake', note: 'Bring swimsuits'},
  });
});

test('an answer on Home is acknowledged', async () => {
  const participants = await seedParticipants();
  await seedRequest(participants);
  await launchApp({user: participants.invitees[0]});

  await pressControl('Confirm');

  expect(await screen.findByText('You confirmed')).toBeOnTheScreen();
});

test('Home shows three requests, and the others on demand', async () => {
  const participants = await seedParticipants();
  await Promise.all(Array.from({length: 5}, () => seedRequest(participants)));
  await launchApp({user: participants.invitees[0]});
  await screen.findByText('Show 2 more');
  expect(screen.getAllByText('Dinner')).toHaveLength(3);

  await pressControl('Show 2 more');

  expect(screen.getAllByText('Dinner')).toHaveLength(5);
});

test('an offline answer to a replaced proposal is refused and asked again', async () => {
  const participants = await seedParticipants();
  const [maya, jonas] = participants.invitees;
  const request = await seedRequest(participants);
  const device = await launchApp({user: maya});
  await screen.findByText('Confirm');
  device.setOnline(false);
  await pressControl('Confirm');
  await sendCounterProposal(jonas, request);

  device.setOnline(true);

  expect(await screen.findByText(/The plan changed before your answer arrived/)).toBeOnTheScreen();
  expect(await screen.findByText('Confirm')).toBeOnTheScreen();
});

test.each([
  ['a busy event', {}, /^Clashes with Dentist/],
  ['an event shown as free', {isFree: true}, "You're free then"],
])('the card and the detail report on %s at the proposed time', async (_, fields, expected) => {
  const participants = await seedParticipants();
  const [maya] = participants.invitees;
  const request = await seedRequest(participants);
  await seedEvent({owner: maya, start: request.currentProposal.start, ...fields});
  await launchApp({user: maya});

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  await pressControl('Dinner');
  await screen.findByText('Answers');
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('another member’s event and an adjacent own event are no clash', async () => {
  const participants = await seedParticipants();
  const [maya, jonas] = participants.invitees;
  const {start, end} = (await seedRequest(participants)).currentProposal;
  await seedEvent({owner: jonas, circle: participants.circle, title: 'Choir', start});
  await seedEvent({owner: maya, start: end});
  await launchApp({user: maya});
  await screen.findByText('Choir');

  expect(await screen.findByText("You're free then")).toBeOnTheScreen();
});
