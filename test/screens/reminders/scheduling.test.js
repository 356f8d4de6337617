import {seedCircle} from '../../../dev/factories/circles.js';
import {seedDocument, seedDocuments, updateDocument} from '../../../dev/factories/documents.js';
import {buildEvent, seedEvent} from '../../../dev/factories/events.js';
import {seedList} from '../../../dev/factories/lists.js';
import {
  buildEventReminder,
  seedEventReminder,
  seedReminder,
} from '../../../dev/factories/reminders.js';
import {seedTracker} from '../../../dev/factories/trackers.js';
import {seedUser} from '../../../dev/factories/users.js';
import {addMinutes, DAY_MS, HOUR_MS, toUtcDate} from '../../../functions/shared/dates.js';
import {
  choosePin,
  enterPin,
  simulateBackgroundPeriod,
  signOutFromHome,
} from '../../helpers/account.js';
import {pressControl, screen} from '../../helpers/actions.js';
import {waitForListeners} from '../../helpers/listeners.js';
import {
  launchWithNotifications,
  pressNotification,
  returnToForeground,
  waitForDisplayed,
  waitForScheduled,
} from '../../helpers/notifications.js';

const START = `${toUtcDate(Date.now() + 20 * DAY_MS)}T12:00:00.000Z`;
const FIRE_AT_MS = Date.parse(START) - HOUR_MS;

/** Launches Maya's phone with a scheduled reminder for an event that Jonas shares. */
async function launchWithEventReminder({notifStyle = 'detailed'} = {}) {
  const maya = await seedUser({notifStyle});
  const jonas = await seedUser({displayName: 'Jonas'});
  const circle = await seedCircle({owner: jonas, members: [maya]});
  const event = await seedEvent({
    owner: jonas,
    circle,
    start: START,
    title: 'Flat viewing',
  });
  await seedEventReminder({user: maya, event});
  const device = await launchWithNotifications({user: maya});
  const [notification] = await waitForScheduled(device, [{fireAtMs: FIRE_AT_MS}]);
  await waitForListeners();
  return {device, event, notification};
}

test('a reminder follows an event that its owner moves', async () => {
  const {device, event} = await launchWithEventReminder();
  const end = addMinutes(START, 240);

  await updateDocument(`events/${event.id}`, {start: addMinutes(START, 180), end, lastEnd: end});

  await waitForScheduled(device, [{title: 'Flat viewing', fireAtMs: FIRE_AT_MS + 3 * HOUR_MS}]);
});

test('a reminder is cancelled when its event is deleted', async () => {
  const {device, event} = await launchWithEventReminder();

  await seedDocument('events', {id: event.id, ownerId: event.ownerId, deleted: true});

  await waitForScheduled(device, []);
});

test('a reminder is cancelled when its event becomes unreadable', async () => {
  const {device, event} = await launchWithEventReminder();

  await updateDocument(`events/${event.id}`, {visibility: 'private', circleId: null});

  await waitForScheduled(device, []);
});

test('switching from detailed to discreet removes the title of a scheduled reminder', async () => {
  const {device} = await launchWithEventReminder();

  await pressControl('Settings');
  await pressControl('Discreet', {role: 'radio'});

  const [notification] = await waitForScheduled(device, [
    {title: 'New update', fireAtMs: FIRE_AT_MS},
  ]);
  expect(notification.body).toBeUndefined();
});

test('switching off removes a reminder that is already displayed', async () => {
  const {device} = await launchWithEventReminder();
  await device.platform.localNotifications.fireDueNotifications(FIRE_AT_MS);
  await waitForDisplayed(device, [{title: 'Flat viewing'}]);

  await pressControl('Settings');
  await pressControl('Off', {role: 'radio'});

  await waitForDisplayed(device, []);
  await waitForScheduled(device, []);
});

test('pressing a discreet reminder opens its event', async () => {
  const {device, notification} = await launchWithEventReminder({notifStyle: 'discreet'});

  await pressNotification(device, notification);

  expect(await screen.findByRole('heading', {name: 'Flat viewing'})).toBeOnTheScreen();
});

