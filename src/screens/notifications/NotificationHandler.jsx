import difference from 'lodash/difference.js';
import {useEffect, useRef} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {usePlatform} from '../../context/platform.js';
import {selectNotificationStyle, selectUnreadNotifications} from '../../store/notifications.js';
import {useBadgeCount} from './useBadgeCount.js';
import {useNotificationPermission} from './useNotificationPermission.js';
import {useNotificationPresses} from './useNotificationPresses.js';
import {usePushMessages, usePushRegistration} from './usePush.js';

/** Removes a displayed push once it has been read on any device, and all of them when `style` changes. */
function useDisplayedPushRemoval(style) {
  const {localNotifications} = usePlatform();
  const unreadIds = useSelector(
    state => selectUnreadNotifications(state).map(({id}) => id),
    shallowEqual,
  );
  const previousRef = useRef({style, unreadIds});

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = {style, unreadIds};
    localNotifications.cancelNotifications(
      difference(previous.unreadIds, style === previous.style ? unreadIds : []),
    );
  }, [localNotifications, style, unreadIds]);
}

/** Connects the signed-in app to the phone's notifications: permission, push, presses and the icon's badge. */
export default function NotificationHandler() {
  const {appState, localNotifications} = usePlatform();
  const {status, refreshPermission} = useNotificationPermission();
  const style = useSelector(selectNotificationStyle);
  const badgeCount = useBadgeCount();

  usePushRegistration();
  usePushMessages();
  useNotificationPresses();
  useDisplayedPushRemoval(style);

  // The user can change the permission in the phone's settings.
  useEffect(
    () => appState.subscribe(state => state === 'active' && refreshPermission()),
    [appState, refreshPermission],
  );

  useEffect(() => {
    if (status === 'granted') {
      localNotifications.setBadgeCount(style === 'off' ? 0 : badgeCount);
    }
  }, [badgeCount, localNotifications, status, style]);

  return null;
}
