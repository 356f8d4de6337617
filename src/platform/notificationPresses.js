import notifee, {EventType} from '@notifee/react-native';
import {Platform} from 'react-native';

// Android can report the press that launched the app twice: as an event and as the initial notification.
const DUPLICATE_PRESS_INTERVAL_MS = 5000;

/**
 * Starts observing presses and returns the function that subscribes to them. It must run while the entry point
 * loads, because notifee drops events that have no handler. The latest press waits for the first subscriber.
 */
export function observeNotificationPresses() {
  const listeners = new Set();
  let pendingPress = null;
  let previousPress = null;

  function handlePress({id, data = {}}) {
    const pressedAtMs = Date.now();
    if (
      id === previousPress?.id &&
      pressedAtMs - previousPress.pressedAtMs < DUPLICATE_PRESS_INTERVAL_MS
    ) {
      return;
    }
    previousPress = {id, pressedAtMs};
    pendingPress = {id, data};
    deliverPendingPress();
  }

  function deliverPendingPress() {
    if (pendingPress && listeners.size > 0) {
      const press = pendingPress;
      pendingPress = null;
      listeners.forEach(listener => listener(press));
    }
  }

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as an event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(initial => initial && handlePress(initial.notification));
  }

  return function subscribeToPresses(listener) {
    listeners.add(listener);
    deliverPendingPress();
    return () => {
      listeners.delete(listener);
    };
  };
}
