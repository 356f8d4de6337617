// The app's side of the `PushService` that docs/notifications.md describes.
import {applyNotificationStyle} from '../../functions/shared/notifications.js';
import {PUSH_STATUS_KEY, selectNotificationStyle} from '../store/notifications.js';
import {selectRecord} from '../store/records.js';
import {waitForState} from '../store/waitForState.js';
import {createId} from '../utils/ids.js';
import {enqueueTask} from '../utils/taskQueue.js';
import {applyTimeout} from '../utils/timing.js';

const INSTALLATION_ID_STORAGE_KEY = 'device/installationId';
const STALE_TOKEN_STORAGE_KEY = 'device/hasStalePushToken';
const PUSH_TIMEOUT_MS = 20_000;
const NOTIFICATION_SYNC_TIMEOUT_MS = 3_000;

async function getInstallationId(storage) {
  const installationId = (await storage.getItem(INSTALLATION_ID_STORAGE_KEY)) ?? createId();
  await storage.setItem(INSTALLATION_ID_STORAGE_KEY, installationId);
  return installationId;
}

async function revokeStaleToken({pushService, storage}) {
  if (await storage.getItem(STALE_TOKEN_STORAGE_KEY)) {
    await applyTimeout(pushService.unregister(), PUSH_TIMEOUT_MS);
    await storage.removeItem(STALE_TOKEN_STORAGE_KEY);
  }
}

function saveRegistration(session, fields) {
  const id = `${session.userId}_${fields.installationId}`;
  if (selectRecord(session.store.getState(), 'pushRegistrations', id)) {
    session.updateRecord('pushRegistrations', id, fields);
  } else {
    session.createRecord('pushRegistrations', {id, ...fields});
  }
}

/**
 * Stores this phone's push token for the user, once a previous user's token is revoked. It does not reject: Settings
 * shows a failure as "push unavailable".
 */
export async function registerPush(session, platform) {
  const {deviceInfo, pushService, storage} = platform;
  const registration = enqueueTask(pushService, async () => {
    await revokeStaleToken(platform);
    const {status, token} = await applyTimeout(pushService.register(), PUSH_TIMEOUT_MS);
    if (status === 'success') {
      const installationId = await getInstallationId(storage);
      saveRegistration(session, {installationId, token, ...deviceInfo.getDetails()});
    }
    return status;
  });
  session.setLocalValue(PUSH_STATUS_KEY, await registration.catch(() => 'unavailable'));
}

/** Marks the token as stale and starts revoking it, without waiting for the network. */
export async function unregisterPush(platform) {
  await platform.storage.setItem(STALE_TOKEN_STORAGE_KEY, 'true');
  enqueueTask(platform.pushService, () => revokeStaleToken(platform)).catch(() => {
    // The mark remains, so the next `registerPush` revokes the token.
  });
}

async function checkIsMessageOfCircle({store}, notificationId, circleId) {
  const selectNotification = state => selectRecord(state, 'notifications', notificationId);
  await waitForState(store, selectNotification, NOTIFICATION_SYNC_TIMEOUT_MS);
  const notification = selectNotification(store.getState());
  return notification?.type === 'message' && notification.circleId === circleId;
}

/** Displays `payload`, unless it is for a previous user or announces a message of the chat that is on screen. */
export function displayPush(session, {localNotifications, storage}, {payload, openChatCircleId}) {
  const {notificationId} = payload;
  return enqueueTask(localNotifications, async () => {
    const isSuppressed =
      (await storage.getItem(STALE_TOKEN_STORAGE_KEY)) ||
      (openChatCircleId &&
        (await checkIsMessageOfCircle(session, notificationId, openChatCircleId)));
    // The server does not know a style that is still in the outbox.
    const content = applyNotificationStyle(
      selectNotificationStyle(session.store.getState()),
      payload,
    );
    if (content && !isSuppressed) {
      await localNotifications.displayNotification({
        id: notificationId,
        ...content,
        data: {notificationId},
      });
    }
  });
}
