import {seedCircle} from '../../../dev/factories/circles.js';
import {seedEvent} from '../../../dev/factories/events.js';
import {seedEventReminder, seedReminder} from '../../../dev/factories/reminders.js';
import {seedUser} from '../../../dev/factories/users.js';
import {DAY_MS, HOUR_MS, toInstant, toUtcDate} from '../../../functions/shared/dates.js';
import {fillField, pressControl} from '../../helpers/actions.js';
import {openCalendarDate} from '../../helpers/calendar.js';
import {
  launchWithNotifications,
  pressNotification,
  waitForScheduled,
} from '../../helpers/notifications.js';

const START = `${toUtcDate(Date.now() + 2 * DAY_MS)}T12:00:00.000Z`;
const FIRE_AT_MS = Date.parse(START) - HOUR_MS;

/** Seeds "Yoga" on three consecutive days, shared with `member`. */
async function seedSeries() {
  const owner = await seedUser({notifStyle: 'detailed'});
  const member = await seedUser({notifStyle: 'detailed'});
  const circle = await seedCircle({owner, members: [member]});
  const event = await seedEvent({
    owner,
    circle,
    title: 'Yoga',
    start: START,
    rrule: 'FREQ=DAILY;COUNT=3',
  });
  return {owner, member, event};
}

/** Launches the phone of `owner`, and renames the second and following occurrences to "Run". */
async function splitSeries(owner) {
  const device = await launchWithNotifications({user: owner});
  await openCalendarDate(toUtcDate(Date.parse(START) + DAY_MS));
  await pressControl('Yoga');
  await pressControl('Edit');
  await pressControl('This and following events');
  await fillField('Title', 'Run');
  await pressControl('Save event');
  return device;
}

/** Resolves to the phone of a member who set a reminder before the split. */
async function launchRemindedMember() {
  const {owner, member, event} = await seedSeries();
  await seedEventReminder({user: member, event});
  await splitSeries(owner);
  return launchWithNotifications({user: member});
}

test('another member’s reminder fires for both parts of a split series', async () => {
  const device = await launchRemindedMember();

  await waitForScheduled(device, [
    {title: 'Yoga', fireAtMs: FIRE_AT_MS},
    {title: 'Run', fireAtMs: FIRE_AT_MS + DAY_MS},
    {title: 'Run', fireAtMs: FIRE_AT_MS + 2 * DAY_MS},
  ]);
});

test('pressing a reminder of the later part opens that part', async () => {
  const device = await launchRemindedMember();
  const [, notification] = await waitForScheduled(device, [
    {title: 'Yoga'},
    {title: 'Run'},
    {title: 'Run'},
  ]);

  await pressNotification(device, notification);

  expect(await device.view.findByRole('heading', {name: 'Run'})).toBeOnTheScreen();
});

test('a daily extra reminder fires once a day until the later part ends', async () => {
  const {owner, event} = await seedSeries();
  await seedReminder({
    user: owner,
    targetType: 'event',
    target: event,
    fireAt: toInstant(FIRE_AT_MS),
    repeat: 'daily',
  });

  const device = await splitSeries(owner);

  await waitForScheduled(
    device,
    [0, 1, 2].map(index => ({title: 'Run', fireAtMs: FIRE_AT_MS + index * DAY_MS})),
  );
});

test('a one-time extra reminder names the part that is current when it fires', async () => {
  const {owner, event} = await seedSeries();
  const device = await splitSeries(owner);

  await seedReminder({
    user: owner,
    targetType: 'event',
    target: event,
    fireAt: toInstant(FIRE_AT_MS),
  });

  await waitForScheduled(device, [{title: 'Yoga', fireAtMs: FIRE_AT_MS}]);
});

test('removing the reminder from the later part removes it from the series', async () => {
  const {owner, event} = await seedSeries();
  await seedEventReminder({user: owner, event});
  const device = await splitSeries(owner);
  await waitForScheduled(device, [{title: 'Yoga'}, {title: 'Run'}, {title: 'Run'}]);

  await pressControl('Remind me');
  await pressControl('None', {role: 'radio'});

  await waitForScheduled(device, []);
});
