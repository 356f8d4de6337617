import {DAY_MS, HOUR_MS, toInstant} from '../../functions/shared/dates.js';
import {readDocumentsWhere} from '../factories/documents.js';
import {seedList} from '../factories/lists.js';
import {seedReadMarker} from '../factories/messages.js';
import {seedNotification} from '../factories/notifications.js';
import {seedEventReminder, seedReminder} from '../factories/reminders.js';

async function seedDemoReminders({maya, timeZone, createSpan}) {
  const events = await readDocumentsWhere('events', 'ownerId', maya.id);
  const plans = events.filter(event => event.sourceRequestId);
  await Promise.all(plans.map(event => seedEventReminder({user: maya, event})));

  const trackers = await readDocumentsWhere('trackers', 'userId', maya.id);
  for (const target of trackers.filter(({kind}) => kind === 'yesno')) {
    const fireAt = createSpan(0, '21:30', 0).start;
    await seedReminder({
      user: maya,
      targetType: 'tracker',
      target,
      fireAt,
      repeat: 'daily',
      timeZone,
    });
  }

  const {items} = await seedList({
    owner: maya,
    type: 'tasks',
    title: 'Errands',
    items: [{text: 'Pick up the parcel'}],
  });
  const lastFullHour = toInstant(Date.now() - (Date.now() % HOUR_MS));
  await seedReminder({user: maya, targetType: 'task', target: items[0], fireAt: lastFullHour});
}

/** Adds reminders and already read updates. The triggers add the unread ones for the demo's other content. */
export async function seedDemoNotifications(demo) {
  const {maya, tom, friends} = demo;
  const getPastDate = dayCount => new Date(Date.now() - dayCount * DAY_MS);
  await seedDemoReminders(demo);
  await seedNotification({user: maya, type: 'signIn', createdAt: getPastDate(2.2)});
  await seedNotification({
    user: maya,
    type: 'memberJoined',
    actor: tom,
    circle: friends,
    createdAt: getPastDate(57),
  });
  await seedReadMarker({user: maya, scope: 'notifications', readUntilMs: Date.now() - DAY_MS});
}