test('a reminder that is pressed while the app is locked opens its event after unlocking', async () => {
  const user = await seedUser({appLock: true});
  await seedEventReminder({
    user,
    event: await seedEvent({owner: user, start: START, title: 'Dentist'}),
  });
  const device = await launchWithNotifications({user});
  await choosePin('135790');
  await pressControl('Only my PIN');
  const [notification] = await waitForScheduled(device, [{fireAtMs: FIRE_AT_MS}]);
  simulateBackgroundPeriod(device, 61_000);

  await pressNotification(device, notification);
  expect(screen.queryByText('Dentist', {includeHiddenElements: true})).toBeNull();
  await enterPin('135790');

  expect(await screen.findByRole('heading', {name: 'Dentist'})).toBeOnTheScreen();
});

test('signing out offline cancels every reminder', async () => {
  const {device} = await launchWithEventReminder();
  device.setOnline(false);

  await signOutFromHome();

  await waitForScheduled(device, []);
});

test('the nearest 50 of 200 reminders are refilled on foreground, launch and edit', async () => {
  const user = await seedUser();
  const events = await seedDocuments(
    'events',
    Array.from({length: 200}, (_, index) =>
      buildEvent({owner: user, start: addMinutes(START, index * 600)}),
    ),
  );
  await seedDocuments(
    'reminders',
    events.map(event => buildEventReminder({user, event})),
  );
  const expected = events.map(({start}) => ({fireAtMs: Date.parse(start) - HOUR_MS}));
  const device = await launchWithNotifications({user});
  await waitForScheduled(device, expected.slice(0, 50));

  await device.platform.localNotifications.cancelAllNotifications();
  returnToForeground(device);
  await waitForScheduled(device, expected.slice(0, 50));

  await device.platform.localNotifications.cancelAllNotifications();
  await device.restartApp();
  await waitForScheduled(device, expected.slice(0, 50));

  await seedDocument('events', {id: events[0].id, ownerId: user.id, deleted: true});
  await waitForScheduled(device, expected.slice(1, 51));
});

async function launchWithTrackerReminder() {
  const user = await seedUser();
  const target = await seedTracker({owner: user});
  await seedReminder({
    user,
    targetType: 'tracker',
    target,
    fireAt: START,
    repeat: 'daily',
    timeZone: 'UTC',
  });
  const device = await launchWithNotifications({user, timeZone: 'UTC'});
  await waitForScheduled(device, listDailyNotifications(Date.parse(START)));
  await waitForListeners();
  return {device, tracker: target};
}

function listDailyNotifications(firstFireAtMs) {
  return Array.from({length: 50}, (_, index) => ({fireAtMs: firstFireAtMs + index * DAY_MS}));
}

test('a daily reminder is scheduled again when the phone changes zone', async () => {
  const {device} = await launchWithTrackerReminder();

  device.platform.region.setSettings({timeZone: 'Asia/Tokyo'});
  returnToForeground(device);

  await waitForScheduled(device, listDailyNotifications(Date.parse(START) - 9 * HOUR_MS));
});

test('archiving a tracker cancels its reminder', async () => {
  const {device, tracker} = await launchWithTrackerReminder();

  await updateDocument(`trackers/${tracker.id}`, {archived: true});

  await waitForScheduled(device, []);
});

test('finishing a task cancels its reminder', async () => {
  const user = await seedUser({notifStyle: 'detailed'});
  const {items} = await seedList({owner: user, type: 'tasks', items: [{text: 'Renew passport'}]});
  await seedReminder({user, targetType: 'task', target: items[0], fireAt: START});
  const device = await launchWithNotifications({user});
  await waitForScheduled(device, [{title: 'Renew passport'}]);
  await waitForListeners();

  await updateDocument(`listItems/${items[0].id}`, {done: true});

  await waitForScheduled(device, []);
});
