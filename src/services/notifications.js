import {enqueueTask} from '../utils/taskQueue.js';
import {unregisterPush} from './push.js';

/**
 * Leaves an entry in Updates for the sign-in that has just succeeded. The server adds one per sign-in, however often
 * this is called, and none for a sign-up. The user must have a profile.
 */
export function recordSignIn(session, {isPinReset = false} = {}) {
  session.queueCall({name: 'recordSignIn', data: {isPinReset}});
}

export function loadOlderNotifications(session) {
  return session.loadOlderRecords('notifications', 'userId', session.userId);
}

/** Removes the signed-out user's scheduled and displayed notifications, badge and push token. It works offline. */
export async function eraseNotifications(platform) {
  const {localNotifications, pushService} = platform;
  await Promise.all([
    enqueueTask(localNotifications, () => localNotifications.cancelAllNotifications()),
    localNotifications.setBadgeCount(0),
    pushService && unregisterPush(platform),
  ]);
}
