import difference from 'lodash-es/difference.js';
import maxBy from 'lodash-es/maxBy.js';
import {useEffect, useState} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {useSession} from '../../context/session.js';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible.js';
import {markRead} from '../../services/readMarkers.js';
import {
  NOTIFICATIONS_READ_SCOPE,
  selectNotifications,
  selectUnreadNotifications,
} from '../../store/notifications.js';
import {selectAreReadMarkersLoaded, selectReadUntilMs} from '../../store/readMarkers.js';

/** Returns the read marker as it was when the screen opened. Until the markers have synced, nothing counts as unread. */
function useInitialReadUntilMs() {
  const readUntilMs = useSelector(state =>
    selectAreReadMarkersLoaded(state) ? selectReadUntilMs(state, NOTIFICATIONS_READ_SCOPE) : null,
  );
  const [initialReadUntilMs, setInitialReadUntilMs] = useState(readUntilMs);
  if (initialReadUntilMs === null && readUntilMs !== null) {
    setInitialReadUntilMs(readUntilMs);
  }
  return initialReadUntilMs ?? Infinity;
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
