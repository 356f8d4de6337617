import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'lodash/escape.js';
import unescapeHtml from 'lodash/unescape.js';
import {Platform} from 'react-native';
import {checkNotifications, requestNotifications, RESULTS} from 'react-native-permissions';
import appManifest from '../../app.json';
import {observeNotificationPresses} from './notificationPresses.js';
import {recordPermissionResult, resolvePermissionStatus} from './permissions.js';

const ANDROID_CHANNEL = {
  id: 'updates',
  name: appManifest.displayName,
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

// On Android, notifee renders the title and the body as HTML.
function encodeText(text) {
  return text && Platform.OS === 'android' ? escapeHtml(text) : text;
}

function decodeText(text) {
  return text && Platform.OS === 'android' ? unescapeHtml(text) : text;
}

async function prepareNotification({id, title, body, data = {}}) {
  await notifee.createChannel(ANDROID_CHANNEL);
  return {
    id,
    title: encodeText(title),
    ...(body && {body: encodeText(body)}),
    data,
    android: {
      channelId: ANDROID_CHANNEL.id,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

async function getExactAlarmStatus() {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'denied' : 'granted';
}

async function displayNotification(notification) {
  await notifee.displayNotification(await prepareNotification(notification));
}

async function scheduleNotification({fireAtMs, ...notification}) {
  const nativeNotification = await prepareNotification(notification);
  // notifee drops an exact alarm that the app may not set.
  const alarmType =
    (await getExactAlarmStatus()) === 'granted'
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  // notifee throws on a past timestamp, and fireAtMs can pass during the calls above.
  if (fireAtMs <= Date.now()) {
    await notifee.displayNotification(nativeNotification);
    return;
  }
  await notifee.createTriggerNotification(nativeNotification, {
    type: TriggerType.TIMESTAMP,
    timestamp: fireAtMs,
    alarmManager: {type: alarmType},
  });
}

export function createLocalNotifications() {
  return {
    async getPermissionStatus() {
      const {status} = await checkNotifications();
      return resolvePermissionStatus('notifications', status);
    },

    async requestPermission() {
      const {status} = await requestNotifications(['alert', 'badge', 'sound']);
      await recordPermissionResult('notifications', status);
      return {status: status === RESULTS.GRANTED ? 'success' : 'denied'};
    },

    getExactAlarmStatus,

    openExactAlarmSettings() {
      return notifee.openAlarmPermissionSettings();
    },

    async listScheduledNotifications() {
      const entries = await notifee.getTriggerNotifications();
      return entries.map(({notification, trigger}) => ({
        id: notification.id,
        title: decodeText(notification.title),
        body: decodeText(notification.body),
        data: notification.data,
        fireAtMs: Number(trigger.timestamp),
      }));
    },

    scheduleNotification,
    displayNotification,

    async cancelNotifications(ids) {
      await Promise.all(ids.map(id => notifee.cancelNotification(id)));
    },

    cancelAllNotifications() {
      return notifee.cancelAllNotifications();
    },

    setBadgeCount(count) {
      return notifee.setBadgeCount(count);
    },

    subscribeToPresses: observeNotificationPresses(),
  };
}
