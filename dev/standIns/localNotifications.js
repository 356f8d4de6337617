import {createEmitter} from './emitter.js';
import {createNamespacedStorage} from './namespacedStorage.js';
import {createResultQueue} from './resultQueue.js';

// iOS keeps the earliest 64 and discards the rest without an error.
const MAX_SCHEDULED_COUNT = 64;

export function createLocalNotifications({storage}) {
  const permissions = createNamespacedStorage(storage, 'permissions');
  const schedule = createNamespacedStorage(storage, 'scheduledNotifications');
  const pressEmitter = createEmitter();
  const {setNextResult, takeResult} = createResultQueue();
  let pendingPress = null;

  async function getPermissionStatus() {
    return (await permissions.getValue('notifications')) ?? 'undetermined';
  }

  function setPermissionStatus(status) {
    return permissions.setValue('notifications', status);
  }

  async function listScheduledNotifications() {
    const scheduled = await Promise.all((await schedule.listKeys()).map(schedule.getValue));
    return scheduled
      .filter(Boolean)
      .sort((first, second) => first.fireAtMs - second.fireAtMs)
      .slice(0, MAX_SCHEDULED_COUNT);
  }

  function dismissNotifications(ids) {
    standIn.displayedNotifications = standIn.displayedNotifications.filter(
      ({id}) => !ids.includes(id),
    );
  }

  async function displayNotification({id, title, body, data = {}}) {
    if ((await getPermissionStatus()) === 'granted') {
      dismissNotifications([id]);
      standIn.displayedNotifications.push({id, title, body, data});
    }
  }

  async function cancelNotifications(ids) {
    dismissNotifications(ids);
    await Promise.all(ids.map(schedule.removeValue));
  }

  const standIn = {
    getPermissionStatus,
    listScheduledNotifications,
    displayNotification,
    cancelNotifications,

    /** The phone prompts only once. */
    async requestPermission() {
      if ((await getPermissionStatus()) === 'undetermined') {
        await setPermissionStatus(takeResult()?.status === 'denied' ? 'denied' : 'granted');
      }
      return {status: (await getPermissionStatus()) === 'granted' ? 'success' : 'denied'};
    },

    getExactAlarmStatus: async () => (await permissions.getValue('exactAlarms')) ?? 'granted',

    async openExactAlarmSettings() {
      standIn.exactAlarmSettingsOpenCount += 1;
    },

    async scheduleNotification({id, title, body, data = {}, fireAtMs}) {
      if (fireAtMs <= Date.now()) {
        await displayNotification({id, title, body, data});
      } else {
        await schedule.setValue(id, {id, title, body, data, fireAtMs});
      }
    },

    async cancelAllNotifications() {
      standIn.displayedNotifications = [];
      await cancelNotifications(await schedule.listKeys());
    },

    async setBadgeCount(count) {
      standIn.badgeCount = count;
    },

    subscribeToPresses(listener) {
      if (pendingPress) {
        listener(pendingPress);
        pendingPress = null;
      }
      return pressEmitter.subscribe(listener);
    },

    // Test controls and records.
    displayedNotifications: [],
    badgeCount: 0,
    exactAlarmSettingsOpenCount: 0,
    setNextResult,
    setPermissionStatus,
    setExactAlarmStatus: status => permissions.setValue('exactAlarms', status),

    async fireDueNotifications(nowMs = Date.now()) {
      const scheduled = await listScheduledNotifications();
      for (const notification of scheduled.filter(({fireAtMs}) => fireAtMs <= nowMs)) {
        await schedule.removeValue(notification.id);
        await displayNotification(notification);
      }
    },

    /** Presses a displayed or scheduled notification. Before the app subscribes, it is the press that launches it. */
    async pressNotification(id) {
      const notification =
        standIn.displayedNotifications.find(displayed => displayed.id === id) ??
        (await schedule.getValue(id));
      if (!notification) {
        throw new Error(`no displayed or scheduled notification has id "${id}"`);
      }
      await cancelNotifications([id]);
      const press = {id, data: notification.data};
      if (pressEmitter.hasListeners()) {
        pressEmitter.emit(press);
      } else {
        pendingPress = press;
      }
    },
  };
  return standIn;
}
