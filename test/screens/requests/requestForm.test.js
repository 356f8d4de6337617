import {readDocumentsWhere} from '../../../dev/factories/documents.js';
import {seedEvent} from '../../../dev/factories/events.js';
import {seedRequest} from '../../../dev/factories/requests.js';
import {endMembership} from '../../../functions/circles/endMembership.js';
import {addMinutes, DAY_MINUTES, toInstant} from '../../../functions/shared/dates.js';
import {fillField, openCircle, pressControl, screen, waitFor} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';
import {waitForListeners} from '../../helpers/listeners.js';
import {seedParticipants} from '../../helpers/requests.js';
import {waitUntil} from '../../helpers/waitUntil.js';

function waitForOpenRequest(circle, expected) {
  return waitUntil(async () => {
    const requests = await readDocumentsWhere('planRequests', 'circleId', circle.id);
    expect(requests.filter(({state}) => state === 'open')).toMatchObject([expected]);
  });
}

async function suggestAnotherTime(user, circle) {
  await launchApp({user, timeZone: 'UTC'});
  await openCircle(circle.name);
  await pressControl('Dinner');
  await pressControl('Suggest another time');
  await pressControl('Send request');
}

test('a request carries the current location', async () => {
  const {creator, circle} = await seedParticipants();
  const {platform} = await launchApp({user: creator});
  platform.location.setNextResult({status: 'success', lat: 59.91, lng: 10.75});
  await pressControl('New request');
  await fillField("What's the plan?", 'Picnic');

  await pressControl('Use my current location');
  await screen.findByText(/Your current position is attached/);
  await pressControl('Send request');

  await waitForOpenRequest(circle, {currentProposal: {lat: 59.91, lng: 10.75}});
});

test("the form warns of a clash in the sender's own calendar", async () => {
  const {creator} = await seedParticipants();
  const start = toInstant(Date.now());
  await seedEvent({
    owner: creator,
    title: 'Conference',
    start,
    end: addMinutes(start, 3 * DAY_MINUTES),
  });
  await launchApp({user: creator});

  await pressControl('New request');

  expect(await screen.findByText(/^Clashes with Conference/)).toBeOnTheScreen();
});

test('with location denied, the place is text only', async () => {
  const {platform} = await launchApp({user: (await seedParticipants()).creator});
  platform.location.setNextResult({status: 'denied'});
  await pressControl('New request');

  await pressControl('Use my current location');

  expect(await screen.findByText(/Location is off for Alcove/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Use my current location')).toBeNull();
});

test('a request leaves out an invitee who left while its form was open', async () => {
  const {
    creator,
    invitees: [maya, jonas],
    circle,
  } = await seedParticipants();
  await launchApp({user: creator});
  await pressControl('New request');
  await fillField("What's the plan?", 'Picnic');
  await waitForListeners();

  await endMembership({circleId: circle.id, userId: jonas.id, status: 'left'});
  await waitFor(() =>
    expect(screen.queryByRole('checkbox', {name: 'Jonas'})).not.toBeOnTheScreen(),
  );
  await pressControl('Send request');

  await waitForOpenRequest(circle, {inviteeIds: [maya.id]});
});

test('"Clear" deselects every invitee', async () => {
  const {creator, invitees, circle} = await seedParticipants();
  await launchApp({user: creator});
  await pressControl('New request');
  await fillField("What's the plan?", 'Picnic');

  await pressControl('Clear');
  await pressControl('Jonas', {role: 'checkbox'});
  await pressControl('Send request');

  await waitForOpenRequest(circle, {inviteeIds: [invitees[1].id]});
});

test('a request that is suggested again keeps its title, invitees, place and note', async () => {
  const {
    creator,
    invitees: [maya],
    circle,
  } = await seedParticipants();
  const proposal = {place: 'Lupa', note: 'Bring wine'};
  await seedRequest({circle, creator, invitees: [maya], proposal, state: 'declined'});

  await suggestAnotherTime(creator, circle);

  await waitForOpenRequest(circle, {
    title: 'Dinner',
    inviteeIds: [maya.id],
    currentProposal: proposal,
  });
});

test('a declined request is suggested again for the next day', async () => {
  const participants = await seedParticipants();
  const {currentProposal} = await seedRequest({...participants, state: 'declined'});

  await suggestAnotherTime(participants.creator, participants.circle);

  await waitForOpenRequest(participants.circle, {
    currentProposal: {start: addMinutes(currentProposal.start, DAY_MINUTES)},
  });
});

test('an invitee who suggests another time asks the creator', async () => {
  const {
    creator,
    invitees: [maya],
    circle,
  } = await seedParticipants();
  await seedRequest({circle, creator, invitees: [maya], state: 'declined'});

  await suggestAnotherTime(maya, circle);

  await waitForOpenRequest(circle, {creatorId: maya.id, inviteeIds: [creator.id]});
});
