import {fireEvent} from '@testing-library/react-native/pure.js';
import {seedAvailability} from '../../../dev/factories/availability.js';
import {readDocument, readDocumentsWhere} from '../../../dev/factories/documents.js';
import {seedEvent} from '../../../dev/factories/events.js';
import {seedRequest} from '../../../dev/factories/requests.js';
import {getMembershipId} from '../../../functions/shared/collections.js';
import {addDays, HOUR_MS, toUtcDate} from '../../../functions/shared/dates.js';
import {fillField, openCircle, openTab, pressControl, screen} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';
import {seedParticipants, waitForStoredRequest} from '../../helpers/requests.js';
import {waitUntil} from '../../helpers/waitUntil.js';

const TODAY = toUtcDate(Date.now());

function getInstant(dayOffset, time) {
  return `${addDays(TODAY, dayOffset)}T${time}:00.000Z`;
}

async function setSharingSwitch(isOn) {
  const control = await screen.findByRole('switch', {
    name: "When I'm busy",
    checked: !isOn,
    disabled: false,
  });
  fireEvent(control, 'valueChange', isOn);
}

function waitForStoredAvailability({circle, creator}, expected) {
  const path = `availability/${getMembershipId(circle.id, creator.id)}`;
  return waitUntil(async () => expect(await readDocument(path)).toMatchObject(expected));
}

/** Seeds Tom's circle, in which Maya is busy until 20:00 in five days. */
async function seedBusyInvitee() {
  const participants = await seedParticipants();
  const spans = [{start: getInstant(0, '00:00'), end: getInstant(5, '20:00')}];
  await seedAvailability({user: participants.invitees[0], circle: participants.circle, spans});
  return participants;
}

test('the switch in circle settings shares the times of private events', async () => {
  const participants = await seedParticipants();
  const {start, end} = await seedEvent({owner: participants.creator});
  await launchApp({user: participants.creator});
  await openCircle(participants.circle.name);
  await pressControl('Circle settings');

  await setSharingSwitch(true);

  await waitForStoredAvailability(participants, {
    visibility: 'circle',
    busyIntervals: [{start, end}],
  });
});

test('the switch in What I share removes the shared times', async () => {
  const participants = await seedParticipants();
  const {creator, circle} = participants;
  await seedAvailability({user: creator, circle, spans: [await seedEvent({owner: creator})]});
  await launchApp({user: creator});
  await pressControl('Settings');
  await pressControl(/^What I share/);

  await setSharingSwitch(false);

  await waitForStoredAvailability(participants, {visibility: 'private', busyIntervals: []});
});

test('a request is sent for a time that suits everyone', async () => {
  const {creator, circle, invitees} = await seedBusyInvitee();
  await seedAvailability({user: invitees[1], circle});
  await launchApp({user: creator, timeZone: 'UTC'});
  await pressControl('New request');
  await fillField("What's the plan?", 'Board games');
  await screen.findByText('Times that suit everyone');

  await pressControl(/20:00 – 22:00$/, {role: 'radio'});
  await pressControl('Send request');

  await waitUntil(async () =>
    expect(await readDocumentsWhere('planRequests', 'circleId', circle.id)).toMatchObject([
      {currentProposal: {start: getInstant(5, '20:00'), end: getInstant(5, '22:00')}},
    ]),
  );
});

test('a counter-proposal is sent for a suggested time', async () => {
  const participants = await seedBusyInvitee();
  const request = await seedRequest(participants);
  await launchApp({user: participants.invitees[1], timeZone: 'UTC'});
  await pressControl('Dinner');
  await pressControl('Counter-propose');
  await screen.findByText('Availability is unknown for Tom.');

  await pressControl('Morning', {role: 'radio'});
  await pressControl('2 hours');
  await pressControl('1 hour', {role: 'radio'});
  await pressControl(/10:00 – 11:00$/, {role: 'radio'});
  await pressControl('Send counter-proposal');

  await waitForStoredRequest(request, {
    currentProposal: {start: getInstant(6, '10:00'), end: getInstant(6, '11:00')},
  });
});

test('choosing a part of the day moves the proposed time to it', async () => {
  await launchApp({user: (await seedParticipants()).creator});
  await pressControl('New request');

  await pressControl('Morning', {role: 'radio'});

  expect(screen.getByRole('button', {name: 'Start time, 10:00'})).toBeOnTheScreen();
});

test('the form says where to share busy times if no invitee does', async () => {
  await launchApp({user: (await seedParticipants()).creator});

  await pressControl('New request');

  expect(await screen.findByText(/They can share it in Circle settings/)).toBeOnTheScreen();
});

test('the form names unknown and stale invitees, and does not claim that a time suits them', async () => {
  const {creator, circle, invitees} = await seedParticipants();
  await seedAvailability({user: invitees[0], circle, ageDays: 10});
  await launchApp({user: creator});

  await pressControl('New request');

  expect(await screen.findByText('Busy times from Maya are out of date.')).toBeOnTheScreen();
  expect(screen.getByText('Availability is unknown for Jonas.')).toBeOnTheScreen();
  expect(screen.queryByText('Times that suit everyone')).toBeNull();
});

test('the day view shows each member’s busy times', async () => {
  const {creator, circle, invitees} = await seedParticipants();
  const [maya, jonas] = invitees;
  const spans = [1, 2].map(dayOffset => ({
    start: getInstant(dayOffset, '09:00'),
    end: getInstant(dayOffset, '11:00'),
  }));
  await seedAvailability({user: maya, circle, spans});
  await seedEvent({owner: jonas, circle, rrule: 'FREQ=DAILY'});
  await launchApp({user: creator, timeZone: 'UTC'});
  await openTab('Calendar');
  await openTab('Day');
  await pressControl('Next day');

  await pressControl(circle.name, {role: 'radio'});

  expect(await screen.findByLabelText('You: Free all day')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Maya: Busy 09:00 – 11:00')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Jonas: Busy 12:00 – 13:00. Unknown')).toBeOnTheScreen();
});

test('the creator can send a response reminder again after a day, and then not twice', async () => {
  const participants = await seedParticipants();
  const request = await seedRequest({
    ...participants,
    lastResponseReminderAt: new Date(Date.now() - 25 * HOUR_MS),
  });
  await launchApp({user: participants.creator});
  await openCircle(participants.circle.name);
  await pressControl('Dinner');

  await pressControl('Nudge');

  await waitForStoredRequest(request, {lastAction: {type: 'reminded'}});
  expect(screen.getByText(/You can nudge once a day/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Nudge'})).toBeNull();
});
