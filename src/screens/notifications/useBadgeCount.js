import {useSelector} from 'react-redux';
import {selectUnreadNotifications} from '../../store/notifications.js';
import {useDueAlarms} from '../reminders/useDueAlarms.js';

/** Returns the number of unread notifications and due alarms. It depends on neither the style nor push. */
export function useBadgeCount() {
  return useSelector(state => selectUnreadNotifications(state).length) + useDueAlarms().length;
}
