import {createSelector} from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy.js';
import {NOTIFICATIONS_READ_SCOPE} from '../../functions/shared/notifications.js';
import {selectLocalValue} from './localValues.js';
import {selectAreReadMarkersLoaded, selectReadUntilMs} from './readMarkers.js';
import {selectRecord, selectRecords} from './records.js';
import {selectProfile} from './users.js';

export const PUSH_STATUS_KEY = 'pushStatus';

export function selectNotificationStyle(state) {
  return selectProfile(state)?.notifStyle;
}

/** True if this phone's last push registration did not succeed. */
export function selectIsPushUnavailable(state) {
  return selectLocalValue(state, PUSH_STATUS_KEY) === 'unavailable';
}

/** Returns the collection of the record that a notification of `type` is about. */
function getTargetCollection(type) {
  switch (type) {
    case 'signIn':
    case 'pinReset':
      return 'users';
    case 'message':
    case 'memberJoined':
      return 'circles';
    case 'taskAssigned':
      return 'listItems';
    default:
      return 'planRequests';
  }
}

/** The profile, circle, task or request that `notification` is about, or null if it is not readable. */
export function selectNotificationTarget(state, {type, targetId, circleId, userId}) {
  return selectRecord(state, getTargetCollection(type), targetId ?? circleId ?? userId);
}

const selectNotificationsStoredAfter = createSelector(
  [state => selectRecords(state, 'notifications'), (state, timeMs) => timeMs],
  // A delayed trigger stores a notification long after its `createdAt`.
  (notifications, timeMs) =>
    orderBy(
      notifications.filter(({updatedAt}) => updatedAt > timeMs),
      ['createdAt', 'id'],
      'desc',
    ),
);

/** The loaded notifications whose target is still readable, newest first. Compare shallowly. */
export function selectNotifications(state, storedAfterMs = 0) {
  return selectNotificationsStoredAfter(state, storedAfterMs).filter(notification =>
    selectNotificationTarget(state, notification),
  );
}

/** Infinity until the read markers have synced, so that a new phone does not count read notifications as unread. */
export function selectNotificationsReadUntilMs(state) {
  return selectAreReadMarkersLoaded(state)
    ? selectReadUntilMs(state, NOTIFICATIONS_READ_SCOPE)
    : Infinity;
}

/** As `selectNotifications`, after `readUntilMs`. Reading a chat also reads the notification of its messages. */
export function selectUnreadNotifications(
  state,
  readUntilMs = selectNotificationsReadUntilMs(state),
) {
  return selectNotifications(state, readUntilMs).filter(
    ({type, circleId, createdAt}) =>
      type !== 'message' || createdAt > selectReadUntilMs(state, circleId),
  );
}
