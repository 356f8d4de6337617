import {readDocumentsWhere} from '../../../dev/factories/documents.js';
import {seedEvent} from '../../../dev/factories/events.js';
import {seedReminder} from '../../../dev/factories/reminders.js';
import {seedTracker} from '../../../dev/factories/trackers.js';
import {seedUser} from '../../../dev/factories/users.js';
import {DAY_MS, MINUTE_MS, toUtcDate} from '../../../functions/shared/dates.js';
import {openTab, pickDateTime, pressControl, screen} from '../../helpers/actions.js';
import {launchWithNotifications, waitForScheduled} from '../../helpers/notifications.js';
import {waitUntil} from '../../helpers/waitUntil.js';

const FUTURE_DATE = toUtcDate(Date.now() + 3 * DAY_MS);
const FIRE_AT = `${FUTURE_DATE}T08:15:00.000Z`;

async function openTrackerReminder({hasReminder = false} = {}) {
  const user = await seedUser();
  const target = await seedTracker({owner: user, name: 'Water'});
  if (hasReminder) {
    await seedReminder({user, targetType: 'tracker', target, fireAt: FIRE_AT});
  }
  const device = await launchWithNotifications({user, timeZone: 'Asia/Tokyo'});
  if (hasReminder) {
    await waitForScheduled(device, [{fireAtMs: Date.parse(FIRE_AT)}]);
  }
  await openTab('Trackers');
  await pressControl(/^Water/);
  await pressControl('Remind me');
  return {user, device};
}

function waitForStoredReminder(user, fields) {
  return waitUntil(async () =>
    expect(await readDocumentsWhere('reminders', 'userId', user.id)).toMatchObject([fields]),
  );
}

test('the first event reminder gives the reason, requests the permission and is scheduled', async () => {
  const user = await seedUser();
  const event = await seedEvent({owner: user, title: 'Dentist'});
  const device = await launchWithNotifications({user, status: 'undetermined'});
  await pressControl(/Dentist/);
  await pressControl('Remind me');
  await screen.findByText(/^Alcove will ask to send notifications/);

  await pressControl('30 minutes before', {role: 'radio'});

  await waitForScheduled(device, [{fireAtMs: Date.parse(event.start) - 30 * MINUTE_MS}]);
  await waitForStoredReminder(user, {targetId: event.id, offsetMinutes: 30});
});

test("a one-time reminder is saved at the chosen time in the phone's zone", async () => {
  const {user, device} = await openTrackerReminder();

  await pressControl('Once', {role: 'radio'});
  await pickDateTime(/^Reminder date/, FUTURE_DATE);
  await pickDateTime(/^Reminder time/, '17:15');
  await pressControl('Save reminder');

  await waitForScheduled(device, [{fireAtMs: Date.parse(FIRE_AT)}]);
  await waitForStoredReminder(user, {fireAt: FIRE_AT, repeat: 'none'});
});

test('a one-time reminder in the past is refused beside its time', async () => {
  await openTrackerReminder();

  await pressControl('Once', {role: 'radio'});
  await pickDateTime(/^Reminder date/, '2020-01-01');
  await pressControl('Save reminder');

  expect(await screen.findByText('Choose a time in the future.')).toBeOnTheScreen();
});

test('changing a reminder replaces its notification', async () => {
  const {device} = await openTrackerReminder({hasReminder: true});

  await pickDateTime(/^Reminder time/, '17:45');
  await pressControl('Save reminder');

  await waitForScheduled(device, [{fireAtMs: Date.parse(FIRE_AT) + 30 * MINUTE_MS}]);
});

test('removing a reminder cancels its notification', async () => {
  const {device} = await openTrackerReminder({hasReminder: true});

  await pressControl('Remove reminder');

  await waitForScheduled(device, []);
});
