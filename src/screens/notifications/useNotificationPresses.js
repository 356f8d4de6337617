import {StackActions, useIsFocused, useNavigation} from '@react-navigation/native';
import isEqual from 'lodash/isEqual.js';
import {useEffect} from 'react';
import {useSelector, useStore} from 'react-redux';
import {showErrorToast} from '../../components/ui/toasts.js';
import {useIsLocked} from '../../context/appLock.js';
import {usePlatform} from '../../context/platform.js';
import {t} from '../../locales/i18n.js';
import {selectReminderEntries} from '../../store/alarms.js';
import {selectNotificationTarget} from '../../store/notifications.js';
import {selectRecord} from '../../store/records.js';
import {getTargetRoute} from '../reminders/reminderPresentation.js';
import {describeTarget} from './notificationPresentation.js';

function selectNotificationRoute(state, notificationId) {
  const notification = selectRecord(state, 'notifications', notificationId);
  const target = notification && selectNotificationTarget(state, notification);
  return target && describeTarget(notification.type, target).route;
}

function selectPressRoute(state, {notificationId, reminderId, targetId, occurrenceStart}) {
  if (reminderId) {
    const entry = selectReminderEntries(state).find(
      ({reminder, target}) => reminder.id === reminderId && target.id === targetId,
    );
    return entry && getTargetRoute(entry, occurrenceStart);
  }
  // A push usually arrives before its records. Updates opens at once and waits for them.
  return (
    selectNotificationRoute(state, notificationId) ?? {
      name: 'Notifications',
      params: {notificationId},
    }
  );
}

/** Opens the target of each pressed notification. While the app is locked, the adapter holds the press. */
export function useNotificationPresses() {
  const {localNotifications} = usePlatform();
  const navigation = useNavigation();
  const store = useStore();
  const isLocked = useIsLocked();

  useEffect(() => {
    if (isLocked) {
      return undefined;
    }
    return localNotifications.subscribeToPresses(({data}) => {
      const route = selectPressRoute(store.getState(), data);
      if (route) {
        navigation.dispatch(StackActions.push(route.name, route.params));
      } else {
        showErrorToast(t('reminders.unavailable'));
      }
    });
  }, [isLocked, localNotifications, navigation, store]);
}

/** Replaces the current screen with the target of `notificationId`, once both are in the store. */
export function useNotificationRedirect(notificationId) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const route = useSelector(state => selectNotificationRoute(state, notificationId), isEqual);

  useEffect(() => {
    if (route && isFocused) {
      navigation.replace(route.name, route.params);
    }
  }, [isFocused, navigation, route]);
}
