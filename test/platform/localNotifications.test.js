import notifee, {AlarmType, AndroidNotificationSetting, EventType} from '@notifee/react-native';
import {requestNotifications} from 'react-native-permissions';
import {createLocalNotifications} from '../../src/platform/localNotifications.js';
import {setOperatingSystem} from './helpers/operatingSystem.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const REMINDER = {
  id: 'r1',
  title: 'Tea <b> & cake',
  body: 'a < b',
  data: {type: 'reminder'},
  fireAtMs: Date.parse('2100-01-01'),
};

function createEvent(type) {
  return {type, detail: {notification: REMINDER}};
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each([
  ['granted', 'success'],
  ['blocked', 'denied'],
])('maps the permission result %s to %s', async (result, status) => {
  requestNotifications.mockResolvedValueOnce({status: result});

  expect(await createLocalNotifications().requestPermission()).toEqual({status});
});

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('with exact alarms %s, schedules with %s', async (setting, alarmType) => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    android: {alarm: AndroidNotificationSetting[setting]},
  });

  await createLocalNotifications().scheduleNotification(REMINDER);

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: REMINDER.fireAtMs,
    alarmManager: {type: AlarmType[alarmType]},
  });
});

test.each(['ios', 'android'])(
  'lists a notification on %s as it was scheduled',
  async operatingSystem => {
    setOperatingSystem(operatingSystem);
    const localNotifications = createLocalNotifications();
    await localNotifications.scheduleNotification(REMINDER);
    const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
    notifee.getTriggerNotifications.mockResolvedValueOnce([{notification, trigger}]);

    expect(await localNotifications.listScheduledNotifications()).toEqual([REMINDER]);
  },
);

test.each([
  ['ios', 'Tea <b> & cake'],
  ['android', 'Tea &lt;b&gt; &amp; cake'],
])('encodes the title so that %s shows it literally', async (operatingSystem, expectedTitle) => {
  setOperatingSystem(operatingSystem);

  await createLocalNotifications().displayNotification(REMINDER);

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(expectedTitle);
});

test('displays a notification whose fireAtMs has passed', async () => {
  await createLocalNotifications().scheduleNotification({...REMINDER, fireAtMs: Date.now()});

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('rejects when scheduling fails', async () => {
  notifee.createTriggerNotification.mockRejectedValueOnce(new Error('alarm limit'));

  await expect(createLocalNotifications().scheduleNotification(REMINDER)).rejects.toThrow(
    'alarm limit',
  );
});

test('cancels only the given IDs', async () => {
  await createLocalNotifications().cancelNotifications(['r1', 'r2']);

  expect(notifee.cancelNotification.mock.calls).toEqual([['r1'], ['r2']]);
});

describe('subscribeToPresses', () => {
  const expectedCalls = [[{id: REMINDER.id, data: REMINDER.data}]];
  const listener = jest.fn();

  test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async source => {
    createLocalNotifications().subscribeToPresses(listener);

    await notifee[source].mock.lastCall[0](createEvent(EventType.PRESS));

    expect(listener.mock.calls).toEqual(expectedCalls);
  });

  test('ignores a dismissal', async () => {
    createLocalNotifications().subscribeToPresses(listener);

    await notifee.onForegroundEvent.mock.lastCall[0](createEvent(EventType.DISMISSED));

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports a press that preceded the subscription', async () => {
    const localNotifications = createLocalNotifications();
    await notifee.onForegroundEvent.mock.lastCall[0](createEvent(EventType.PRESS));

    localNotifications.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual(expectedCalls);
  });

  test('reports the press that launched the app on Android once', async () => {
    setOperatingSystem('android');
    notifee.getInitialNotification.mockResolvedValueOnce({notification: REMINDER});

    createLocalNotifications().subscribeToPresses(listener);
    await notifee.getInitialNotification.mock.results[0].value;
    expect(listener.mock.calls).toEqual(expectedCalls);

    await notifee.onBackgroundEvent.mock.lastCall[0](createEvent(EventType.PRESS));
    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});
