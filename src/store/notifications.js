import {createSelector} from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy.js';
import {NOTIFICATIONS_READ_SCOPE} from '../../functions/shared/notifications.js';
import {getAnswer} from '../../functions/shared/requests.js';
import {selectLocalValue} from './localValues.js';
import {selectAreReadMarkersLoaded, selectReadUntilMs} from './readMarkers.js';
import {selectRecord, selectRecords, selectRecordsWhere} from './records.js';
import {selectProfile} from './users.js';

export const PUSH_STATUS_KEY = 'pushStatus';

const ANSWERABLE_TYPES = ['requestCreated', 'counterProposed', 'responseReminder'];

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

function selectIsAnswered(state, {targetId, userId, createdAt}) {
  // A counter-proposal resets the user's answer to pending, but their earlier response remains.
  return (
    getAnswer(selectRecord(state, 'planRequests', targetId), userId) !== 'pending' ||
    selectRecordsWhere(state, 'responses', 'requestId', targetId).some(
      response => response.userId === userId && response.updatedAt > createdAt,
    )
  );
}

/** True once the user has read the chat or answered the request that `notification` is about. */
function selectIsHandled(state, notification) {
  const {type, circleId, createdAt} = notification;
  if (type === 'message') {
    return createdAt <= selectReadUntilMs(state, circleId);
  }
  return ANSWERABLE_TYPES.includes(type) && selectIsAnswered(state, notification);
}

/** As `selectNotifications`, after `readUntilMs` and without those that the user has handled elsewhere. */
export function selectUnreadNotifications(
  state,
  readUntilMs = selectNotificationsReadUntilMs(state),
) {
  return selectNotifications(state, readUntilMs).filter(
    notification => !selectIsHandled(state, notification),
  );
}
