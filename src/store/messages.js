import {createSelector} from '@reduxjs/toolkit';
import sumBy from 'lodash/sumBy.js';
import {listMessagesAfter} from '../domain/chatTimeline.js';
import {selectCircles, selectMembership} from './circles.js';
import {selectLocalValue} from './localValues.js';
import {selectAreReadMarkersLoaded, selectReadUntilMs} from './readMarkers.js';
import {selectMessages} from './records.js';
import {selectPartialRange} from './syncStatus.js';
import {selectUserId} from './users.js';

export function getUnloadedUnreadKey(circleId) {
  return `unloadedUnread/${circleId}`;
}

export function selectLastMessage(state, circleId) {
  return selectMessages(state, circleId).first(null);
}

/** The time from which this device has every message of `circleId`. It is 0 once the first message is loaded. */
export function selectLoadedFromMs(state, circleId) {
  const range = selectPartialRange(state, 'messages', 'circleId', circleId);
  return range ? Math.floor(range.oldestVersion / 1000) : 0;
}

/** The time up to which the chat counts as read, or null while unknown. What preceded the user's joining is read. */
export function selectChatReadUntilMs(state, circleId) {
  const membership = selectMembership(state, circleId, state.userId);
  return membership && selectAreReadMarkersLoaded(state)
    ? Math.max(membership.joinedAt, selectReadUntilMs(state, circleId))
    : null;
}

/** Other members' messages on this device that the user has not read. */
export const selectUnreadMessages = createSelector(
  [selectMessages, selectChatReadUntilMs, selectUserId],
  (messages, readUntilMs, userId) =>
    readUntilMs === null
      ? []
      : listMessagesAfter(messages, readUntilMs).filter(({senderId}) => senderId !== userId),
);

/** Adds the server's count of unread messages that are older than those on this device. */
export function selectUnreadCount(state, circleId) {
  const unreadMessages = selectUnreadMessages(state, circleId);
  const unloaded = selectLocalValue(state, getUnloadedUnreadKey(circleId));
  if (
    !unloaded ||
    unloaded.afterMs !== selectChatReadUntilMs(state, circleId) ||
    unloaded.afterMs >= selectLoadedFromMs(state, circleId)
  ) {
    return unreadMessages.length;
  }
  return unloaded.count + unreadMessages.filter(({sentAt}) => sentAt >= unloaded.beforeMs).length;
}

export function selectTotalUnreadCount(state) {
  return sumBy(selectCircles(state), circle => selectUnreadCount(state, circle.id));
}
