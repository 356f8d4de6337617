import sortBy from 'lodash/sortBy.js';
import {MINUTE_MS} from '../../functions/shared/dates.js';
import {toWallClock} from '../../functions/shared/timeZones.js';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

// In the next two functions, `messages` is a result of `selectMessages`, and the returned array is in display order.

/** Returns the newest `limit` sent messages, and every unsent one. */
export function listLatestMessages(messages, limit) {
  // `takeWhile` stops only at `false`, and skips other falsy results.
  const unsentCount = messages.takeWhile(({isUnsent}) => Boolean(isUnsent)).count();
  return messages
    .take(unsentCount + limit)
    .toArray()
    .reverse();
}

export function listMessagesAfter(messages, afterMs) {
  return messages
    .takeWhile(({isUnsent, sentAt}) => isUnsent || sentAt > afterMs)
    .filter(({sentAt}) => sentAt > afterMs)
    .toArray()
    .reverse();
}

function createMessageRow(message) {
  const {id, senderId, sentAt, isUnsent} = message;
  return {id, type: 'message', record: message, senderId, timeMs: sentAt, isUnsent};
}

function createRequestRow(request) {
  return {id: `request/${request.id}`, type: 'request', record: request, timeMs: request.createdAt};
}

function createUploadRow(upload, senderId) {
  return {
    id: upload.id,
    type: 'upload',
    record: upload,
    senderId,
    timeMs: upload.createdAtMs,
    isUnsent: true,
  };
}

/** Unsent rows come last and count as today's, because their time is from the phone's clock and not the server's. */
function listContentRows({messages, requests, uploads, startMs, userId, timeZone, today}) {
  const rows = [
    ...messages.map(createMessageRow),
    ...requests.filter(request => request.createdAt >= startMs).map(createRequestRow),
    ...uploads.map(upload => createUploadRow(upload, userId)),
  ];
  return sortBy(rows, [row => Boolean(row.isUnsent), 'timeMs']).map(row => ({
    ...row,
    date: row.isUnsent ? today : toWallClock(row.timeMs, timeZone).date,
  }));
}

/** A group shows one status. Online, a message joins its group before it is sent, so that the bubbles do not shift. */
function isSameGroup(row, nextRow, isOffline) {
  return (
    row?.type === 'message' &&
    nextRow?.type === 'message' &&
    row.senderId === nextRow.senderId &&
    nextRow.timeMs - row.timeMs <= MAX_GROUP_GAP_MS &&
    (!isOffline || row.isUnsent === nextRow.isUnsent)
  );
}

/**
 * Returns the rows of a chat, newest first. A row's `type` is message, upload, request, day or unreadDivider.
 * `messages` is complete from `startMs` on. Other members' messages within `unreadRange` (`{afterMs, untilMs}` or null)
 * are unread; the first of them and all later rows have `isAfterUnreadDivider`.
 */
export function buildChatRows({unreadRange, isOffline, ...content}) {
  const isUnread = ({type, senderId, timeMs}) =>
    unreadRange !== null &&
    type === 'message' &&
    senderId !== content.userId &&
    timeMs > unreadRange.afterMs &&
    timeMs <= unreadRange.untilMs;
  const rows = [];
  let currentDate = '';
  let isAfterUnreadDivider = false;

  for (const row of listContentRows(content)) {
    if (row.date > currentDate) {
      currentDate = row.date;
      rows.push({id: `day/${row.date}`, type: 'day', date: row.date, isAfterUnreadDivider});
    }
    if (!isAfterUnreadDivider && isUnread(row)) {
      isAfterUnreadDivider = true;
      // Otherwise the first unread message can be in a page that is not loaded.
      if (unreadRange.afterMs >= content.startMs) {
        rows.push({id: 'divider/unread', type: 'unreadDivider'});
      }
    }
    rows.push({...row, isAfterUnreadDivider});
  }

  return rows
    .map((row, index) => ({
      ...row,
      isFirstInGroup: !isSameGroup(rows[index - 1], row, isOffline),
      isLastInGroup: !isSameGroup(row, rows[index + 1], isOffline),
    }))
    .reverse();
}
