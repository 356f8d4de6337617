import {MINUTE_MS} from '../../functions/shared/dates.js';
import {buildChatRows} from '../../src/domain/chatTimeline.js';

const NOON_MS = Date.parse('2027-03-10T12:00:00Z');

function getTimeMs(minute) {
  return NOON_MS + minute * MINUTE_MS;
}

function buildMessage(id, minute, fields) {
  return {id, senderId: 'jonas', sentAt: getTimeMs(minute), ...fields};
}

/** Returns the rows oldest first. */
function listRows(options) {
  return buildChatRows({
    requests: [],
    uploads: [],
    startMs: 0,
    unreadRange: null,
    isOffline: false,
    userId: 'maya',
    timeZone: 'UTC',
    today: '2027-03-10',
    ...options,
  }).reverse();
}

function listRowIds(options) {
  return listRows(options).map(row => row.id);
}

function listGroupEndIds(options) {
  return listRows(options)
    .filter(row => row.type === 'message' && row.isLastInGroup)
    .map(row => row.id);
}

describe('day separators', () => {
  test("follow the phone's time zone", () => {
    const messages = [buildMessage('a', 179), buildMessage('b', 180)];

    expect(listRowIds({messages, timeZone: 'Asia/Tokyo'})).toEqual([
      'day/2027-03-10',
      'a',
      'day/2027-03-11',
      'b',
    ]);
  });

  test("do not go back to yesterday for yesterday's unsent message", () => {
    const messages = [buildMessage('a', 0), buildMessage('b', -24 * 60, {isUnsent: true})];

    expect(listRowIds({messages})).toEqual(['day/2027-03-10', 'a', 'b']);
  });
});

describe('groups', () => {
  test('end after a gap of more than five minutes', () => {
    const messages = [buildMessage('a', 0), buildMessage('b', 5), buildMessage('c', 11)];

    expect(listGroupEndIds({messages})).toEqual(['b', 'c']);
  });

  test('end when the sender changes', () => {
    const messages = [buildMessage('a', 0), buildMessage('b', 1, {senderId: 'tom'})];

    expect(listGroupEndIds({messages})).toEqual(['a', 'b']);
  });

  test('separate sent from unsent messages only while offline', () => {
    const messages = [buildMessage('a', 0), buildMessage('b', 1, {isUnsent: true})];

    expect(listGroupEndIds({messages, isOffline: true})).toEqual(['a', 'b']);
    expect(listGroupEndIds({messages, isOffline: false})).toEqual(['b']);
  });
});

describe('the unread divider', () => {
  const unreadRange = {afterMs: getTimeMs(0), untilMs: getTimeMs(10)};

  test("precedes the first unread message that is not the user's own", () => {
    const messages = [
      buildMessage('read', 0),
      buildMessage('own', 1, {senderId: 'maya'}),
      buildMessage('a', 2),
      buildMessage('b', 3),
    ];

    expect(listRowIds({messages, unreadRange}).slice(1)).toEqual([
      'read',
      'own',
      'divider/unread',
      'a',
      'b',
    ]);
  });

  test('is absent for a message that arrives while the chat is open', () => {
    expect(listRowIds({messages: [buildMessage('a', 11)], unreadRange})).not.toContain(
      'divider/unread',
    );
  });

  test('is absent while earlier unread messages may be unloaded', () => {
    const messages = [buildMessage('a', 5)];

    expect(listRowIds({messages, unreadRange, startMs: getTimeMs(5)})).not.toContain(
      'divider/unread',
    );
  });
});

describe('plan requests', () => {
  const messages = [buildMessage('a', 0), buildMessage('b', 2)];

  test('appear at their creation time', () => {
    const requests = [{id: 'hike', createdAt: getTimeMs(1)}];

    expect(listRowIds({messages, requests}).slice(1)).toEqual(['a', 'request/hike', 'b']);
  });

  test('are left out until the messages of their time are loaded', () => {
    const requests = [{id: 'hike', createdAt: getTimeMs(-1)}];

    expect(listRowIds({messages, requests, startMs: getTimeMs(0)}).slice(1)).toEqual(['a', 'b']);
  });
});

test('an upload follows the messages that were sent after it began', () => {
  const uploads = [{id: 'upload', createdAtMs: getTimeMs(-1)}];

  expect(listRowIds({messages: [buildMessage('a', 0)], uploads}).slice(1)).toEqual(['a', 'upload']);
});
