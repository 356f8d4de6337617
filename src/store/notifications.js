import {createSelector} from '@reduxjs/toolkit';
import orderBy from 'lodash-es/orderBy.js';
import {selectCircles} from './circles.js';
import {selectLocalValue} from './localValues.js';
import {selectReadUntilMs} from './readMarkers.js';
import {selectRecords} from './records.js';
import {selectProfile} from './users.js';

export const NOTIFICATIONS_READ_SCOPE = 'notifications';
export const PUSH_STATUS_KEY = 'pushStatus';

export function selectNotificationStyle(state) {
  return selectProfile(state)?.notifStyle;
}

/** True if `PushService.register` last answered that this phone cannot receive push. */
export function selectIsPushUnavailable(state) {
  return selectLocalValue(state, PUSH_STATUS_KEY) === 'unavailable';
}

/** The loaded notifications, newest first, without those of circles that the user has left. */
export const selectNotifications = createSelector(
  [state => selectRecords(state, 'notifications'), selectCircles],
  (notifications, circles) =>
    orderBy(
      notifications.filter(({circleId}) => !circleId || circles.some(({id}) => id === circleId)),
      ['createdAt', 'id'],
      'desc',
    ),
);

/**
 * Returns whether `notification` was stored after `readUntilMs`. That is its `updatedAt`, which a delayed trigger makes
 * later than `createdAt`. Reading a chat also reads the notification of its messages.
 */
function selectIsNotificationUnread(state, notification, readUntilMs) {
  const {type, circleId, createdAt, updatedAt} = notification;
  const isReadInChat = type === 'message' && createdAt <= selectReadUntilMs(state, circleId);
  return updatedAt > readUntilMs && !isReadInChat;
}

export function selectUnreadNotifications(
  state,
  readUntilMs = selectReadUntilMs(state, NOTIFICATIONS_READ_SCOPE),
) {
  return selectNotifications(state).filter(notification =>
    selectIsNotificationUnread(state, notification, readUntilMs),
  );
}
