import {readDocument} from '../../../dev/factories/documents.js';
import {seedList} from '../../../dev/factories/lists.js';
import {seedReminder} from '../../../dev/factories/reminders.js';
import {seedTracker, seedTrackerEntries} from '../../../dev/factories/trackers.js';
import {seedUser} from '../../../dev/factories/users.js';
import {HOUR_MS, MINUTE_MS, toInstant} from '../../../functions/shared/dates.js';
import {pressControl, screen, waitFor} from '../../helpers/actions.js';
import {waitForListeners} from '../../helpers/listeners.js';
import {launchWithNotifications, waitForScheduled} from '../../helpers/notifications.js';
import {waitUntil} from '../../helpers/waitUntil.js';

const DISMISS_LABEL = 'Dismiss Renew passport';

async function launchWithDueTask(options) {
  const user = await seedUser();
  const {items} = await seedList({
    owner: user,
    type: 'tasks',
    title: 'Errands',
    items: [{text: 'Renew passport'}],
  });
  const fireAt = toInstant(Date.now() - HOUR_MS);
  const reminder = await seedReminder({user, targetType: 'task', target: items[0], fireAt});
  const device = await launchWithNotifications({user, ...options});
  await screen.findByLabelText(DISMISS_LABEL);
  return {device, reminder};
}

test('with the permission denied, a due reminder is also in Updates and opens its list', async () => {
  await launchWithDueTask({status: 'denied'});

  await pressControl('Updates, 1 new');
  await pressControl('Renew passport');

  expect(await screen.findByRole('heading', {name: 'Errands'})).toBeOnTheScreen();
});

test('a reminder that is dismissed offline leaves Home at once and syncs later', async () => {
  const {device, reminder} = await launchWithDueTask();
  device.setOnline(false);

  await pressControl(DISMISS_LABEL);
  expect(screen.queryByLabelText(DISMISS_LABEL)).toBeNull();

  device.setOnline(true);
  await waitUntil(async () =>
    expect(await readDocument(`reminders/${reminder.id}`)).toMatchObject({
      delivered: true,
      dismissedUntil: reminder.fireAt,
    }),
  );
});

test('the time of a reminder is labelled, so that it is not read as the time of its target', async () => {
  await launchWithDueTask();

  expect(screen.getByText(/^Reminder · .+ \d\d:\d\d$/)).toBeOnTheScreen();
});

test('Undo restores a dismissed reminder', async () => {
  await launchWithDueTask();
  await pressControl(DISMISS_LABEL);

  await pressControl('Undo');

  expect(await screen.findByLabelText(DISMISS_LABEL)).toBeOnTheScreen();
});

test('snoozing hides the reminder and schedules it again', async () => {
  const {device} = await launchWithDueTask();

  await pressControl('Snooze Renew passport');
  await pressControl('In 1 hour');

  const [{fireAtMs}] = await waitForScheduled(device, [{title: 'New update'}]);
  expect(Math.abs(fireAtMs - Date.now() - HOUR_MS)).toBeLessThan(2 * MINUTE_MS);
  expect(screen.queryByLabelText(DISMISS_LABEL)).toBeNull();
});

test('logging a tracker answers its due reminder', async () => {
  const user = await seedUser();
  const target = await seedTracker({owner: user, name: 'Water'});
  await seedReminder({
    user,
    targetType: 'tracker',
    target,
    fireAt: toInstant(Date.now() - HOUR_MS),
    repeat: 'daily',
  });
  await launchWithNotifications({user});
  await screen.findByLabelText('Dismiss Water');
  await waitForListeners();

  await seedTrackerEntries(target, [{loggedAt: toInstant(Date.now())}]);

  await waitFor(() => expect(screen.queryByLabelText('Dismiss Water')).not.toBeOnTheScreen());
});
