import {toUtcDate} from '../../functions/shared/dates.js';
import {listUpcomingAlarms} from '../../src/domain/alarms.js';
import {selectDueAlarms, selectReminderEntries} from '../../src/store/alarms.js';
import {createStore} from '../../src/store/createStore.js';
import {recordsChanged} from '../../src/store/records.js';

const TODAY = '2027-03-10';
const TOMORROW = '2027-03-11';

function saveRecord(store, collection, record) {
  store.dispatch(recordsChanged([{collection, id: record.id, record}]));
}

function logValue(store, value, fields) {
  saveRecord(store, 'trackerEntries', {
    id: 'entry',
    trackerId: 'water',
    date: TODAY,
    value,
    loggedAt: `${TODAY}T08:00:00.000Z`,
    ...fields,
  });
}

/** Returns a store whose tracker was logged with `value` today at 08:00, and reminds at 20:00. */
function createLoggedStore({tracker, reminder, value}) {
  const store = createStore('maya');
  saveRecord(store, 'trackers', {id: 'water', kind: 'count', period: 'day', target: 3, ...tracker});
  saveRecord(store, 'reminders', {
    id: 'reminder',
    targetType: 'tracker',
    targetId: 'water',
    fireAt: `${TODAY}T20:00:00.000Z`,
    timeZone: 'UTC',
    repeat: 'daily',
    ...reminder,
  });
  logValue(store, value);
  return store;
}

function getNoonClock(today) {
  return {nowMs: Date.parse(`${today}T12:00:00.000Z`), today, timeZone: 'UTC'};
}

function getNextAlarmDate(store) {
  const entries = selectReminderEntries(store.getState(), TODAY);
  const [alarm] = listUpcomingAlarms(entries, {...getNoonClock(TODAY), maxCount: 1});
  return toUtcDate(alarm.fireAtMs);
}

test.each([
  ['has met its daily target', {value: 3}],
  ['has its yes-no entry', {tracker: {kind: 'yesno', target: null}, value: 0}],
])('skips the day’s alarm of a tracker that %s', (description, options) => {
  expect(getNextAlarmDate(createLoggedStore(options))).toBe(TOMORROW);
});

test.each([
  ['is below its daily target', {value: 2}],
  ['has no target', {tracker: {target: null}, value: 3}],
  ['has a weekly target', {tracker: {period: 'week'}, value: 3}],
  ['reminds only once', {value: 3, reminder: {repeat: 'none'}}],
])('keeps the day’s alarm of a tracker that %s', (description, options) => {
  expect(getNextAlarmDate(createLoggedStore(options))).toBe(TODAY);
});

test('skips an alarm that was snoozed until a fully logged day', () => {
  const reminder = {fireAt: '2027-03-09T20:00:00.000Z', snoozedUntil: `${TODAY}T15:00:00.000Z`};

  expect(getNextAlarmDate(createLoggedStore({value: 3, reminder}))).toBe(TOMORROW);
});

test('an alarm is due again when its yes-no entry is cleared', () => {
  const reminder = {fireAt: `${TODAY}T07:00:00.000Z`};
  const store = createLoggedStore({tracker: {kind: 'yesno', target: null}, value: 1, reminder});

  logValue(store, 0, {cleared: true});

  expect(selectDueAlarms(store.getState(), getNoonClock(TODAY))).toHaveLength(1);
});

test('restores the alarm when the total falls below the target', () => {
  const store = createLoggedStore({value: 3});
  getNextAlarmDate(store);

  logValue(store, 2);

  expect(getNextAlarmDate(store)).toBe(TODAY);
});

test.each([
  ['daily', TOMORROW],
  ['weekly', '2027-03-17'],
])('a skipped %s alarm is not due on %s', (repeat, date) => {
  const store = createLoggedStore({value: 3, reminder: {repeat}});

  expect(selectDueAlarms(store.getState(), getNoonClock(date))).toEqual([]);
});

test('an entry that skips no alarm keeps the identity of the reminder entries', () => {
  const store = createLoggedStore({value: 1});
  const entries = selectReminderEntries(store.getState(), TODAY);

  logValue(store, 2);

  expect(selectReminderEntries(store.getState(), TODAY)).toBe(entries);
});
