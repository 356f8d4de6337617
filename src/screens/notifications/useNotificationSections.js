import difference from 'lodash/difference.js';
import maxBy from 'lodash/maxBy.js';
import {useEffect, useState} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {NOTIFICATIONS_READ_SCOPE} from '../../../functions/shared/notifications.js';
import {useSession} from '../../context/session.js';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible.js';
import {markRead} from '../../services/readMarkers.js';
import {
  selectNotifications,
  selectNotificationsReadUntilMs,
  selectUnreadNotifications,
} from '../../store/notifications.js';

/** Returns the read marker as it was when the screen opened, or when the markers first synced. */
function useInitialReadUntilMs() {
  const readUntilMs = useSelector(selectNotificationsReadUntilMs);
  const [initialReadUntilMs, setInitialReadUntilMs] = useState(readUntilMs);
  if (readUntilMs < initialReadUntilMs) {
    setInitialReadUntilMs(readUntilMs);
  }
  return initialReadUntilMs;
}

/** Marks the shown notifications as read, and returns their sections. What was unread stays under "New" until closing. */
export function useNotificationSections() {
  const session = useSession();
  const isVisible = useIsScreenVisible();
  const initialReadUntilMs = useInitialReadUntilMs();
  const notifications = useSelector(state => selectNotifications(state), shallowEqual);
  const unread = useSelector(
    state => selectUnreadNotifications(state, initialReadUntilMs),
    shallowEqual,
  );

  useEffect(() => {
    if (isVisible && unread.length > 0) {
      markRead(session, NOTIFICATIONS_READ_SCOPE, maxBy(unread, 'updatedAt').updatedAt);
    }
  }, [isVisible, session, unread]);

  return [
    {key: 'unread', data: unread},
    {key: 'earlier', data: difference(notifications, unread)},
  ].filter(({data}) => data.length > 0);
}
