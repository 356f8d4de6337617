// Registers this phone with the `PushService` of docs/notifications.md.
import {PUSH_STATUS_KEY} from '../store/notifications.js';
import {selectRecord} from '../store/records.js';
import {createId} from '../utils/ids.js';
import {enqueueTask} from '../utils/taskQueue.js';
import {applyTimeout} from '../utils/timing.js';

const INSTALLATION_ID_STORAGE_KEY = 'device/installationId';
const STALE_TOKEN_STORAGE_KEY = 'device/hasStalePushToken';
const PUSH_TIMEOUT_MS = 20_000;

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

/** Stores this phone's push token for the user. It rejects while the previous user's token cannot be revoked. */
export function registerPush(session, platform) {
  const {deviceInfo, pushService, storage} = platform;
  return enqueueTask(pushService, async () => {
    await revokeStaleToken(platform);
    const {status, token} = await applyTimeout(pushService.register(), PUSH_TIMEOUT_MS);
    session.setLocalValue(PUSH_STATUS_KEY, status);
    if (status === 'success') {
      const installationId = await getInstallationId(storage);
      saveRegistration(session, {installationId, token, ...deviceInfo.getDetails()});
    }
  });
}

/** Resolves to true while the phone's token still belongs to a user who has signed out. */
export async function checkHasStaleToken({storage}) {
  return (await storage.getItem(STALE_TOKEN_STORAGE_KEY)) !== null;
}

/** Marks the token as stale and starts revoking it, without waiting for the network. */
export async function unregisterPush(platform) {
  await platform.storage.setItem(STALE_TOKEN_STORAGE_KEY, 'true');
  enqueueTask(platform.pushService, () => revokeStaleToken(platform)).catch(() => {
    // The mark remains, so the next `registerPush` revokes the token.
  });
}
