import {act} from '@testing-library/react-native/pure.js';
import {readDocumentsWhere} from '../../dev/factories/documents.js';
import {HOST} from '../../dev/addresses.js';
import {createDevPushService} from '../../dev/pushService.js';
import {waitFor} from './actions.js';
import {launchApp} from './device.jsx';
import {waitUntil} from './waitUntil.js';

export function connectDevPushService(ports) {
  return createDevPushService(`http://${HOST}:${ports.push}`);
}

/** Launches the app with the notification permission `status`, and with push if `createPushService(ports)` is given. */
export function launchWithNotifications({status = 'granted', createPushService, ...options}) {
  return launchApp({
    ...options,
    preparePlatform(platform, ports) {
      platform.pushService = createPushService?.(ports) ?? null;
      return platform.localNotifications.setPermissionStatus(status);
    },
  });
}

export function waitForPushToken(user) {
  return waitUntil(async () => {
    const registrations = await readDocumentsWhere('pushRegistrations', 'userId', user.id);
    expect(registrations).toHaveLength(1);
    return registrations[0].token;
  });
}

/** Resolves to the scheduled notifications of `device`, earliest first, once they match `expected`. */
export function waitForScheduled(device, expected) {
  return waitFor(async () => {
    const scheduled = await device.platform.localNotifications.listScheduledNotifications();
    expect(scheduled).toMatchObject(expected);
    return scheduled;
  });
}

export function waitForDisplayed(device, expected) {
  return waitFor(() => {
    const displayed = device.platform.localNotifications.displayedNotifications;
    expect(displayed).toMatchObject(expected);
    return displayed;
  });
}

export function pressNotification(device, {id}) {
  return act(() => device.platform.localNotifications.pressNotification(id));
}

export function returnToForeground({platform}) {
  act(() => platform.appState.setState('background'));
  act(() => platform.appState.setState('active'));
}
