import keyBy from 'lodash/keyBy.js';

/** iOS keeps 64 scheduled notifications, and notifee's maintainers advise 50 on Android. */
export const MAX_SCHEDULED_NOTIFICATIONS = 50;

function hasSameContent(first, second) {
  return first.title === second?.title && first.body === second.body;
}

/**
 * Makes the phone's notifications match `expected`, a list of `{id, title, body?, data, fireAtMs}`. Those after `nowMs`
 * are scheduled. Earlier ones are only kept, because they are displayed or wait for an inexact alarm. `previous` is
 * the last call's `expected`, whose obsolete notifications are also removed from the screen.
 */
export async function reconcileNotifications(localNotifications, {expected, previous, nowMs}) {
  const scheduled = await localNotifications.listScheduledNotifications();
  const expectedById = keyBy(expected, 'id');
  const obsoleteIds = new Set(
    [...scheduled, ...previous]
      .filter(notification => !hasSameContent(notification, expectedById[notification.id]))
      .map(({id}) => id),
  );
  await localNotifications.cancelNotifications([...obsoleteIds]);

  const retainedIds = new Set(scheduled.map(({id}) => id).filter(id => !obsoleteIds.has(id)));
  await Promise.all(
    expected
      .filter(({id, fireAtMs}) => fireAtMs > nowMs && !retainedIds.has(id))
      .map(notification => localNotifications.scheduleNotification(notification)),
  );
}
