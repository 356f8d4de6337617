import {addMinutes, HOUR_MS, MINUTE_MS, toInstant} from '../../../functions/shared/dates.js';
import {seedDocuments} from '../../factories/documents.js';
import {seedEvent} from '../../factories/events.js';
import {seedList} from '../../factories/lists.js';
import {seedMessage} from '../../factories/messages.js';
import {buildNotification, seedNotification} from '../../factories/notifications.js';
import {seedEventReminder, seedReminder} from '../../factories/reminders.js';
import {seedConfirmedPlan} from '../../factories/requests.js';
import {seedTracker} from '../../factories/trackers.js';
import {seedUser} from '../../factories/users.js';
import {seedDemoBase} from '../../seed/index.js';
import {seedDemoNotifications} from '../../seed/notifications.js';
import {seedDemoRequests} from '../../seed/requests.js';

/** Changes the phone's permissions while the app is in the background. */
function setPermissions({page}, permissions) {
  return page.evaluate(async ({status, exactAlarmStatus = 'granted'}) => {
    const {appState, localNotifications} = window.platform;
    appState.setState('background');
    await localNotifications.setPermissionStatus(status);
    await localNotifications.setExactAlarmStatus(exactAlarmStatus);
    appState.setState('active');
  }, permissions);
}

export async function captureUpdates({openPhone}) {
  const demo = await seedDemoBase();
  await seedDemoRequests(demo);
  await seedDemoNotifications(demo);
  await seedMessage({circle: demo.friends, sender: demo.priya});
  const phone = await openPhone({user: demo.maya});
  await phone.pressControl(/^Updates/);
  await phone.waitForText('Priya sent a message');
  await phone.captureScreen('updates');
  await phone.getText('Tom joined the circle').scrollIntoViewIfNeeded();
  await phone.captureScreen('updates-earlier');
}

export async function captureUpdatesFailure({openPhone}) {
  const user = await seedUser();
  // These fill the first page and are hidden, because their target does not exist.
  const hiddenNotifications = Array.from({length: 30}, () =>
    buildNotification({user, type: 'taskAssigned', targetId: 'missing'}),
  );
  await seedDocuments('notifications', hiddenNotifications);
  await seedNotification({user, type: 'signIn'});
  const phone = await openPhone({user});
  await phone.page.getByRole('button', {name: 'Updates, 1 new'}).waitFor();
  await phone.setOnline(false);
  await phone.pressControl('Updates, 1 new');
  await phone.waitForText("Couldn't load older updates.");
  await phone.captureScreen('updates-failed');
}

export async function captureSettings({openPhone}) {
  const phone = await openPhone({user: await seedUser()});
  await phone.pressControl('Updates');
  await phone.waitForText("You're all caught up");
  await phone.captureScreen('updates-empty');
  await phone.pressControl('Allow');
  await phone.pressControl('Back');
  await phone.pressControl('Settings');
  await phone.captureScreen('settings-discreet');
  await phone.pressControl('Off', 'radio');
  await phone.captureScreen('settings-off');

  await phone.pressControl('Detailed', 'radio');
  await phone.page.evaluate(() => {
    window.platform.pushService.register = async () => ({status: 'unavailable'});
  });
  await setPermissions(phone, {status: 'granted', exactAlarmStatus: 'denied'});
  await phone.captureScreen('settings-push-unavailable');
  await setPermissions(phone, {status: 'denied'});
  await phone.captureScreen('settings-denied');
}

export async function captureDueReminders({openPhone}) {
  const user = await seedUser();
  const fireAt = toInstant(Date.now() - (Date.now() % HOUR_MS));
  const start = toInstant(Date.now() - (Date.now() % (15 * MINUTE_MS)) + 45 * MINUTE_MS);
  await seedEventReminder({user, event: await seedEvent({owner: user, start})});
  const tracker = await seedTracker({owner: user, name: 'Vitamins'});
  await seedReminder({user, targetType: 'tracker', target: tracker, fireAt, repeat: 'daily'});
  const texts = [
    'Ring the landlord about the boiler and ask for the spare key to the cellar',
    'Water the plants',
  ];
  const {items} = await seedList({owner: user, type: 'tasks', items: texts.map(text => ({text}))});
  for (const [index, target] of items.entries()) {
    await seedReminder({
      user,
      targetType: 'task',
      target,
      fireAt: addMinutes(fireAt, -120 * (index + 1)),
    });
  }
  const phone = await openPhone({user});
  await phone.waitForText('4 due');
  await phone.captureScreen('due');
  await phone.pressControl('Snooze Dentist');
  await phone.captureScreen('snooze');
}

export async function captureReminderSheet({openPhone}) {
  const user = await seedUser();
  await seedTracker({owner: user, name: 'Vitamins'});
  const phone = await openPhone({user});
  await phone.pressControl('Trackers', 'tab');
  await phone.pressControl(/^Vitamins/);
  await phone.pressControl(/^Remind me/);
  await phone.captureScreen('sheet');
  await setPermissions(phone, {status: 'denied'});
  await phone.pressControl('Weekly', 'radio');
  await phone.pressControl('Save reminder');
  await phone.captureScreen('row');
  await phone.pressControl(/^Remind me/);
  await phone.pressControl('Once', 'radio');
  await phone.pickDateTime(/^Reminder date/, '2020-01-01');
  await phone.pressControl('Save reminder');
  await phone.captureScreen('sheet-error');
}

export async function captureEventReminder({openPhone}) {
  const {maya, jonas, couple} = await seedDemoBase();
  await seedConfirmedPlan({circle: couple, creator: jonas, invitees: [maya], title: 'Cinema'});
  const phone = await openPhone({user: maya});
  await phone.pressControl(/Cinema/);
  await phone.waitForText('Remind me');
  await phone.captureScreen('event-row');
  await phone.pressControl(/^Remind me/);
  await phone.captureScreen('event-offsets');
}
