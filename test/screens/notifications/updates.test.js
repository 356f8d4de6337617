import {fireEvent} from '@testing-library/react-native/pure.js';
import {SectionList} from 'react-native';
import {seedBlock, seedCircle} from '../../../dev/factories/circles.js';
import {seedDocuments} from '../../../dev/factories/documents.js';
import {buildNotification, seedNotification} from '../../../dev/factories/notifications.js';
import {seedRequest} from '../../../dev/factories/requests.js';
import {seedUser, seedUsers} from '../../../dev/factories/users.js';
import {DAY_MS} from '../../../functions/shared/dates.js';
import {pressControl, screen} from '../../helpers/actions.js';
import {launchApp} from '../../helpers/device.jsx';
import {waitForListeners} from '../../helpers/listeners.js';
import {seedParticipants} from '../../helpers/requests.js';

test('with the style off and no push, a request raises the badge and opens from Updates', async () => {
  const maya = await seedUser({notifStyle: 'off'});
  const jonas = await seedUser({displayName: 'Jonas'});
  const circle = await seedCircle({owner: maya, members: [jonas]});
  await launchApp({user: maya});
  await waitForListeners();

  await seedRequest({circle, creator: jonas, invitees: [maya]});
  await pressControl('Updates, 1 new');
  await pressControl('Jonas sent you a request');

  expect(await screen.findByLabelText('You: Pending')).toBeOnTheScreen();
});

test('answering a request on Home clears its badge', async () => {
  const participants = await seedParticipants();
  await seedRequest(participants);
  await launchApp({user: participants.invitees[0]});
  await screen.findByLabelText('Updates, 1 new');

  await pressControl('Confirm');

  expect(await screen.findByLabelText('Updates')).toBeOnTheScreen();
});

test('opening Updates clears the badge on another device', async () => {
  const user = await seedUser();
  await seedNotification({user, type: 'pinReset'});
  const [first, second] = [await launchApp({user}), await launchApp({user})];
  await second.view.findByLabelText('Updates, 1 new');

  await pressControl('Updates, 1 new', {view: first.view});

  expect(await second.view.findByLabelText('Updates')).toBeOnTheScreen();
  expect(first.view.getByText('Your PIN was reset')).toBeOnTheScreen();
});

test('blocking a member removes their notifications from the badge and from Updates', async () => {
  const [maya, jonas] = await seedUsers('Maya', 'Jonas');
  const circle = await seedCircle({owner: maya, members: [jonas]});
  await seedNotification({user: maya, type: 'memberJoined', actor: jonas, circle});
  await launchApp({user: maya});
  await screen.findByLabelText('Updates, 1 new');
  await waitForListeners();

  await seedBlock({blocker: maya, blocked: jonas});
  await pressControl('Updates');

  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});

test('an older page that fails offline loads on Retry', async () => {
  const user = await seedUser();
  const getPastDate = dayCount => new Date(Date.now() - dayCount * DAY_MS);
  // These fill the first page and are hidden, because their target does not exist.
  const hidden = Array.from({length: 30}, () =>
    buildNotification({user, type: 'taskAssigned', targetId: 'missing', createdAt: getPastDate(1)}),
  );
  await seedDocuments('notifications', hidden);
  await seedNotification({user, type: 'signIn'});
  await seedNotification({user, type: 'pinReset', createdAt: getPastDate(2)});
  const device = await launchApp({user});
  await pressControl('Updates, 1 new');
  device.setOnline(false);
  fireEvent(screen.UNSAFE_getByType(SectionList), 'endReached');
  await screen.findByText("Couldn't load older updates.");

  device.setOnline(true);
  await pressControl('Retry');

  expect(await screen.findByText('Your PIN was reset')).toBeOnTheScreen();
});
